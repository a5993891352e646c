import type { SeatStatus } from '@/types/travel';

type HasStatus = { status: SeatStatus };

export const isActiveSeat = ({ status }: HasStatus): boolean => status !== 'declined';

/** An invitation or a request, still waiting for its answer. */
export const isOffer = ({ status }: HasStatus): boolean => status === 'invited' || status === 'requested';

export const hasTicket = ({ status }: HasStatus): boolean => status === 'confirmed' || status === 'boarded';

/** A request takes no room until the driver accepts it. */
export const takesRoom = (seat: HasStatus): boolean => hasTicket(seat) || seat.status === 'invited';
