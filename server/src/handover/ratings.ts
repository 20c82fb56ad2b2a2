import { randomUUID } from 'node:crypto';
import {
  ApiError,
  DAY_MS,
  LIMITS,
  type Rating,
  type RatingChance,
  type Received,
} from '@giveaway/core';
import { loadPeople } from '../accounts/person';
import type { RatingRow } from '../db/tables/handover';
import type { PostRow } from '../db/tables/posts';
import { notify } from '../notifications/notify';
import { markSeen } from '../notifications/seen';
import { isoTime, isRepeat } from '../platform/records';
import type { Scope, Tx } from '../platform/transaction';
import { visiblePost } from '../posts/queries';

function toRating({ id, postId, raterId, rateeId, stars, comment, createdAt }: RatingRow): Rating {
  return { id, postId, raterId, rateeId, stars, comment, createdAt: isoTime(createdAt) };
}

function ratingBy({ db }: Scope, raterId: string, postId: string): Promise<RatingRow | undefined> {
  return db
    .selectFrom('ratings')
    .selectAll()
    .where(row => row.and({ raterId, postId }))
    .executeTakeFirst();
}

/** Counts a handover, swap or returned loan for both sides, and asks those who can still rate. */
export async function allowRatings(
  tx: Tx,
  { id: postId, ownerId }: Pick<PostRow, 'id' | 'ownerId'>,
  counterpartId: string,
): Promise<void> {
  const sides = [
    { userId: ownerId, partnerId: counterpartId },
    { userId: counterpartId, partnerId: ownerId },
  ];
  for (const { userId, partnerId } of sides) {
    // A thing lent to the same person again counts once, and makes them the latest partner.
    const side = { postId, userId, partnerId };
    await tx.db
      .deleteFrom('handovers')
      .where(row => row.and(side))
      .execute();
    await tx.db
      .insertInto('handovers')
      .values({ ...side, createdAt: tx.now() })
      .execute();
    if (await ratingBy(tx, userId, postId)) continue;
    await notify(tx, { userId, kind: 'rate', actorId: partnerId, postId });
  }
}

/** An earned rating outlives the post's deletion and a block, so this ignores visibility. */
export async function ratingChance(
  scope: Scope,
  raterId: string,
  postId: string,
): Promise<RatingChance | null> {
  const latest = await scope.db
    .selectFrom('handovers')
    .select('partnerId')
    .where(row => row.and({ userId: raterId, postId }))
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest) return null;
  const rating = await ratingBy(scope, raterId, postId);
  const rateeId = rating?.rateeId ?? latest.partnerId;
  const ratee = (await loadPeople(scope, [rateeId]))(rateeId);
  if (ratee.deleted) return null;
  const editable = !rating || scope.now() < rating.createdAt + LIMITS.ratingEditDays * DAY_MS;
  return { postId, ratee, rating: rating ? toRating(rating) : null, editable };
}

export async function earnedChance(
  scope: Scope,
  raterId: string,
  postId: string,
): Promise<RatingChance> {
  const chance = await ratingChance(scope, raterId, postId);
  if (chance) return chance;
  const { status, ownerId, reservedForId } = await visiblePost(scope, raterId, postId);
  const isInvolved = raterId === ownerId || raterId === reservedForId;
  if (!isInvolved) throw new ApiError('forbidden');
  throw new ApiError(status === 'done' ? 'wrong_state' : 'rating_too_early');
}

async function unusedId(tx: Tx, raterId: string, id: string = randomUUID()): Promise<string> {
  const earlier = await tx.db
    .selectFrom('ratings')
    .select('raterId')
    .where('id', '=', id)
    .executeTakeFirst();
  return isRepeat(earlier?.raterId, raterId) ? randomUUID() : id;
}

export async function rate(
  tx: Tx,
  raterId: string,
  postId: string,
  body: Received<'rate', 'body'>,
): Promise<Rating> {
  const { ratee, rating: earlier, editable } = await earnedChance(tx, raterId, postId);
  if (!editable) throw new ApiError('rating_locked');
  const verdict = { stars: body.stars, comment: body.comment || null };
  const id = await unusedId(tx, raterId, body.id);
  const row = await tx.db
    .insertInto('ratings')
    .values({ ...verdict, id, postId, raterId, rateeId: ratee.id, createdAt: tx.now() })
    .onConflict(conflict => conflict.columns(['raterId', 'postId']).doUpdateSet(verdict))
    .returningAll()
    .executeTakeFirstOrThrow();
  await tx.db
    .updateTable('users')
    .set(user => ({
      ratingSum: user('ratingSum', '+', body.stars - (earlier?.stars ?? 0)),
      ratingCount: user('ratingCount', '+', earlier ? 0 : 1),
    }))
    .where('id', '=', ratee.id)
    .execute();
  await markSeen(tx, raterId, { kind: 'rate', postId });
  if (!earlier) await notify(tx, { userId: ratee.id, kind: 'rated', actorId: raterId, postId });
  return toRating(row);
}
