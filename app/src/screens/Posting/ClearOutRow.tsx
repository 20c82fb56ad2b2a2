import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Column, IconButton, InlineError, Row, useInputStyles } from '../../components';
import { UploadProblem } from '../../components/photos';
import { useT } from '../../libs/i18n';
import { space, useColors } from '../../libs/theme';
import type { Draft, DraftPost } from '../../stores/drafts.store';
import { DraftThumb } from './DraftThumb';
import { CategoryChip, PriceReminder } from './form';

interface ClearOutRowProps {
  ref: Ref<TextInput>;
  item: Draft;
  number: number;
  error?: string;
  onChange: (changes: Partial<DraftPost>) => void;
  onRemove: () => void;
  /** Moves on to the next title. The last row has none. */
  onNext?: () => void;
}

export function ClearOutRow(props: ClearOutRowProps): ReactElement {
  const { ref, item, number, error, onChange, onRemove, onNext } = props;
  const t = useT();
  const input = useInputStyles();
  const colors = useColors();
  const { title, category, photoKeys } = item.post;
  return (
    <Column gap="xs">
      <Row gap="md" style={styles.top}>
        <DraftThumb draft={item} size={92} />
        <Column grow>
          <TextInput
            ref={ref}
            aria-label={t('posting.clearOut.titleOf', { number })}
            aria-invalid={!!error}
            placeholder={t('posting.clearOut.titleHint')}
            placeholderTextColor={colors.muted}
            value={title}
            onChangeText={text => onChange({ title: text })}
            enterKeyHint={onNext ? 'next' : 'done'}
            blurOnSubmit={!onNext}
            onSubmitEditing={onNext}
            style={[input.text, input.box, !!error && input.invalid]}
          />
          <Row style={styles.below}>
            <Column grow>
              <CategoryChip
                bare
                title={title}
                value={category}
                onChange={chosen => onChange({ category: chosen })}
              />
            </Column>
            <IconButton
              icon="trash-can-outline"
              color="muted"
              label={t('posting.photos.remove', { number })}
              onPress={onRemove}
            />
          </Row>
        </Column>
      </Row>
      <InlineError error={error} />
      <UploadProblem keys={photoKeys} />
      <PriceReminder text={title} />
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  below: { marginRight: -space.sm },
});
