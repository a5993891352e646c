import type { Work } from '../context';
import { deleteFamilyMember, findFamilyMember, listFamily } from '../models/family';
import { listOrganizerPosts } from '../models/organizers';
import { listAccountRegistrations, personColumns } from '../models/registrations';
import { deleteUser, lockUser } from '../models/users';
import { found } from '../refusal';
import { cancelRegistration } from './cancellation';
import { stepDown } from './organizers';
import { changePersonRegistrations, lockWithCamp } from './registrationChanges';

/** Someone who had arrived stays as an unnamed row, so that the head count stays true. */
async function erasePerson(work: Work, userId: string, personId: string): Promise<void> {
  const registrations = await listAccountRegistrations(work.db, userId);
  for (const { id } of registrations.filter((row) => row.personId === personId)) {
    const { status } = await lockWithCamp(work, id);
    if (status !== 'checkedIn') await cancelRegistration(work, id, { userId, role: 'member' });
  }
  await changePersonRegistrations(
    work,
    { userId, personId },
    { ...personColumns('', null), personId: null, notes: '' },
  );
}

export async function removeFamilyMember(work: Work, ownerId: string, id: string): Promise<void> {
  await lockUser(work.db, ownerId);
  found(await findFamilyMember(work.db, ownerId, id));
  await erasePerson(work, ownerId, id);
  await deleteFamilyMember(work.db, id);
}

export async function deleteAccount(work: Work, userId: string): Promise<void> {
  const { db } = work;
  const user = found(await lockUser(db, userId));
  for (const { campId } of await listOrganizerPosts(db, { userId })) await stepDown(work, campId, userId);
  for (const { id } of [user, ...(await listFamily(db, userId))]) await erasePerson(work, userId, id);
  // Sessions and family members go with the user's row.
  await deleteUser(db, userId);
  work.afterCommit((live) => live.dropUser(userId));
}
