import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely } from 'kysely';

export type Engine = 'sqlite' | 'postgres';

/** SQLite has no booleans, so both engines store 0 or 1. Times are milliseconds in a `bigint`. */
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

type Column = ColumnDefinitionBuilder;

export const required = (column: Column): Column => column.notNull();
export const primary = (column: Column): Column => column.primaryKey().notNull();
export const unique = (column: Column): Column => column.unique().notNull();

export function defaultsTo(value: string | number): (column: Column) => Column {
  return column => column.notNull().defaultTo(value);
}

export function pointsTo(table: string): (column: Column) => Column {
  return column => column.notNull().references(`${table}.id`);
}

/** What a migration works with. */
export interface Migrating {
  db: Kysely<unknown>;
  engine: Engine;
}

/** Starts a table whose `seq` only ever grows, which gives lists their order and cursor. */
export function orderedTable(
  { db, engine }: Migrating,
  name: string,
): CreateTableBuilder<string, 'seq'> {
  const table = db.schema.createTable(name);
  return engine === 'postgres'
    ? table.addColumn('seq', 'bigserial', column => column.primaryKey())
    : table.addColumn('seq', 'integer', column => column.primaryKey().autoIncrement());
}
