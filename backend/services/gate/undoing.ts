import { UNDO_MINUTES } from '@/types/passes';
import type { Reader, Work } from '../../context';
import { findSeatId } from '../../models/boarding';
import { seats } from '../../models/seats';
import type { RegistrationRow } from '../../models/tables/registrations';
import { brokenRule, found, Refusal } from '../../refusal';
import { settleMembership } from '../camps/membership';
import { hasLeft, moveRegistration } from '../moves/registrations';
import { moveSeat } from '../moves/seats';
import { settleErasure } from '../registrations/erasure';
import { lockWithCamp } from '../registrations/registrationChanges';
import { endSeatIfRideIsOver } from '../travel/seatEnds';
import type { Staff } from './staff';
import { listSteps, takeBackStep } from './steps';

/** A pass takes back only its own scan, and only for a few minutes. */
export function checkRightToUndo(
  { now }: Reader,
  actor: Staff,
  scan?: Record<'byId' | 'at', string | null>,
): void {
  if (actor.kind !== 'pass') return;
  if (scan?.byId !== actor.id) throw new Refusal(403, { reason: 'not_your_scan' });
  if (Date.parse(now()) - Date.parse(found(scan.at)) > UNDO_MINUTES * 60_000)
    throw new Refusal(403, { reason: 'too_late_to_undo', limit: UNDO_MINUTES });
}

/** An erasure that waited for this person need wait no longer. */
async function settled(work: Work, id: string): Promise<RegistrationRow> {
  await settleErasure(work, id);
  return lockWithCamp(work, id);
}

/** Takes back the arrival or the return that put someone on site. */
export async function undoArrival(work: Work, actor: Staff, id: string): Promise<RegistrationRow> {
  const row = await lockWithCamp(work, id);
  if (row.presence !== 'onSite') throw brokenRule(hasLeft(row) ? 'already_left' : 'not_checked_in');
  const steps = await listSteps(work.db, id);
  checkRightToUndo(work, actor, steps.at(-1));
  const { status } = await takeBackStep(work, row, steps, actor);
  if (status === 'pending') await settleMembership(work, row.campId, row.userId);
  return settled(work, id);
}

async function unboard(work: Work, actor: Staff, seat: { id: string }, isErased: boolean): Promise<void> {
  const cause = { actor, why: 'boarding_undone' } as const;
  // An erased person's seat was kept only because they had boarded.
  if (isErased)
    return void (await moveSeat(work, seat, 'declined', { ...cause, changes: { endedBy: 'registration' } }));
  await moveSeat(work, seat, 'confirmed', cause);
  await endSeatIfRideIsOver(work, seat.id, actor);
}

async function lockLeaver(work: Work, actor: Staff, id: string) {
  const row = await lockWithCamp(work, id);
  if (!hasLeft(row)) throw brokenRule('not_left');
  if (row.erasedAt) throw brokenRule('person_erased');
  const steps = await listSteps(work.db, id);
  checkRightToUndo(work, actor, steps.at(-1));
  return { row, steps };
}

export async function undoLeaving(work: Work, actor: Staff, id: string): Promise<RegistrationRow> {
  const { row, steps } = await lockLeaver(work, actor, id);
  await takeBackStep(work, row, steps, actor);
  const seatId = await findSeatId(work.db, { registrationId: id, direction: 'fromCamp', status: 'boarded' });
  if (seatId && steps.at(-1)?.why === 'rode_home') await unboard(work, actor, { id: seatId }, false);
  return settled(work, id);
}

/** Changes whether someone who has left is coming back. The leaving itself stays as it was. */
export async function changePlan(
  work: Work,
  actor: Staff,
  id: string,
  returning: boolean,
): Promise<RegistrationRow> {
  const { status, admissionId, leftAt, leftWith } = (await lockLeaver(work, actor, id)).row;
  return moveRegistration(work, { id }, status, {
    actor,
    why: 'plan_changed',
    changes: { presence: returning ? 'away' : 'gone', admissionId, leftAt, leftWith },
  });
}

export async function undoBoarding(work: Work, actor: Staff, id: string): Promise<RegistrationRow> {
  const row = await lockWithCamp(work, found(await seats.find(work.db, id)).registrationId);
  const seat = found(await seats.lock(work.db, id));
  if (seat.status !== 'boarded') throw brokenRule('not_boarded');
  checkRightToUndo(work, actor, { byId: seat.boardedBy, at: seat.boardedAt });
  await unboard(work, actor, seat, row.erasedAt !== null);
  const steps = await listSteps(work.db, row.id);
  if (seat.direction === 'fromCamp' && steps.at(-1)?.why === 'rode_home' && !row.erasedAt)
    await takeBackStep(work, row, steps, actor);
  return settled(work, row.id);
}
