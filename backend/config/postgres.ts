import { Kysely, PostgresDialect } from 'kysely';
import { Client, DatabaseError, Pool, type PoolConfig } from 'pg';
import type { Db, Tables } from '../models/tables';
import type { Database } from './database';
import { logger } from './logger';

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;
// Within the app's 15 seconds, so that a frozen database is answered with a 503.
const PATIENCE_MS = 10_000;

const statementNames = new Map<string, string>();

/** Has each connection parse and plan this SQL once. Only for fixed text: names are never given up. */
export function keepPrepared(sql: string): void {
  if (!statementNames.has(sql)) statementNames.set(sql, `statement${statementNames.size}`);
}

/** Kysely sends bare text, and pg prepares only a query that has a name. */
class PreparingClient extends Client {
  override query(text: unknown, ...rest: unknown[]): never {
    const name = statementNames.get(text as string);
    return Reflect.apply(super.query, this, [name ? { name, text } : text, ...rest]) as never;
  }
}

export function openPool(connectionString: string, options: PoolConfig = {}): Pool {
  const pool = new Pool({
    connectionString,
    Client: PreparingClient,
    keepAlive: true,
    keepAliveInitialDelayMillis: PATIENCE_MS,
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: PATIENCE_MS,
    // In this mode a query that times out takes its connection with it, so that no later call waits behind it.
    pipeline: true,
    allowExitOnIdle: true,
    ...options,
  });
  // Without both listeners a dropped connection ends the process.
  const reportDrop = (error: Error): void => logger.warn(`PostgreSQL connection lost: ${error.message}`);
  return pool.on('error', reportDrop).on('connect', (client) => client.on('error', reportDrop));
}

export function openPostgres(connectionString: string, options?: PoolConfig): Database {
  const pool = openPool(connectionString, { max: 16, ...options });
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  async function transact<Result>(
    job: (db: Db) => Promise<Result>,
    retries = DEADLOCK_RETRIES,
  ): Promise<Result> {
    try {
      return await db.transaction().execute(job);
    } catch (error) {
      if (retries > 0 && error instanceof DatabaseError && error.code === DEADLOCK)
        return transact(job, retries - 1);
      throw error;
    }
  }

  // PostgreSQL keeps nothing in the data folder.
  return { db, transact, runUnwrapped: (job) => job(db), scrub: async () => undefined };
}
