import type { LinkRefusal } from './links';

export const LANGUAGES = ['en', 'pt', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Profile {
  name: string;
  phone: string | null;
  church: string | null;
  language: Language;
}

export interface User extends Profile {
  id: string;
  providerSub: string;
  email: string;
  pushToken: string | null;
  createdAt: string;
  /** False until the user has confirmed their name in Profile setup. */
  profileComplete: boolean;
  canCreateCamps: boolean;
}

export interface Session {
  token: string;
  user: User;
}

export interface ProviderConfig {
  mode: 'oidc';
  clientId: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
}

export type SignInConfig = { mode: 'demo' } | ProviderConfig;

export const RELATIONS = ['child', 'spouse', 'parent', 'other'] as const;
export type Relation = (typeof RELATIONS)[number];

export interface FamilyMemberInput {
  name: string;
  birthDate: string;
  relation: Relation;
}

export interface FamilyMember extends FamilyMemberInput {
  id: string;
  ownerId: string;
}

export type AccountRefusal =
  LinkRefusal | 'invalid_id_token' | 'provider_unreachable' | 'birth_date_in_future';
