import type { Ride, Seat, SeatStatus } from '@/types/travel';

type HasStatus = { status: SeatStatus };

export const isActiveSeat = ({ status }: HasStatus): boolean => status !== 'declined';

/** An invitation or a request, still waiting for its answer. */
export const isOffer = ({ status }: HasStatus): boolean => status === 'invited' || status === 'requested';

export const hasTicket = ({ status }: HasStatus): boolean => status === 'confirmed' || status === 'boarded';

/** A request takes no room until the driver accepts it. */
export const takesRoom = (seat: HasStatus): boolean => hasTicket(seat) || seat.status === 'invited';

/** A vehicle's seats include the driver's. */
export const seatsLeft = (vehicleSeats: number | null, seats: HasStatus[]): number =>
  (vehicleSeats ?? 1) - 1 - seats.filter(takesRoom).length;

/** A late car takes no requests, but its driver's family and an organizer's choice still get in. */
export const canSeatAtOnce = ({ status, isLate, seatsFree }: Ride): boolean =>
  seatsFree > 0 && (status === 'open' || isLate);

/** An organizer gave this seat home to a child, and the family has not named its driver. */
export const awaitsFamily = ({ direction }: Ride, { status, isChild, familyAgreed }: Seat): boolean =>
  direction === 'fromCamp' && status === 'confirmed' && isChild && !familyAgreed;
