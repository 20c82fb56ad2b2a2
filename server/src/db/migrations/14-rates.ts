import { sql } from 'kysely';
import type { Migrating } from '../columns';

/** Unlogged, so that counting never waits for the disk. SQLite's one process counts in memory. */
export async function createRates({ db, engine }: Migrating): Promise<void> {
  if (engine !== 'postgres') return;
  await sql`create unlogged table "rateCounts" (
    key text primary key, count integer not null, "endsAt" bigint not null)`.execute(db);
}
