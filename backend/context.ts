import type { Database } from './config/database';
import { logger } from './config/logger';
import type { Settings } from './config/settings';
import type { Db } from './models/tables';
import { createIdentityProvider, type IdentityProvider } from './services/accounts/identity';
import type { Live } from './socket/live';

/** What a service needs to read. */
export interface Reader {
  db: Db;
  /** The server's time, as ISO text. */
  now(): string;
}

type Effect = (live: Live) => void | Promise<void>;

/** One transaction. Await nothing but the database in it: on SQLite every other call waits meanwhile. */
export interface Work extends Reader {
  /** Runs once the transaction is committed, so that nobody hears of a change that is rolled back. */
  afterCommit(effect: Effect): void;
  /** Once committed, wipes what the database's own log still holds of the erased rows. */
  scrubAfterCommit(): void;
}

type Write = <Result>(job: (work: Work) => Promise<Result>) => Promise<Result>;

export interface Backend extends Reader {
  settings: Settings;
  identity: IdentityProvider;
  live: Live;
  /** The origin at which people reach this server: the base of every link. */
  publicUrl(): string;
  write: Write;
  /** For a job that changes the database with one statement, and so needs no transaction around it. */
  writeOnce: Write;
}

const systemClock = (): string => new Date().toISOString();

export function createBackend(
  database: Database,
  {
    settings,
    live,
    publicUrl,
    now = systemClock,
  }: Pick<Backend, 'settings' | 'live' | 'publicUrl'> & { now?(): string },
): Backend {
  const scrub: Effect = () => database.scrub();

  const writer =
    (run: Database['transact']): Write =>
    async (job) => {
      const { result, effects } = await run(async (db) => {
        const queued: Effect[] = [];
        let hasErased = false;
        const result = await job({
          db,
          now,
          afterCommit: (effect) => queued.push(effect),
          scrubAfterCommit: () => (hasErased = true),
        });
        return { result, effects: hasErased ? [...queued, scrub] : queued };
      });
      for (const effect of effects) {
        try {
          await effect(live);
        } catch (err) {
          // The change is saved, so its caller must still hear of success.
          logger.error({ err }, 'A live update failed');
        }
      }
      return result;
    };

  return {
    settings,
    db: database.db,
    identity: createIdentityProvider(settings.signIn),
    live,
    now,
    publicUrl,
    write: writer((job) => database.transact(job)),
    writeOnce: writer((job) => database.runUnwrapped(job)),
  };
}
