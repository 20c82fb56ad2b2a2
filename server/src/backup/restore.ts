import { PHOTO_SIZES } from '@giveaway/core';
import { copyTables } from '../db/copy';
import type { Db } from '../db/database';
import type { Context } from '../platform/context';
import { signal } from '../platform/signal';
import type { Tx } from '../platform/transaction';
import { deleteAccount } from '../privacy/deletion';
import { withArchive, type Progress } from './archive';
import { copyPhotos, photoKeysIn, photosIn } from './photos';

/** Job, which tells a running server that its data was replaced. */
export const backupRestored = signal<null>('backup.restored');

export interface Restored {
  madeAt: number;
  photos: number;
  /** Undefined when there were no records that tell who has left since the backup. */
  deletedAgain?: number;
}

export async function holdsAccounts(db: Db): Promise<boolean> {
  return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

/** Replaces the records, but takes back no deletion and no sign-out. Returns who has left since. */
async function replaceRecords(
  ctx: Context,
  tx: Tx,
  archive: Db,
  progress: Progress,
): Promise<string[] | undefined> {
  const accounts = await tx.db.selectFrom('users').select(['id', 'status']).execute();
  const sessions = await tx.db.selectFrom('sessions').select('tokenHash').execute();
  await copyTables({ db: archive, engine: 'sqlite' }, tx, rows => progress('Records', rows));

  const statusOf = new Map(accounts.map(account => [account.id, account.status]));
  const stillOpen = new Set(sessions.map(session => session.tokenHash));
  for (const { userId, tokenHash } of await archive.selectFrom('sessions').selectAll().execute()) {
    if (!statusOf.has(userId) || stillOpen.has(tokenHash)) continue;
    await tx.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  }

  const restored = await archive
    .selectFrom('users')
    .select('id')
    .where('status', '!=', 'deleted')
    .execute();
  const known = restored.map(account => account.id).filter(id => statusOf.has(id));
  const deletedSince = known.filter(id => statusOf.get(id) === 'deleted');
  for (const id of deletedSince) await deleteAccount(ctx, tx, id);
  await tx.enqueue(backupRestored, null);
  return known.length > 0 ? deletedSince : undefined;
}

export async function restoreBackup(
  ctx: Context,
  file: string,
  overwrite: boolean,
  progress: Progress,
): Promise<Restored> {
  if (!overwrite && (await holdsAccounts(ctx.db))) {
    throw new Error(
      'This server already holds data. Add --overwrite to replace it with the backup.',
    );
  }
  return withArchive(file, ctx.settings.DATA_DIR, async (archive, madeAt) => {
    // Photos first and the records in one transaction, so that an interruption breaks nothing.
    const keys = await photoKeysIn(archive.db);
    const photos = await copyPhotos(keys, photosIn(archive), ctx.photos, progress);
    const leftOver = new Set(await photoKeysIn(ctx.db));
    const deletedSince = await ctx.transact(tx => replaceRecords(ctx, tx, archive.db, progress));

    for (const key of keys) leftOver.delete(key);
    for (const key of leftOver)
      await Promise.all(PHOTO_SIZES.map(size => ctx.photos.remove(key, size)));
    return { madeAt, photos, deletedAgain: deletedSince?.length };
  });
}
