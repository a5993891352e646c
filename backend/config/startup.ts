import { mkdirSync, rmSync } from 'node:fs';
import { type Database, openDatabase } from './database';
import { mediaFolder, uploadsFolder } from './paths';
import { type Settings, StartupError } from './settings';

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
  // The address is left out, since it can hold a password.
  const setting = databaseUrl && !path ? 'DATABASE_URL' : `DATA_DIR ${dataDir}`;
  return new StartupError(`${setting} cannot be used: ${message || code}`);
}

export function openStorage(settings: Settings): Database {
  try {
    // A crash can leave half an upload behind.
    rmSync(uploadsFolder(settings), { recursive: true, force: true });
    for (const folder of [mediaFolder, uploadsFolder])
      mkdirSync(folder(settings), { recursive: true, mode: 0o700 });
    return openDatabase(settings);
  } catch (error) {
    throw explainStartFailure(error, settings);
  }
}
