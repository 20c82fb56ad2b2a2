import type { Group, Membership } from '@giveaway/core';
import { useState, type ReactElement } from 'react';
import { Button, confirm, IconButton, InlineError, PagedList } from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList, useApiMutation } from '../../services/api';
import { useMe } from '../../stores/session.store';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { memberName } from './memberName';

function LeaveButton({ group: { id, name } }: { group: Group }): ReactElement {
  const t = useT();
  const me = useMe();
  const leave = useApiMutation('removeMember');

  async function askAndLeave(): Promise<void> {
    const agreed = await confirm({
      title: t('groups.leaveQuestion', { name }),
      message: t('groups.leaveHint'),
      confirmLabel: t('groups.leave'),
      destructive: true,
    });
    if (agreed) leave.mutate({ params: { id, userId: me.id } });
  }

  return (
    <>
      <Button
        small
        variant="text"
        icon="logout"
        style={{ alignSelf: 'flex-end' }}
        label={t('groups.leave')}
        busy={leave.isPending}
        onPress={askAndLeave}
      />
      <InlineError error={leave.error} />
    </>
  );
}

export function Members({ group }: { group: Group }): ReactElement {
  const t = useT();
  const me = useMe();
  const [managed, setManaged] = useState<Membership>();
  const isAdmin = group.adminIds.includes(me.id);

  function renderMember(seat: Membership): ReactElement {
    const manage = isAdmin && seat.userId !== me.id && (
      <IconButton
        icon="dots-horizontal"
        label={t('groups.manage', { name: memberName(seat) })}
        onPress={() => setManaged(seat)}
      />
    );
    return <MemberRow seat={seat} trailing={manage} />;
  }

  return (
    <>
      <PagedList
        list={useApiList('groupMembers', { params: { id: group.id } })}
        keyOf={seat => seat.userId}
        renderItem={renderMember}
        header={<LeaveButton group={group} />}
        empty={null}
      />
      {managed && <MemberSheet seat={managed} onClose={() => setManaged(undefined)} />}
    </>
  );
}
