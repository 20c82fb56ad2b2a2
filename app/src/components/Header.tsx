import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '../libs/i18n';
import { makeStyles, size, space } from '../libs/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  onBack?: () => void;
  /** Stands where the back chevron would. */
  left?: ReactNode;
  /** Icon buttons on the right. */
  actions?: ReactNode;
}

export function Header({ title, onBack, left, actions }: HeaderProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {left ??
          (onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />)}
      </View>
      <Text
        role="heading"
        variant="header"
        center
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.right]}>{actions}</View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  header: {
    minHeight: size.header,
    paddingHorizontal: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  side: { flexGrow: 1, minWidth: size.touch, flexDirection: 'row', alignItems: 'center' },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
}));
