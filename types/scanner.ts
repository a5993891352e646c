import type { CodeMethod, GateKind } from './gate';

/** Who holds the scanner. The server checks their rights; this only decides what they are offered. */
export type Staff = 'organizer' | 'pass' | 'driver';

/** What a scan means. */
export interface Mode {
  kind: GateKind;
  /** Of the ride or the roll call. */
  id?: string;
  title?: string;
}

/** Where a scanner stands, and in which mode. */
export interface Station extends Mode {
  campId: string;
  timeZone: string;
  staff: Staff;
}

export interface Person {
  /** The registration's, or at a car the seat's. */
  id: string;
  personName: string;
  age?: number | null;
  householdName?: string;
}

/** What the server can rule on. */
export type Claim = { type: 'code'; text: string; method: CodeMethod } | { type: 'person'; person: Person };
