import { existsSync } from 'node:fs';
import { filesIn } from '../config/files';
import { sqliteFile } from '../config/paths';
import { IN_MEMORY, type Settings, StartupError } from '../config/settings';
import type { Backend } from '../context';
import { readFormat } from '../models/meta';
import { backUp } from '../services/operations/backup';
import { findBackup } from '../services/operations/backupFolders';
import { handOver } from '../services/operations/handover';
import { restore } from '../services/operations/restore';
import { withBackend } from './storage';

const nameOf = ({ signIn, dataDir }: Settings): string =>
  signIn.mode === 'demo' ? `${dataDir} (the demo's settings)` : dataDir;

async function copyOut(
  settings: Settings,
  folder: string,
  copy: (backend: Backend) => Promise<void>,
): Promise<void> {
  const nothingThere = new StartupError(`DATA_DIR ${settings.dataDir} holds nothing to back up.`);
  if (!existsSync(settings.databaseUrl ? settings.dataDir : sqliteFile(settings))) throw nothingThere;
  if ((await filesIn(folder)).length > 0)
    throw new StartupError(`${folder} is not empty. Name a new folder.`);
  await withBackend(settings, async (backend) => {
    if ((await readFormat(backend.db)) === 0) throw nothingThere;
    await copy(backend);
  });
}

export async function backUpTo(settings: Settings, folder: string): Promise<string[]> {
  await copyOut(settings, folder, (backend) => backUp(backend, folder, 'manual'));
  return [`Backed up ${nameOf(settings)} to ${folder}.`];
}

export async function handOverTo(settings: Settings, folder: string): Promise<string[]> {
  await copyOut(settings, folder, (backend) => handOver(backend, folder));
  return [
    `Handed ${nameOf(settings)} over to ${folder}. This server is now read-only.`,
    'Restore that folder on one other computer. After the camp, run handover there and restore its folder here.',
  ];
}

export async function restoreFrom(settings: Settings, folder: string, takeBack: boolean): Promise<string[]> {
  if (settings.databaseUrl === IN_MEMORY)
    throw new StartupError(`DATABASE_URL ${IN_MEMORY} would keep nothing.`);
  const backup = await findBackup(folder);
  const { keptDatabase, isReadOnly, missingFiles } = await withBackend(settings, (backend) =>
    restore(backend, backup, takeBack),
  );
  return [
    `Restored ${backup.folder}, made at ${backup.madeAt}, to ${nameOf(settings)}.`,
    keptDatabase && 'Only the media was copied: the database at DATABASE_URL held data already.',
    isReadOnly && 'It is read-only, since it had been handed over. Restore the folder that comes back.',
    missingFiles > 0 && `The backup lacks ${missingFiles} of its photo and audio files.`,
  ].filter((line) => line !== false);
}
