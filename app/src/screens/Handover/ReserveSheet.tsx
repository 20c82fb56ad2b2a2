import type { Person, Post } from '@giveaway/core';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  DateField,
  InlineError,
  Sheet,
  Text,
} from '../../components';
import { formatDayTime } from '../../libs/format';
import { useT } from '../../libs/i18n';
import { useApiMutation } from '../../services/api';
import { suggestedPickups } from './pickupTimes';

interface ReserveSheetProps {
  post: Post;
  person: Person;
  onClose: () => void;
}

/** Reserves a post, gives it to someone else, or moves the pickup time. */
export function ReserveSheet({ post, person, onClose }: ReserveSheetProps): ReactElement {
  const t = useT();
  const [now] = useState(() => new Date());
  const replaces = post.reservedForId ?? undefined;
  const isChosen = replaces === person.id;
  const agreed = isChosen && post.pickupAt && new Date(post.pickupAt) > now ? post.pickupAt : null;
  const [pickupAt, setPickupAt] = useState(agreed);
  const reserve = useApiMutation('reservePost', { onSuccess: onClose });
  const name = person.displayName;

  return (
    <Sheet
      visible
      title={t(isChosen ? 'handover.reserve.change' : 'handover.reserve.person', { name })}
      onClose={onClose}
      footer={
        <>
          <InlineError error={reserve.error} />
          <Button
            label={t(isChosen ? 'common.save' : 'handover.reserve.confirm')}
            busy={reserve.isPending}
            onPress={() =>
              reserve.mutate({
                params: { id: post.id },
                body: { userId: person.id, pickupAt, replaces },
              })
            }
          />
        </>
      }
    >
      {!!replaces && !isChosen && <Banner text={t('handover.reserve.replaces')} />}
      <Text variant="callout" color="muted">
        {t(isChosen ? 'handover.reserve.reminder' : 'handover.reserve.effect')}
      </Text>
      <ChipRow label={t('handover.reserve.suggestions')}>
        <Chip
          label={t('handover.reserve.noTime')}
          selected={!pickupAt}
          onPress={() => setPickupAt(null)}
        />
        {suggestedPickups(now).map(time => (
          <Chip
            key={time}
            label={formatDayTime(time)}
            selected={pickupAt === time}
            onPress={() => setPickupAt(time)}
          />
        ))}
      </ChipRow>
      <DateField
        withTime
        label={t('handover.reserve.time')}
        min={now.toISOString()}
        value={pickupAt}
        onChange={setPickupAt}
      />
    </Sheet>
  );
}
