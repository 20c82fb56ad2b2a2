import type { Membership } from '@giveaway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, RowCard } from '../../components';
import { useT } from '../../libs/i18n';

interface MemberRowProps {
  seat: Membership;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function MemberRow({ seat: { user, isAdmin }, ...rest }: MemberRowProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <RowCard
      leading={<Avatar name={user.displayName} photoKey={user.avatarKey} />}
      title={user.displayName}
      status={isAdmin ? t('groups.admin') : undefined}
      onPress={() => navigation.navigate('PublicProfile', { userId: user.id })}
      {...rest}
    />
  );
}
