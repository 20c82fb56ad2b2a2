import { existsSync } from 'node:fs';
import { appendFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from '../db/database';
import { keyedHashOf } from '../platform/keyed-hash';
import type { Settings } from '../platform/settings';

/** The log holds the random ids of deleted accounts, outside the database so that it outlasts it. */
export function deletionLogPath({ DELETION_LOG, DATA_DIR }: Settings): string {
  return DELETION_LOG ?? join(DATA_DIR, 'deletions.log');
}

export async function readDeletionLog(settings: Settings): Promise<Set<string>> {
  const path = deletionLogPath(settings);
  return new Set(existsSync(path) ? (await readFile(path, 'utf8')).match(/\S+/g) : []);
}

export async function deletedIn(db: Db): Promise<string[]> {
  const accounts = await db.selectFrom('formerAccounts').select('userId').execute();
  return accounts.map(account => account.userId);
}

/** What a complete log of this database holds. The first entry tells it from another town's. */
export async function logEntriesOf(db: Db): Promise<string[]> {
  const keyedHash = await keyedHashOf(db);
  return [`town:${keyedHash('deletion-log', '')}`, ...(await deletedIn(db))];
}

/** It only ever adds, since the database may just have been set back. */
export async function updateDeletionLog(settings: Settings, db: Db): Promise<void> {
  const logged = await readDeletionLog(settings);
  const missing = (await logEntriesOf(db)).filter(entry => !logged.has(entry));
  if (missing.length === 0) return;
  // The leading line break ends an entry that a power cut left unfinished.
  const lines = missing.map(entry => `\n${entry}`).join('');
  await appendFile(deletionLogPath(settings), lines, { mode: 0o600, flush: true });
}
