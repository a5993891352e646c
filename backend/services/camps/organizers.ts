import type { Organizer } from '@/types/camps';
import type { Settings } from '../../config/settings';
import type { Reader, Work } from '../../context';
import { camps } from '../../models/camps';
import {
  deleteOrganizer,
  insertOrganizer,
  listOrganizerPosts,
  listOrganizers,
} from '../../models/organizers';
import { findUserByVerifiedEmail, users } from '../../models/users';
import { brokenRule, found, Refusal } from '../../refusal';
import { canCreateCamps } from '../accounts/standing';
import { settleMembership } from './membership';

export async function getOrganizers(
  { db }: Reader,
  settings: Settings,
  campId: string,
): Promise<Organizer[]> {
  const { creatorId } = found(await camps.find(db, campId));
  return (await listOrganizers(db, campId)).map((user) => ({
    id: user.id,
    name: user.name,
    email: user.email,
    // Where none is on record, it may have been any organizer who can create camps.
    isCreator: creatorId ? user.id === creatorId : canCreateCamps(settings, user),
  }));
}

async function announceOrganizer(work: Work, campId: string, userId: string): Promise<void> {
  await settleMembership(work, campId, userId);
  work.afterCommit((live) => live.refreshSoon('organizers', campId, 'toOrganizers'));
}

export async function appoint(work: Work, campId: string, userId: string): Promise<void> {
  await insertOrganizer(work.db, { campId, userId });
  await announceOrganizer(work, campId, userId);
}

/** Only by an address that a provider has verified: anyone can type another's when they sign up. */
export async function addOrganizer(
  work: Work,
  settings: Settings,
  campId: string,
  email: string,
): Promise<Organizer> {
  const user = await findUserByVerifiedEmail(work.db, email);
  if (!user) throw brokenRule('unknown_address', 'email');
  found(await users.update(work.db, user.id, { hasJoined: 1 }));
  found(await camps.lock(work.db, campId));
  await appoint(work, campId, user.id);
  work.afterCommit((live) => live.toUser(user.id, 'changed', { topic: 'me' }));
  return found((await getOrganizers(work, settings, campId)).find(({ id }) => id === user.id));
}

/** A camp always keeps an organizer, or nobody could edit it or delete its photos. */
export async function stepDown(work: Work, campId: string, userId: string): Promise<void> {
  const { db } = work;
  const camp = await camps.lock(db, campId);
  if (!camp) return;
  await deleteOrganizer(db, { campId, userId });
  if ((await listOrganizerPosts(db, { campId })).length === 0)
    throw new Refusal(409, { reason: 'last_organizer', names: [camp.title] });
  await announceOrganizer(work, campId, userId);
}

export async function removeOrganizer(
  work: Work,
  settings: Settings,
  { campId, userId }: { campId: string; userId: string },
  idOrEmail: string,
): Promise<void> {
  const organizers = await getOrganizers(work, settings, campId);
  const leaving = found(
    organizers.find(({ id, email }) => id === idOrEmail || email === idOrEmail.toLowerCase()),
  );
  if (leaving.isCreator && leaving.id !== userId) throw new Refusal(403, { reason: 'camp_creator' });
  await stepDown(work, campId, leaving.id);
}
