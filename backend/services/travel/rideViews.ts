import type { CampRole } from '@/types/camps';
import type { List } from '@/types/lists';
import type { Ride, Seat } from '@/types/travel';
import { isChild } from '@/utils/children';
import { groupBy } from '@/utils/groupBy';
import { isActiveSeat, takesRoom } from '@/utils/seats';
import type { Backend, Reader } from '../../context';
import { findSeatView, listAccountSeats, listSeatsOfRides, type SeatView } from '../../models/seats';
import { forbidden, found } from '../../refusal';
import { giveWay } from '../../rightOfWay';
import { listPostedRides, type PostedRide, readBoard } from './rideBoard';
import { hasAged, hasLapsed, isLate, isUpcoming } from './rideStages';

export interface Viewer {
  userId: string;
  role: CampRole;
}

const RIDES_PER_STEP = 40;
const NEVER = new Date(0).toISOString();
/** Stamps that follow each other closely run ahead of the clock. */
const STAMP_LEAD_MS = 60_000;

const byRide = (seats: SeatView[]): Map<string, SeatView[]> => groupBy(seats, ({ rideId }) => rideId);

/** Staff keep seeing whom the car left behind, so that they can phone. */
const isListed = (seat: SeatView): boolean => isActiveSeat(seat) || seat.endedBy === 'departure';

function toSeat(seat: SeatView, viewerId: string | null): Seat {
  const { id, rideId, registrationId, personName, personId, householdName, status, endedBy, boardedAt } =
    seat;
  const isFamily = seat.personType === 'family';
  // Otherwise anyone could learn a number by inviting its owner.
  const showsPhone = viewerId !== null && isListed(seat) && status !== 'invited';
  return {
    id,
    rideId,
    registrationId,
    personName,
    householdName,
    status,
    endedBy,
    boardedAt,
    isChild: isChild(seat, seat.departAt.slice(0, 10)),
    passengerType: isFamily ? 'family' : 'member',
    familyMemberId: isFamily ? personId : null,
    userId: isFamily ? null : personId,
    phone: showsPhone ? seat.phone : null,
    mine: viewerId !== null && seat.ownerId === viewerId,
    familyAgreed: seat.familyAgreed === 1,
    isHeld: seat.direction === 'toCamp' && status === 'confirmed' && seat.registrationStatus === 'pending',
  };
}

const isStaff = ({ driverId }: PostedRide, { userId, role }: Viewer): boolean =>
  role === 'organizer' || driverId === userId;

/** The one place that decides who sees what of a ride. `stored` holds at least the seats that the viewer may see. */
function toRide(ride: PostedRide, stored: SeatView[], viewer: Viewer, now: string): Ride {
  const { id, campId, vehicleId, driverId, departAt, town, direction, state } = ride;
  const upcoming = isUpcoming(ride, now);
  const seats = stored
    .map((seat): SeatView =>
      hasLapsed(seat, now) ? { ...seat, status: 'declined', endedBy: 'expiry' } : seat,
    )
    .filter((seat) => seat.ownerId === viewer.userId || (isStaff(ride, viewer) && isListed(seat)));
  const taken = 1 + ride.ticketed + (upcoming ? ride.invited : 0);
  const seatsFree = state === 'cancelled' ? 0 : Math.max(0, (ride.vehicleSeats ?? 0) - taken);
  const upcomingStatus = seatsFree > 0 ? 'open' : 'full';
  const seen: Ride = {
    id,
    campId,
    vehicleId,
    driverId,
    departAt,
    town,
    direction,
    driverName: ride.driverName ?? '',
    status: upcoming ? upcomingStatus : state === 'cancelled' ? state : 'departed',
    markedDeparted: state === 'departed',
    isLate: isLate(ride, seats, now),
    seatsFree,
    seats: seats.map((seat) => toSeat(seat, viewer.userId)),
  };
  if (!isStaff(ride, viewer) && !seats.some(takesRoom)) return seen;
  const { pickupLabel, pickupLat, pickupLng, vehicleModel, plate, driverPhone } = ride;
  return Object.assign(seen, { pickupLabel, pickupLat, pickupLng, vehicleModel, plate, driverPhone });
}

/** A household on hold is no member, but keeps the rides that it drives or has a seat in. */
function keepOwn(board: PostedRide[], ownSeats: Map<string, SeatView[]>, userId: string): PostedRide[] {
  const own = board.filter(
    ({ id, driverId, state }) =>
      (driverId === userId && state !== 'cancelled') ||
      ownSeats.get(id)?.some(({ registrationStatus }) => registrationStatus !== 'cancelled'),
  );
  if (own.length === 0) throw forbidden();
  return own;
}

/** A member is sent their own rides, and of the others only those that changed after `updatedSince`. */
export async function getRides(
  backend: Backend,
  viewer: Viewer,
  campId: string,
  updatedSince?: string,
): Promise<List<Ride>> {
  const { db } = backend;
  const { userId, role } = viewer;
  const board = await readBoard(backend, campId);
  const seats = byRide(await listAccountSeats(db, viewer));
  const now = backend.now();
  const since = role === 'member' && updatedSince !== NEVER ? board.trust(updatedSince) : '';
  const sinceMs = Date.parse(since) - STAMP_LEAD_MS;
  const isNews = (ride: PostedRide): boolean =>
    !since ||
    ride.updatedAt > since ||
    ride.driverId === userId ||
    seats.has(ride.id) ||
    hasAged(ride, sinceMs, now);
  const rides = role === 'visitor' ? keepOwn(board.rides, seats, userId) : board.rides.filter(isNews);

  const staffed = rides.filter((ride) => isStaff(ride, viewer)).map(({ id }) => id);
  while (staffed.length > 0) {
    const step = await listSeatsOfRides(db, staffed.splice(0, RIDES_PER_STEP));
    byRide(step).forEach((ofRide, id) => seats.set(id, ofRide));
    if (staffed.length > 0) await giveWay();
  }
  const items = rides.map((ride) => toRide(ride, seats.get(ride.id) ?? [], viewer, now));
  // What another role saw is nothing to build on.
  return { items, removedIds: [], syncedAt: role === 'member' ? board.syncedAt : NEVER, whole: !since };
}

export async function getRide(reader: Reader, viewer: Viewer, id: string): Promise<Ride> {
  const [ride] = await listPostedRides(reader, { 'rides.id': id });
  return toRide(found(ride), await listSeatsOfRides(reader.db, [id]), viewer, reader.now());
}

/** `viewerId` is null for a gate pass. */
export const getSeat = async ({ db }: Reader, viewerId: string | null, id: string): Promise<Seat> =>
  toSeat(found(await findSeatView(db, id)), viewerId);
