import type { SeatStatus } from '@/types/travel';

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
