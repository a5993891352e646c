import { randomBytes } from 'node:crypto';
import type { Language, Session } from '@/types/accounts';
import { logger } from '../../config/logger';
import type { Backend, Work } from '../../context';
import { fingerprint } from '../../models/ids';
import { passwords } from '../../models/passwords';
import { deleteSessionsExcept, findSession, sessions } from '../../models/sessions';
import type { Tables } from '../../models/tables';
import { users } from '../../models/users';
import { type PasswordProof, stampOf } from './builtInTokens';
import { failedSignIn } from './failedSignIn';
import { ensureUser, getUser } from './profile';

export interface ActiveSession {
  /** The hash of the session's token. */
  sessionId: string;
  userId: string;
}

const HOUR_MS = 3_600_000;
export const SESSION_DAYS = 90;
const LIFETIME_MS = SESSION_DAYS * 24 * HOUR_MS;

/** Under the user's lock, so that no session slips in behind a reset. */
async function confirmProof({ db }: Work, { userId, stamp }: PasswordProof): Promise<string> {
  await users.lock(db, userId);
  const password = await passwords.find(db, userId);
  if (password && stampOf(password) === stamp) return userId;
  throw failedSignIn('invalid_id_token', `The password of ${userId} has changed since`);
}

export async function openSession(backend: Backend, idToken: string, language: Language): Promise<Session> {
  const proven = await backend.identity.verify(backend, idToken);
  const token = randomBytes(32).toString('base64url');
  const { userId } = await backend.write(async (work) =>
    sessions.insert(work.db, {
      id: fingerprint(token),
      userId: await ('stamp' in proven ? confirmProof(work, proven) : ensureUser(work, proven, language)),
      lastUsedAt: work.now(),
    }),
  );
  return { token, user: await getUser(backend, userId) };
}

export const resumeSession = async (backend: Backend, token: unknown): Promise<ActiveSession | undefined> =>
  typeof token === 'string'
    ? continueSession(backend, await findSession(backend.db, fingerprint(token)))
    : undefined;

/** For a caller who has read the session's row along with something else. */
export async function continueSession(
  backend: Backend,
  session: Tables['sessions'] | undefined,
): Promise<ActiveSession | undefined> {
  if (!session) return undefined;
  const now = backend.now();
  const idleMs = Date.parse(now) - Date.parse(session.lastUsedAt);
  if (idleMs > LIFETIME_MS) return undefined;
  // Renewed hourly so that a read is not also a write. A full disk must not stop people reading.
  if (idleMs > HOUR_MS) {
    await backend
      .write(({ db }) => sessions.update(db, session.id, { lastUsedAt: now }))
      .catch((err: unknown) => logger.warn({ err }, 'A session could not be renewed'));
  }
  return { sessionId: session.id, userId: session.userId };
}

export async function closeSession(work: Work, sessionId: string): Promise<void> {
  await sessions.remove(work.db, sessionId);
  work.afterCommit((live) => live.dropSession(sessionId));
}

export async function closeOtherSessions(work: Work, userId: string, keptId = ''): Promise<void> {
  const closed = await deleteSessionsExcept(work.db, userId, keptId);
  work.afterCommit((live) => closed.forEach(({ id }) => live.dropSession(id)));
}
