import type { Api } from '../http/api';
import { broadcastsMissed } from '../platform/bus';
import { SettingError } from '../platform/settings';
import { signal } from '../platform/signal';
import { accountDeleted } from '../safety/events';
import { updateDeletionLog } from './deletion-log';
import { backupRestored } from './restore';

/** Broadcast, so that every machine keeps a whole log. */
const deletionToLog = signal<null>('backup.deletionToLog');

export function registerBackup({ ctx, fastify }: Api): void {
  ctx.jobs.handle(backupRestored, () => ctx.transact(tx => tx.broadcast(broadcastsMissed, null)));

  const updateLog = (): Promise<void> => updateDeletionLog(ctx.settings, ctx.db);
  ctx.events.on(accountDeleted, (_account, tx) => tx.broadcast(deletionToLog, null));
  ctx.bus.on(deletionToLog, updateLog);
  ctx.bus.on(broadcastsMissed, updateLog);
  fastify.addHook('onReady', async () =>
    updateLog().catch((cause: unknown) => {
      throw new SettingError('DELETION_LOG', 'must be a file that can be written to', cause);
    }),
  );
}
