import type { Language, Profile, User } from '@/types/accounts';
import { foldText } from '@/utils/searchText';
import type { Backend, Work } from '../../context';
import { newId } from '../../models/ids';
import { findUserByIdentity, upsertUser, users } from '../../models/users';
import { found, Refusal } from '../../refusal';
import { copyProfileToCamps } from '../registrations/profileCopies';
import { announceDriver } from '../travel/announcements';
import { BUILT_IN_ISSUER } from './builtInTokens';
import type { Identity } from './identity';
import { canCreateCamps, hasJoined } from './standing';

/** The id of the user with this identity, who is created on first sight. */
export async function ensureUser({ db, now }: Work, identity: Identity, language: Language): Promise<string> {
  const emailVerified = Number(identity.emailVerified);
  const known = await findUserByIdentity(db, identity);
  // With no write, so that people can still sign in to a server that was handed over.
  if (known?.email === identity.email && known.emailVerified === emailVerified) return known.id;
  return upsertUser(db, {
    ...identity,
    id: newId(),
    searchName: foldText(identity.name),
    emailVerified,
    profileComplete: 0,
    phone: null,
    church: null,
    language,
    pushToken: null,
    createdAt: now(),
    hasJoined: 0,
    isCreator: 0,
    resetAt: null,
    resetBy: null,
  });
}

export async function getUser({ db, settings }: Backend, userId: string): Promise<User> {
  const user = found(await users.find(db, userId));
  const { id, providerSub, name, email, phone, church, language, pushToken, createdAt, resetAt, resetBy } =
    user;
  const byName = resetBy && ((await users.find(db, resetBy))?.name ?? '');
  return {
    ...{ id, providerSub, name, email, phone, church, language, pushToken, createdAt },
    profileComplete: user.profileComplete === 1,
    canCreateCamps: canCreateCamps(settings, user),
    hasJoined: hasJoined(settings, user),
    hasPassword: user.issuer === BUILT_IN_ISSUER,
    lastReset: resetAt === null ? null : { at: resetAt, byName },
  };
}

export async function checkJoined({ db, settings }: Backend, userId: string): Promise<void> {
  if (!hasJoined(settings, found(await users.find(db, userId))))
    throw new Refusal(403, { reason: 'not_joined' });
}

export async function updateProfile(work: Work, userId: string, changes: Partial<Profile>): Promise<void> {
  const before = found(await users.lock(work.db, userId));
  const { name, phone, church, language } = { ...before, ...changes };
  const contact = { name, phone: phone || null, church: church || null };
  const profileComplete = changes.name ? 1 : before.profileComplete;
  await users.update(work.db, userId, { ...contact, searchName: foldText(name), language, profileComplete });
  await copyProfileToCamps(work, before, contact);
  if (name !== before.name || contact.phone !== before.phone) await announceDriver(work, userId);
}
