import { ApiError, type ReportReason } from '@giveaway/core';
import type { ActionRow, ReportRow } from '../db/tables/trust';
import { found } from '../platform/records';
import { signal } from '../platform/signal';
import type { Tx } from '../platform/transaction';
import { hidePost, postById, unhidePost } from './hiding';
import { logAction } from './log';
import { applySuspensions } from './suspension';

/** Event. */
export const caseClosed = signal<{ subjectId: string }>('moderation.caseClosed');

type Verdict = (
  tx: Tx,
  report: ReportRow,
  actorId: string,
  reason: ReportReason,
) => Promise<ActionRow>;

const verdicts = {
  async hide(tx, { targetType, targetId }, actorId, reason) {
    if (targetType !== 'post') throw new ApiError('not_a_post');
    return hidePost(tx, await postById(tx, targetId), { kind: 'hide', actorId, reason });
  },

  async suspend(tx, { subjectId, targetId }, actorId, reason) {
    const action = await logAction(tx, { kind: 'suspend', actorId, subjectId, targetId, reason });
    await applySuspensions(tx, subjectId);
    return action;
  },

  async dismiss(tx, { targetType, targetId, subjectId }, actorId) {
    const restored =
      targetType === 'post' &&
      (await unhidePost(tx, await postById(tx, targetId), { kind: 'autoHide', actorId }));
    const previous = restored ? 'autoHide' : undefined;
    return logAction(tx, { kind: 'dismiss', actorId, subjectId, targetId, previous });
  },
} satisfies Record<string, Verdict>;

export interface Settlement {
  reportId: string;
  verdict: keyof typeof verdicts;
  moderatorId: string;
  reason?: ReportReason;
}

/** Closes every open report on the target. Nobody judges a report about themselves. */
export async function settleReport(
  tx: Tx,
  { reportId, verdict, moderatorId, reason }: Settlement,
): Promise<ActionRow> {
  const report = found(
    await tx.db
      .selectFrom('reports')
      .selectAll()
      .where('id', '=', reportId)
      .where('subjectId', '<>', moderatorId)
      .executeTakeFirst(),
  );
  if (report.status !== 'open') throw new ApiError('wrong_state');
  const action = await verdicts[verdict](tx, report, moderatorId, reason ?? report.reason);
  const { targetType, targetId, subjectId } = report;
  await tx.db
    .updateTable('reports')
    .set({
      status: verdict === 'dismiss' ? 'dismissed' : 'actioned',
      actionId: action.id,
      closedAt: tx.now(),
    })
    .where(open => open.and({ targetType, targetId, status: 'open' }))
    .execute();
  await tx.emit(caseClosed, { subjectId });
  return action;
}
