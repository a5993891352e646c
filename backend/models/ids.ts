import { createHash, randomInt } from 'node:crypto';
import { CODE_ALPHABET, ID_LENGTH, TOKEN_LENGTH } from '@/utils/ticketCode';

const randomSymbols = (length: number): string =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const newId = (): string => randomSymbols(ID_LENGTH);
export const newToken = (): string => randomSymbols(TOKEN_LENGTH);

let lastTick = 0;

/** An id that sorts after every earlier one, for rows that are listed and paged in order of arrival. */
export function newOrderedId(): string {
  lastTick = Math.max(lastTick + 1, Date.now() * 1000);
  return `${lastTick}${randomSymbols(4)}`;
}

export const fingerprint = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');
