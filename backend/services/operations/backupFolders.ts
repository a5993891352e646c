import { existsSync } from 'node:fs';
import { copyFile, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { filesIn, makePrivateFolder, writeWhole } from '../../config/files';
import { mediaFolder } from '../../config/paths';
import { StartupError } from '../../config/settings';
import { newId } from '../../models/ids';
import { flushToDisk } from '../shared/media';

export type BackupKind = 'manual' | 'automatic' | 'handover';

interface Manifest {
  madeAt: string;
  kind: BackupKind;
  /** The database's format. */
  format: number;
  /** Every handover that this data has been through, oldest first. */
  handovers: string[];
  /** The names of its photo and audio files. */
  media: string[];
}

export interface Backup extends Manifest {
  folder: string;
}

// Written last, so that a backup which was cut short is never restored.
const MANIFEST = 'backup.json';

// The manifests of release 0.1.0 hold the time alone.
export const FIRST_RELEASE_FORMAT = 5;

const AUTOMATIC_NAME = /^camp-\d{4}-\d\d-\d\dT[\d-]+Z$/;

export const automaticName = (time: string): string => `camp-${time.replace(/[:.]/g, '-')}`;

/** Automatic backups share this folder, so that each file is copied once. */
export const sharedMediaIn = (backupDir: string): string => path.join(backupDir, 'camp-media');

export const mediaOf = ({ folder, kind }: Pick<Backup, 'folder' | 'kind'>): string =>
  kind === 'automatic' ? sharedMediaIn(path.dirname(folder)) : mediaFolder({ dataDir: folder });

export async function finishBackup({ folder, ...manifest }: Backup): Promise<void> {
  const file = path.join(folder, MANIFEST);
  await writeWhole(file, JSON.stringify(manifest));
  // Under its final name too, since a USB stick may be pulled out next.
  await flushToDisk(file);
}

export const isFinished = (folder: string): boolean => existsSync(path.join(folder, MANIFEST));

export async function readBackup(folder: string): Promise<Backup> {
  const manifest = JSON.parse(await readFile(path.join(folder, MANIFEST), 'utf8')) as Pick<
    Manifest,
    'madeAt'
  >;
  const media = await filesIn(mediaOf({ folder, kind: 'manual' }));
  return { kind: 'manual', format: FIRST_RELEASE_FORMAT, handovers: [], media, ...manifest, folder };
}

/** The names of the automatic backups in a folder, finished or not, oldest first. */
export const listAutomatic = async (backupDir: string): Promise<string[]> =>
  (await filesIn(backupDir)).filter((name) => AUTOMATIC_NAME.test(name)).sort();

/** The backup in a folder, or the newest of the automatic ones that it holds. */
export async function findBackup(folder: string): Promise<Backup> {
  const inside = (await listAutomatic(folder)).map((name) => path.join(folder, name));
  const finished = [...inside, folder].findLast(isFinished);
  if (!finished) throw new StartupError(`${folder} is not a finished backup.`);
  return readBackup(finished);
}

/** Copies those of the named files that `to` lacks, and returns those that it then has. No file changes under its name. */
export async function copyMedia(names: string[], from: string, to: string): Promise<string[]> {
  makePrivateFolder(to);
  const present = new Set(await filesIn(to));
  const unfinished = path.join(to, `${newId()}.tmp`);
  for (const name of names.filter((wanted) => !present.has(wanted))) {
    const original = path.join(from, path.basename(name));
    try {
      await copyFile(original, unfinished);
      await flushToDisk(unfinished);
      await rename(unfinished, path.join(to, path.basename(name)));
      present.add(name);
    } catch (error) {
      await rm(unfinished, { force: true });
      // A file may be deleted while we copy.
      if (existsSync(original)) throw error;
    }
  }
  return names.filter((name) => present.has(name));
}
