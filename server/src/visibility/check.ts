import { sql } from 'kysely';
import type { Scope } from '../platform/transaction';
import type { Condition } from './people';

/** Asks a condition by itself, such as `holds(tx, isMember(userId, groupId))`. */
export async function holds({ db }: Scope, condition: Condition): Promise<boolean> {
  const { rows } = await sql`select 1 where ${condition}`.execute(db);
  return rows.length > 0;
}
