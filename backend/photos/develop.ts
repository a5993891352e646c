import { DARKROOM_PROGRAM } from '../config/paths';
import { badInput, Refusal } from '../refusal';
import { sideProcess } from '../sideProcess';

export interface Developed {
  /** The two files, which lie beside the upload. */
  full: string;
  thumb: string;
  width: number;
  height: number;
}

/** The limit that the photo is past. */
export interface TooLarge {
  megapixels: number;
}

export type DarkroomAnswer = Developed | TooLarge | 'unreadable' | 'unwritable';

const askDarkroom = sideProcess<string, DarkroomAnswer>(DARKROOM_PROGRAM);

/** One photo at a time, whoever sends them. */
export async function developPhoto(upload: string): Promise<Developed> {
  const answer = (await askDarkroom(upload)) ?? 'unreadable';
  if (answer === 'unreadable') throw badInput('unreadable_photo', 'file');
  if (answer === 'unwritable') throw new Refusal(503, { reason: 'storage_unavailable' });
  if ('megapixels' in answer)
    throw new Refusal(413, { reason: 'too_many_pixels', field: 'file', limit: answer.megapixels });
  return answer;
}
