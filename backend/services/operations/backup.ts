import { filesIn, makePrivateFolder } from '../../config/files';
import { mediaFolder } from '../../config/paths';
import type { Backend, Reader } from '../../context';
import { readFormat, readMeta } from '../../models/meta';
import { type BackupKind, copyMedia, finishBackup, mediaOf } from './backupFolders';
import { saveSnapshot } from './snapshots';

/** The ids of the handovers that this data has been through, oldest first. */
export const listHandovers = async ({ db }: Reader): Promise<string[]> =>
  (await readMeta(db, 'handovers'))?.split(' ') ?? [];

export async function backUp(backend: Backend, folder: string, kind: BackupKind): Promise<void> {
  const originals = mediaFolder(backend.settings);
  const copyAllMedia = async (): Promise<string[]> =>
    copyMedia(await filesIn(originals), originals, mediaOf({ folder, kind }));

  makePrivateFolder(folder);
  const [format, handovers] = [await readFormat(backend.db), await listHandovers(backend)];
  // The pass after the snapshot finds every file that it names, but for those deleted meanwhile. This one has those.
  const early = await copyAllMedia();
  await saveSnapshot(backend.settings, folder);
  const madeAt = backend.now();
  const media = [...new Set([...early, ...(await copyAllMedia())])];
  await finishBackup({ folder, madeAt, kind, format, handovers, media });
}
