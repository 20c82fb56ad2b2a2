import { sql } from 'kysely';
import type { Database } from './database';

/** SQLite's log keeps earlier versions of erased rows until it is emptied. PostgreSQL vacuums. */
export async function scrubErasedRows({ db, engine }: Database): Promise<void> {
  if (engine === 'sqlite') await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
