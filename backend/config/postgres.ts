import { Kysely, PostgresDialect } from 'kysely';
import { DatabaseError, Pool } from 'pg';
import type { Db, Tables } from '../models/tables';
import type { Database } from './database';
import { logger } from './logger';

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;

export function openPostgres(connectionString: string): Database {
  const pool = new Pool({ connectionString, max: 16, connectionTimeoutMillis: 10_000 });
  // Without both listeners a dropped connection ends the process.
  const reportDrop = (error: Error): void => logger.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', reportDrop);
  pool.on('connect', (client) => client.on('error', reportDrop));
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

  return { db, transact };
}
