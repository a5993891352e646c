import type { Work } from '../../context';
import {
  eraseEmptiedHouseholds,
  lockAccountCamps,
  lockAccountRegistrations,
  lockUserForDeletion,
} from '../../models/erasure';
import { familyMembers, findFamilyMember } from '../../models/family';
import { updateAccountHouseholds } from '../../models/households';
import { listOrganizerPosts } from '../../models/organizers';
import { erasePickups } from '../../models/rides';
import { users } from '../../models/users';
import { found } from '../../refusal';
import { settleMemberships } from '../camps/membership';
import { stepDown } from '../camps/organizers';
import { eraseMessages } from '../community/messages';
import { type Actor, byUser } from '../moves/actor';
import { erasePeople } from '../registrations/erasure';
import { holdHousehold } from '../registrations/holds';
import { hasPlace, idsOf } from '../registrations/registrationChanges';
import { withdrawDriver } from '../travel/cascades';
import { announceFamily } from './family';

export async function removeFamilyMember(work: Work, ownerId: string, id: string): Promise<void> {
  const { db } = work;
  await users.lock(db, ownerId);
  found(await findFamilyMember(db, ownerId, id));
  await lockAccountCamps(db, ownerId);
  const rows = await lockAccountRegistrations(db, { userId: ownerId, personId: id });
  for (const row of rows.filter(({ status }) => status === 'pending')) await holdHousehold(work, row);
  await erasePeople(work, rows, byUser(ownerId));
  await settleMemberships(work, rows.filter(hasPlace), byUser(ownerId));
  await familyMembers.remove(db, id);
  announceFamily(work, ownerId);
  work.scrubAfterCommit();
}

export async function deleteAccount(
  work: Work,
  userId: string,
  actor: Actor = byUser(userId),
): Promise<void> {
  const { db } = work;
  found(await lockUserForDeletion(db, userId));
  await lockAccountCamps(db, userId);
  for (const { campId } of await listOrganizerPosts(db, { userId })) await stepDown(work, campId, userId);
  await withdrawDriver(work, { driverId: userId }, actor);
  await erasePeople(work, await lockAccountRegistrations(db, { userId }), actor);
  await eraseEmptiedHouseholds(db, idsOf(await updateAccountHouseholds(db, userId, { userId: null })));
  await erasePickups(db, userId);
  await eraseMessages(work, { userId });
  // Sessions, family members, vehicles and votes go with the user's row.
  await users.remove(db, userId);
  work.afterCommit((live) => live.dropUser(userId));
  work.scrubAfterCommit();
}
