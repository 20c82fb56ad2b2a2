import { sql } from 'kysely';
import type { Migrating } from '../columns';

/** It holds nothing and is only ever locked. SQLite runs one transaction at a time anyway. */
export async function createTurnstile({ db, engine }: Migrating): Promise<void> {
  if (engine === 'postgres') await sql`create table turnstile ()`.execute(db);
}
