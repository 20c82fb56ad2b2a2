import { constants } from 'node:fs';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoSize } from '@giveaway/core';
import { sql, type Kysely } from 'kysely';
import type { Database, Tables } from '../db/database';
import { migrate } from '../db/migrate';
import { openSqlite } from '../db/sqlite';

/** A backup is an SQLite database with the app's tables and these two, whatever engine made it. */
type ArchiveTables = {
  backup_photos: { key: string; size: PhotoSize; jpeg: Buffer };
  backup_info: { madeAt: number };
};

export type Progress = (step: string, done: number, total?: number) => void;

export function contentsOf(archive: Database): Kysely<Tables & ArchiveTables> {
  return archive.db.withTables<ArchiveTables>();
}

export async function addArchiveTables({ db }: Database, madeAt: number): Promise<void> {
  await sql`create table backup_photos (key text, size text, jpeg blob, primary key (key, size))`.execute(
    db,
  );
  await sql`create table backup_info as select ${madeAt} as "madeAt"`.execute(db);
}

async function verify(archive: Database): Promise<number> {
  const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(archive.db);
  if (rows[0]?.quick_check !== 'ok') throw new Error('it is damaged');
  const { madeAt } = await contentsOf(archive)
    .selectFrom('backup_info')
    .selectAll()
    .executeTakeFirstOrThrow();
  await migrate(archive.db, 'sqlite');
  return madeAt;
}

/** Opens a checked copy of a backup, migrated to today's schema. The file itself never changes. */
export async function withArchive<Result>(
  file: string,
  workDir: string,
  use: (archive: Database, madeAt: number) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(workDir, 'restoring-'));
  let archive: Database | undefined;
  try {
    let madeAt: number;
    try {
      await copyFile(file, join(folder, 'backup'), constants.COPYFILE_FICLONE);
      archive = openSqlite(join(folder, 'backup'));
      madeAt = await verify(archive);
    } catch (cause) {
      const reason = (cause as Error).message;
      throw new Error(
        `${file} is not a whole backup of this or an earlier release (${reason}). Nothing was changed.`,
        { cause },
      );
    }
    return await use(archive, madeAt);
  } finally {
    await archive?.close();
    await rm(folder, { recursive: true, force: true });
  }
}
