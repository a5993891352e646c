import type { Passenger, SeatStatus } from '@/types/travel';
import { hasTicket, isActiveSeat, isOffer, seatsLeft } from '@/utils/seats';
import type { Work } from '../../context';
import { newId, newToken } from '../../models/ids';
import { findBooking } from '../../models/members';
import { registrations } from '../../models/registrations';
import { retireToken } from '../../models/retiredTokens';
import { findSeatView, lockSeatsOfPeople, NOT_BOARDED, seats, type SeatView } from '../../models/seats';
import type { RegistrationRow } from '../../models/tables/registrations';
import type { SeatRow } from '../../models/tables/travel';
import { brokenRule, forbidden, found } from '../../refusal';
import { type Actor, BY_SYSTEM, byUser } from '../moves/actor';
import { moveSeat, recordNewSeats } from '../moves/seats';
import { announceSeat, announceToCamp } from './announcements';
import { refuseDrivingPassenger } from './clashes';
import { notify } from './notices';
import { type LockedRide, lockRide, lockSeat, refuseEndedRide } from './rideLocks';
import { isUpcoming, mayStillLeave } from './rideStages';
import { endSeat, expireOffers } from './seatEnds';

type Start = 'invited' | 'requested' | 'seated';

/** A late car takes no more invitations or requests, but whoever stands beside it can still be seated. */
function refuseGoneRide({ now }: Work, { ride }: LockedRide, start?: Start): void {
  refuseEndedRide(ride);
  if (!(start === 'seated' ? mayStillLeave : isUpcoming)(ride, now())) throw brokenRule('ride_departed');
}

function refuseFullRide({ ride }: LockedRide, others: SeatView[]): void {
  if (seatsLeft(ride.vehicleSeats, others) < 1) throw brokenRule('seat_limit');
}

/** Every confirmation gives a new token, so that a code from before the seat was given up is void. */
async function renewToken({ db }: Work, seat?: SeatRow): Promise<string> {
  if (seat?.ticketToken) await retireToken(db, seat.id, seat.ticketToken);
  return newToken();
}

/** The registration that a booking stands for. A hold stops a journey to camp, but never one home. */
async function findTraveller(
  work: Work,
  { ride }: LockedRide,
  booking: RegistrationRow,
): Promise<RegistrationRow> {
  const traveller = booking.mergedIntoId
    ? found(await registrations.find(work.db, booking.mergedIntoId))
    : booking;
  const { campId, status, erasedAt } = traveller;
  if (
    campId !== ride.campId ||
    erasedAt ||
    status === 'cancelled' ||
    (status === 'pending' && ride.direction === 'toCamp')
  )
    throw brokenRule('not_registered');
  for (const person of new Set([booking, traveller])) await refuseDrivingPassenger(work, person, ride);
  return traveller;
}

async function refuseSecondSeat(work: Work, { ride }: LockedRide, registrationId: string): Promise<void> {
  for (const seat of await expireOffers(work, await lockSeatsOfPeople(work.db, [registrationId]))) {
    if (seat.rideId === ride.id || seat.direction !== ride.direction || !isActiveSeat(seat)) continue;
    // Before a departure freed seats, a passenger who was left behind stayed confirmed.
    if (seat.status !== 'confirmed' || seat.rideState !== 'departed') throw brokenRule('already_seated');
    await endSeat(work, seat, 'departure', BY_SYSTEM);
  }
}

interface Placement {
  booking: RegistrationRow | undefined;
  start: Start;
  actor: Actor;
}

