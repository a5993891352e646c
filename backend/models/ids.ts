import { hash, randomInt } from 'node:crypto';
import { CODE_ALPHABET, ID_LENGTH, TOKEN_LENGTH } from '@/utils/ticketCode';

function randomSymbols(length: number): string {
  let text = '';
  while (text.length < length) text += CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return text;
}

export const newId = (): string => randomSymbols(ID_LENGTH);
export const newToken = (): string => randomSymbols(TOKEN_LENGTH);

const TICK_DIGITS = 16;
let lastTick = 0;
let clockOffsetMs = 0;

/** An id that sorts after every earlier one, for rows that are listed and paged in order of arrival. */
export function newOrderedId(): string {
  lastTick = Math.max(lastTick + 1, (Date.now() + clockOffsetMs) * 1000);
  return `${lastTick}${randomSymbols(4)}`;
}

/** Sorts between the ids that were made before that time and those made after it. */
export const orderedIdAt = (time: string): string => String(Date.parse(time) * 1000);

export function continueIdsAfter(orderedId: string): void {
  const tick = Number(orderedId.slice(0, TICK_DIGITS));
  if (tick > lastTick) lastTick = tick;
}

/** Moves the ids' clock towards another, by no more than the reading proves: its answer may have been slow. */
export async function followClock(readClock: () => Promise<number>): Promise<void> {
  const askedAt = Date.now();
  const time = await readClock();
  clockOffsetMs = Math.min(Math.max(clockOffsetMs, time - Date.now()), time - askedAt);
}

export const fingerprint = (secret: string): string => hash('sha256', secret, 'base64url');
