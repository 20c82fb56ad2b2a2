import { randomUUID } from 'node:crypto';
import {
  ApiError,
  DAY_MS,
  LIMITS,
  REPORTS_PER_DAY,
  type Received,
  type Report,
} from '@giveaway/core';
import { sql } from 'kysely';
import type { PostRow } from '../db/tables/posts';
import type { ReportRow } from '../db/tables/trust';
import { isoTime, isRepeat } from '../platform/records';
import type { Tx } from '../platform/transaction';
import { isActiveUser } from '../visibility/people';
import { hidePost, postById } from './hiding';
import { snapshotOfPost, takeEvidence, versionOf } from './snapshots';

export function toReport(row: ReportRow): Report {
  const { id, reporterId, targetType, targetId, reason, text, status, createdAt } = row;
  return {
    id,
    reporterId,
    targetType,
    targetId,
    reason,
    text,
    status,
    createdAt: isoTime(createdAt),
  };
}

async function assertMayReport(tx: Tx, reporterId: string): Promise<void> {
  const { sent } = await tx.db
    .selectFrom('reports')
    .select(report => report.fn.countAll<number>().as('sent'))
    .where('reporterId', '=', reporterId)
    .where('createdAt', '>', tx.now() - DAY_MS)
    .executeTakeFirstOrThrow();
  if (sent >= REPORTS_PER_DAY) throw new ApiError('report_limit');
}

/** Whoever a moderator has overruled on this very version of the post does not count again. */
async function countReporters(tx: Tx, post: PostRow): Promise<number> {
  const lastRestored = tx.db
    .selectFrom('moderationActions')
    .select(action => action.fn.max('undoneAt').as('at'))
    .where('targetId', '=', post.id)
    .where('kind', '=', 'autoHide');
  const overruled = tx.db
    .selectFrom('reports')
    .select('reporterId')
    .where('targetId', '=', post.id)
    .where('version', '=', versionOf(snapshotOfPost(post)))
    .where(report =>
      report.or([report('status', '=', 'dismissed'), report('createdAt', '<=', lastRestored)]),
    );
  const { reporters } = await tx.db
    .selectFrom('reports')
    .select(report => report.fn.count<number>('reporterId').distinct().as('reporters'))
    .where(report => report.and({ targetType: 'post', targetId: post.id, status: 'open' }))
    .where(isActiveUser(sql.ref('reports.reporterId')))
    .where('reporterId', 'not in', overruled)
    .executeTakeFirstOrThrow();
  return reporters;
}

export async function fileReport(
  tx: Tx,
  reporterId: string,
  { id = randomUUID(), ...fields }: Received<'createReport', 'body'>,
): Promise<ReportRow> {
  const earlier = await tx.db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier && isRepeat(earlier.reporterId, reporterId)) return earlier;

  const { subjectId, snapshot } = await takeEvidence[fields.targetType](
    tx,
    reporterId,
    fields.targetId,
  );
  if (subjectId === reporterId) throw new ApiError('about_yourself');
  await assertMayReport(tx, reporterId);
  const report = await tx.db
    .insertInto('reports')
    .values({
      ...fields,
      id,
      reporterId,
      subjectId,
      snapshot: JSON.stringify(snapshot),
      version: versionOf(snapshot),
      createdAt: tx.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const key of snapshot.photoKeys) {
    await tx.db.insertInto('reportPhotos').values({ key, reportId: id }).execute();
  }

  if (report.targetType === 'post') {
    const post = await postById(tx, report.targetId);
    if ((await countReporters(tx, post)) >= LIMITS.reportsToHide) {
      await hidePost(tx, post, { kind: 'autoHide', actorId: null, reason: report.reason });
    }
  }
  return report;
}
