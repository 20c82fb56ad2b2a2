import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database, Tables } from './database';

class EagerDriver extends SqliteDriver {
  constructor(
    config: { database: SqliteDatabase },
    private readonly sqlite: Sqlite.Database,
  ) {
    super(config);
  }

  /** On a full disk SQLite has rolled back already, and failing to do so again would hide why. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }

  /** A deferred transaction would fail, not wait, when a command writes at the same time. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class TransactionalAdapter extends SqliteAdapter {
  /** Keeps an interrupted migration from leaving half a schema. */
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: text => sqlite.prepare(text),
  });
  return { prepare: text => statements.memo(text), close: () => sqlite.close() };
}

export function openSqlite(file: string): Database {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // With less than FULL, a power cut loses commits that were already acknowledged.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');

  const config = { database: withStatementCache(sqlite) };
  const standard = new SqliteDialect(config);
  const dialect: Dialect = {
    createDriver: () => new EagerDriver(config, sqlite),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => standard.createQueryCompiler(),
    createIntrospector: db => standard.createIntrospector(db),
  };
  const db = new Kysely<Tables>({ dialect });

  return {
    db,
    engine: 'sqlite',
    serially: work => db.transaction().execute(work),
    snapshot: read =>
      db.connection().execute(async connection => {
        await sql`begin deferred`.execute(connection);
        return read(connection).finally(() => sql`rollback`.execute(connection));
      }),
    // One process serves an SQLite file, so there is nobody else to tell or hear.
    announce: async () => {},
    listen: async () => {},
    close: () => db.destroy(),
  };
}
