import { ApiError } from '@giveaway/core';
import { homeMoved } from '../accounts/profile';
import type { Api } from '../http/api';
import { postChanged } from '../posts/lifecycle';
import { keepIndexCurrent, REINDEX_BATCH } from '../search/rebuild';
import { indexAlerts } from './alert-index';
import { announcePost } from './announce';
import { listExisting, listExistingPosts } from './existing';
import { followPost, matchPost, moveAlerts } from './follow';
import { listAlerts, showAlert } from './lists';
import { dismissMatch, listMatches } from './matches';
import { changeAlert, createAlert, deleteAlert, ownAlert, withFields } from './write';

export async function registerAlerts({ ctx, route }: Api): Promise<void> {
  route('alerts', async ({ viewer }) => ({
    items: await listAlerts(ctx, viewer.id),
    nextCursor: null,
  }));

  route('createAlert', async ({ viewer, body }) => {
    const { id } = await ctx.transact(tx => createAlert(tx, viewer, body));
    await listExisting(ctx, id);
    return showAlert(ctx, viewer.id, id);
  });

  route('updateAlert', async ({ viewer, params: { id }, body }) => {
    await ctx.transact(async tx => {
      const alert = await ownAlert(tx, viewer.id, id);
      const onlySwitchesOn = body.enabled && Object.keys(body).length === 1;
      if (onlySwitchesOn && (await showAlert(tx, viewer.id, id)).paused)
        throw new ApiError('alert_paused');
      await changeAlert(tx, alert, withFields(alert, body));
    });
    await listExisting(ctx, id);
    return showAlert(ctx, viewer.id, id);
  });

  route('deleteAlert', async ({ viewer, params }) => {
    await ctx.transact(async tx => deleteAlert(tx, await ownAlert(tx, viewer.id, params.id)));
    return { ok: true as const };
  });

  route('matches', ({ viewer, query }) => listMatches(ctx, viewer, query));

  route('dismissMatch', async ({ viewer, params }) => {
    await ctx.transact(tx => dismissMatch(tx, viewer.id, params.postId));
    return { ok: true as const };
  });

  ctx.events.on(postChanged, followPost);
  ctx.events.on(homeMoved, ({ userId, home }, tx) => moveAlerts(tx, userId, null, home));
  ctx.jobs.handle(matchPost, ({ postSeq }) => announcePost(ctx, postSeq));
  ctx.jobs.handle(listExistingPosts, ({ alertId }) => listExisting(ctx, alertId));

  await keepIndexCurrent(ctx, 'alerts', async (tx, afterSeq) => {
    const alerts = await tx.db
      .selectFrom('alerts')
      .selectAll()
      .where('seq', '>', afterSeq)
      .orderBy('seq')
      .limit(REINDEX_BATCH)
      .execute();
    await indexAlerts(
      tx,
      alerts.filter(alert => alert.enabled),
    );
    return alerts.at(-1)?.seq;
  });
}
