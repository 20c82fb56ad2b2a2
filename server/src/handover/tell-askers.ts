import type { NoticeCode, Standing } from '@giveaway/core';
import { addNotice, type Notice } from '../chat/messages';
import { standingOf } from '../chat/standing';
import type { ConversationRow } from '../db/tables/chat';
import type { PostRow } from '../db/tables/posts';
import type { Tx } from '../platform/transaction';
import type { PostChange } from '../posts/lifecycle';

/** What someone who is waiting reads on arriving at a standing. */
const NEWS_FOR_WAITING: Partial<Record<Standing, NoticeCode>> = {
  open: 'freeAgain',
  taken: 'reservedElsewhere',
  lent: 'lentOut',
  expired: 'expired',
  gone: 'gone',
};

function noticeFor(
  { ownerId, visitorId, withdrew }: ConversationRow,
  before: PostRow,
  after: PostRow,
): Notice | undefined {
  const was = standingOf(before, visitorId);
  const is = standingOf(after, visitorId);
  const toVisitor = { recipientId: visitorId };
  const { pickupAt } = after;

  if (is === was) {
    const moved = is === 'chosen' && pickupAt !== before.pickupAt;
    return moved ? { ...toVisitor, code: 'pickupChanged', pickupAt } : undefined;
  }
  if (is === 'chosen')
    return { ...toVisitor, code: 'reservedForYou', pickupAt, notifyAs: 'reservedForYou' };
  // Whoever received it was asked to rate, and has nothing more to hear about the post.
  if (was === 'received' || (is === 'received' && before.status === 'hidden')) return undefined;
  if (after.status === 'hidden') return withdrew ? undefined : { ...toVisitor, code: 'paused' };
  if (is === 'received') {
    const code = after.type === 'repair' ? 'repaired' : 'handedOver';
    return { ...toVisitor, code, notifyAs: null };
  }
  if (was === 'chosen' && is !== 'borrowed') {
    const notifyAs = 'reservationEnded';
    if (withdrew) return { recipientId: ownerId, code: 'withdrawn', notifyAs };
    return { ...toVisitor, code: is === 'gone' ? 'gone' : 'reservationEnded', notifyAs };
  }
  const code = withdrew || was === 'borrowed' ? undefined : NEWS_FOR_WAITING[is];
  return code && { ...toVisitor, code };
}

/** Nobody is left waiting: whatever changed the post, all who wrote about it hear what it means for them. */
export async function tellAskers({ before, after }: PostChange, tx: Tx): Promise<void> {
  const facts = ['status', 'listed', 'reservedForId', 'pickupAt'] as const;
  if (!before || facts.every(fact => before[fact] === after[fact])) return;
  const conversations = await tx.db
    .selectFrom('conversations')
    .selectAll()
    .where('postId', '=', after.id)
    .where('askedSeq', 'is not', null)
    .orderBy('askedSeq')
    .execute();
  for (const conversation of conversations) {
    const notice = noticeFor(conversation, before, after);
    if (notice) await addNotice(tx, conversation, notice);
  }
}
