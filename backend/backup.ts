import { existsSync, readdirSync } from 'node:fs';
import { copyFile, mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { SQLITE_FILE } from './config/database';
import { mediaFolder } from './config/paths';
import { type Settings, StartupError } from './config/settings';
import { openStorage } from './config/startup';
import { writeMeta } from './models/meta';
import { raiseAllStamps } from './models/sync';
import { flushToDisk } from './services/shared/media';

// Written last, so that a backup which was cut short is never restored.
const MANIFEST = 'backup.json';

const filesIn = (folder: string): string[] => (existsSync(folder) ? readdirSync(folder) : []);

/** Copies the media that `to` lacks. A file never changes under its name, but it may be deleted meanwhile. */
async function copyMedia(from: string, to: string): Promise<void> {
  const [source, target] = [mediaFolder({ dataDir: from }), mediaFolder({ dataDir: to })];
  await mkdir(target, { recursive: true, mode: 0o700 });
  for (const name of filesIn(source)) {
    const [original, copy] = [path.join(source, name), path.join(target, name)];
    if (existsSync(copy)) continue;
    try {
      await copyFile(original, copy);
      await flushToDisk(copy);
    } catch (error) {
      if (existsSync(original)) throw error;
    }
  }
}

export async function backUp({ dataDir, databaseUrl }: Settings, folder: string): Promise<string> {
  const [original, copy] = [path.join(dataDir, SQLITE_FILE), path.join(folder, SQLITE_FILE)];
  if (!existsSync(databaseUrl ? dataDir : original))
    throw new StartupError(`DATA_DIR ${dataDir} holds nothing to back up.`);
  if (filesIn(folder).length > 0) throw new StartupError(`${folder} is not empty. Name a new folder.`);

  // Media goes both before and after the snapshot, to hold the files that are deleted or added around it.
  await copyMedia(dataDir, folder);
  if (!databaseUrl) {
    const database = new Sqlite(original);
    database.prepare('vacuum into ?').run(copy);
    database.close();
    await flushToDisk(copy);
  }
  await copyMedia(dataDir, folder);
  await writeFile(path.join(folder, MANIFEST), JSON.stringify({ madeAt: new Date() }), { flush: true });
  return databaseUrl
    ? `Backed up the media alone to ${folder}. Back up the database with pg_dump.`
    : `Backed up ${dataDir} to ${folder}.`;
}

export async function restore(settings: Settings, folder: string): Promise<string> {
  const { dataDir, databaseUrl } = settings;
  const [copy, target] = [path.join(folder, SQLITE_FILE), path.join(dataDir, SQLITE_FILE)];
  if (!existsSync(path.join(folder, MANIFEST))) throw new StartupError(`${folder} is not a finished backup.`);
  if (existsSync(copy) === Boolean(databaseUrl)) {
    throw new StartupError(
      `This backup was made ${databaseUrl ? 'without' : 'with'} DATABASE_URL. Restore it the same way.`,
    );
  }
  if (
    filesIn(dataDir).some((name) => name.startsWith(SQLITE_FILE)) ||
    filesIn(mediaFolder(settings)).length > 0
  ) {
    throw new StartupError(
      `DATA_DIR ${dataDir} already holds data. Stop the server and move that folder away first.`,
    );
  }

  await copyMedia(folder, dataDir);
  if (!databaseUrl) {
    await copyFile(copy, `${target}.part`);
    await rename(`${target}.part`, target);
  }
  // Phones may hold changes that the backup lacks, so each gets its lists whole once more.
  const database = openStorage(settings);
  const now = new Date().toISOString();
  await database
    .transact(async (db) => {
      await writeMeta(db, 'restoredAt', now);
      await raiseAllStamps(db, now);
    })
    .finally(() => database.db.destroy());
  return `Restored ${folder} to ${dataDir}.`;
}
