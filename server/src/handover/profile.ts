import type { Page, PublicProfile, ReceivedRating } from '@giveaway/core';
import { sql, type RawBuilder } from 'kysely';
import { loadPeople, PERSON_COLUMNS, toPerson } from '../accounts/person';
import { found, isoTime, PAGE_PROBE, seqBefore, toPage } from '../platform/records';
import type { Scope } from '../platform/transaction';
import { neitherBlocks, personVisibleTo } from '../visibility/people';

/** For queries on "users". */
export const handoverCount: RawBuilder<number> = sql`(select count(*) from handovers
  where handovers."userId" = users.id)`;

export async function showProfile(
  { db }: Scope,
  viewerId: string,
  userId: string,
): Promise<PublicProfile> {
  const user = found(
    await db
      .selectFrom('users')
      .select([...PERSON_COLUMNS, 'users.createdAt', handoverCount.as('handovers')])
      .where('users.id', '=', userId)
      .where('users.safetyAckAt', 'is not', null)
      .where(personVisibleTo(userId, viewerId))
      .executeTakeFirst(),
  );
  return { ...toPerson(user), handovers: user.handovers, createdAt: isoTime(user.createdAt) };
}

/** A rating by someone whom the viewer may not see is left out, but stays in the average. */
export async function listRatings(
  scope: Scope,
  viewerId: string,
  userId: string,
  cursor: string | undefined,
): Promise<Page<ReceivedRating>> {
  await showProfile(scope, viewerId, userId);
  const rows = await scope.db
    .selectFrom('ratings')
    .innerJoin('users', 'users.id', 'ratings.raterId')
    .selectAll('ratings')
    .where('ratings.rateeId', '=', userId)
    .where('ratings.seq', '<', seqBefore(cursor))
    .where('users.status', '<>', 'suspended')
    .where(neitherBlocks(sql.ref('ratings.raterId'), viewerId))
    .orderBy('ratings.seq', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  const person = await loadPeople(
    scope,
    rows.map(row => row.raterId),
  );
  return toPage(rows, ({ id, raterId, stars, comment, createdAt }) => {
    const rater = person(raterId);
    return {
      id,
      rater,
      stars,
      comment: rater.deleted ? null : comment,
      createdAt: isoTime(createdAt),
    };
  });
}
