import type { Passenger } from '@/types/travel';
import { hasTicket, isActiveSeat, isOffer } from '@/utils/seats';
import type { Work } from '../../context';
import { newId, newToken } from '../../models/ids';
import { listHousehold } from '../../models/registrations';
import { retireToken } from '../../models/retiredTokens';
import { findSeatView, listSeatViews, NOT_BOARDED, seats, type SeatView } from '../../models/seats';
import type { SeatRow } from '../../models/tables/travel';
import { brokenRule, forbidden, found } from '../../refusal';
import {
  announceRides,
  announceSeat,
  endSeat,
  type LockedRide,
  lockRide,
  push,
  refuseEndedRide,
} from './rideChanges';
import { isUpcoming, seatsLeft } from './rideViews';

function refuseGoneRide({ now }: Work, { ride }: LockedRide): void {
  refuseEndedRide(ride);
  if (!isUpcoming(ride, now())) throw brokenRule('ride_departed');
}

function refuseFullRide(locked: LockedRide): void {
  if (seatsLeft(locked.ride, locked.seats) < 1) throw brokenRule('seat_limit');
}

/** Every confirmation gives a new token, so that a code from before the seat was given up is void. */
async function issueTicket({ db }: Work, { id, status, ticketToken }: SeatRow): Promise<void> {
  if (ticketToken) await retireToken(db, id, ticketToken);
  await seats.update(db, id, {
    status: status === 'boarded' ? status : 'confirmed',
    ticketToken: newToken(),
  });
}

async function lockSeat(work: Work, id: string): Promise<LockedRide & { seat: SeatView }> {
  const locked = await lockRide(work, found(await seats.find(work.db, id)).rideId);
  // A scan locks the seat alone, so read it again under that lock.
  await seats.lock(work.db, id);
  return { ...locked, seat: found(await findSeatView(work.db, id)) };
}

/** From the driver this seats family or invites a member. From anyone else it is a request. */
export async function addSeat(
  work: Work,
  userId: string,
  rideId: string,
  passenger: Passenger,
): Promise<string> {
  const { db } = work;
  const locked = await lockRide(work, rideId);
  const { campId, driverId, direction } = locked.ride;
  const ownerId = passenger.userId ?? userId;
  const personId = passenger.familyMemberId ?? ownerId;
  if (ownerId !== userId && driverId !== userId) throw forbidden();
  refuseGoneRide(work, locked);
  if (personId === driverId) throw brokenRule('driver_is_passenger');

  const household = await listHousehold(db, { userId: ownerId, campId });
  const registrationId = household.find(
    (row) => row.personId === personId && ['confirmed', 'checkedIn'].includes(row.status),
  )?.id;
  if (!registrationId) throw brokenRule('not_registered');
  const own = await listSeatViews(db, { registrationId });
  if (own.some((seat) => seat.direction === direction && isActiveSeat(seat)))
    throw brokenRule('already_seated');
  refuseFullRide(locked);

  const offer = { direction, status: userId === driverId ? 'invited' : 'requested', endedBy: null } as const;
  const earlier = own.find((seat) => seat.rideId === rideId);
  const seat = earlier
    ? found(await seats.update(db, earlier.id, offer))
    : await seats.insert(db, {
        id: newId(),
        rideId,
        registrationId,
        ticketToken: null,
        ...NOT_BOARDED,
        ...offer,
      });
  if (ownerId === driverId) await issueTicket(work, seat);
  else push(work, userId === driverId ? ownerId : driverId, offer.status, { campId, rideId });
  announceSeat(work, { campId, ownerId, driverId });
  announceRides(work, campId);
  return seat.id;
}

/** The passenger's family accepts an invitation, and the driver a request. */
export async function acceptSeat(work: Work, userId: string, id: string): Promise<void> {
  const { seat, ...locked } = await lockSeat(work, id);
  if (hasTicket(seat)) return;
  refuseGoneRide(work, locked);
  if (!isOffer(seat)) throw brokenRule('seat_ended');
  const [answerer, asker] =
    seat.status === 'invited' ? [seat.ownerId, seat.driverId] : [seat.driverId, seat.ownerId];
  if (userId !== answerer) throw forbidden();
  if (seat.status === 'requested') refuseFullRide(locked);
  await issueTicket(work, seat);
  push(work, asker, 'confirmed', seat);
  announceSeat(work, seat);
  announceRides(work, seat.campId);
}

/** Also how a passenger gives up a seat, and how the driver removes one. */
export async function declineSeat(work: Work, userId: string, id: string): Promise<void> {
  const { seat } = await lockSeat(work, id);
  if (seat.status === 'boarded') throw brokenRule('already_boarded');
  if (!isActiveSeat(seat)) return;
  const byPassenger = userId === seat.ownerId;
  await endSeat(work, seat, byPassenger ? 'passenger' : 'driver');
  if (!byPassenger) push(work, seat.ownerId, 'removed', seat);
  else if (userId !== seat.driverId) push(work, seat.driverId, 'declined', seat);
}

export async function reissueSeat(work: Work, id: string): Promise<void> {
  const { seat } = await lockSeat(work, id);
  if (!hasTicket(seat)) throw brokenRule('seat_not_confirmed');
  await issueTicket(work, seat);
  announceSeat(work, seat);
}
