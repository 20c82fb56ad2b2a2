import { readdir } from 'node:fs/promises';
import { dirname, extname, join } from 'node:path';
import Sqlite from 'better-sqlite3';

function deletedInBackup(file: string): string[] {
  let backup: Sqlite.Database | undefined;
  try {
    backup = new Sqlite(file, { readonly: true });
    return backup.prepare<[], string>('select "userId" from "formerAccounts"').pluck().all();
  } catch {
    // The folder may hold anything, including the damaged backup that made an older one necessary.
    return [];
  } finally {
    backup?.close();
  }
}

/** The accounts that any backup with the same folder and ending knows as deleted. */
export async function deletedInBackupsBeside(file: string): Promise<string[]> {
  const entries = await readdir(dirname(file), { withFileTypes: true });
  return entries
    .filter(entry => entry.isFile() && extname(entry.name) === extname(file))
    .flatMap(entry => deletedInBackup(join(dirname(file), entry.name)));
}
