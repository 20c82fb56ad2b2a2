import type { ReactElement } from 'react';
import { Avatar } from '../../components';
import { useMe } from '../../stores/session.store';

export function AvatarField({ name }: { name: string }): ReactElement {
  return <Avatar name={name} photoKey={useMe().avatarKey} size={96} />;
}
