import { fileTypeFromFile } from 'file-type';
import type { List } from '@/types/lists';
import type { Song } from '@/types/programme';
import type { Backend, Reader } from '../../context';
import { newOrderedId } from '../../models/ids';
import { rowsOf } from '../../models/rows';
import type { Tables } from '../../models/tables';
import { badInput, found } from '../../refusal';
import { keepMedia, removeMedia } from '../shared/media';
import { songList } from '../shared/sync';

const AUDIO_KINDS = ['mp3', 'm4a', 'mp4', 'aac', 'wav', 'flac', 'ogg', 'oga', 'opus'];
const SHORTEST_SECONDS = 0.05;

export const songs = rowsOf('songs');

export const toSong = ({ audioFile, ...song }: Tables['songs']): Song => ({
  ...song,
  audioUrl: audioFile && `/songs/${song.id}/audio/${audioFile}`,
});

export async function getSongs(
  reader: Reader,
  campId: string | null,
  updatedSince: string | undefined,
): Promise<List<Song>> {
  const changes = await songList.changesSince(reader, campId, updatedSince);
  return { ...changes, items: changes.items.map(toSong) };
}

/** Judged by its content, since the name and the declared type are the sender's word. */
async function audioKindOf(upload: string): Promise<string | undefined> {
  const kind = (await fileTypeFromFile(upload))?.ext ?? '';
  if (!AUDIO_KINDS.includes(kind)) return undefined;
  // The first bytes name a format, but only a duration shows that there is something to play.
  const { parseFile } = await import('music-metadata');
  const sound = await parseFile(upload, { duration: true, skipCovers: true }).catch(() => undefined);
  return (sound?.format.duration ?? 0) >= SHORTEST_SECONDS ? kind : undefined;
}

export async function setAudio(backend: Backend, id: string, upload: string): Promise<Song> {
  const kind = await audioKindOf(upload);
  if (!kind) throw badInput('unreadable_audio', 'file');
  const audioFile = `${newOrderedId()}.${kind}`;
  const [before, after] = await keepMedia(
    backend,
    { [audioFile]: upload },
    async (work) =>
      [found(await songs.lock(work.db, id)), await songList.change(work, id, { audioFile })] as const,
  );
  await removeMedia(backend, [before.audioFile]);
  return toSong(after);
}

export async function removeSong(backend: Backend, id: string): Promise<void> {
  const { audioFile } = await backend.write((work) => songList.remove(work, id));
  await removeMedia(backend, [audioFile]);
}
