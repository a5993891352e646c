import type { OwnPass, PassEnd } from '@/types/passes';
import { addDays, instantInZone } from '@/utils/campTime';
import { logger } from '../../config/logger';
import type { Backend } from '../../context';
import { fingerprint } from '../../models/ids';
import { findPassByToken, passes } from '../../models/passes';
import { Refusal } from '../../refusal';
import { campDay } from './campDay';

export type ActivePass = Omit<OwnPass, 'expiresAt'> & { kind: 'pass' };

/** No session's token has a dot, so a token says by itself which table to look in. */
const TOKEN_START = 'gate.';
/** The last contact is kept to the minute, so that a call is not also a write. */
const CONTACT_STEP_MS = 60_000;

export const passTokenFrom = (secret: string): string => TOKEN_START + fingerprint(secret);

export const isPassToken = (token: unknown): token is `${typeof TOKEN_START}${string}` =>
  typeof token === 'string' && token.startsWith(TOKEN_START);

type CampDays = Pick<OwnPass['camp'], 'endDate' | 'timeZone'>;

/** A pass works through the day after the camp, and follows the camp's dates if they change. */
const lastDay = ({ endDate }: CampDays): string => addDays(endDate, 1);

export const passesHaveExpired = (camp: CampDays, now: string): boolean =>
  campDay(now, camp.timeZone) > lastDay(camp);

export const passExpiry = (camp: CampDays): string =>
  instantInZone(addDays(lastDay(camp), 1), '00:00', camp.timeZone);

const refuse = (reason: PassEnd | 'no_session'): Refusal => new Refusal(401, { reason });

export async function resumePass(backend: Backend, token: string): Promise<ActivePass> {
  const [row] = await findPassByToken(backend.db, { tokenHash: fingerprint(token) });
  const now = backend.now();
  if (!row) throw refuse('no_session');
  if (row.revokedAt) throw refuse('pass_revoked');
  if (passesHaveExpired(row, now)) throw refuse('pass_expired');

  const { id, name, group, campId, title, startDate, endDate, timeZone } = row;
  if (Date.parse(now) - Date.parse(row.lastSeenAt) > CONTACT_STEP_MS) {
    await backend
      .writeOnce(({ db }) => passes.update(db, id, { lastSeenAt: now }))
      .catch(
        (err: unknown) =>
          err instanceof Refusal || logger.warn({ err }, "A pass's last contact could not be saved"),
      );
    backend.live.refreshSoon('passes', campId, 'toOrganizers');
  }
  return { kind: 'pass', id, name, group, camp: { id: campId, title, startDate, endDate, timeZone } };
}
