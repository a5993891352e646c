import type { FamilyMember, Profile } from '@/types/accounts';
import type { CampInput } from '@/types/camps';
import type { ScanEntry } from '@/types/gate';
import type { Registration } from '@/types/registrations';

export interface UserRow extends Profile {
  id: string;
  issuer: string;
  providerSub: string;
  /** Lower case. */
  email: string;
  emailVerified: number;
  profileComplete: number;
  pushToken: string | null;
  createdAt: string;
}

export interface CampRow extends Omit<Required<CampInput>, 'featured'> {
  id: string;
  featured: number;
}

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

export interface ScanRow extends Omit<ScanEntry, 'personName' | 'byName'> {
  campId: string;
  byUserId: string;
  admissionId: string | null;
  /** A hash of caller, place, code and attempt id. */
  attemptKey: string | null;
  /** Counts how often the attempt was judged anew after an undo. */
  attemptRound: number;
}

export interface CoreTables {
  meta: { key: string; value: string };
  syncScopes: { scope: string; stampMs: number };
  removals: { scope: string; id: string; removedAt: string };
  users: UserRow;
  sessions: { id: string; userId: string; lastUsedAt: string };
  familyMembers: FamilyMember;
  camps: CampRow;
  campOrganizers: { campId: string; userId: string };
  registrations: RegistrationRow;
  retiredTokens: { ticketId: string; tokenHash: string };
  scans: ScanRow;
}
