import type { Handover, Post } from '@giveaway/core';
import { useState, type ReactElement } from 'react';
import { Banner, ButtonRow, InlineError } from '../../components';
import { formatDayTime } from '../../libs/format';
import { useT } from '../../libs/i18n';
import { NoShowSheet } from './NoShowSheet';
import { ReserveSheet } from './ReserveSheet';
import { useFinish } from './useHandover';

/** The question after the pickup time. "No" leads straight to the next person. */
export function CollectedCheck({
  post,
  handover,
}: {
  post: Post;
  handover: Handover;
}): ReactElement {
  const { chosen } = handover;
  const t = useT();
  const finish = useFinish();
  const [sheet, setSheet] = useState<'noShow' | 'newTime'>();
  const close = (): void => setSheet(undefined);
  const name = chosen?.displayName ?? t('handover.someone');
  const time = post.pickupAt && formatDayTime(post.pickupAt);
  return (
    <>
      <Banner
        icon="clock-check-outline"
        title={t(post.type === 'repair' ? 'handover.check.repaired' : 'handover.check.collected')}
        text={
          time ? t('handover.check.timed', { name, time }) : t('handover.check.untimed', { name })
        }
      >
        <ButtonRow
          buttons={[
            { label: t('handover.check.no'), onPress: () => setSheet('noShow') },
            {
              label: t('handover.check.yes'),
              variant: 'primary',
              busy: finish.isPending,
              onPress: () =>
                finish.mutate({ params: { id: post.id }, body: { userId: post.reservedForId } }),
            },
          ]}
        />
      </Banner>
      <InlineError error={finish.error} />
      {sheet === 'noShow' && (
        <NoShowSheet
          post={post}
          handover={handover}
          onClose={close}
          onNewTime={() => setSheet('newTime')}
        />
      )}
      {sheet === 'newTime' && chosen && (
        <ReserveSheet post={post} person={chosen} onClose={close} />
      )}
    </>
  );
}
