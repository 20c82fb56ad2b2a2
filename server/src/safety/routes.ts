import type { Api } from '../http/api';
import { block, listBlocked, unblock } from './blocks';

export function registerSafety({ ctx, route }: Api): void {
  route('blockUser', async ({ viewer, params }) => {
    await ctx.transact(tx => block(tx, viewer.id, params.userId));
    return { ok: true } as const;
  });

  route('unblockUser', async ({ viewer, params }) => {
    await ctx.transact(tx => unblock(tx, viewer.id, params.userId));
    return { ok: true } as const;
  });

  route('blockedUsers', ({ viewer, query }) => listBlocked(ctx, viewer.id, query.cursor));
}
