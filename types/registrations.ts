export const REGISTRATION_STATUSES = ['pending', 'confirmed', 'cancelled', 'checkedIn'] as const;
export type RegistrationStatus = (typeof REGISTRATION_STATUSES)[number];

export const PERSON_TYPES = ['self', 'family'] as const;
export type PersonType = (typeof PERSON_TYPES)[number];

export interface PersonToRegister {
  personType: PersonType;
  familyMemberId?: string | null;
  notes?: string;
}

export interface Registration {
  id: string;
  campId: string;
  /** Null once the account is deleted. */
  userId: string | null;
  personType: PersonType;
  familyMemberId: string | null;
  /** Empty once the person is deleted. */
  personName: string;
  notes: string;
  status: RegistrationStatus;
  checkedInAt: string | null;
}

export type RegistrationAction = 'cancel' | 'reissue' | 'hold' | 'release' | 'undo-checkin';

export type RegistrationRefusal = 'camp_full' | 'camp_not_open' | 'already_registered' | 'cancelled';
