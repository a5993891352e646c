import type { GateKind, InvalidReason, ScanEntry, ScanMethod } from '@/types/gate';
import type { MoveWhy } from '@/types/moves';
import type { GatePass } from '@/types/passes';
import type { Presence, RegistrationStatus } from '@/types/registrations';
import type { SeatStatus } from '@/types/travel';

interface Entry {
  /** Sorts in order of time. */
  id: string;
  campId: string;
  rideId: string | null;
  at: string;
  method: ScanMethod;
  /** A hash of caller, gate, place, code and attempt id. */
  attemptKey: string | null;
}

/** One change of a registration or, with a `seatId`, of a seat. */
export interface MoveRow extends Entry {
  registrationId: string;
  seatId: string | null;
  fromStatus: RegistrationStatus | SeatStatus | null;
  toStatus: RegistrationStatus | SeatStatus;
  fromPresence: Presence | null;
  toPresence: Presence | null;
  why: MoveWhy;
  comment: string | null;
  leftWith: string | null;
  /** A user's or a pass's. Null for the server itself. */
  byId: string | null;
  /** Set where the move belongs in the scan log. */
  kind: GateKind | null;
}

/** A scan that moved nobody: a red, or a roll call's mark. The log shows these beside the moves. */
export interface ScanRow extends Entry {
  kind: GateKind;
  registrationId: string | null;
  rollCallId: string | null;
  byId: string;
  result: ScanEntry['result'];
  reason: InvalidReason | null;
}

export interface PassRow extends Omit<GatePass, 'scans'> {
  campId: string;
  tokenHash: string;
}

export interface RollCallRow {
  id: string;
  campId: string;
  title: string;
  childrenOnly: number;
  startedAt: string;
  endedAt: string | null;
}

export interface MarkRow {
  rollCallId: string;
  registrationId: string;
  /** Null for someone who was still unseen when the roll call ended. */
  seenAt: string | null;
  byId: string | null;
  attemptKey: string | null;
}

export interface GateTables {
  moves: MoveRow;
  scans: ScanRow;
  gatePasses: PassRow;
  rollCalls: RollCallRow;
  rollCallMarks: MarkRow;
}
