import { randomBytes, scrypt, type ScryptOptions, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { Refusal } from '../../refusal';

// One of OWASP's settings for scrypt. Its 32 MB go back to the system, where each thread would keep a smaller block.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY = 64 * 2 ** 20;
// About as many as get their turn before the app stops waiting.
const MAX_WAITING = 50;

const derive = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

/** `scrypt$N$r$p$salt`, which a stored hash begins with. */
const newRecipe = (): string =>
  ['scrypt', COST.N, COST.r, COST.p, randomBytes(16).toString('base64url')].join('$');

async function hashLike(recipe: string, password: string): Promise<string> {
  const [name, N, r, p, salt = ''] = recipe.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p), maxmem: MAX_MEMORY };
  // Keyboards compose "é" in two ways.
  const key = await derive(password.normalize('NFKC'), salt, 32, cost);
  return [name, N, r, p, salt, key.toString('base64url')].join('$');
}

export const hashPassword = (password: string): Promise<string> => hashLike(newRecipe(), password);

/** Takes as long with no hash to match, so that the time does not tell which addresses have an account. */
export async function matchesHash(password: string, hash: string | undefined): Promise<boolean> {
  const tried = await hashLike(hash ?? newRecipe(), password);
  return hash !== undefined && timingSafeEqual(Buffer.from(tried), Buffer.from(hash));
}

const queues = { known: pLimit(1), stranger: pLimit(1) };

/**
 * Hashing goes in single file, which leaves the other cores and threads to the gate. Those whom we know have a
 * queue of their own, which strangers cannot fill.
 */
export async function inHashingTurn<Result>(
  caller: keyof typeof queues,
  job: () => Promise<Result>,
): Promise<Result> {
  if (queues[caller].pendingCount >= MAX_WAITING) throw new Refusal(429, { reason: 'sign_in_busy' });
  return queues[caller](job);
}
