import { hasTicket } from '@/utils/seats';
import type { Work } from '../../context';
import { findRideStaff, lockBoardingTicket, markBoarded } from '../../models/boarding';
import { registrations } from '../../models/registrations';
import { listRideViews } from '../../models/rides';
import { endedSeat, NOT_BOARDED, seats } from '../../models/seats';
import { brokenRule, forbidden, found } from '../../refusal';
import { logUndo } from './admission';
import { checkinGate } from './checkin';
import type { Gate } from './gate';
import { announceSeat } from '../travel/rideChanges';

type SeatTicket = Awaited<ReturnType<typeof lockBoardingTicket>>[number];

export const boardingGate: Gate<SeatTicket> = {
  kind: 'boarding',

  async enterStation(db, rideId, userId) {
    const [ride] = await findRideStaff(db, { rideId, userId });
    if (ride && ride.driverId !== userId && !ride.organizerId) throw forbidden();
    return ride && { campId: ride.campId, rideId };
  },

  staffsAnyStation: async (db, userId) =>
    (await listRideViews(db, { 'rides.driverId': userId })).length > 0 ||
    checkinGate.staffsAnyStation(db, userId),

  lockTicket: async (db, id) => (await lockBoardingTicket(db, { id }))[0],

  isOtherKind: async (db, { ticketId, scopeId }) =>
    (await registrations.find(db, ticketId))?.campId === scopeId,

  wrongStation: () => ({ result: 'invalid', reason: 'wrong_ride' }),

  obstacle(seat) {
    if (seat.rideState === 'cancelled') return 'ride_cancelled';
    if (hasTicket(seat)) return undefined;
    return seat.endedBy === 'registration' ? 'cancelled' : 'seat_not_confirmed';
  },

  async admit(work, seat) {
    await markBoarded(work.db, seat);
    announceSeat(work, seat);
  },

  green: async (_work, { id, personName, admittedAt }) => ({
    result: 'ok',
    id,
    personName,
    boardedAt: admittedAt,
  }),

  already: ({ personName, admittedAt }, byName) => ({
    result: 'already',
    reason: 'already_boarded',
    personName,
    boardedAt: admittedAt,
    byName,
  }),
};

export async function undoBoarding(work: Work, byUserId: string, id: string): Promise<void> {
  const seat = found(await boardingGate.lockTicket(work.db, id));
  if (seat.status !== 'boarded') throw brokenRule('not_boarded');
  const { campId, scopeId: rideId, registrationId, admissionId } = seat;
  await logUndo(work, { kind: 'boarding', campId, rideId, registrationId, byUserId, admissionId });
  // A deleted person's seat was kept only because they were aboard.
  await seats.update(
    work.db,
    id,
    seat.personId ? { status: 'confirmed', ...NOT_BOARDED } : endedSeat('registration'),
  );
  announceSeat(work, seat);
}
