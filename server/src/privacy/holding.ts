import { sql, type Updateable } from 'kysely';
import type { Tables } from '../db/database';
import type { Tx } from '../platform/transaction';
import type { Condition } from '../visibility/people';

/** One transaction's worth of erasing. It answers "more" until it has finished. */
export type Erase = (tx: Tx, userId: string) => Promise<'more' | void>;

/** What one table holds about a person, and what export and deletion do with it. */
export interface Holding<Table extends keyof Tables = keyof Tables, Column = string> {
  table: Table;
  /** A row is the person's when one of these columns holds their id. */
  by: Column[];
  /** Further columns with a user id, which do not make the row that user's own. */
  mentions?: Column[];
  /** The allow-list for `<table>.json`, or the reason why there is no such file. */
  exported: Column[] | { never: string };
  /** Rows left out of the export, since they would give someone else away. */
  except?: Condition;
  /** The export reads in pages of `seq`, since there may be very many rows. */
  paged?: true;
  erase: 'delete' | Erase | { kept: string };
}

export function holding<Table extends keyof Tables>(
  declared: Holding<Table, keyof Tables[Table] & string>,
): Holding {
  return declared;
}

export function belongsTo({ by }: Pick<Holding, 'by'>, userId: string): Condition {
  return sql`(${sql.join(
    by.map(column => sql`${sql.ref(column)} = ${userId}`),
    sql` or `,
  )})`;
}

/** Overwrites these values in the rows whose `column` holds the person's id. */
export function blank<Table extends keyof Tables>(
  table: Table,
  column: keyof Tables[Table] & string,
  values: Updateable<Tables[Table]>,
): Erase {
  const changes = Object.entries(values).map(([name, value]) => sql`${sql.ref(name)} = ${value}`);
  return async ({ db }, userId) => {
    await sql`update ${sql.table(table)} set ${sql.join(changes)} where ${sql.ref(column)} = ${userId}`.execute(
      db,
    );
  };
}
