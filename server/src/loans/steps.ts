import { ApiError, type NoticeCode } from '@giveaway/core';
import { isClosed, ownConversation, partnerOf } from '../chat/conversations';
import { addNotice } from '../chat/messages';
import type { PostRow } from '../db/tables/posts';
import type { LoanRow } from '../db/tables/sharing';
import { allowRatings } from '../handover/ratings';
import { postById } from '../moderation/hiding';
import type { Tx } from '../platform/transaction';
import { changePost, returnToActive } from '../posts/lifecycle';
import { holds } from '../visibility/check';
import { isActiveUser } from '../visibility/people';
import { checkPeriod, isOver } from './request';

async function advance(
  tx: Tx,
  loan: LoanRow,
  actorId: string,
  code: NoticeCode,
  changes: Partial<Pick<LoanRow, 'status' | 'acceptedAt'>>,
): Promise<void> {
  await tx.db.updateTable('loans').set(changes).where('seq', '=', loan.seq).execute();
  const conversation = await ownConversation(tx, actorId, loan.conversationId);
  await addNotice(tx, conversation, { code, recipientId: partnerOf(conversation, actorId) });
}

async function postToLend(tx: Tx, loan: LoanRow, userId: string, isDue: boolean): Promise<PostRow> {
  if (loan.ownerId !== userId) throw new ApiError('forbidden');
  if (loan.status !== 'requested' || !isDue) throw new ApiError('wrong_state');
  if (isOver(loan.endDate, tx.now())) throw new ApiError('loan_in_past');
  const post = await postById(tx, loan.postId);
  if (post.status === 'hidden') throw new ApiError('not_lendable');
  if (await isClosed(tx, loan.conversationId)) throw new ApiError('chat_closed');
  return post;
}

export async function acceptLoan(tx: Tx, loan: LoanRow, userId: string): Promise<void> {
  await checkPeriod(tx, await postToLend(tx, loan, userId, loan.acceptedAt === null), loan);
  await advance(tx, loan, userId, 'loanAccepted', { acceptedAt: tx.now() });
}

export async function startLoan(tx: Tx, loan: LoanRow, userId: string): Promise<void> {
  const post = await postToLend(tx, loan, userId, loan.acceptedAt !== null);
  const heldForThem = post.status === 'reserved' && post.reservedForId === loan.borrowerId;
  if (post.status !== 'active' && !heldForThem) throw new ApiError('loan_not_back');
  await advance(tx, loan, userId, 'loanStarted', { status: 'active' });
  await changePost(tx, post, { status: 'lent', reservedForId: loan.borrowerId, pickupAt: null });
}

export async function returnLoan(tx: Tx, loan: LoanRow, userId: string): Promise<void> {
  if (loan.ownerId !== userId) throw new ApiError('forbidden');
  if (loan.status !== 'active') throw new ApiError('wrong_state');
  await advance(tx, loan, userId, 'loanReturned', { status: 'returned' });
  const post = await postById(tx, loan.postId);
  if (await holds(tx, isActiveUser(loan.borrowerId))) await allowRatings(tx, post, loan.borrowerId);
  if (post.status === 'lent') await returnToActive(tx, post);
}

export async function cancelLoan(tx: Tx, loan: LoanRow, userId: string): Promise<void> {
  if (loan.status !== 'requested') throw new ApiError('wrong_state');
  await advance(tx, loan, userId, 'loanCancelled', { status: 'cancelled' });
}

/** Cancels someone's unstarted loans: with one person, of one post, in one group, or else all. */
export async function cancelLoansOf(
  tx: Tx,
  userId: string,
  { partnerId, ...place }: { partnerId?: string; postId?: string; groupId?: string } = {},
): Promise<void> {
  const loans = await tx.db
    .selectFrom('loans')
    .innerJoin('posts', 'posts.id', 'loans.postId')
    .selectAll('loans')
    .where(row => row.or({ 'loans.ownerId': userId, borrowerId: userId }))
    .$if(!!partnerId, query =>
      query.where(row => row.or({ 'loans.ownerId': partnerId, borrowerId: partnerId })),
    )
    .where(row => row.and({ 'loans.status': 'requested', ...place }))
    .execute();
  for (const loan of loans) await cancelLoan(tx, loan, userId);
}
