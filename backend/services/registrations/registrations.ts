import type { PersonToRegister, Registration } from '@/types/registrations';
import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { NOT_CHECKED_IN } from '../../models/checkin';
import { listFamily } from '../../models/family';
import { newId, newOrderedId, newToken } from '../../models/ids';
import { insertRegistrations, listHousehold, personColumns, registrations } from '../../models/registrations';
import { retireToken } from '../../models/retiredTokens';
import { countArrivals } from '../../models/roster';
import type { RegistrationRow } from '../../models/tables/registrations';
import { users } from '../../models/users';
import { brokenRule, found } from '../../refusal';
import { currentStatus } from '../camps/camps';
import { settleMembership } from '../camps/membership';
import {
  announceRegistration,
  changeRegistration,
  lockWithCamp,
  toRegistration,
} from './registrationChanges';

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
  const status = earlier.some((row) => row.holdsAccount) ? 'pending' : 'confirmed';

  const rows = people.map(({ personType, familyMemberId, notes = '' }): RegistrationRow => {
    const member =
      personType === 'family' ? found(family.find(({ id }) => id === familyMemberId)) : undefined;
    const person = member ?? { ...user, birthDate: null };
    if (registered.has(person.id)) throw brokenRule('already_registered');
    registered.add(person.id);
    return {
      id: newId(),
      campId,
      userId,
      personType,
      familyMemberId: member?.id ?? null,
      personId: person.id,
      ...personColumns(person.name, person.birthDate),
      notes,
      status,
      qrToken: newToken(),
      ...NOT_CHECKED_IN,
      holdsAccount: 0,
      sequence: newOrderedId(),
    };
  });

  if ((await countArrivals(db, campId)).expected + rows.length > camp.capacity) throw brokenRule('camp_full');
  await insertRegistrations(db, rows);
  announceRegistration(work, { campId, userId });
  await settleMembership(work, campId, userId);
  return rows.map(toRegistration);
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
