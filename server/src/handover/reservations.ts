import { ApiError, DAY_MS, HANDOVER_LIMITS, MINUTE_MS, type Received } from '@giveaway/core';
import { findConversation, isClosed } from '../chat/conversations';
import { addNotice } from '../chat/messages';
import { flag } from '../db/columns';
import type { PostRow } from '../db/tables/posts';
import type { Tx } from '../platform/transaction';
import { changePost, returnToActive } from '../posts/lifecycle';
import { allowRatings } from './ratings';

/** "Now" on a phone whose clock runs a little behind. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

export async function assertAsked(tx: Tx, post: PostRow, userId: string): Promise<void> {
  if (userId === post.reservedForId) return;
  const conversation = await findConversation(tx, post.id, userId);
  if (!conversation?.askedSeq || (await isClosed(tx, conversation.id)))
    throw new ApiError('has_not_asked', 'userId');
}

async function setWithdrew(
  tx: Tx,
  postId: string,
  visitorId: string,
  withdrew: boolean,
): Promise<void> {
  await tx.db
    .updateTable('conversations')
    .set({ withdrew: flag(withdrew) })
    .where(row => row.and({ postId, visitorId }))
    .execute();
}

function chosenOf({ status, reservedForId }: PostRow): string {
  if (status !== 'reserved' || !reservedForId) throw new ApiError('wrong_state');
  return reservedForId;
}

export function mayReportNoShow({ status, pickupAt }: PostRow, now: number): boolean {
  return status === 'reserved' && (pickupAt ?? now) <= now;
}

async function recordNoShow(tx: Tx, post: PostRow): Promise<void> {
  const userId = chosenOf(post);
  if (!mayReportNoShow(post, tx.now())) throw new ApiError('pickup_not_due', 'noShow');
  await tx.db
    .insertInto('noShows')
    .values({ userId, postId: post.id, createdAt: tx.now() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const conversation = await findConversation(tx, post.id, userId);
  if (conversation)
    await addNotice(tx, conversation, { code: 'noShow', recipientId: userId, notifyAs: null });
}

/** Reserves an active or reserved post. It does not ask whether the person wrote about it. */
export async function reservePost(
  tx: Tx,
  post: PostRow,
  userId: string,
  pickupAt: number | null = null,
): Promise<PostRow> {
  if (post.status !== 'active' && post.status !== 'reserved') throw new ApiError('wrong_state');
  await setWithdrew(tx, post.id, userId, false);
  return changePost(tx, post, { status: 'reserved', reservedForId: userId, pickupAt });
}

function pickupTime(sent: string | null | undefined, now: number): number | null {
  if (!sent) return null;
  const time = Date.parse(sent);
  if (time < now - CLOCK_SLACK_MS || time > now + HANDOVER_LIMITS.pickupDays * DAY_MS)
    throw new ApiError('pickup_range', 'pickupAt');
  return time;
}

/** The owner picks, or replaces, one of those who asked. */
export async function chooseReceiver(
  tx: Tx,
  post: PostRow,
  { userId, pickupAt, replaces, noShow }: Received<'reservePost', 'body'>,
): Promise<void> {
  if (post.status === 'reserved' && replaces !== post.reservedForId)
    throw new ApiError('already_reserved');
  if (noShow && userId === replaces) throw new ApiError('invalid', 'noShow');
  await assertAsked(tx, post, userId);
  // Someone who withdrew a moment ago is no no-show, and the next person still gets it.
  if (noShow && post.status === 'reserved') await recordNoShow(tx, post);
  await reservePost(tx, post, userId, pickupTime(pickupAt, tx.now()));
}

export async function releasePost(tx: Tx, post: PostRow, noShow = false): Promise<PostRow> {
  chosenOf(post);
  if (noShow) await recordNoShow(tx, post);
  return returnToActive(tx, post);
}

/** The chosen person steps back, which is never held against them. */
export async function withdraw(tx: Tx, post: PostRow): Promise<PostRow> {
  await setWithdrew(tx, post.id, chosenOf(post), true);
  return returnToActive(tx, post);
}

/** Ends what is reserved for someone: by one owner, or by everybody. */
export async function releaseAllFor(
  tx: Tx,
  reservedForId: string,
  ownerId?: string,
): Promise<void> {
  const posts = await tx.db
    .selectFrom('posts')
    .selectAll()
    .where(post => post.and({ reservedForId, ownerId, status: 'reserved' }))
    .execute();
  for (const post of posts) await returnToActive(tx, post);
}

/** Closes a post. Without a receiver it has gone elsewhere, and nobody is rated. */
export async function handOver(tx: Tx, post: PostRow, receiverId: string | null): Promise<PostRow> {
  if (post.status !== 'active' && post.status !== 'reserved') throw new ApiError('wrong_state');
  if (receiverId) {
    // Late, but they came after all.
    await tx.db
      .deleteFrom('noShows')
      .where(row => row.and({ userId: receiverId, postId: post.id }))
      .execute();
    await allowRatings(tx, post, receiverId);
  }
  return changePost(tx, post, { status: 'done', reservedForId: receiverId, pickupAt: null });
}
