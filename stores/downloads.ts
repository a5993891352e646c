import { fetchAudioLink } from '@/api/programme';
import { openShelf } from '@/device/shelves';
import { persistedStore } from './persisted';

interface Download {
  audioUrl: string;
  bytes: number;
}

export interface AudioRef {
  id: string;
  audioUrl: string;
}

const shelf = openShelf('audio');

/** By song id. */
export const useDownloads = persistedStore<{ songs: Record<string, Download> }>('downloads', { songs: {} });

export async function downloadAudio({ id, audioUrl }: AudioRef): Promise<void> {
  const bytes = await shelf.download(audioUrl, await fetchAudioLink(id));
  const before = useDownloads.getState().songs[id];
  useDownloads.setState(({ songs }) => ({ songs: { ...songs, [id]: { audioUrl, bytes } } }));
  if (before && before.audioUrl !== audioUrl) await shelf.removeItem(before.audioUrl);
}

/** The local copy wins. */
export const audioSource = async ({ id, audioUrl }: AudioRef): Promise<string> =>
  (await shelf.locate(audioUrl)) ?? fetchAudioLink(id);

export async function clearDownloads(): Promise<void> {
  await shelf.clear();
  useDownloads.setState({ songs: {} });
}
