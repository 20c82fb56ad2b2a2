import type { Snapshot } from '@giveaway/core';
import { useState, type ReactElement } from 'react';
import { Column, Photo, Row, Sheet, Text, Touchable } from '../../components';
import { useT } from '../../libs/i18n';
import { makeStyles, radius, space } from '../../libs/theme';

export function SnapshotView({ snapshot }: { snapshot: Snapshot | null }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState<{ key: string; label: string }>();
  if (!snapshot) return <Text variant="secondary">{t('moderation.erased')}</Text>;

  const photos = snapshot.photoKeys.map((key, index) => ({
    key,
    label: t('moderation.photo', { number: index + 1 }),
  }));
  return (
    <Column gap="sm" style={styles.quote}>
      {!!snapshot.title && <Text variant="button">{snapshot.title}</Text>}
      {!!snapshot.text && <Text variant="callout">{snapshot.text}</Text>}
      {photos.length > 0 && (
        <Row style={styles.photos}>
          {photos.map(photo => (
            <Touchable key={photo.key} aria-label={photo.label} onPress={() => setEnlarged(photo)}>
              <Photo photoKey={photo.key} thumb style={styles.thumb} />
            </Touchable>
          ))}
        </Row>
      )}
      {enlarged && (
        <Sheet visible title={enlarged.label} onClose={() => setEnlarged(undefined)}>
          <Photo
            photoKey={enlarged.key}
            label={enlarged.label}
            fit="contain"
            style={styles.large}
          />
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = makeStyles(colors => ({
  quote: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.page },
  photos: { flexWrap: 'wrap' },
  thumb: { width: 96, height: 96, borderRadius: radius.thumb },
  large: { width: '100%', aspectRatio: 1 },
}));
