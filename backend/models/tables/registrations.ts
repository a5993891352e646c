import type { Presence, Registration } from '@/types/registrations';

/** For someone with an account, copied from the profile or family member, so that the gate reads one table. */
export interface NameColumns {
  personName: string;
  searchName: string;
  /** The folded name without spaces. It sorts the roster and finds duplicates. */
  nameKey: string;
  /** An organizer found this person to be none of the namesakes whose `sequence` is at most this. */
  distinctUpTo: string;
}

export interface PhoneColumns {
  phone: string | null;
  /** What a search matches. */
  phoneDigits: string;
}

/** For a household with an account, copied from its profile. */
export interface ContactColumns extends PhoneColumns {
  name: string;
  searchName: string;
}

export interface HouseholdRow extends ContactColumns {
  id: string;
  campId: string;
  /** An account has at most one household in a camp. */
  userId: string | null;
  /** Whoever the account registers starts on hold, so that registering again undoes no organizer's decision. */
  hold: number;
  holdReason: string | null;
}

export interface RegistrationRow extends Registration, NameColumns, PhoneColumns {
  /** The user's or the family member's id, while an account acts for this person. */
  personId: string | null;
  birthDate: string | null;
  /** Counts only where there is no birth date. Ask `isChild` of `utils/children.ts`. */
  isChild: number;
  qrToken: string;
  checkedInBy: string | null;
  /** Names the current check-in, so that a retried scan can tell it from one that was undone. */
  admissionId: string | null;
  /** Sorts in order of registration. */
  sequence: string;
  noteFollowedUpAt: string | null;
  /** Set while an erasure waits for someone on site or aboard. No account acts for them any more. */
  erasureAskedAt: string | null;
  erasedAt: string | null;
  presence: Presence;
  leftAt: string | null;
  leftWith: string | null;
  /** A JSON list of names. Null means the household's adults. */
  collectors: string | null;
  organizerOnly: number;
  /** `organizerOnly` was not this family's choice, so only an organizer lifts it. */
  organizerOnlyLocked: number;
}

export interface RegistrationTables {
  households: HouseholdRow;
  registrations: RegistrationRow;
}
