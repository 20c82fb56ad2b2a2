import type { Group, Membership } from '@giveaway/core';
import type { ReactElement } from 'react';
import { Button, EmptyState, InlineError, PagedList, Row, Text } from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList, useApiMutation } from '../../services/api';
import { MemberRow } from './MemberRow';
import { memberName } from './memberName';

function JoinRequest({ seat }: { seat: Membership }): ReactElement {
  const t = useT();
  const answers = {
    approve: useApiMutation('approveMember'),
    decline: useApiMutation('removeMember'),
  };
  return (
    <MemberRow seat={seat}>
      {!!seat.message && <Text variant="callout">{seat.message}</Text>}
      <InlineError error={answers.approve.error ?? answers.decline.error} />
      <Row>
        {(['decline', 'approve'] as const).map(answer => (
          <Button
            key={answer}
            small
            style={{ flex: 1 }}
            variant={answer === 'approve' ? 'primary' : 'outline'}
            label={t(`groups.${answer}`)}
            accessibilityLabel={t(`groups.${answer}Name`, { name: memberName(seat) })}
            busy={answers[answer].isPending}
            onPress={() =>
              answers[answer].mutate({ params: { id: seat.groupId, userId: seat.userId } })
            }
          />
        ))}
      </Row>
    </MemberRow>
  );
}

export function JoinRequests({ group: { id } }: { group: Group }): ReactElement {
  const t = useT();
  return (
    <PagedList
      list={useApiList('groupMembers', { params: { id }, query: { status: 'pending' } })}
      keyOf={seat => seat.userId}
      renderItem={seat => <JoinRequest key={seat.userId} seat={seat} />}
      empty={
        <EmptyState
          icon="account-clock-outline"
          title={t('groups.noRequests')}
          hint={t('groups.noRequestsHint')}
        />
      }
    />
  );
}
