export const CAMP_STATUSES = ['draft', 'open', 'closed', 'past'] as const;
export type CampStatus = (typeof CAMP_STATUSES)[number];

export type CampRole = 'organizer' | 'member' | 'visitor';

export interface CampInput {
  title: string;
  organizerName: string;
  place: string;
  lat?: number | null;
  lng?: number | null;
  startDate: string;
  endDate: string;
  timeZone: string;
  capacity: number;
  status: CampStatus;
  featured?: boolean;
  description?: string;
  priceNote?: string;
}

export interface Camp extends Required<CampInput> {
  id: string;
  organizerIds: string[];
  placesLeft: number;
  /** The caller's role. Someone whose registrations are all on hold is still a visitor. */
  role: CampRole;
  /** The caller organizes this camp or has a place in it, held or not. */
  mine: boolean;
}

export interface Organizer {
  id: string;
  name: string;
  email: string;
  /** Created this camp, so no other organizer can remove them. */
  isCreator: boolean;
}

export type CampRefusal =
  | 'ends_before_start'
  | 'capacity_below_taken'
  | 'unknown_address'
  | 'last_organizer'
  | 'camp_creator'
  | 'camp_in_use';
