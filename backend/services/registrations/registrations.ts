import type { Registration, SignUp } from '@/types/registrations';
import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { listFamily } from '../../models/family';
import { newToken } from '../../models/ids';
import { type Enrollee, listAccountPeople, registrations } from '../../models/registrations';
import { retireToken } from '../../models/retiredTokens';
import { users } from '../../models/users';
import { brokenRule, found } from '../../refusal';
import { updateProfile } from '../accounts/profile';
import { currentStatus } from '../camps/camps';
import { byUser } from '../moves/actor';
import { enrol, ensureAccountHousehold } from './enrolment';
import { changeRegistration, hasPlace } from './registrationChanges';

/** Registers all of them or none. */
export async function registerPeople(
  work: Work,
  userId: string,
  campId: string,
  people: SignUp['people'],
  phone?: string,
): Promise<Registration[]> {
  const { db } = work;
  if (phone) await updateProfile(work, userId, { phone });
  const user = found(await users.lock(db, userId));
  const family = await listFamily(db, userId);
  const camp = found(await camps.lock(db, campId));
  if (currentStatus(camp, work.now()) !== 'open') throw brokenRule('camp_not_open');

  const earlier = await listAccountPeople(db, userId, campId);
  const registered = new Set(earlier.filter(hasPlace).map(({ personId }) => personId));
  const enrollees = people.map(({ personType, familyMemberId, notes }): Enrollee => {
    const { id, name, birthDate } =
      personType === 'family'
        ? found(family.find((member) => member.id === familyMemberId))
        : { ...user, birthDate: null };
    if (registered.has(id)) throw brokenRule('already_registered');
    registered.add(id);
    return { personId: id, name, birthDate, notes, group: user.church ?? '' };
  });

  const { id } = await ensureAccountHousehold(db, user, campId);
  const enrolled = await enrol(work, campId, [{ id, people: enrollees }], {
    actor: byUser(userId),
    why: 'registered',
  });
  return enrolled.flatMap(({ items }) => items);
}

export async function reissueCampTicket(work: Work, id: string): Promise<Registration> {
  const row = found(await registrations.lock(work.db, id));
  if (!hasPlace(row)) throw brokenRule('cancelled');
  await retireToken(work.db, id, row.qrToken);
  return changeRegistration(work, id, { qrToken: newToken() });
}
