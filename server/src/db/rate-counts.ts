import { sql } from 'kysely';
import type { Database } from './database';

export interface RateCount {
  count: number;
  endsAt: number;
}

/** Counts one use for all processes. On SQLite there are no others, and nothing is returned. */
export async function countAcrossProcesses(
  { db, engine }: Database,
  key: string,
  now: number,
  windowMs: number,
): Promise<RateCount | undefined> {
  if (engine === 'sqlite') return undefined;
  const { rows } = await sql<RateCount>`insert into "rateCounts" as known
    values (${key}, 1, ${now + windowMs})
    on conflict (key) do update set
      count = case when known."endsAt" > ${now} then known.count + 1 else 1 end,
      "endsAt" = case when known."endsAt" > ${now} then known."endsAt" else excluded."endsAt" end
    returning count, "endsAt"`.execute(db);
  return rows[0];
}

export async function forgetEndedCounts({ db, engine }: Database, now: number): Promise<void> {
  if (engine === 'postgres')
    await sql`delete from "rateCounts" where "endsAt" <= ${now}`.execute(db);
}
