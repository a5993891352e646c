import type { List } from '@/types/lists';
import type { Album, Photo, Song, SongInput } from '@/types/programme';
import type { AsTyped } from '@/types/refusals';
import { LIMITS } from '@/utils/limits';
import type { PickedFile } from '@/device/pickers';
import { SERVER_URL } from '@/device/serverUrl';
import { get, post } from './http';
import { saveRecord, type Submission } from './saveRecord';
import { type Sending, upload } from './upload';

export const shiftSchedule = (campId: string, days: number, attemptId: string): Promise<unknown> =>
  post(`/camps/${campId}/schedule/shift`, { days, attemptId });

export const createSharedSong = (
  input: AsTyped<SongInput>,
  submission: Submission<AsTyped<SongInput>>,
): Promise<Song> => saveRecord(['/songs'], undefined, input, submission);
export const uploadAudio = (songId: string, file: PickedFile): Promise<Song> =>
  upload(`/songs/${songId}/audio`, LIMITS.audioMegabytes, file);
export const fetchAudioLink = async (songId: string): Promise<string> =>
  SERVER_URL + (await get<{ url: string }>(`/songs/${songId}/audio-link`)).url;

export const fetchMemories = (): Promise<List<Album>> => get('/memories');
export const fetchPhotos = (albumId: string): Promise<List<Photo>> => get(`/albums/${albumId}/photos`);
export const uploadPhoto = (albumId: string, file: PickedFile, sending: Sending): Promise<Photo> =>
  upload(`/albums/${albumId}/photos`, LIMITS.photoMegabytes, file, sending);
