import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { devNull } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import { SNAPSHOT_PROGRAM, sqliteFile } from '../../config/paths';
import { postgresUrl, type Settings, StartupError } from '../../config/settings';
import { flushToDisk } from '../shared/media';

export const sqliteIn = (folder: string): string => sqliteFile({ dataDir: folder });
const dumpIn = (folder: string): string => path.join(folder, 'camp.dump');

async function runProgram(program: string, args: string[], variables = {}): Promise<void> {
  try {
    await promisify(execFile)(program, args, { env: { ...process.env, ...variables } });
  } catch (error) {
    const { code, stderr } = error as { code?: unknown; stderr?: string };
    if (code === 'ENOENT')
      throw new StartupError(`${program} was not found. Install PostgreSQL's client programs.`);
    // The error's own message repeats the arguments, which name the database.
    throw new StartupError(stderr?.trim() || `${program} was stopped.`);
  }
}

function runPostgresProgram(program: string, databaseUrl: string, args: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  // Other users of this computer can read a program's arguments, but not its variables.
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  // Node's driver knows two spellings that these programs refuse.
  url.search = url.search
    .replace('sslmode=no-verify', 'sslmode=require')
    .replace(/\b(password|uselibpqcompat)=[^&]*&?/g, '');
  return runProgram(
    program,
    ['--no-password', `--dbname=${url.href}`, ...args],
    password ? { PGPASSWORD: password } : {},
  );
}

/** Copies the database as it is at one moment, while servers go on using it. */
export async function saveSnapshot(settings: Settings, folder: string): Promise<void> {
  const url = postgresUrl(settings);
  const copy = url ? dumpIn(folder) : sqliteIn(folder);
  if (url)
    await runPostgresProgram('pg_dump', url, [
      '--format=custom',
      '--no-unlogged-table-data',
      `--file=${copy}`,
    ]);
  else await runProgram(process.execPath, [SNAPSHOT_PROGRAM, sqliteFile(settings), copy]);
  await flushToDisk(copy);
}

async function withSqliteCopy(folder: string, task: (copy: Sqlite.Database) => unknown): Promise<void> {
  const copy = sqliteIn(folder);
  const source = new Sqlite(copy, { readonly: true });
  try {
    await task(source);
  } catch (error) {
    throw new StartupError(`${copy} could not be loaded: ${(error as Error).message}`);
  } finally {
    source.close();
  }
}

/** Refuses a copy that is missing or damaged, before anything is replaced. */
export async function checkSnapshot(settings: Settings, folder: string): Promise<void> {
  if (!postgresUrl(settings)) {
    return withSqliteCopy(folder, (copy) => {
      if (copy.pragma('quick_check(1)', { simple: true }) !== 'ok') throw new Error('it is damaged.');
      copy.prepare('select 1 from meta');
    });
  }
  if (!existsSync(dumpIn(folder)))
    throw new StartupError(`${folder} holds media alone. Load its database with pg_restore first.`);
  return runProgram('pg_restore', [`--file=${devNull}`, dumpIn(folder)]);
}

/** Replaces the database in one transaction, so a server that is running sees either the old or the new. */
export async function loadSnapshot(settings: Settings, folder: string): Promise<void> {
  const url = postgresUrl(settings);
  if (!url) return withSqliteCopy(folder, (copy) => copy.backup(sqliteFile(settings)));
  const options = ['--single-transaction', '--clean', '--if-exists', '--no-owner', '--no-privileges'];
  return runPostgresProgram('pg_restore', url, [...options, dumpIn(folder)]);
}
