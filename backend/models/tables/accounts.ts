import type { FamilyMember, Profile } from '@/types/accounts';
import type { CampInput } from '@/types/camps';
import type { LinkKind } from '@/types/links';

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
  searchName: string;
  hasJoined: number;
  /** Made a camp creator by a link. `ORGANIZER_EMAILS` makes others. */
  isCreator: number;
  /** When a reset link last set the password, and who issued it: null for the command line. */
  resetAt: string | null;
  resetBy: string | null;
}

export interface CampRow extends Omit<Required<CampInput>, 'featured'> {
  id: string;
  featured: number;
  creatorId: string | null;
}

export interface LinkRow {
  /** The hash of its code. */
  id: string;
  shortHash: string | null;
  kind: LinkKind;
  campId: string | null;
  /** What it opens: the account of a reset link, the household of a ticket link, the group of a gate link. */
  subject: string | null;
  /** Null for the command line, and for the join link, which is the whole church's. */
  issuedBy: string | null;
  /** Null for never. Once the link has been ended, the time of that. */
  expiresAt: string | null;
  endedAs: 'used' | 'replaced' | 'withdrawn' | null;
}

export interface PasswordRow {
  /** The user's id. */
  id: string;
  email: string;
  hash: string;
  /** Names the call that set it by a link, so that the call can be repeated. */
  attemptKey: string | null;
}

export interface AccountTables {
  users: UserRow;
  sessions: { id: string; userId: string; lastUsedAt: string };
  passwords: PasswordRow;
  knownDevices: { userId: string; deviceHash: string; lastUsedAt: string };
  links: LinkRow;
  familyMembers: FamilyMember;
  camps: CampRow;
  campOrganizers: { campId: string; userId: string };
}