/** The one way onto a ride. Someone who was on it before gets their old row back. */
async function place(
  work: Work,
  locked: LockedRide,
  { booking, start, actor }: Placement,
): Promise<SeatView> {
  const { id: rideId, campId, direction } = locked.ride;
  refuseGoneRide(work, locked, start);
  if (!booking) throw brokenRule('not_registered');
  const { id: registrationId } = await findTraveller(work, locked, booking);
  const onRide = await expireOffers(work, locked.seats);
  const earlier = onRide.find((seat) => seat.registrationId === registrationId);
  if (earlier && (start === 'seated' ? hasTicket : isActiveSeat)(earlier)) throw brokenRule('already_seated');
  await refuseSecondSeat(work, locked, registrationId);
  refuseFullRide(
    locked,
    onRide.filter((seat) => seat !== earlier),
  );

  const status: SeatStatus = start === 'seated' ? 'confirmed' : start;
  const ticketToken = start === 'seated' ? await renewToken(work, earlier) : (earlier?.ticketToken ?? null);
  const isFamilysWish = booking.userId === actor.id && !booking.mergedIntoId;
  const { bookingId, familyAgreed } =
    earlier && isOffer(earlier) ? earlier : { bookingId: booking.id, familyAgreed: Number(isFamilysWish) };
  const changes = { direction, ticketToken, bookingId, familyAgreed };
  const id = earlier?.id ?? newId();
  if (earlier) await moveSeat(work, earlier, status, { actor, why: start, changes });
  else {
    const row = { id, rideId, registrationId, status, endedBy: null, ...NOT_BOARDED, ...changes };
    await seats.insert(work.db, row);
    await recordNewSeats(work, [{ ...row, campId }], { actor, why: start });
    announceSeat(work, { ...locked.ride, ownerId: booking.userId });
  }
  await announceToCamp(work, campId, rideId);
  return found(await findSeatView(work.db, id));
}

/** From the driver this seats family or invites a member. From anyone else it is a request. */
export async function addSeat(
  work: Work,
  userId: string,
  rideId: string,
  passenger: Passenger,
): Promise<string> {
  const locked = await lockRide(work, rideId);
  const { campId, driverId } = locked.ride;
  const ownerId = passenger.userId ?? userId;
  const personId = passenger.familyMemberId ?? ownerId;
  if (ownerId !== userId && driverId !== userId) throw forbidden();
  if (personId === driverId) throw brokenRule('driver_is_passenger');
  const offer = userId === driverId ? 'invited' : 'requested';
  const start = ownerId === driverId ? 'seated' : offer;
  const actor = byUser(userId);
  const booking = await findBooking(work.db, { campId, userId: ownerId, personId });
  const seat = await place(work, locked, { booking, start, actor });
  await notify(work, seat, start, actor);
  return seat.id;
}

/** An organizer's way, which asks neither the family nor the driver. */
export async function seatPassenger(
  work: Work,
  organizerId: string,
  rideId: string,
  registrationId: string,
): Promise<string> {
  const locked = await lockRide(work, rideId);
  const actor = byUser(organizerId);
  const booking = await registrations.find(work.db, registrationId);
  const seat = await place(work, locked, { booking, start: 'seated', actor });
  await notify(work, seat, 'seated', actor);
  return seat.id;
}

/** The driver accepts a request. The passenger's family accepts an invitation, or a seat that an organizer gave. */
export async function acceptSeat(work: Work, userId: string, id: string): Promise<void> {
  const { seat, ...locked } = await lockSeat(work, id);
  const actor = byUser(userId);
  const isFamilysWish = userId === seat.ownerId && seat.bookingId === seat.registrationId;
  const changes: Partial<SeatRow> = isFamilysWish ? { familyAgreed: 1 } : {};
  if (!hasTicket(seat)) {
    refuseGoneRide(work, locked);
    if (!isOffer(seat)) throw brokenRule('seat_ended');
    if (userId !== (seat.status === 'invited' ? seat.ownerId : seat.driverId)) throw forbidden();
    refuseFullRide(
      locked,
      locked.seats.filter((other) => other !== seat),
    );
    await refuseDrivingPassenger(work, seat, locked.ride);
    changes.ticketToken = await renewToken(work, seat);
    await notify(work, seat, 'confirmed', actor);
    await announceToCamp(work, seat.campId, seat.rideId);
  }
  await moveSeat(work, seat, hasTicket(seat) ? seat.status : 'confirmed', {
    actor,
    why: 'accepted',
    changes,
  });
}

/** Also how a passenger gives up a seat, and how the driver or an organizer takes one away. */
export async function declineSeat(work: Work, userId: string, id: string): Promise<void> {
  const { seat } = await lockSeat(work, id);
  if (seat.status === 'boarded') throw brokenRule('already_boarded');
  if (!isActiveSeat(seat)) return;
  const staff = userId === seat.driverId ? 'driver' : 'organizer';
  await endSeat(work, seat, userId === seat.ownerId ? 'passenger' : staff, byUser(userId));
}

export async function reissueSeat(work: Work, id: string): Promise<void> {
  const { seat } = await lockSeat(work, id);
  if (!hasTicket(seat)) throw brokenRule('seat_not_confirmed');
  await seats.update(work.db, id, { ticketToken: await renewToken(work, seat) });
  announceSeat(work, seat);
}
