import { type ChildProcess, fork } from 'node:child_process';
import { inSingleFile } from '@/utils/singleFile';
import { DARKROOM_PROGRAM } from '../config/paths';
import { badInput, Refusal } from '../refusal';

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

const TIME_LIMIT_MS = 60_000;
const IDLE_MS = 5000;

// A process of its own, so that a huge or hostile image can neither stall the gate nor take the server down.
let darkroom: ChildProcess | undefined;
let closing: NodeJS.Timeout | undefined;
const inTurn = inSingleFile();

function closeIn(delayMs: number): void {
  clearTimeout(closing);
  closing = setTimeout(() => {
    darkroom?.kill('SIGKILL');
    darkroom = undefined;
  }, delayMs);
}

async function ask(upload: string): Promise<Developed> {
  // Detached, so that the terminal's Ctrl+C does not end it in the middle of a photo.
  if (!darkroom?.connected) darkroom = fork(DARKROOM_PROGRAM, { execArgv: [], detached: true });
  const worker = darkroom;
  closeIn(TIME_LIMIT_MS);
  const answer = await new Promise<DarkroomAnswer>((resolve, reject) => {
    worker
      .once('message', resolve)
      .once('error', reject)
      .once('exit', () => resolve('unreadable'))
      .send(upload);
  }).finally(() => {
    for (const event of ['message', 'error', 'exit']) worker.removeAllListeners(event);
    closeIn(IDLE_MS);
    // An idle darkroom must not keep a stopping server alive.
    for (const handle of [closing, worker, worker.channel]) handle?.unref();
  });
  if (answer === 'unreadable') throw badInput('unreadable_photo', 'file');
  if (answer === 'unwritable') throw new Refusal(503, { reason: 'storage_unavailable' });
  if ('megapixels' in answer)
    throw new Refusal(413, { reason: 'too_many_pixels', field: 'file', limit: answer.megapixels });
  return answer;
}

/** One photo at a time, whoever sends them. */
export const developPhoto = (upload: string): Promise<Developed> => inTurn(() => ask(upload));
