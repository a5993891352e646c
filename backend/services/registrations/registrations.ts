import type { PersonToRegister, Registration } from '@/types/registrations';
import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { listFamily } from '../../models/family';
import { newToken } from '../../models/ids';
import { type Enrollee, listHousehold, registrations } from '../../models/registrations';
import { retireToken } from '../../models/retiredTokens';
import { users } from '../../models/users';
import { brokenRule, found } from '../../refusal';
import { currentStatus } from '../camps/camps';
import { settleMembership } from '../camps/membership';
import { byUser } from '../moves/actor';
import { enrol, ensureAccountHousehold } from './enrolment';
import { changeRegistration, lockWithCamp, toRegistration } from './registrationChanges';

/** Registers all of them or none. */
export async function registerPeople(
  work: Work,
  userId: string,
  campId: string,
  people: PersonToRegister[],
): Promise<Registration[]> {
  const { db } = work;
  const user = found(await users.lock(db, userId));
  const family = await listFamily(db, userId);
  const camp = found(await camps.lock(db, campId));
  if (currentStatus(camp, work.now()) !== 'open') throw brokenRule('camp_not_open');

  const earlier = await listHousehold(db, { userId, campId });
  const registered = new Set(earlier.filter((row) => row.status !== 'cancelled').map((row) => row.personId));
  const enrollees = people.map(({ personType, familyMemberId, notes }): Enrollee => {
    const { id, name, birthDate } =
      personType === 'family'
        ? found(family.find(({ id }) => id === familyMemberId))
        : { ...user, birthDate: null };
    if (registered.has(id)) throw brokenRule('already_registered');
    registered.add(id);
    return { personId: id, name, birthDate, notes, group: user.church ?? '' };
  });

  const household = await ensureAccountHousehold(db, user, campId);
  const enrolled = await enrol(work, campId, [{ id: household.id, people: enrollees }], {
    actor: byUser(userId),
    why: 'registered',
  });
  return enrolled.flatMap(({ items }) => items);
}

export async function setHold(work: Work, id: string, held: boolean): Promise<Registration> {
  const { status, campId, userId } = await lockWithCamp(work, id);
  if (status === 'cancelled') throw brokenRule('cancelled');
  if (status === 'checkedIn') throw brokenRule('already_checked_in');
  const registration = await changeRegistration(work, id, { status: held ? 'pending' : 'confirmed' });
  await settleMembership(work, campId, userId);
  return registration;
}

export async function reissueCampTicket(work: Work, id: string): Promise<Registration> {
  const { status, qrToken } = found(await registrations.lock(work.db, id));
  if (status === 'cancelled') throw brokenRule('cancelled');
  await retireToken(work.db, id, qrToken);
  return changeRegistration(work, id, { qrToken: newToken() });
}
