import type { GatePerson, InvalidVerdict, ScanRequest } from './gate';

/** `POST /camps/:id/roll-calls` */
export interface RollCallInput {
  title: string;
  childrenOnly?: boolean;
}

export interface RollCallCounts {
  seen: number;
  unseen: number;
}

/**
 * `GET /camps/:id/roll-calls`, newest first. Topic `rollCalls`. While it is open, `unseen` follows who is on site;
 * ending it keeps who was unseen then. A pass that is tied to a group gets that group's counts.
 */
export interface RollCall extends Required<RollCallInput>, RollCallCounts {
  id: string;
  campId: string;
  startedAt: string;
  endedAt: string | null;
}

/** `POST /roll-calls/:id/ACTION`. `DELETE /roll-calls/:id` takes back one that was started by mistake. */
export type RollCallAction = 'end' | 'reopen';

export interface CountedPerson {
  /** The registration's. */
  id: string;
  personName: string;
  group: string;
  age: number | null;
  householdName: string;
  seenAt: string | null;
  /** Whom to phone, for organizers, and only while the person is unseen. */
  contacts?: { name: string; phone: string }[];
}

/** `GET /roll-calls/:id` */
export interface RollCallDetails extends RollCall {
  groups: (RollCallCounts & { group: string })[];
  /** By group, then by name. A pass gets its group's people, or nobody if it is tied to none. */
  people: CountedPerson[];
}

/** `POST /roll-calls/:id/marks`. `DELETE /roll-calls/:id/marks/:registrationId` undoes it. */
export type MarkRequest = ScanRequest | { registrationId: string; attemptId?: string };

export type MarkVerdict =
  | (GatePerson & { result: 'ok'; seenAt: string })
  | (GatePerson & { result: 'already'; reason: 'already_seen'; seenAt: string; byName: string })
  | InvalidVerdict;

export type RollCallRefusal = 'roll_call_ended' | 'too_many_roll_calls';
