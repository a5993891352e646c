import { isActiveSeat } from '@/utils/seats';
import type { Work } from '../../context';
import { familyMembers, findFamilyMember, listFamily } from '../../models/family';
import { listOrganizerPosts } from '../../models/organizers';
import { listAccountRegistrations, personColumns } from '../../models/registrations';
import { erasePickups } from '../../models/rides';
import { listSeatViews } from '../../models/seats';
import { users } from '../../models/users';
import { found } from '../../refusal';
import { cancelRegistration } from '../registrations/cancellation';
import { eraseMessages } from '../community/messages';
import { stepDown } from '../camps/organizers';
import { changePersonRegistrations, lockWithCamp } from '../registrations/registrationChanges';
import { cancelUpcomingRides, endSeat } from '../travel/rideChanges';

/** Someone who had arrived or boarded stays as an unnamed row, so that the head count stays true. */
async function erasePerson(work: Work, userId: string, personId: string): Promise<void> {
  const registrations = await listAccountRegistrations(work.db, userId);
  for (const { id } of registrations.filter((row) => row.personId === personId)) {
    const { status } = await lockWithCamp(work, id);
    const seats = (await listSeatViews(work.db, { registrationId: id })).filter(isActiveSeat);
    const unused = seats.filter((seat) => seat.status !== 'boarded');
    for (const seat of unused) await endSeat(work, seat, 'registration');
    if (status !== 'checkedIn' && unused.length === seats.length)
      await cancelRegistration(work, id, { userId, role: 'member' });
  }
  await changePersonRegistrations(
    work,
    { userId, personId },
    { ...personColumns('', null), personId: null, notes: '', erasedAt: work.now() },
  );
}

export async function removeFamilyMember(work: Work, ownerId: string, id: string): Promise<void> {
  await users.lock(work.db, ownerId);
  found(await findFamilyMember(work.db, ownerId, id));
  await erasePerson(work, ownerId, id);
  await familyMembers.remove(work.db, id);
}

export async function deleteAccount(work: Work, userId: string): Promise<void> {
  const { db } = work;
  const user = found(await users.lock(db, userId));
  for (const { campId } of await listOrganizerPosts(db, { userId })) await stepDown(work, campId, userId);
  for (const { id } of [user, ...(await listFamily(db, userId))]) await erasePerson(work, userId, id);
  await cancelUpcomingRides(work, { 'rides.driverId': userId });
  await erasePickups(db, userId);
  await eraseMessages(work, { userId });
  // Sessions, family members, vehicles and votes go with the user's row.
  await users.remove(db, userId);
  work.afterCommit((live) => live.dropUser(userId));
}
