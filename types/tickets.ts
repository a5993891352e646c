import type { Presence, RegistrationStatus } from './registrations';
import type { Direction, SeatEnd } from './travel';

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
  notes: string;
  holdReason: string | null;
  presence: Presence;
  leftAt: string | null;
  leftWith: string | null;
  /** Another family registered this person too, and the two share one place. */
  isMerged: boolean;
}

export interface BoardingTicket extends TicketBase {
  kind: 'boarding';
  status: 'confirmed' | 'boarded' | 'cancelled';
  rideId: string;
  direction: Direction;
  departAt: string;
  boardedAt: string | null;
  endedBy: SeatEnd | null;
  driverName: string;
  /** These three are null once the seat is gone, since only passengers may see them. */
  vehicleModel: string | null;
  plate: string | null;
  pickupLabel: string | null;
}

export type Ticket = CampTicket | BoardingTicket;

/** `POST /ticket-links/preview`: what an account is asked before it adds a link's tickets. */
export interface LinkedHousehold {
  campId: string;
  campTitle: string;
  people: { id: string; personName: string; isChild: boolean; hasBirthDate: boolean }[];
}

/** `POST /ticket-links/add` */
export interface LinkAddition {
  code: string;
  /** The registration that is the account holder's own, if any. */
  selfId?: string;
  /** By registration, for the others who have none. */
  birthDates?: Record<string, string>;
}

/** With no field set, the whole camp. */
export interface BadgeFilter {
  group?: string;
  householdId?: string;
  ids?: string[];
  onlyUnprinted?: boolean;
}

export interface Badge {
  id: string;
  personName: string;
  group: string;
  code: string;
}

export interface BadgeCounts {
  total: number;
  /** Never printed, or printed with another name, group or code. */
  unprinted: number;
  /** Not in `total`: a ticket on hold has no code. */
  held: number;
  /** All of the camp's, whatever the filter. */
  groups: string[];
}

/** One time that an organizer was given ticket codes. */
export interface Handout {
  id: string;
  kind: 'badges' | 'link';
  at: string;
  byName: string | null;
  ticketCount: number;
  /** These two are set where all the tickets share them. */
  householdName: string | null;
  group: string | null;
}

export type TicketRefusal = 'too_many_badges' | 'tickets_in_account';
