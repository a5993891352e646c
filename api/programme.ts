import type { List } from '@/types/lists';
import type { Album, Photo, Song, SongInput } from '@/types/programme';
import type { AsTyped } from '@/types/refusals';
import { LIMITS, MEGABYTE } from '@/utils/limits';
import type { PickedFile } from '@/device/pickers';
import { SERVER_URL } from '@/device/serverUrl';
import { CallFailure } from './failure';
import { get, http, post } from './http';

const UPLOAD_TIMEOUT_MS = 600_000;

async function upload<Answer>(
  path: string,
  megabytes: number,
  picked: PickedFile,
  onProgress?: (share: number) => void,
): Promise<Answer> {
  if (picked.size > megabytes * MEGABYTE)
    throw new CallFailure({ reason: 'file_too_large', limit: megabytes });
  const form = new FormData();
  form.append('file', picked.part);
  const { data } = await http.post<Answer>(path, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return data;
}

export const createSharedSong = (input: AsTyped<SongInput>): Promise<Song> => post('/songs', input);
export const uploadAudio = (songId: string, file: PickedFile): Promise<Song> =>
  upload(`/songs/${songId}/audio`, LIMITS.audioMegabytes, file);
export const fetchAudioLink = async (songId: string): Promise<string> =>
  SERVER_URL + (await get<{ url: string }>(`/songs/${songId}/audio-link`)).url;

export const fetchMemories = (): Promise<List<Album>> => get('/memories');
export const fetchPhotos = (albumId: string): Promise<List<Photo>> => get(`/albums/${albumId}/photos`);
export const uploadPhoto = (
  albumId: string,
  file: PickedFile,
  onProgress: (share: number) => void,
): Promise<Photo> => upload(`/albums/${albumId}/photos`, LIMITS.photoMegabytes, file, onProgress);
