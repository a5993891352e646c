import type { CampRole } from '@/types/camps';
import type { Ride, Seat } from '@/types/travel';
import { groupBy } from '@/utils/groupBy';
import { isActiveSeat, isOffer, takesRoom } from '@/utils/seats';
import type { Reader } from '../../context';
import { listRideViews, type RideFilter, type RideView } from '../../models/rides';
import { endedSeat, findSeatView, listSeatViews, type SeatView } from '../../models/seats';
import type { RideRow } from '../../models/tables/travel';
import { found } from '../../refusal';

export interface Viewer {
  userId: string;
  role: CampRole;
}

export const isUpcoming = ({ state, departAt }: RideRow, now: string): boolean =>
  state === 'planned' && departAt > now;

export const seatsLeft = ({ vehicleSeats }: RideView, seats: SeatView[]): number =>
  (vehicleSeats ?? 1) - 1 - seats.filter(takesRoom).length;

function toSeat(seat: SeatView, viewerId: string): Seat {
  const { id, rideId, personName, personId, status, endedBy, boardedAt } = seat;
  const isFamily = seat.personType === 'family';
  return {
    id,
    rideId,
    personName,
    status,
    endedBy,
    boardedAt,
    passengerType: isFamily ? 'family' : 'member',
    familyMemberId: isFamily ? personId : null,
    userId: isFamily ? null : personId,
    householdName: seat.householdName ?? '',
    // Otherwise anyone could learn a number by inviting its owner.
    phone: status === 'invited' || status === 'declined' ? null : seat.phone,
    mine: seat.ownerId === viewerId,
  };
}

/** The one place that decides who sees what of a ride. */
function toRide(ride: RideView, stored: SeatView[], { userId, role }: Viewer, now: string): Ride {
  const { id, campId, vehicleId, driverId, departAt, town, direction, state } = ride;
  const { pickupLabel, pickupLat, pickupLng, vehicleModel, plate, driverPhone } = ride;
  const upcoming = isUpcoming(ride, now);
  const seats = stored.map((seat) =>
    !upcoming && isOffer(seat) ? { ...seat, ...endedSeat('expiry') } : seat,
  );
  const isStaff = role === 'organizer' || ride.driverId === userId;
  const isInside = isStaff || seats.some((seat) => seat.ownerId === userId && takesRoom(seat));
  const seatsFree = state === 'cancelled' ? 0 : Math.max(0, seatsLeft(ride, seats));
  const upcomingStatus = seatsFree > 0 ? 'open' : 'full';
  return {
    id,
    campId,
    vehicleId,
    driverId,
    departAt,
    town,
    direction,
    ...(isInside && { pickupLabel, pickupLat, pickupLng, vehicleModel, plate, driverPhone }),
    driverName: ride.driverName ?? '',
    status: upcoming ? upcomingStatus : state === 'cancelled' ? state : 'departed',
    markedDeparted: state === 'departed',
    seatsFree,
    seats: seats
      .filter((seat) => seat.ownerId === userId || (isStaff && isActiveSeat(seat)))
      .map((seat) => toSeat(seat, userId)),
  };
}

export async function getRides({ db, now }: Reader, viewer: Viewer, filter: RideFilter): Promise<Ride[]> {
  const seats = groupBy(await listSeatViews(db, filter), ({ rideId }) => rideId);
  const time = now();
  return (await listRideViews(db, filter)).map((ride) =>
    toRide(ride, seats.get(ride.id) ?? [], viewer, time),
  );
}

export const getRide = async (reader: Reader, viewer: Viewer, id: string): Promise<Ride> =>
  found((await getRides(reader, viewer, { 'rides.id': id }))[0]);

export const getSeat = async ({ db }: Reader, viewerId: string, id: string): Promise<Seat> =>
  toSeat(found(await findSeatView(db, id)), viewerId);
