import { randomBytes } from 'node:crypto';
import type { Language } from '@/types/accounts';
import { logger } from '../../config/logger';
import type { Backend, Work } from '../../context';
import { fingerprint } from '../../models/ids';
import { findSession, sessions } from '../../models/sessions';
import type { Identity } from './identity';
import { ensureUser } from './profile';

export interface ActiveSession {
  /** The hash of the session's token. */
  sessionId: string;
  userId: string;
}

const HOUR_MS = 3_600_000;
const LIFETIME_MS = 90 * 24 * HOUR_MS;

export async function openSession(
  work: Work,
  identity: Identity,
  language: Language,
): Promise<{ token: string; userId: string }> {
  const userId = await ensureUser(work, identity, language);
  const token = randomBytes(32).toString('base64url');
  await sessions.insert(work.db, { id: fingerprint(token), userId, lastUsedAt: work.now() });
  return { token, userId };
}

export async function resumeSession(backend: Backend, token: unknown): Promise<ActiveSession | undefined> {
  if (typeof token !== 'string') return undefined;
  const session = await findSession(backend.db, fingerprint(token));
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
