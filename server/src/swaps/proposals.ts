import { randomUUID } from 'node:crypto';
import { ApiError, isSwappable, type Received, type SwapStatus } from '@giveaway/core';
import { isClosed, openConversation, ownConversation } from '../chat/conversations';
import { addMessage, addNotice } from '../chat/messages';
import type { PostRow } from '../db/tables/posts';
import type { SwapRow } from '../db/tables/sharing';
import { reservePost } from '../handover/reservations';
import { isRepeat } from '../platform/records';
import type { Tx } from '../platform/transaction';
import { isOpen, selectPosts, visiblePost } from '../posts/queries';
import { postListedFor } from '../visibility/posts';
import { proposalById } from './queries';

const OUTCOMES = {
  accepted: { code: 'swapAccepted', tell: 'proposerId' },
  declined: { code: 'swapDeclined', tell: 'proposerId' },
  withdrawn: { code: 'swapWithdrawn', tell: 'ownerId' },
} as const;

export async function settle(
  tx: Tx,
  swap: SwapRow,
  status: Exclude<SwapStatus, 'pending'>,
): Promise<void> {
  await tx.db.updateTable('swapProposals').set({ status }).where('seq', '=', swap.seq).execute();
  const { code, tell } = OUTCOMES[status];
  const conversation = await ownConversation(tx, swap.ownerId, swap.conversationId);
  await addNotice(tx, conversation, { code, recipientId: swap[tell] });
}

/** The proposals that ask for this post or offer it. */
export function proposalsWith(tx: Tx, postId: string, status: SwapStatus): Promise<SwapRow[]> {
  return tx.db
    .selectFrom('swapProposals')
    .selectAll()
    .where(row => row.or({ postId, offeredPostId: postId }))
    .where('status', '=', status)
    .execute();
}

export async function closePendingWith(tx: Tx, postId: string): Promise<void> {
  for (const swap of await proposalsWith(tx, postId, 'pending')) {
    await settle(tx, swap, swap.postId === postId ? 'declined' : 'withdrawn');
  }
}

async function swappablePost(tx: Tx, viewerId: string, postId: string): Promise<PostRow> {
  const post = await visiblePost(tx, viewerId, postId);
  if (!isSwappable(post.type) || !isOpen(post, tx.now())) throw new ApiError('not_swappable');
  return post;
}

async function offerablePost(
  tx: Tx,
  postId: string,
  proposerId: string,
  recipientId: string,
): Promise<PostRow> {
  const own = selectPosts(tx)
    .where('posts.id', '=', postId)
    .where('posts.ownerId', '=', proposerId);
  const post = await own.executeTakeFirst();
  if (!post || !isSwappable(post.type) || !isOpen(post, tx.now()))
    throw new ApiError('offer_unavailable', 'offeredPostId');
  if (!(await own.where(postListedFor(recipientId, tx.now())).executeTakeFirst()))
    throw new ApiError('offer_not_visible', 'offeredPostId');
  return post;
}

export async function proposeSwap(
  tx: Tx,
  proposerId: string,
  postId: string,
  input: Received<'proposeSwap', 'body'>,
): Promise<string> {
  const { id = randomUUID(), offeredPostId = null } = input;
  const offeredText = input.offeredText || null;
  if (isRepeat((await proposalById(tx, id))?.proposerId, proposerId)) return id;
  const { ownerId } = await swappablePost(tx, proposerId, postId);
  const conversation = await openConversation(tx, proposerId, postId);
  if (offeredPostId) await offerablePost(tx, offeredPostId, proposerId, ownerId);
  const offer = { postId, proposerId, offeredPostId, offeredText, status: 'pending' } as const;
  const twin = await tx.db
    .selectFrom('swapProposals')
    .select('id')
    .where(row => row.and(offer))
    .executeTakeFirst();
  if (twin) throw new ApiError('swap_pending');

  await tx.db
    .insertInto('swapProposals')
    .values({ ...offer, id, ownerId, conversationId: conversation.id, createdAt: tx.now() })
    .execute();
  await addMessage(tx, conversation, proposerId, { kind: 'swap', refId: id });
  return id;
}

function requireTurn(swap: SwapRow, side: 'ownerId' | 'proposerId', userId: string): void {
  if (swap[side] !== userId) throw new ApiError('forbidden');
  if (swap.status !== 'pending') throw new ApiError('wrong_state');
}

export async function acceptSwap(tx: Tx, swap: SwapRow, userId: string): Promise<void> {
  const { ownerId, proposerId, offeredPostId } = swap;
  requireTurn(swap, 'ownerId', userId);
  if (await isClosed(tx, swap.conversationId)) throw new ApiError('chat_closed');
  const wanted = await swappablePost(tx, ownerId, swap.postId);
  const offered = offeredPostId && (await offerablePost(tx, offeredPostId, proposerId, ownerId));
  await settle(tx, swap, 'accepted');
  await closePendingWith(tx, wanted.id);
  await reservePost(tx, wanted, proposerId);
  if (!offered) return;
  await closePendingWith(tx, offered.id);
  await reservePost(tx, offered, ownerId);
}

export async function declineSwap(tx: Tx, swap: SwapRow, userId: string): Promise<void> {
  requireTurn(swap, 'ownerId', userId);
  await settle(tx, swap, 'declined');
}

export async function withdrawSwap(tx: Tx, swap: SwapRow, userId: string): Promise<void> {
  requireTurn(swap, 'proposerId', userId);
  await settle(tx, swap, 'withdrawn');
}
