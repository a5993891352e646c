import type { HouseholdMember } from './gate';
import type { Page } from './lists';
import type { RegistrationStatus } from './registrations';

export const WHEREABOUTS = ['expected', 'onTheWay', 'onSite', 'away', 'gone'] as const;
/** Everyone who has a place is in exactly one of these. */
export type Whereabouts = (typeof WHEREABOUTS)[number];

export interface Arrivals {
  expected: number;
  arrived: number;
}

export interface Journey {
  id: string;
  town: string;
  boardedAt: string;
  driverName: string;
  driverPhone: string | null;
}

export interface RosterEntry extends HouseholdMember {
  /** The ride of someone who has boarded for the camp but is not checked in. */
  ride: Journey | null;
  birthDate: string | null;
  checkedInAt: string | null;
  /** The account holder, who tells two people of one name apart. */
  householdName: string;
  phone: string | null;
  likelyDuplicate: boolean;
}

export interface RosterFilter {
  q?: string;
  status?: RegistrationStatus | 'onTheWay';
}

export type RosterPage = Page<RosterEntry> & Arrivals;

export type RosterRefusal = never;
