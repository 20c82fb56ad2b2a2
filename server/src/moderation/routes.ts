import { HOUR_MS, type ModerationAction } from '@giveaway/core';
import type { Api } from '../http/api';
import { placeCurated } from '../places/curate';
import { listActions, listOpenReports, showAction } from './lists';
import { logPlaceChange } from './places';
import { fileReport, toReport } from './reports';
import { eraseOldSnapshots } from './snapshots';
import { mailSuspension, suspensionMail } from './suspension';
import { undoAction } from './undo';
import { settleReport, type Settlement } from './verdicts';

export function registerModeration({ ctx, route }: Api): void {
  const settle = (settlement: Settlement): Promise<ModerationAction> =>
    ctx.transact(async tx => showAction(tx, (await settleReport(tx, settlement)).id));

  route('createReport', async ({ viewer, body }) =>
    toReport(await ctx.transact(tx => fileReport(tx, viewer.id, body))),
  );
  route('openReports', ({ viewer, query }) => listOpenReports(ctx, viewer.id, query.cursor));
  route('moderationLog', ({ viewer, query }) => listActions(ctx, viewer.id, query.cursor));

  route('hideReported', ({ viewer, params, body }) =>
    settle({ verdict: 'hide', reportId: params.id, moderatorId: viewer.id, ...body }),
  );
  route('suspendReported', ({ viewer, params, body }) =>
    settle({ verdict: 'suspend', reportId: params.id, moderatorId: viewer.id, ...body }),
  );
  route('dismissReport', ({ viewer, params }) =>
    settle({ verdict: 'dismiss', reportId: params.id, moderatorId: viewer.id }),
  );
  route('undoAction', ({ viewer, params }) =>
    ctx.transact(async tx => {
      await undoAction(tx, params.id, viewer.id);
      return showAction(tx, params.id);
    }),
  );

  ctx.events.on(placeCurated, logPlaceChange);
  ctx.jobs.handle(suspensionMail, ({ userId, reason }) => mailSuspension(ctx, userId, reason));
  ctx.jobs.every('reports.eraseSnapshots', HOUR_MS, () => ctx.transact(eraseOldSnapshots));
}
