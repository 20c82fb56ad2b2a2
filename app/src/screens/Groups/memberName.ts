import type { Membership } from '@giveaway/core';
import { t } from '../../libs/i18n';

export function memberName({ user }: Membership): string {
  return user?.displayName ?? t('groups.concealed');
}
