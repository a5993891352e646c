export const REGISTRATION_STATUSES = ['pending', 'confirmed', 'cancelled', 'checkedIn'] as const;
export type RegistrationStatus = (typeof REGISTRATION_STATUSES)[number];

export const PRESENCES = ['expected', 'onSite', 'away', 'gone'] as const;
export type Presence = (typeof PRESENCES)[number];

export const PERSON_TYPES = ['self', 'family'] as const;
export type PersonType = (typeof PERSON_TYPES)[number];

export interface PersonToRegister {
  personType: PersonType;
  familyMemberId?: string | null;
  notes?: string;
}

/** `POST /camps/:id/registrations` */
export interface SignUp {
  people: PersonToRegister[];
  /** Saved to the profile. */
  phone?: string;
}

export interface Registration {
  id: string;
  campId: string;
  householdId: string;
  /** The account that acts for this person, if any. */
  userId: string | null;
  /** `self` is the account holder; everyone else is `family`. */
  personType: PersonType;
  familyMemberId: string | null;
  /** Empty once the person is erased. */
  personName: string;
  /** A club or church; empty for none. */
  group: string;
  notes: string;
  status: RegistrationStatus;
  holdReason: string | null;
  checkedInAt: string | null;
  /** A merged registration is `cancelled` itself, and its code stands for the one that was kept. */
  mergedIntoId: string | null;
}

/** Someone whom an organizer enters. */
export interface NewPerson {
  name: string;
  birthDate?: string | null;
  /** Counts only where there is no birth date. */
  isChild?: boolean;
  group?: string;
  /** Their own or their guardian's, beside the household's. */
  phone?: string | null;
  notes?: string;
}

export interface HouseholdContact {
  /** By default the first adult's. */
  name?: string;
  phone?: string | null;
}

export interface NewHousehold extends HouseholdContact {
  people: NewPerson[];
}

/** `POST /camps/:id/households`, and `POST /households/:id/people` without the contact. */
export interface DeskEntry extends NewHousehold {
  checkIn?: boolean;
}

export interface EnrolledHousehold {
  id: string;
  items: Registration[];
}

/** `PATCH /households/:id` takes a `HouseholdContact` and answers this. */
export interface Household extends Required<HouseholdContact> {
  id: string;
  hasAccount: boolean;
}

export interface Namesake extends Pick<
  Registration,
  'id' | 'personName' | 'status' | 'group' | 'householdId'
> {
  birthDate: string | null;
  householdName: string;
  householdPhone: string | null;
}

/** `POST /camps/:id/households/preview` takes `people` and saves nothing. */
export interface EnrolmentPreview {
  capacity: number;
  placesLeft: number;
  /** For each person sent, those in the camp who may be the same. */
  duplicates: Namesake[][];
}

/** What the family may change as well as the desk. */
export interface Care {
  notes: string;
  /** Who may collect the child. Send null to go back to the household's adults. */
  collectors: string[] | null;
  organizerOnly: boolean;
}

/** `PATCH /registrations/:id` */
export type RegistrationChanges = Partial<Care & NewPerson & { noteFollowedUp: boolean }>;

/** What `GET` and `PATCH /registrations/:id` answer. */
export interface RegistrationDetails extends Registration {
  birthDate: string | null;
  isChild: boolean;
  phone: string | null;
  household: Household;
  collectors: string[];
  organizerOnly: boolean;
  /** Only an organizer may turn `organizerOnly` off. */
  organizerOnlyLocked: boolean;
}

/** `POST /camps/:id/registrations/group`, `/hold` and `/release` */
export interface BulkChange {
  ids: string[];
  /** Takes in everyone who shares a household with one of `ids`. */
  wholeHouseholds?: boolean;
  group?: string;
  reason?: string;
}

export interface BulkOutcome {
  changed: number;
  /** Those whom the change does not fit, such as a hold on someone who has arrived. */
  skipped: Pick<Registration, 'id' | 'personName' | 'status'>[];
}

export type BulkAction = 'group' | 'hold' | 'release';

export type RegistrationAction = 'cancel' | 'reissue' | 'hold' | 'release' | 'undo-checkin' | 'not-duplicate';

export type RegistrationRefusal =
  | 'camp_full'
  | 'camp_not_open'
  | 'already_registered'
  | 'cancelled'
  | 'care_closed'
  | 'person_erased'
  | 'merge_with_itself'
  | 'merge_other_way'
  | 'ask_the_desk'
  | 'household_has_account'
  | 'household_too_large'
  | 'birth_date_needed'
  | 'enrolment_in_use';
