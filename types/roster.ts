import type { List } from './lists';
import { type Presence, REGISTRATION_STATUSES, type RegistrationStatus } from './registrations';

/** Everyone who has a place is in exactly one of these. */
export type Whereabouts = Presence | 'onTheWay';

/** `GET /camps/:id/arrivals` */
export interface Arrivals {
  /** Everyone who has a place, arrived or not. */
  expected: number;
  /** Checked in, wherever they are now. */
  arrived: number;
  /** This and the next four add up to `expected`. */
  awaited: number;
  onTheWay: number;
  onSite: number;
  away: number;
  gone: number;
}

/** `GET /camps/:id/roster/counts` lists these. */
export interface GroupCounts extends Arrivals {
  /** Empty for those who have none. */
  group: string;
}

export interface Journey {
  id: string;
  town: string;
  /** For the driver, when the car left. */
  boardedAt: string;
  driverName: string;
  driverPhone: string | null;
  isDriver: boolean;
}

export interface Contact {
  name: string;
  phone: string;
}

/** `GET /registrations/:id/roster-entry` answers one. */
export interface RosterEntry {
  id: string;
  personName: string;
  age: number | null;
  birthDate: string | null;
  isChild: boolean;
  group: string;
  householdId: string;
  householdName: string;
  hasAccount: boolean;
  /** The first of `contacts`. */
  phone: string | null;
  /** Their own or guardian's phone, their household's, and those of registrations merged into this one. */
  contacts: Contact[];
  /** With the notes of merged registrations, each on a line of its own. */
  notes: string;
  /** A note, or a hold that they were let in despite, which no organizer has ticked off. */
  needsFollowUp: boolean;
  status: RegistrationStatus;
  holdReason: string | null;
  checkedInAt: string | null;
  presence: Presence;
  leftAt: string | null;
  leftWith: string | null;
  organizerOnly: boolean;
  /** The ride of someone who is on the way to the camp. */
  ride: Journey | null;
  didNotBoard: boolean;
  likelyDuplicate: boolean;
}

export const ROSTER_STATUSES = [...REGISTRATION_STATUSES, 'onTheWay', 'onSite', 'away', 'gone'] as const;
export type RosterStatus = (typeof ROSTER_STATUSES)[number];

export const ROSTER_TRAITS = [
  'children',
  'notes',
  'followUp',
  'duplicates',
  'didNotBoard',
  'noRideThere',
  'noRideHome',
  'noGroup',
] as const;
export type RosterTrait = (typeof ROSTER_TRAITS)[number];

export interface RosterFilter {
  q?: string;
  status?: RosterStatus;
  group?: string;
  /** All of these must hold. */
  only?: RosterTrait[];
}

/** `GET /camps/:id/roster.json` */
export type WholeRoster = Pick<List<RosterEntry>, 'items' | 'syncedAt'>;

export const EXPORT_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
} as const;
export type ExportFormat = keyof typeof EXPORT_TYPES;

export type RosterRefusal = 'too_many_exports';
