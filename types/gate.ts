import type { RegistrationStatus } from './registrations';
import type { TicketKind } from './tickets';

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
  | 'keyboard_layout';

export interface HouseholdMember {
  id: string;
  personName: string;
  status: RegistrationStatus;
  age: number | null;
  notes: string;
}

export interface InvalidVerdict {
  result: 'invalid';
  reason: InvalidReason;
  /** Only for a real ticket of the camp or ride where the scanner stands. */
  personName?: string;
  /** With `wrong_camp`: the camp that the ticket is for, unless that is a draft. */
  campTitle?: string;
}

export type CheckinVerdict =
  | {
      result: 'ok';
      id: string;
      personName: string;
      checkedInAt: string;
      age: number | null;
      notes: string;
      household: HouseholdMember[];
    }
  | {
      result: 'already';
      reason: 'already_checked_in';
      personName: string;
      checkedInAt: string;
      byName: string;
    }
  | InvalidVerdict;

export type BoardingVerdict =
  | { result: 'ok'; id: string; personName: string; boardedAt: string }
  | { result: 'already'; reason: 'already_boarded'; personName: string; boardedAt: string; byName: string }
  | InvalidVerdict;

export type Verdict = CheckinVerdict | BoardingVerdict;

export const CODE_METHODS = ['camera', 'typed', 'code'] as const;
/** How a code was read. `code` stands for a caller that does not say. */
export type CodeMethod = (typeof CODE_METHODS)[number];
export type ScanMethod = CodeMethod | 'name';

export interface ScanRequest {
  code: string;
  attemptId?: string;
  method?: CodeMethod;
}

export interface ScanEntry {
  id: string;
  kind: TicketKind;
  at: string;
  method: ScanMethod;
  result: Verdict['result'] | 'undone';
  reason: InvalidReason | null;
  registrationId: string | null;
  rideId: string | null;
  /** Null when the scan matched nobody here; empty when the person was deleted. */
  personName: string | null;
  byName: string;
}

export type GateRefusal = 'already_checked_in' | 'not_checked_in' | 'not_boarded';
