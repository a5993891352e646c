import type { CampRole } from '@/types/camps';
import type { Registration } from '@/types/registrations';
import { isActiveSeat } from '@/utils/seats';
import type { Work } from '../../context';
import { NOT_CHECKED_IN } from '../../models/checkin';
import { households } from '../../models/households';
import { listSeatViews } from '../../models/seats';
import { brokenRule } from '../../refusal';
import { settleMembership } from '../camps/membership';
import { changeRegistration, lockWithCamp, toRegistration } from './registrationChanges';
import { endSeat } from '../travel/rideChanges';

/** The owner cancels before check-in, an organizer at any time. Cancelling twice changes nothing. */
export async function cancelRegistration(
  work: Work,
  id: string,
  by: { userId: string; role: CampRole },
): Promise<Registration> {
  const before = await lockWithCamp(work, id);
  if (before.status === 'cancelled') return toRegistration(before);
  if (before.status === 'checkedIn' && by.role !== 'organizer') throw brokenRule('already_checked_in');

  // Otherwise, registering again would undo what an organizer decided.
  if (before.status === 'pending' || before.userId !== by.userId)
    await households.update(work.db, before.householdId, { hold: 1, holdReason: before.holdReason });
  const registration = await changeRegistration(work, id, {
    status: 'cancelled',
    ...NOT_CHECKED_IN,
  });
  for (const seat of await listSeatViews(work.db, { registrationId: id })) {
    if (isActiveSeat(seat)) await endSeat(work, seat, 'registration');
  }
  await settleMembership(work, before.campId, before.userId);
  return registration;
}
