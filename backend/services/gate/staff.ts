import { addDays } from '@/utils/campTime';
import type { Backend } from '../../context';
import { fingerprint } from '../../models/ids';
import { listSessionCamps } from '../../models/stations';
import { Refusal } from '../../refusal';
import { continueSession } from '../accounts/sessions';
import { type ActivePass, isPassToken, resumePass } from './passTokens';

export interface StationCamp {
  id: string;
  timeZone: string;
  endDate: string;
  /** The caller's id, if they organize it. */
  organizerId?: string | null;
}

/** Who calls the gate: a pass, or an account with the current camps that it organizes. */
export type Staff = ActivePass | { kind: 'user'; id: string; camps: StationCamp[] };

/** One query gives the caller and, nearly always, their right to scan. */
export async function identifyStaff(backend: Backend, token = ''): Promise<Staff> {
  if (isPassToken(token)) return resumePass(backend, token);
  // In some time zone it is still yesterday.
  const since = addDays(backend.now().slice(0, 10), -1);
  const rows = await listSessionCamps(backend.db, { id: fingerprint(token), since });
  const session = await continueSession(backend, rows[0]);
  if (!session) throw new Refusal(401, { reason: 'no_session' });
  const camps = rows.flatMap(({ campId, timeZone, endDate, userId }) =>
    campId && timeZone && endDate ? { id: campId, timeZone, endDate, organizerId: userId } : [],
  );
  return { kind: 'user', id: session.userId, camps };
}
