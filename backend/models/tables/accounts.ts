import type { FamilyMember, Profile } from '@/types/accounts';
import type { CampInput } from '@/types/camps';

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

export interface AccountTables {
  users: UserRow;
  sessions: { id: string; userId: string; lastUsedAt: string };
  familyMembers: FamilyMember;
  camps: CampRow;
  campOrganizers: { campId: string; userId: string };
}
