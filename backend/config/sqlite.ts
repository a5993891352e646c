import Sqlite from 'better-sqlite3';
import { Kysely, type QueryCompiler, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import type { Db, Tables } from '../models/tables';
import type { Database } from './database';
import { cacheStatements } from './sqliteStatements';

/** SQLite has one writer at a time, so the row locks that PostgreSQL needs are left out. */
class LockFreeCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(
    node: Parameters<SqliteQueryCompiler['visitSelectModifier']>[0],
  ): void {
    if (!node.modifier?.startsWith('For')) super.visitSelectModifier(node);
  }
}

class LockFreeDialect extends SqliteDialect {
  override createQueryCompiler(): QueryCompiler {
    return new LockFreeCompiler();
  }
}

interface Waiting {
  /** Does the work, and returns what to call once it is committed. */
  run(db: Db): Promise<() => void>;
  reject(error: unknown): void;
}

export function openSqlite(file: string): Database {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('fullfsync = ON');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  connection.pragma('temp_store = MEMORY');
  // A rush rewrites the same pages, so a longer log copies fewer of them back. Each commit is still synced.
  connection.pragma('wal_autocheckpoint = 4000');

  const prepare = cacheStatements(connection);
  const db = new Kysely<Tables>({
    dialect: new LockFreeDialect({ database: { prepare, close: () => connection.close() } }),
  });

  async function runInSavepoint(job: Waiting, held: Db): Promise<() => void> {
    prepare('SAVEPOINT job').run([]);
    const settle = await job.run(held).catch((error: unknown) => {
      // A full disk ends the whole transaction, which takes the jobs before this one with it.
      if (!connection.inTransaction) throw error;
      prepare('ROLLBACK TO job').run([]);
      return () => job.reject(error);
    });
    prepare('RELEASE job').run([]);
    return settle;
  }

  /** Writes that arrive together share one sync to disk, and none is answered before it. */
  async function commitTogether(jobs: Waiting[], held: Db): Promise<void> {
    try {
      prepare('BEGIN IMMEDIATE').run([]);
      const outcomes: (() => void)[] = [];
      // A savepoint copies each page that changes, and a job that is alone needs none.
      for (const job of jobs)
        outcomes.push(await (jobs.length > 1 ? runInSavepoint(job, held) : job.run(held)));
      prepare('COMMIT').run([]);
      outcomes.forEach((settle) => settle());
    } finally {
      if (connection.inTransaction) prepare('ROLLBACK').run([]);
    }
  }

  const waiting: Waiting[] = [];
  function flush(): void {
    const jobs = waiting.splice(0);
    db.connection()
      .execute((held) => commitTogether(jobs, held))
      .catch((error: unknown) => jobs.forEach((job) => job.reject(error)));
  }

  const transact: Database['transact'] = (job) =>
    new Promise((resolve, reject) => {
      const run: Waiting['run'] = async (held) => {
        const result = await job(held);
        return () => resolve(result);
      };
      if (waiting.push({ run, reject }) === 1) setImmediate(flush);
    });

  return {
    db,
    // The log keeps earlier versions of each page until it is emptied.
    scrub: () => db.connection().execute(async () => void connection.pragma('wal_checkpoint(TRUNCATE)')),
    transact,
    runUnwrapped: transact,
  };
}
