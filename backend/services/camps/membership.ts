import type { Work } from '../../context';
import { listOrganizerPosts } from '../../models/organizers';
import { listAccountPeople } from '../../models/registrations';
import { type Actor, byUser } from '../moves/actor';
import { hasPlace } from '../registrations/registrationChanges';
import { withdrawDriver } from '../travel/cascades';

/** A hold is not leaving: a driver who has yet to pay keeps their passengers. */
const hasLeft = async ({ db }: Work, campId: string, userId: string): Promise<boolean> =>
  !(await listAccountPeople(db, userId, campId)).some(hasPlace) &&
  (await listOrganizerPosts(db, { campId, userId })).length === 0;

export const announceMembership = (work: Work, campIds: string[], userId: string): void =>
  work.afterCommit(async (live) => {
    for (const campId of campIds) await live.reviewAccess(campId, userId);
    live.toUser(userId, 'changed', { topic: 'camps' });
  });

/** Call after anything that may have changed an account's role in a camp. */
export async function settleMembership(
  work: Work,
  campId: string,
  userId: string | null,
  actor?: Actor,
): Promise<void> {
  if (!userId) return;
  if (await hasLeft(work, campId, userId))
    await withdrawDriver(work, { driverId: userId, campId }, actor ?? byUser(userId));
  announceMembership(work, [campId], userId);
}

export async function settleMemberships(
  work: Work,
  rows: { campId: string; userId: string | null }[],
  actor: Actor,
): Promise<void> {
  for (const { campId, userId } of new Map(rows.map((row) => [`${row.campId} ${row.userId}`, row])).values())
    await settleMembership(work, campId, userId, actor);
}
