import type { Account } from '@/types/accounts';
import type { Page } from '@/types/lists';
import { searchTerms } from '@/utils/searchText';
import type { Settings } from '../../config/settings';
import type { Backend, Reader, Work } from '../../context';
import { type AccountFilter, findAnyCreator, listAccounts } from '../../models/accounts';
import { listOrganizerPosts } from '../../models/organizers';
import { findUserByVerifiedEmail, users } from '../../models/users';
import { forbidden, found } from '../../refusal';
import { byUser } from '../moves/actor';
import { pageOf } from '../shared/lists';
import { BUILT_IN_ISSUER } from './builtInTokens';
import { deleteAccount } from './erasure';
import { canCreateCamps, hasJoined } from './standing';

export async function isCreator({ db }: Reader, settings: Settings, userId: string): Promise<boolean> {
  const user = await users.find(db, userId);
  return user !== undefined && canCreateCamps(settings, user);
}

/** Creates camps, or organizes one. */
export const isStaff = async (backend: Backend, userId: string): Promise<boolean> =>
  (await listOrganizerPosts(backend.db, { userId })).length > 0 ||
  isCreator(backend, backend.settings, userId);

export async function hasCreator({ db, settings: { signIn } }: Backend): Promise<boolean> {
  for (const email of signIn.mode === 'real' ? signIn.organizerEmails : [])
    if (await findUserByVerifiedEmail(db, email)) return true;
  return (await findAnyCreator(db)) !== undefined;
}

export const accountExists = async ({ db }: Reader, userId: string): Promise<boolean> =>
  (await users.find(db, userId)) !== undefined;

/** A creator sees every account, and an organizer those in their care. */
export async function findAccounts(
  reader: Reader,
  settings: Settings,
  viewerId: string,
  { limit = 1, ...filter }: Omit<AccountFilter, 'inCareOf'> & { limit?: number },
): Promise<Account[]> {
  const inCareOf = (await isCreator(reader, settings, viewerId)) ? undefined : viewerId;
  return (await listAccounts(reader.db, { ...filter, inCareOf }, limit)).map((user) => ({
    id: user.id,
    name: user.name,
    email: user.email,
    church: user.church,
    hasJoined: hasJoined(settings, user),
    hasPassword: user.issuer === BUILT_IN_ISSUER,
    canCreateCamps: canCreateCamps(settings, user),
  }));
}

export const getAccounts = (
  backend: Backend,
  viewerId: string,
  q = '',
  cursor?: string,
): Promise<Page<Account>> =>
  pageOf(backend, cursor, (limit) =>
    findAccounts(backend, backend.settings, viewerId, { terms: searchTerms(q), afterId: cursor, limit }),
  );

/** Erases it as its owner could. Creators are equals, so none removes another. */
export async function removeAccount(
  work: Work,
  settings: Settings,
  creatorId: string,
  userId: string,
): Promise<void> {
  if (canCreateCamps(settings, found(await users.lock(work.db, userId)))) throw forbidden();
  await deleteAccount(work, userId, byUser(creatorId));
}
