import type { Language, Profile, User } from '@/types/accounts';
import type { Backend, Work } from '../../context';
import { newId } from '../../models/ids';
import { personColumns } from '../../models/registrations';
import { upsertUser, users } from '../../models/users';
import { found } from '../../refusal';
import type { Identity } from './identity';
import { changePersonRegistrations } from '../registrations/registrationChanges';

export const DEMO_ORGANIZER = 'organizer';

/** The id of the user with this identity, who is created on first sight. */
export const ensureUser = ({ db, now }: Work, identity: Identity, language: Language): Promise<string> =>
  upsertUser(db, {
    ...identity,
    id: newId(),
    emailVerified: Number(identity.emailVerified),
    profileComplete: 0,
    phone: null,
    church: null,
    language,
    pushToken: null,
    createdAt: now(),
    hasJoined: Number(identity.issuer === 'demo'),
    isCreator: 0,
    resetAt: null,
    resetBy: null,
  });

export async function getUser({ db, settings: { signIn } }: Backend, userId: string): Promise<User> {
  const { issuer, emailVerified, profileComplete, hasJoined, isCreator, resetAt, resetBy, ...user } = found(
    await users.find(db, userId),
  );
  const canCreateCamps =
    signIn.mode === 'demo'
      ? user.providerSub === DEMO_ORGANIZER
      : emailVerified === 1 && signIn.organizerEmails.includes(user.email);
  return { ...user, profileComplete: profileComplete === 1, canCreateCamps };
}

export async function updateProfile(work: Work, userId: string, changes: Partial<Profile>): Promise<void> {
  const before = found(await users.lock(work.db, userId));
  const { name, phone, church, language } = { ...before, ...changes };
  const profileComplete = changes.name ? 1 : before.profileComplete;
  await users.update(work.db, userId, {
    name,
    phone: phone || null,
    church: church || null,
    language,
    profileComplete,
  });
  if (name !== before.name) {
    await changePersonRegistrations(work, { userId, personId: userId }, personColumns(name, null));
  }
}
