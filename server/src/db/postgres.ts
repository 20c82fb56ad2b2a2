import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database, Db, Tables } from './database';

const CHANNEL = 'giveaway';
const MAX_ATTEMPTS = 30;
const RECONNECT_MS = 500;
/** Serialization failure, deadlock, and a unique key that a parallel transaction took first. */
const CONFLICT_CODES = ['40001', '40P01', '23505'];

// Times, counts and sequence numbers all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

async function retryConflicts<Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().setIsolationLevel('serializable').execute(work);
    } catch (error) {
      const conflicted =
        error instanceof pg.DatabaseError && CONFLICT_CODES.includes(error.code ?? '');
      if (!conflicted || attempt === MAX_ATTEMPTS) throw error;
      await sleep(Math.random() * Math.min(2 ** attempt, 250));
    }
  }
}

export function openPostgres(connectionString: string, log: Logger): Database {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const reportLoss = (error: Error): void => log.warn({ err: error }, 'lost a database connection');
  const pool = new pg.Pool(config);
  // Unheard, these events would end the process whenever PostgreSQL restarts.
  pool.on('error', () => {}).on('connect', client => client.on('error', reportLoss));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  let listener: pg.Client | undefined;
  let closed = false;

  async function listen(onMessage: (message: string) => void, onGap: () => void): Promise<void> {
    const client = (listener = new pg.Client(config));
    client.on('error', reportLoss);
    client.on('notification', ({ payload }) => payload && onMessage(payload));
    client.once('end', async () => {
      await sleep(RECONNECT_MS);
      if (!closed) await listen(onMessage, onGap).then(onGap, reportLoss);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  return {
    db,
    engine: 'postgres',
    serially: work => retryConflicts(db, work),
    snapshot: read => db.transaction().setIsolationLevel('repeatable read').execute(read),
    announce: async (tx, message) => {
      await sql`select pg_notify(${CHANNEL}, ${message})`.execute(tx);
    },
    listen,
    close: async () => {
      closed = true;
      await Promise.all([listener?.end(), db.destroy()]);
    },
  };
}
