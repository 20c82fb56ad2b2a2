import { readdir } from 'node:fs/promises';
import { dirname, extname, join } from 'node:path';
import Sqlite from 'better-sqlite3';

interface Witness {
  secret: string;
  madeAt: number;
  deleted: string[];
}

function readWitness(file: string): Witness | undefined {
  let backup: Sqlite.Database | undefined;
  try {
    backup = new Sqlite(file, { readonly: true });
    const made = backup
      .prepare<[], Omit<Witness, 'deleted'>>(
        `select value as secret, "madeAt" from secrets, backup_info where name = 'hashKey'`,
      )
      .get();
    const deleted = backup.prepare<[], string>('select "userId" from "formerAccounts"');
    return made && { ...made, deleted: deleted.pluck().all() };
  } catch {
    // The folder may hold anything, including the damaged backup that made an older one necessary.
    return undefined;
  } finally {
    backup?.close();
  }
}

/** Whom the same town's backups with the same folder and ending know as deleted. */
export async function backupsBeside(file: string): Promise<Witness[]> {
  const { secret } = readWitness(file) ?? {};
  const entries = await readdir(dirname(file), { withFileTypes: true });
  return entries
    .filter(entry => entry.isFile() && extname(entry.name) === extname(file))
    .flatMap(entry => readWitness(join(dirname(file), entry.name)) ?? [])
    .filter(backup => backup.secret === secret);
}
