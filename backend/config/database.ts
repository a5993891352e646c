import type { Db } from '../models/tables';
import { sqliteFile } from './paths';
import { openPostgres } from './postgres';
import { postgresUrl, type Settings } from './settings';
import { openSqlite } from './sqlite';

export interface Database {
  /** For reads. Inside a transaction use the one that it hands you: this one would wait for it for ever. */
  db: Db;
  /** Runs all of `job` or none of it, and resolves once the result is on disk. */
  transact<Result>(job: (db: Db) => Promise<Result>): Promise<Result>;
  /** For a job that writes with one statement at most, which needs no transaction on PostgreSQL. */
  runUnwrapped<Result>(job: (db: Db) => Promise<Result>): Promise<Result>;
  /** Rids the data folder of what was deleted. Call it outside a transaction. */
  scrub(): Promise<void>;
}

export function openDatabase(settings: Settings): Database {
  const url = postgresUrl(settings);
  return url ? openPostgres(url) : openSqlite(settings.databaseUrl ?? sqliteFile(settings));
}
