import { rmSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { type Database, openDatabase } from './database';
import { makePrivateFolder } from './files';
import { mediaFolder, uploadsFolder } from './paths';
import { type Settings, StartupError } from './settings';

const CLOSING_TIME_MS = 3000;
const CERTIFICATE_FAULT = /CERT|UNABLE_TO_VERIFY_LEAF_SIGNATURE/;

/** Names the setting that a failed start points to. */
export function explainStartFailure(
  error: unknown,
  { port, host, dataDir, databaseUrl }: Settings,
): StartupError {
  if (error instanceof StartupError) return error;
  const { code, syscall, message, hostname, path } = error as NodeJS.ErrnoException & { hostname?: string };
  if (code === 'EADDRNOTAVAIL' || hostname === host)
    return new StartupError(`HOST ${host} is not an address of this computer.`);
  if (syscall === 'listen') return new StartupError(`PORT ${port} is in use or not allowed (${code}).`);
  if (code === 'SQLITE_BUSY')
    return new StartupError(`DATA_DIR ${dataDir} is in use: a server is already running on it.`);
  if (CERTIFICATE_FAULT.test(String(code))) {
    return new StartupError(
      `DATABASE_URL cannot be used: ${message}. Here sslmode=require checks the certificate as verify-full does. Add sslrootcert=FILE with your host's authority, or use sslmode=no-verify.`,
    );
  }
  // The address is left out, since it can hold a password.
  const setting = databaseUrl && !path ? 'DATABASE_URL' : `DATA_DIR ${dataDir}`;
  return new StartupError(`${setting} cannot be used: ${message || code}`);
}

function inDataFolder<Result>(settings: Settings, open: () => Result): Result {
  try {
    makePrivateFolder(settings.dataDir);
    return open();
  } catch (error) {
    throw explainStartFailure(error, settings);
  }
}

/** SQLite takes the system's own file lock, which ends with the process however that dies. */
function lockFolder(folder: string): Sqlite.Database {
  const lock = new Sqlite(path.join(folder, 'server.lock'), { timeout: 0 });
  return lock.exec('pragma journal_mode = memory; begin exclusive');
}

/** Readies the folder for a server, and returns what releases it. Only servers on PostgreSQL may share one. */
export const claimDataFolder = (settings: Settings): (() => void) =>
  inDataFolder(settings, () => {
    const lock = settings.databaseUrl ? undefined : lockFolder(settings.dataDir);
    // With no other server, these are what a crash left behind.
    if (lock) rmSync(uploadsFolder(settings), { recursive: true, force: true });
    for (const folder of [mediaFolder, uploadsFolder]) makePrivateFolder(folder(settings));
    return () => void lock?.close();
  });

export const openStorage = (settings: Settings): Database =>
  inDataFolder(settings, () => openDatabase(settings));

/** A frozen PostgreSQL never says goodbye, so it is given only a moment. */
export async function closeStorage({ db }: Database, ...closing: Promise<void>[]): Promise<void> {
  await Promise.race([Promise.all([db.destroy(), ...closing]), sleep(CLOSING_TIME_MS)]);
}
