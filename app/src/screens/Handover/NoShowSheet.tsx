import type { Handover, Post } from '@giveaway/core';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  ChoiceRow,
  InlineError,
  Section,
  Sheet,
  Text,
  toast,
} from '../../components';
import { useT } from '../../libs/i18n';
import { useApiMutation } from '../../services/api';
import { ReplySummary } from './ReplyCard';

interface NoShowSheetProps {
  post: Post;
  handover: Handover;
  onClose: () => void;
  onNewTime: () => void;
}

export function NoShowSheet({
  post,
  handover,
  onClose,
  onNewTime,
}: NoShowSheetProps): ReactElement {
  const { chosen, next } = handover;
  const t = useT();
  const params = { id: post.id };
  // Without an agreed time, nobody has failed to come unless the owner says so.
  const [noShow, setNoShow] = useState(post.pickupAt !== null);
  const closeWith = (text: string) => (): void => {
    onClose();
    toast(text);
  };
  const nextName = next?.user.displayName ?? '';
  const passOn = useApiMutation('reservePost', {
    onSuccess: closeWith(t('handover.reservedFor', { name: nextName })),
  });
  const release = useApiMutation('releasePost', {
    onSuccess: closeWith(t('handover.noShow.released')),
  });
  const replaces = post.reservedForId ?? undefined;

  return (
    <Sheet visible title={t('handover.noShow.title')} onClose={onClose}>
      {next ? (
        <Section title={t('handover.noShow.next')}>
          <Card>
            <ReplySummary reply={next} />
          </Card>
        </Section>
      ) : (
        <Text variant="callout">{t('handover.noShow.nobodyWaits')}</Text>
      )}
      <ChoiceRow
        checkbox
        label={t('handover.noShow.count', { name: chosen?.displayName ?? t('handover.someone') })}
        hint={t('handover.noShow.countHint')}
        selected={noShow}
        onPress={() => setNoShow(!noShow)}
      />
      {/* Not pinned, so that nobody taps on without having seen the tick above. */}
      <InlineError error={passOn.error ?? release.error} />
      {next && (
        <Button
          label={t('handover.reserve.person', { name: nextName })}
          busy={passOn.isPending}
          onPress={() =>
            passOn.mutate({ params, body: { userId: next.user.id, replaces, noShow } })
          }
        />
      )}
      <Button
        variant={next ? 'outline' : 'primary'}
        label={t('handover.noShow.release')}
        busy={release.isPending}
        onPress={() => release.mutate({ params, body: { noShow } })}
      />
      {chosen && (
        <Button
          small
          variant="text"
          label={t('handover.noShow.newTime', { name: chosen.displayName })}
          onPress={onNewTime}
        />
      )}
    </Sheet>
  );
}
