import { postById } from '../moderation/hiding';
import type { Tx } from '../platform/transaction';
import { changePost, returnToActive, type PostChange } from '../posts/lifecycle';
import { closePendingWith, proposalsWith, settle } from './proposals';

/** When one side of an accepted swap falls through before any handover, the other is set free. */
async function callOffSwapsWith(tx: Tx, postId: string): Promise<void> {
  for (const swap of await proposalsWith(tx, postId, 'accepted')) {
    const otherId = swap.postId === postId ? swap.offeredPostId : swap.postId;
    const other = otherId ? await postById(tx, otherId) : undefined;
    if (other?.status === 'done') continue;
    await settle(tx, swap, 'withdrawn');
    if (other?.status === 'reserved') await returnToActive(tx, other);
    if (other?.status === 'hidden')
      await changePost(tx, other, { reservedForId: null, pickupAt: null });
  }
}

export async function followPost({ before, after }: PostChange, tx: Tx): Promise<void> {
  if (!before || before.status === 'done') return;
  if (after.status === 'done' || after.status === 'deleted') await closePendingWith(tx, after.id);
  const fellThrough = after.status === 'deleted' || after.reservedForId !== before.reservedForId;
  if (before.reservedForId && fellThrough) await callOffSwapsWith(tx, after.id);
}

/** Ends someone's pending proposals: with one other person, in one group, or else all of them. */
export async function endSwapsOf(
  tx: Tx,
  userId: string,
  only: { partnerId?: string; groupId?: string } = {},
): Promise<void> {
  const { partnerId, groupId } = only;
  const swaps = await tx.db
    .selectFrom('swapProposals as swap')
    .innerJoin('posts', 'posts.id', 'swap.postId')
    .selectAll('swap')
    .where(row => row.or({ 'swap.ownerId': userId, proposerId: userId }))
    .$if(!!partnerId, query =>
      query.where(row => row.or({ 'swap.ownerId': partnerId, proposerId: partnerId })),
    )
    .where(row => row.and({ 'swap.status': 'pending', groupId }))
    .execute();
  for (const swap of swaps) await settle(tx, swap, 'withdrawn');
}
