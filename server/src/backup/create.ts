import { existsSync } from 'node:fs';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { copyTables } from '../db/copy';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { openSqlite } from '../db/sqlite';
import type { Context } from '../platform/context';
import { addArchiveTables, type Progress } from './archive';
import { copyPhotos, photoKeysIn, photosIn } from './photos';

async function fill(ctx: Context, archive: Database, progress: Progress): Promise<number> {
  // The file is flushed once at the end, and counts only after that.
  await sql`pragma synchronous = OFF`.execute(archive.db);
  await sql`pragma journal_mode = MEMORY`.execute(archive.db);
  if (ctx.engine === 'postgres') {
    await migrate(archive.db, 'sqlite');
    await ctx.database.snapshot(db =>
      archive.serially(into =>
        copyTables({ db, engine: ctx.engine }, { db: into, engine: 'sqlite' }, rows =>
          progress('Records', rows),
        ),
      ),
    );
  }
  await addArchiveTables(archive, ctx.now());
  return copyPhotos(await photoKeysIn(archive.db), ctx.photos, photosIn(archive), progress);
}

/** Writes one file with the database at one moment and its photos. Returns the number of photos. */
export async function createBackup(
  ctx: Context,
  file: string,
  progress: Progress,
): Promise<number> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const partial = `${file}.part`;
  try {
    // It holds addresses and exact homes.
    await writeFile(partial, '', { mode: 0o600 });
    if (ctx.engine === 'sqlite') await sql`vacuum into ${partial}`.execute(ctx.db);
    const archive = openSqlite(partial);
    const photos = await fill(ctx, archive, progress).finally(() => archive.close());
    const handle = await open(partial, 'r+');
    await handle.sync().finally(() => handle.close());
    await rename(partial, file);
    return photos;
  } finally {
    await rm(partial, { force: true });
  }
}
