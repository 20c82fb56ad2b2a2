import type { Post } from '@giveaway/core';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ChoiceRow,
  Column,
  InlineError,
  Loading,
  Sheet,
  ShowMore,
  Text,
} from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList } from '../../services/api';
import { finishLabel, useFinish, useHandover } from './useHandover';

interface HandoverSheetProps {
  post: Post;
  visible: boolean;
  onClose: () => void;
  /** Ticked at first, where the post is reserved for nobody. */
  suggestedId?: string;
}

function WhoGotIt({ post, onClose, suggestedId }: HandoverSheetProps): ReactElement {
  const t = useT();
  const params = { id: post.id };
  const replies = useApiList('replies', { params });
  const chosen = useHandover(post)?.chosen;
  const finish = useFinish(onClose);
  const [picked, setPicked] = useState<string | null | undefined>(
    post.reservedForId ?? suggestedId,
  );
  const [asked, setAsked] = useState(false);
  const others = replies.items.map(reply => reply.user).filter(user => user.id !== chosen?.id);
  const people = chosen ? [chosen, ...others] : others;
  const nobodyWrote = !replies.isPending && !replies.error && people.length === 0;
  const userId = nobodyWrote ? null : picked;
  const kind = post.type === 'repair' || post.type === 'wanted' ? post.type : 'offer';
  const question = t(`handover.who.${kind}`);

  function submit(): void {
    setAsked(true);
    if (userId !== undefined) finish.mutate({ params, body: { userId } });
  }

  return (
    <Sheet
      visible
      title={question}
      onClose={onClose}
      footer={
        <>
          <InlineError
            error={asked && userId === undefined ? t('handover.who.missing') : finish.error}
          />
          <Button label={finishLabel(post)} busy={finish.isPending} onPress={submit} />
        </>
      }
    >
      <Text variant="callout" color="muted">
        {t(nobodyWrote ? 'handover.who.nobodyWrote' : 'handover.who.effect')}
      </Text>
      <Column role="radiogroup" aria-label={question}>
        {people.map(person => (
          <ChoiceRow
            key={person.id}
            label={person.displayName}
            hint={person === chosen ? t('handover.steps.reserved') : undefined}
            selected={userId === person.id}
            onPress={() => setPicked(person.id)}
          />
        ))}
        <ChoiceRow
          label={t(`handover.elsewhere.${kind}`)}
          hint={t('handover.elsewhere.hint')}
          selected={userId === null}
          onPress={() => setPicked(null)}
        />
      </Column>
      {replies.isPending && <Loading />}
      <ShowMore list={replies} />
    </Sheet>
  );
}

/** Asks who got it, and closes the post. */
export function HandoverSheet(props: HandoverSheetProps): ReactElement | null {
  return props.visible ? <WhoGotIt {...props} /> : null;
}
