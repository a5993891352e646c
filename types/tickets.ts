import type { RegistrationStatus } from './registrations';
import type { Direction } from './travel';

export type TicketKind = 'checkin' | 'boarding';

interface TicketBase {
  /** The registration's or seat's id, which is also the ticket number. */
  id: string;
  campId: string;
  campTitle: string;
  startDate: string;
  endDate: string;
  timeZone: string;
  personName: string;
  /** Null while the ticket is held or cancelled. */
  code: string | null;
}

export interface CampTicket extends TicketBase {
  kind: 'checkin';
  status: RegistrationStatus;
  familyMemberId: string | null;
  checkedInAt: string | null;
}

export interface BoardingTicket extends TicketBase {
  kind: 'boarding';
  status: 'confirmed' | 'boarded' | 'cancelled';
  rideId: string;
  direction: Direction;
  departAt: string;
  boardedAt: string | null;
  driverName: string;
  /** These three are null once the seat is gone, since only passengers may see them. */
  vehicleModel: string | null;
  plate: string | null;
  pickupLabel: string | null;
}

export type Ticket = CampTicket | BoardingTicket;

export type TicketRefusal = never;
