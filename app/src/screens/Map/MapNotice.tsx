import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Text } from '../../components';
import { useT } from '../../libs/i18n';
import { makeStyles, radius, raised, space } from '../../libs/theme';
import { errorText } from '../../services/api';
import type { Finds } from './useFinds';

/** Floats over the map and says why it does not show everything. */
export function MapNotice({
  finds,
  hasLayers,
}: {
  finds: Finds;
  hasLayers: boolean;
}): ReactElement {
  const t = useT();
  const styles = useStyles();

  function notice(): string | undefined {
    if (!hasLayers) return t('map.noLayersHint');
    if (finds.error) return errorText(finds.error);
    if (finds.isPending) return t('common.loading');
    if (finds.isPartial) return t('map.zoomForAll');
    return finds.items.length === 0 ? `${t('map.emptyTitle')}. ${t('map.emptyHint')}` : undefined;
  }

  const text = notice();
  return (
    <View role="status" style={styles.frame}>
      {!!text && (
        <View style={styles.notice}>
          <Text variant="callout" center>
            {text}
          </Text>
          {finds.error && (
            <Button small variant="text" label={t('common.retry')} onPress={finds.refetch} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {
    position: 'absolute',
    top: space.md,
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: {
    ...raised,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
}));
