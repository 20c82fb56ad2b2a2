import type { NotificationKind } from '@giveaway/core';
import { signal } from '../platform/signal';
import type { Tx } from '../platform/transaction';

/** Broadcast, so that the badge falls on the person's other devices too. */
export const notificationsSeen = signal<{ userId: string }>('notifications.seen');

interface Which {
  id?: string;
  /** This notification and all before it. */
  throughId?: string;
  kind?: NotificationKind;
  postId?: string;
  conversationId?: string;
}

/** Marks those that fit all the given fields, which also calls off their mail. */
export async function markSeen(tx: Tx, userId: string, which: Which): Promise<void> {
  const { throughId, ...fields } = which;
  let update = tx.db
    .updateTable('notifications')
    .set({ seenAt: tx.now(), mailDueAt: null })
    .where(row => row.and({ ...fields, userId }))
    .where('seenAt', 'is', null);
  if (throughId) {
    const last = tx.db.selectFrom('notifications').select('seq').where('id', '=', throughId);
    update = update.where('seq', '<=', last);
  }
  const { numUpdatedRows } = await update.executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await tx.broadcast(notificationsSeen, { userId });
}
