import type { Notification } from '@giveaway/core';

export type Permission = 'granted' | 'undecided' | 'denied' | 'unsupported';

/** A system notification replaces an earlier one with the same subject, so a chat has only one. */
export function subjectOf({ id, kind, conversationId }: Notification): string {
  return (kind === 'chat' && conversationId) || id;
}
