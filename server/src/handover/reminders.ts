import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@giveaway/core';
import { findConversation } from '../chat/conversations';
import { notify } from '../notifications/notify';
import { signal } from '../platform/signal';
import type { Tx } from '../platform/transaction';
import type { PostChange } from '../posts/lifecycle';

const REMIND_BEFORE_MS = HOUR_MS;
/** Without an agreed time, a reservation must not be forgotten either. */
const CHECK_UNTIMED_AFTER_MS = 3 * DAY_MS;

interface Reminder {
  postId: string;
  reservationId: string;
  kind: 'pickupSoon' | 'pickupCheck';
}

/** Job. */
export const reminderDue = signal<Reminder>('handover.reminder');

export async function planReminders({ before, after }: PostChange, tx: Tx): Promise<void> {
  const facts = ['status', 'reservedForId', 'pickupAt'] as const;
  if (!before || facts.every(fact => before[fact] === after[fact])) return;
  const { id: postId, pickupAt } = after;
  await tx.db.deleteFrom('reservations').where('postId', '=', postId).execute();
  if (after.status !== 'reserved') return;

  const reservationId = randomUUID();
  const checkAt = pickupAt ?? tx.now() + CHECK_UNTIMED_AFTER_MS;
  await tx.db.insertInto('reservations').values({ postId, id: reservationId, checkAt }).execute();
  await tx.enqueue(reminderDue, { postId, reservationId, kind: 'pickupCheck' }, checkAt);
  if (pickupAt === null) return;
  const lead = Math.min(REMIND_BEFORE_MS, Math.round((pickupAt - tx.now()) / 2));
  await tx.enqueue(reminderDue, { postId, reservationId, kind: 'pickupSoon' }, pickupAt - lead);
}

export async function remind(tx: Tx, { postId, reservationId, kind }: Reminder): Promise<void> {
  const post = await tx.db
    .selectFrom('reservations')
    .innerJoin('posts', 'posts.id', 'reservations.postId')
    .select(['posts.ownerId', 'posts.reservedForId'])
    .where('reservations.postId', '=', postId)
    .where('reservations.id', '=', reservationId)
    .executeTakeFirst();
  if (!post?.reservedForId) return;

  const { ownerId, reservedForId } = post;
  const conversation = await findConversation(tx, postId, reservedForId);
  const about = {
    kind,
    postId,
    conversationId: conversation?.id,
    onceKey: `${kind}:${reservationId}`,
  };
  await notify(tx, { ...about, userId: ownerId, actorId: reservedForId });
  if (kind === 'pickupSoon')
    await notify(tx, { ...about, userId: reservedForId, actorId: ownerId });
}
