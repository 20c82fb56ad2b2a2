import type { Alert, Match, Page, Received } from '@giveaway/core';
import { sql } from 'kysely';
import { flag } from '../db/columns';
import { found, isoTime, isoTimeOrNull, PAGE_PROBE, seqBefore, toPage } from '../platform/records';
import type { Scope, Tx } from '../platform/transaction';
import { isOpen, selectPosts, toPost, type Onlooker } from '../posts/queries';
import { inAudience, postVisibleTo } from '../visibility/posts';
import { alertIsPaused, typesOf } from './criteria';

export async function listAlerts(scope: Scope, userId: string): Promise<Alert[]> {
  const rows = await scope.db
    .selectFrom('alerts')
    .selectAll()
    .select(alertIsPaused(scope.now()).as('paused'))
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .execute();
  return rows.map(row => ({
    id: row.id,
    userId,
    keywords: row.keywords,
    exclude: row.exclude,
    similar: row.similar === 1,
    category: row.category,
    types: typesOf(row),
    radiusKm: row.radiusKm,
    enabled: row.enabled === 1 && !row.paused,
    postId: row.postId,
    paused: Boolean(row.paused),
    lastNotifiedAt: isoTimeOrNull(row.lastNotifiedAt),
    lastMatchAt: isoTimeOrNull(row.lastMatchAt),
    createdAt: isoTime(row.createdAt),
  }));
}

export async function showAlert(scope: Scope, userId: string, alertId: string): Promise<Alert> {
  return found((await listAlerts(scope, userId)).find(alert => alert.id === alertId));
}

export async function listMatches(
  scope: Scope,
  viewer: Onlooker,
  { cursor, alertId, loose }: Received<'matches', 'query'>,
): Promise<Page<Match>> {
  const now = scope.now();
  // Of several alerts that found a post, a proper match speaks for it before a loose one.
  const bestAlert = sql<number>`(select "alertSeq" from "matchReasons" as reason
    where reason."postSeq" = matches."postSeq" and reason."userId" = matches."userId"
    ${alertId ? sql`and reason."alertSeq" = (select seq from alerts as asked where asked.id = ${alertId})` : sql``}
    order by reason.loose, reason."alertSeq" limit 1)`;
  let query = selectPosts(scope)
    .innerJoin('matches', 'matches.postSeq', 'posts.seq')
    .innerJoin('matchReasons', join =>
      join
        .onRef('matchReasons.postSeq', '=', 'matches.postSeq')
        .onRef('matchReasons.userId', '=', 'matches.userId'),
    )
    .innerJoin('alerts', 'alerts.seq', 'matchReasons.alertSeq')
    .select([
      'matches.seq as matchSeq',
      'matches.createdAt as matchedAt',
      'matchReasons.loose',
      'matchReasons.word',
    ])
    .select([
      'alerts.id as alertId',
      'alerts.keywords',
      postVisibleTo(viewer.id, now).as('mayOpen'),
    ])
    .where('matches.userId', '=', viewer.id)
    .where('matches.seq', '<', seqBefore(cursor))
    .where('matches.dismissed', '=', 0)
    .where('matchReasons.alertSeq', '=', bestAlert)
    .where('posts.status', 'not in', ['deleted', 'hidden'])
    .where(inAudience(viewer.id));
  if (loose !== undefined) query = query.where('matchReasons.loose', '=', flag(loose));
  const rows = await query.orderBy('matches.seq', 'desc').limit(PAGE_PROBE).execute();

  return toPage(
    rows.map(row => ({ seq: row.matchSeq, row })),
    ({ row }) => ({
      alertId: row.alertId,
      keywords: row.keywords,
      post: {
        ...toPost(row, viewer, now),
        // Of a post that has moved on, only enough stays to say which one is gone.
        ...(!row.mayOpen && {
          description: '',
          wantsInExchange: null,
          photoKeys: [],
          thumbhash: null,
        }),
      },
      loose: row.loose === 1,
      word: row.word,
      available: isOpen(row, now),
      createdAt: isoTime(row.matchedAt),
    }),
  );
}

export async function dismissMatch(tx: Tx, userId: string, postId: string): Promise<void> {
  found(
    await tx.db
      .updateTable('matches')
      .set({ dismissed: 1, settled: 1 })
      .where('userId', '=', userId)
      .where('postSeq', '=', tx.db.selectFrom('posts').select('seq').where('id', '=', postId))
      .returning('seq')
      .executeTakeFirst(),
  );
}
