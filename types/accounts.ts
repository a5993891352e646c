import type { LinkRefusal } from './links';

export const LANGUAGES = ['en', 'pt', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Profile {
  name: string;
  phone: string | null;
  church: string | null;
  language: Language;
}

/** What an account may do. */
interface Standing {
  /** Has used the church's join link, or needs none. */
  hasJoined: boolean;
  /** Signs in with the built-in provider. */
  hasPassword: boolean;
  canCreateCamps: boolean;
}

export interface User extends Profile, Standing {
  id: string;
  providerSub: string;
  email: string;
  pushToken: string | null;
  createdAt: string;
  /** False until the user has confirmed their name in Profile setup. */
  profileComplete: boolean;
  /** `byName` issued the link: null for the command line, and empty if that account is gone. */
  lastReset: { at: string; byName: string | null } | null;
}

/** Someone's account, as creators and organizers see it. */
export interface Account extends Standing, Pick<User, 'id' | 'name' | 'email' | 'church'> {}

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;

interface TypedPassword {
  password: string;
  /** A secret of this device. Once it has signed in to an account, others' guesses cannot keep it out. */
  deviceId?: string;
}

export interface Credentials extends TypedPassword {
  email: string;
}

export interface PasswordReset extends TypedPassword {
  code: string;
  attemptId?: string;
}

export interface NewAccount extends Credentials, PasswordReset {}

export interface PasswordChange extends TypedPassword {
  currentPassword: string;
}

export interface IdToken {
  idToken: string;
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
  /** Makes the provider ask who is signing in, since gate phones are shared. Google documents no `login`. */
  prompt: 'login' | 'select_account';
  /** The client has a secret, so only the server can trade a code for an ID token. */
  exchangesOnServer: boolean;
}

export type CodeGrant = Record<'code' | 'verifier' | 'redirectUri', string>;

/** Opens the phone app, by the scheme in app.json. */
export const APP_RETURN_URI = 'churchcamp://sign-in';

export type SignInConfig = { mode: 'demo' } | { mode: 'local'; providerName?: string } | ProviderConfig;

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
  | LinkRefusal
  | 'invalid_id_token'
  | 'provider_unreachable'
  | 'wrong_password'
  | 'wrong_current_password'
  | 'password_too_short'
  | 'no_password'
  | 'email_taken'
  | 'sign_in_busy'
  | 'not_joined'
  | 'birth_date_in_future';
