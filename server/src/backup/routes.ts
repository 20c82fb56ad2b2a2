import type { Api } from '../http/api';
import { broadcastsMissed } from '../platform/bus';
import { backupRestored } from './restore';

export function registerBackup({ ctx }: Api): void {
  ctx.jobs.handle(backupRestored, () => ctx.transact(tx => tx.broadcast(broadcastsMissed, null)));
}
