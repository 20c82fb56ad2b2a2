import { DAY_MS, LIMITS } from '@giveaway/core';
import { sql } from 'kysely';
import { isAmong } from '../db/index-tables';
import type { PostRow } from '../db/tables/posts';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import type { Scope, Tx } from '../platform/transaction';
import { match, readText, type Found, type Query } from '../search/matcher';
import { isActiveUser } from '../visibility/people';
import { postListedFor } from '../visibility/posts';
import { alertsThatMayMatch } from './alert-index';
import { alertIsWatching, CRITERIA, isInScope, queryOf } from './criteria';
import { recordHits, type Hit } from './record';

/** Alerts per transaction: the first people hear at once, and other requests get their turn. */
const BATCH = 100;

/** The hits of all enabled alerts on a post, whoever owns them. */
export async function findHits(scope: Scope, post: PostRow): Promise<Hit[]> {
  const text = readText(post.title, post.description);
  const alerts = await scope.db
    .selectFrom('alerts')
    .select(['seq', 'userId', ...CRITERIA])
    .where(isAmong(scope.engine, sql`seq`, await alertsThatMayMatch(scope, post, text)))
    .execute();
  const verdicts = new Map<Query, Found | null>();
  return alerts.flatMap(alert => {
    const query = queryOf(alert);
    if (!verdicts.has(query)) verdicts.set(query, match(query, text));
    const found = verdicts.get(query);
    if (!found || !isInScope(alert, post)) return [];
    return { ...found, postSeq: post.seq, userId: alert.userId, alertSeq: alert.seq };
  });
}

/** The hits whose alert is on and whose owner may see the post, as of this transaction. */
async function stillValid(
  tx: Tx,
  post: PostRow,
  hits: Hit[],
): Promise<(Hit & { isNews: boolean })[]> {
  const seeker = sql.ref<string>('alerts.userId');
  const alerts = await tx.db
    .selectFrom(['posts', 'alerts'])
    .select(['alerts.seq', 'alerts.watchingSince'])
    .where('posts.seq', '=', post.seq)
    .where(
      isAmong(
        tx.engine,
        sql`alerts.seq`,
        hits.map(hit => hit.alertSeq),
      ),
    )
    .where('alerts.userId', '<>', post.ownerId)
    .where(alertIsWatching(tx.now()))
    .where(isActiveUser(seeker))
    .where(postListedFor(seeker, tx.now()))
    .execute();
  const since = new Map(alerts.map(alert => [alert.seq, alert.watchingSince]));
  return hits.flatMap(hit => {
    const watchingSince = since.get(hit.alertSeq);
    return watchingSince === undefined ? [] : { ...hit, isNews: post.editedAt >= watchingSince };
  });
}

async function withPushesLeft(tx: Tx, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  const spent = await tx.db
    .selectFrom('matches')
    .select('userId')
    .where('userId', 'in', userIds)
    .where('notifiedAt', '>', tx.now() - DAY_MS)
    .groupBy('userId')
    .having(row => row.fn.countAll(), '>=', LIMITS.alertPushesPerDay)
    .execute();
  return userIds.filter(userId => !spent.some(row => row.userId === userId));
}

async function announce(tx: Tx, post: PostRow, found: Hit[]): Promise<void> {
  const hits = await stillValid(tx, post, found);
  await recordHits(tx, hits);
  const proper = hits.filter(hit => !hit.loose);
  if (proper.length === 0) return;

  const updateMatches = tx.db.updateTable('matches').where('postSeq', '=', post.seq);
  const settled = await updateMatches
    .set({ settled: 1 })
    .where(
      'userId',
      'in',
      proper.map(hit => hit.userId),
    )
    .where('settled', '=', 0)
    .returning('userId')
    .execute();
  const newlyFound = proper.filter(hit => settled.some(row => row.userId === hit.userId));
  const due = new Set(newlyFound.filter(hit => hit.isNews).map(hit => hit.userId));
  const told = await withPushesLeft(tx, [...due]);
  for (const userId of told) {
    await notify(tx, {
      userId,
      kind: 'alert',
      actorId: post.ownerId,
      postId: post.id,
      onceKey: `alert:${post.id}`,
    });
  }

  const stamp = (column: 'lastMatchAt' | 'lastNotifiedAt', stamped: Hit[]): Promise<unknown> =>
    tx.db
      .updateTable('alerts')
      .set(column, tx.now())
      .where(
        isAmong(
          tx.engine,
          sql`seq`,
          stamped.map(hit => hit.alertSeq),
        ),
      )
      .execute();
  await stamp('lastMatchAt', newlyFound);
  if (told.length === 0) return;
  await updateMatches.set({ notifiedAt: tx.now() }).where('userId', 'in', told).execute();
  await stamp(
    'lastNotifiedAt',
    proper.filter(hit => told.includes(hit.userId)),
  );
}

/** After an edit, takes the post off the lists of alerts that it no longer matches. */
export async function dropLapsedReasons(tx: Tx, post: PostRow): Promise<void> {
  const text = readText(post.title, post.description);
  const alerts = await tx.db
    .selectFrom('matchReasons')
    .innerJoin('alerts', 'alerts.seq', 'matchReasons.alertSeq')
    .select(['seq', ...CRITERIA])
    .where('postSeq', '=', post.seq)
    .execute();
  const lapsed = alerts.filter(alert => !isInScope(alert, post) || !match(queryOf(alert), text));
  await tx.db
    .deleteFrom('matchReasons')
    .where('postSeq', '=', post.seq)
    .where(
      isAmong(
        tx.engine,
        sql`"alertSeq"`,
        lapsed.map(alert => alert.seq),
      ),
    )
    .execute();
}

/** Lists a post for everyone whose alert it matches, and notifies each of them once at most. */
export async function announcePost(ctx: Context, postSeq: number): Promise<void> {
  const post = await ctx.db
    .selectFrom('posts')
    .selectAll()
    .where('seq', '=', postSeq)
    .executeTakeFirst();
  if (!post?.listed) return;
  // One person's alerts stay together, so that all of them are stamped with the one push.
  const hits = (await findHits(ctx, post)).sort((one, other) =>
    one.userId < other.userId ? -1 : 1,
  );
  while (hits.length > 0) {
    const lastUser = hits[BATCH - 1]?.userId;
    const count = lastUser ? hits.findLastIndex(hit => hit.userId === lastUser) + 1 : hits.length;
    const batch = hits.splice(0, count);
    await ctx.transact(tx => announce(tx, post, batch));
    await new Promise(setImmediate);
  }
}
