import { create } from 'zustand';
import { uploadPhoto } from '@/api/programme';
import { newAttemptId } from '@/device/attemptId';
import type { PickedFile } from '@/device/pickers';
import { inSingleFile } from '@/utils/singleFile';
import { refetchLists } from './cache';
import { useSession } from './session';

/** A retry keeps its attempt id, since the photo may have arrived after all. */
export type Upload = PickedFile & { attemptId?: string };

export interface AlbumUploads {
  /** Counts photos, with the share of the one being sent. */
  sent: number;
  /** Zero when nothing is being sent. */
  total: number;
  failures: { upload: Upload; error: unknown }[];
}

const IDLE: AlbumUploads = { sent: 0, total: 0, failures: [] };

/** By album. It outlives the album's screen, and ends with the session. */
const useUploads = create<Record<string, AlbumUploads>>(() => ({}));
useSession.subscribe(({ token }, before) => token !== before.token && useUploads.setState({}, true));

export const useAlbumUploads = (albumId: string): AlbumUploads =>
  useUploads((albums) => albums[albumId] ?? IDLE);

const inTurn = inSingleFile();

/** Sends photos one by one, so that a bad file or a dropped signal loses only itself. */
export function sendPhotos(albumId: string, uploads: Upload[]): void {
  const { token } = useSession.getState();
  const isSameSession = (): boolean => useSession.getState().token === token;
  function change(changes: (before: AlbumUploads) => Partial<AlbumUploads>): void {
    const before = useUploads.getState()[albumId] ?? IDLE;
    if (isSameSession()) useUploads.setState({ [albumId]: { ...before, ...changes(before) } });
  }

  async function send({ attemptId = newAttemptId(), ...file }: Upload): Promise<void> {
    if (!isSameSession()) return;
    const onProgress = (share: number): void =>
      change(({ sent }) => ({ sent: Math.floor(sent) + Math.min(share, 0.99) }));
    try {
      await uploadPhoto(albumId, file, { fields: { attemptId }, onProgress });
      void refetchLists(['albums']);
    } catch (error) {
      change(({ failures }) => ({ failures: [...failures, { upload: { ...file, attemptId }, error }] }));
    }
    change(({ sent, total }) => (sent + 1 < total ? { sent: Math.floor(sent) + 1 } : { sent: 0, total: 0 }));
  }

  if (uploads.length > 0) change(({ total }) => ({ total: total + uploads.length, failures: [] }));
  for (const upload of uploads) void inTurn(() => send(upload));
}
