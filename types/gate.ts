import type { MoveWhy } from './moves';
import type { PassRefusal } from './passes';
import type { Presence, RegistrationStatus } from './registrations';
import type { MarkVerdict, RollCallRefusal } from './rollCalls';
import type { TicketKind } from './tickets';
import type { SeatStatus } from './travel';

export type GateKind = TicketKind | 'checkout' | 'rollCall';

export type InvalidReason =
  | 'not_a_ticket'
  | 'unknown_ticket'
  | 'wrong_camp'
  | 'wrong_ride'
  | 'wrong_ticket_kind'
  | 'pending'
  | 'cancelled'
  | 'replaced'
  | 'seat_not_confirmed'
  | 'ride_cancelled'
  /** The ride was marked as departed without this passenger. */
  | 'ride_departed'
  | 'keyboard_layout'
  | 'needs_adult'
  | 'organizer_only'
  /** A roll call counts only those on site, and changes nobody's presence. */
  | 'not_on_site'
  /** An adult, at a roll call of the children. */
  | 'not_a_child'
  /** A pass that is tied to a group counts only that group. */
  | 'other_group'
  | 'roll_call_ended';

/** Someone as the gate's staff see them. */
export interface GatePerson {
  /** The registration's. For a merged ticket it is the one that was kept. */
  id: string;
  personName: string;
  status: RegistrationStatus;
  presence: Presence;
  age: number | null;
  isChild: boolean;
  hasNote: boolean;
  /** For organizers only. The notes of merged registrations follow on lines of their own. */
  notes?: string;
}

/** `GET /registrations/:id/household` answers these as `items`, without that person. */
export interface HouseholdMember extends GatePerson {
  /** Their car left without them, so "All are here" leaves them out. */
  didNotBoard: boolean;
  organizerOnly: boolean;
}

export interface InvalidVerdict {
  result: 'invalid';
  reason: InvalidReason;
  /** These three come only with a real ticket of the camp or ride where the scanner stands. `id` is the ticket's. */
  id?: string;
  registrationId?: string;
  personName?: string;
  /** With `wrong_camp`: the camp that the ticket is for, unless that is a draft. */
  campTitle?: string;
  /** With `pending`, for organizers. */
  holdReason?: string;
  /** With `needs_adult`: who may collect the child. */
  collectors?: string[];
  /** With `needs_adult`, for organizers: the child is theirs alone to release, and the notes that may say why. */
  organizerOnly?: boolean;
  notes?: string;
  /** With `not_on_site`. */
  presence?: Presence;
}

interface WithHousehold extends GatePerson {
  /** The others of the household, less the cancelled. */
  household: HouseholdMember[];
}

interface Arrival extends WithHousehold {
  /** The first arrival. */
  checkedInAt: string;
  /** Set when the person had left and this entry brought them back. */
  returnedAt?: string;
}

export interface Departure extends WithHousehold {
  leftAt: string;
  leftWith: string | null;
  returning: boolean;
}

interface Boarding {
  /** The seat's. */
  id: string;
  registrationId: string;
  personName: string;
  boardedAt: string;
}

type Already<Reason> = { result: 'already'; reason: Reason; byName: string };

export type CheckinVerdict =
  (Arrival & { result: 'ok' }) | (Arrival & Already<'already_checked_in'>) | InvalidVerdict;

export type CheckoutVerdict =
  | (Departure & { result: 'ok'; arrivalMissed: boolean })
  | (Departure & Already<'already_left'>)
  | InvalidVerdict;

export type BoardingVerdict =
  (Boarding & { result: 'ok' }) | (Boarding & Already<'already_boarded'>) | InvalidVerdict;

export type Verdict = CheckinVerdict | CheckoutVerdict | BoardingVerdict | MarkVerdict;

export const CODE_METHODS = ['camera', 'typed', 'code'] as const;
/** How a code was read. `code` stands for a caller that does not say. */
export type CodeMethod = (typeof CODE_METHODS)[number];
export type ScanMethod = CodeMethod | 'name';

/** What the person who scans may add, by code or by name. */
export interface ScanChoices {
  /** Arriving: an organizer lets in someone on hold. */
  anyway?: boolean;
  /** Leaving: by default true until the last day. `PATCH /registrations/:id/checkout` changes it afterwards. */
  returning?: boolean;
  /** Leaving: the adult who takes a child. At a car it is always the driver. */
  collectedBy?: string;
  /** Leaving or a ride home: an organizer's reason for an adult who is not on the list. */
  why?: string;
}

/** `POST /checkin` and `/checkout` add `campId?`; `/boarding` adds `rideId?`, or `campId?` for any ride of a camp. */
export interface ScanRequest extends ScanChoices {
  code: string;
  attemptId?: string;
  method?: CodeMethod;
}

/** What `POST /registrations/:id/undo-checkin` and `/undo-checkout` answer a pass. Organizers get the whole record. */
export type Whereabouts = Pick<GatePerson, 'id' | 'personName' | 'status' | 'presence'>;

/** `POST /camps/:id/checkins`: the way back from paper. */
export interface GroupArrival {
  ids: string[];
  /** When they arrived, if not now. */
  at?: string;
}

/** `POST /camps/:id/checkouts` */
export interface GroupDeparture extends Omit<ScanChoices, 'anyway'> {
  ids: string[];
}

export interface GroupOutcome {
  changed: number;
  /** Whoever a scan would have refused. The words are at `refusal.REASON`. */
  skipped: {
    id: string;
    personName: string;
    reason:
      'pending' | 'cancelled' | 'needs_adult' | 'organizer_only' | 'already_checked_in' | 'already_left';
  }[];
}

export interface FoundPerson extends Omit<GatePerson, 'hasNote' | 'notes'> {
  householdName: string;
  checkedInAt: string | null;
  leftAt: string | null;
  didNotBoard: boolean;
  /** The query was the number of one of this person's tickets. */
  byNumber: boolean;
  /** The seat whose number that was, or the person's seat on the ride that `rideId` names. */
  seat?: { id: string; rideId: string; status: SeatStatus; boardedAt: string | null; isHeld: boolean };
}

/** `GET /camps/:id/lookup?q=&rideId=`: two letters or more, or a ticket number. Ten people, those not yet arrived first. */
export interface LookUp {
  items: FoundPerson[];
  hasMore: boolean;
}

export interface ScanEntry {
  id: string;
  kind: GateKind;
  at: string;
  method: ScanMethod;
  result: Verdict['result'] | 'undone' | 'changed';
  reason: InvalidReason | null;
  /** Set where the entry changed a registration or a seat. */
  why: MoveWhy | null;
  /** Where that change left the person. */
  presence: Presence | null;
  arrivalMissed: boolean;
  leftWith: string | null;
  /** An organizer's reason, or a roll call's title. */
  comment: string | null;
  registrationId: string | null;
  rideId: string | null;
  /** Null when the scan matched nobody here; empty when the person was deleted. */
  personName: string | null;
  /** Empty once the account is deleted, and null when the server acted by itself. */
  byName: string | null;
  byPass: boolean;
}

export type GateRefusal =
  | PassRefusal
  | RollCallRefusal
  | 'already_checked_in'
  | 'already_left'
  | 'not_checked_in'
  | 'not_boarded'
  | 'not_left'
  | 'move_not_allowed'
  | 'not_your_scan'
  | 'too_late_to_undo'
  | 'search_too_short'
  | 'arrival_in_future';
