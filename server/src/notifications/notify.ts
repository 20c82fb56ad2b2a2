import { randomUUID } from 'node:crypto';
import { MINUTE_MS, type NotificationKind } from '@giveaway/core';
import { signal } from '../platform/signal';
import type { Tx } from '../platform/transaction';

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  /** Whose action it reports. */
  actorId?: string;
  postId?: string;
  conversationId?: string;
  groupId?: string;
  /** A code or name that the wording needs, such as a report's reason. Never chat text. */
  detail?: string;
  /** A person gets one notification at most for each key, however often a job runs. */
  onceKey?: string;
}

/** Broadcast. */
export const notificationCreated = signal<{ userId: string; id: string }>('notification.created');

const MAIL_DELAY_MS = 2 * MINUTE_MS;

/** Kinds that are not listed concern the person's own posts and handovers, and have no switch. */
const SWITCHES: Partial<Record<NotificationKind, 'notifyAlerts' | 'notifyChat' | 'notifyGroups'>> =
  {
    alert: 'notifyAlerts',
    chat: 'notifyChat',
    groupRequest: 'notifyGroups',
    groupApproved: 'notifyGroups',
    groupDeclined: 'notifyGroups',
    groupRemoved: 'notifyGroups',
    groupAdmin: 'notifyGroups',
    groupPost: 'notifyGroups',
  };

/** Decisions about a person never name who made them, and reach that person despite a block. */
const UNSIGNED: NotificationKind[] = [
  'groupDeclined',
  'groupRemoved',
  'postHidden',
  'postRestored',
  'placeApproved',
  'placeRejected',
];

async function isWanted(tx: Tx, { userId, kind }: NewNotification): Promise<boolean> {
  const column = SWITCHES[kind];
  if (!column) return true;
  const user = await tx.db
    .selectFrom('users')
    .select(column)
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.[column] === 1;
}

/** A chat has one notification. Until it is seen it counts up, and causes one mail at most. */
async function takeOverEarlier(
  tx: Tx,
  { id, userId, conversationId }: { id: string; userId: string; conversationId: string },
): Promise<void> {
  const earlier = await tx.db
    .deleteFrom('notifications')
    .where(row => row.and({ userId, conversationId, kind: 'chat' }))
    .where('id', '<>', id)
    .returning(['count', 'seenAt', 'mailDueAt'])
    .executeTakeFirst();
  if (!earlier || earlier.seenAt !== null) return;
  await tx.db
    .updateTable('notifications')
    .set({ count: earlier.count + 1, mailDueAt: earlier.mailDueAt })
    .where('id', '=', id)
    .execute();
}

/** A group's new post may match an alert too. Then only the match is kept, since it says more. */
async function yieldsToMatch(tx: Tx, { userId, kind, postId }: NewNotification): Promise<boolean> {
  if (kind === 'alert') {
    await tx.db
      .deleteFrom('notifications')
      .where(row => row.and({ userId, onceKey: `groupPost:${postId}` }))
      .execute();
  }
  if (kind !== 'groupPost') return false;
  const match = await tx.db
    .selectFrom('notifications')
    .select('seq')
    .where(row => row.and({ userId, onceKey: `alert:${postId}` }))
    .executeTakeFirst();
  return match !== undefined;
}

/** Returns whether it was stored: not for a repeated `onceKey`, nor with its switch off. */
export async function notify(tx: Tx, notification: NewNotification): Promise<boolean> {
  if (!(await isWanted(tx, notification))) return false;
  if (await yieldsToMatch(tx, notification)) return false;
  const { kind, actorId, conversationId } = notification;
  const stored = await tx.db
    .insertInto('notifications')
    .values({
      ...notification,
      id: randomUUID(),
      actorId: UNSIGNED.includes(kind) ? null : actorId,
      createdAt: tx.now(),
      mailDueAt: kind === 'alert' || kind === 'chat' ? tx.now() + MAIL_DELAY_MS : null,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning(['userId', 'id'])
    .executeTakeFirst();
  if (!stored) return false;
  if (kind === 'chat' && conversationId) await takeOverEarlier(tx, { ...stored, conversationId });
  await tx.broadcast(notificationCreated, stored);
  return true;
}
