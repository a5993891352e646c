import { createCipheriv, createHash } from 'node:crypto';
import type { Backend, Work } from '../../context';
import { attempts, claimAttempt, deleteAttemptsBefore } from '../../models/attempts';
import { fingerprint } from '../../models/ids';
import { found } from '../../refusal';

const KEPT_MS = 30 * 86_400_000;

interface Outcome<Result> {
  /** A hash of what the first try asked for. */
  asked: string;
  result: Result;
}

/**
 * Encrypts and decrypts alike. A result can hold a name that is erased later, or a link, so it is stored under
 * a key that only its repeat brings. Each key serves one message, so the counter may start at zero.
 */
const veil = (attempt: string, bytes: Buffer): Buffer =>
  createCipheriv(
    'aes-256-ctr',
    createHash('sha256').update(`key ${attempt}`).digest(),
    Buffer.alloc(16),
  ).update(bytes);

/** Runs `job` unless this attempt has succeeded before, and gives the outcome of the try that did. */
export async function runOnce<Result>(
  work: Work,
  attempt: string,
  asked: string,
  job: (work: Work) => Promise<Result>,
): Promise<Outcome<Result>> {
  const id = fingerprint(attempt);
  if (!(await claimAttempt(work.db, id, work.now()))) {
    const stored = Buffer.from(found(await attempts.find(work.db, id)).outcome, 'base64');
    return JSON.parse(veil(attempt, stored).toString()) as Outcome<Result>;
  }
  const outcome = { asked, result: await job(work) };
  await attempts.update(work.db, id, {
    outcome: veil(attempt, Buffer.from(JSON.stringify(outcome))).toString('base64'),
  });
  return outcome;
}

export const purgeAttempts = (backend: Backend): Promise<void> =>
  backend.write(({ db, now }) =>
    deleteAttemptsBefore(db, new Date(Date.parse(now()) - KEPT_MS).toISOString()),
  );
