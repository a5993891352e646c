import type { Registration } from '@/types/registrations';

/** Copied from the profile or family member, so that the gate and the roster read one table. */
export interface PersonColumns {
  personName: string;
  searchName: string;
  /** The folded name without spaces. It sorts the roster and finds duplicates. */
  nameKey: string;
  birthDate: string | null;
}

export interface RegistrationRow extends Registration, PersonColumns {
  /** The user's or the family member's id; null once that person is deleted. */
  personId: string | null;
  qrToken: string;
  checkedInBy: string | null;
  /** Names the current check-in, so that a retried scan can tell it from one that was undone. */
  admissionId: string | null;
  /** Cancelled while held, or by an organizer: the account's later registrations start on hold. */
  holdsAccount: number;
  /** Sorts in order of registration. */
  sequence: string;
}

export interface RegistrationTables {
  registrations: RegistrationRow;
}
