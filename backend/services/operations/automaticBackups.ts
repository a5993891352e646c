import path from 'node:path';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subDays } from 'date-fns/subDays';
import type { BackupStatus } from '@/types/operations';
import { filesIn, removeFrom } from '../../config/files';
import type { Backend } from '../../context';
import { readMeta, writeMeta } from '../../models/meta';
import { findLastGateMoveId } from '../../models/upkeep';
import { backUp } from './backup';
import { automaticName, isFinished, listAutomatic, readBackup, sharedMediaIn } from './backupFolders';

interface Progress {
  backupDir?: string;
  startedAt?: string;
  lastMoveId?: string;
  succeededAt?: string;
  failedAt?: string;
}

const KEPT_DAYS = 30;
const MINUTES_APART = { usually: 24 * 60, whileScanning: 5 };

/** What was done for another BACKUP_DIR does not count. */
async function readProgress({ db, settings: { backupDir } }: Backend): Promise<Progress> {
  const progress = JSON.parse((await readMeta(db, 'backups')) ?? '{}') as Progress;
  return progress.backupDir === backupDir ? progress : { backupDir };
}

async function noteProgress(backend: Backend, changes: Progress): Promise<void> {
  const progress = { ...(await readProgress(backend)), ...changes };
  await backend.write(({ db }) => writeMeta(db, 'backups', JSON.stringify(progress)));
}

export async function getBackupStatus(backend: Backend): Promise<BackupStatus> {
  const { succeededAt = null, failedAt = null } = await readProgress(backend);
  return { isOn: backend.settings.backupDir !== undefined, succeededAt, failedAt, keptDays: KEPT_DAYS };
}

async function isDue(backend: Backend): Promise<boolean> {
  const { startedAt, succeededAt, lastMoveId } = await readProgress(backend);
  // A time in the future means that the clock was set back.
  const minutesSince = (time?: string): number =>
    time ? Math.abs(differenceInMinutes(backend.now(), time)) : Infinity;
  if (minutesSince(startedAt) < MINUTES_APART.whileScanning) return false;
  if (!startedAt || startedAt !== succeededAt || minutesSince(startedAt) >= MINUTES_APART.usually)
    return true;
  return (await findLastGateMoveId(backend.db)) !== lastMoveId;
}

/** Touches only what has one of our names, since BACKUP_DIR may hold other things. */
async function prune(backupDir: string, now: string): Promise<void> {
  const folderOf = (name: string): string => path.join(backupDir, name);
  const isOld = (name: string): boolean =>
    name < automaticName(subDays(now, isFinished(folderOf(name)) ? KEPT_DAYS : 1).toISOString());
  const old = (await listAutomatic(backupDir)).filter(isOld);
  if (old.length === 0) return;
  await removeFrom(backupDir, old);

  const unused = new Set(await filesIn(sharedMediaIn(backupDir)));
  for (const folder of (await listAutomatic(backupDir)).map(folderOf).filter(isFinished))
    for (const name of (await readBackup(folder)).media) unused.delete(name);
  await removeFrom(sharedMediaIn(backupDir), [...unused]);
}

export async function addAutomaticBackup(backend: Backend, backupDir: string): Promise<void> {
  const name = automaticName(backend.now());
  try {
    await backUp(backend, path.join(backupDir, name), 'automatic');
  } catch (error) {
    // Half a copy would only help to fill the disk. The first error is the one worth reporting.
    await removeFrom(backupDir, [name]).catch(() => undefined);
    throw error;
  }
}

export async function backUpIfDue(backend: Backend): Promise<void> {
  const { backupDir } = backend.settings;
  if (!backupDir || !(await isDue(backend))) return;
  const startedAt = backend.now();
  await noteProgress(backend, { startedAt, lastMoveId: await findLastGateMoveId(backend.db) });
  try {
    await addAutomaticBackup(backend, backupDir);
  } catch (error) {
    await noteProgress(backend, { failedAt: backend.now() });
    throw error;
  }
  await noteProgress(backend, { succeededAt: startedAt, failedAt: undefined });
  // Only after a success, so that the last good backup is never removed.
  await prune(backupDir, startedAt);
}
