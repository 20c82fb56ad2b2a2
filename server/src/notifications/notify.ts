import { randomUUID } from 'node:crypto';
import type { NotificationKind } from '@giveaway/core';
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

/** Returns whether it was stored, which a repeated `onceKey` is not. */
export async function notify(tx: Tx, notification: NewNotification): Promise<boolean> {
  const stored = await tx.db
    .insertInto('notifications')
    .values({ ...notification, id: randomUUID(), createdAt: tx.now() })
    .onConflict(conflict => conflict.doNothing())
    .returning(['userId', 'id'])
    .executeTakeFirst();
  if (stored) await tx.broadcast(notificationCreated, stored);
  return stored !== undefined;
}
