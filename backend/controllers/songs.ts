import Joi from 'joi';
import { LANGUAGES } from '@/types/accounts';
import type { List } from '@/types/lists';
import type { Song, SongInput } from '@/types/programme';
import { LIMITS } from '@/utils/limits';
import { found, notFound } from '../refusal';
import { signLink } from '../services/shared/media';
import { getSongs, removeSong, setAudio, songs, toSong } from '../services/songs/songs';
import { songList } from '../services/shared/sync';
import type { Call } from './call';
import * as field from './fields';
import { sendMedia, withUpload } from './files';
import { inputReader, patchReader } from './input';
import { readUpdatedSince } from './listQueries';
import { sendPacked } from './packedAnswers';

/** Without a camp, the call is about the songs that are in every songbook. */
type SongbookCall = Call & { campId?: string | null };

const schema = Joi.object<SongInput>({
  title: field.text(LIMITS.title).required(),
  number: field.wholeNumber(0, LIMITS.songNumber).empty('').required(),
  language: field.oneOf(LANGUAGES).required(),
  key: field.optionalText(LIMITS.songKey).default(''),
  lyricsChordPro: field.text(LIMITS.lyrics).required(),
});
const readSong = inputReader(schema);
const readChanges = patchReader(schema);

export async function list({
  backend,
  request,
  response,
  campId = null,
}: SongbookCall): Promise<List<Song> | void> {
  const { updatedSince } = readUpdatedSince(request.query);
  const read = (): Promise<List<Song>> => getSongs(backend, campId, updatedSince);
  if (updatedSince || !request.acceptsEncodings('gzip')) return read();
  return sendPacked(response, `songs ${campId}`, await songList.version(backend, campId), read);
}

export async function create({ backend, request, campId = null }: SongbookCall): Promise<Song> {
  const input = readSong(request.body);
  return toSong(await backend.write((work) => songList.add(work, { ...input, campId, audioFile: null })));
}

export async function update({ backend, request, id }: Call): Promise<Song> {
  const changes = readChanges(request.body);
  return toSong(await backend.write((work) => songList.change(work, id, changes)));
}

export const remove = ({ backend, id }: Call): Promise<void> => removeSong(backend, id);

export const uploadAudio = (call: Call): Promise<Song> =>
  withUpload(call, LIMITS.audioMegabytes, (file) => setAudio(call.backend, call.id, file));

export async function audioLink({ backend, id }: Call): Promise<{ url: string }> {
  const { audioUrl } = toSong(found(await songs.find(backend.db, id)));
  return { url: await signLink(backend, found(audioUrl)) };
}

export async function audio(call: Call): Promise<void> {
  const { audioFile } = found(await songs.find(call.backend.db, call.id));
  if (audioFile !== call.request.params.file) throw notFound();
  await sendMedia(call, audioFile);
}
