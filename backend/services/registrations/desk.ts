import type { DeskEntry, EnrolledHousehold, Household, HouseholdContact } from '@/types/registrations';
import { hasEnded } from '@/utils/campTime';
import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { contactColumns, households } from '../../models/households';
import { type Enrollee, listRegistrations } from '../../models/registrations';
import type { HouseholdRow } from '../../models/tables/registrations';
import { users } from '../../models/users';
import { brokenRule, found } from '../../refusal';
import { checkBirthDate } from '../accounts/family';
import type { Actor } from '../moves/actor';
import { moveRegistrations } from '../moves/registrations';
import { readAccountPeople } from './accountPeople';
import { enrol, type Party } from './enrolment';
import { announceRegistration, isDeleted, toRegistration } from './registrationChanges';

export const toHousehold = ({ id, name, phone, userId }: HouseholdRow): Household => ({
  id,
  name,
  phone,
  hasAccount: userId !== null,
});

/** Unlike a family, the desk adds people to a camp that is closed or still a draft. */
export async function addPeople(
  work: Work,
  campId: string,
  { checkIn, ...party }: DeskEntry & Party,
  actor: Actor,
): Promise<EnrolledHousehold> {
  party.people.forEach(({ birthDate }, index) =>
    checkBirthDate(work, birthDate, `people.${index}.birthDate`),
  );
  if (hasEnded(found(await camps.lock(work.db, campId)), work.now())) throw brokenRule('camp_not_open');
  const { id, items } = found((await enrol(work, campId, [party], { actor, why: 'added' }))[0]);
  if (!checkIn) return { id, items };
  const arrived = await moveRegistrations(work, items, 'checkedIn', { actor, why: 'arrived' });
  return { id, items: arrived.map(toRegistration) };
}

/** The household of a deleted account is kept only until its people are erased, so nothing is added to it. */
async function lockLivingHousehold({ db }: Work, id: string): Promise<HouseholdRow & { group?: string }> {
  const { userId, campId } = found(await households.find(db, id));
  if (userId) await users.lock(db, userId);
  await camps.lock(db, campId);
  const household = found(await households.lock(db, id));
  const people = await listRegistrations(db, 'householdId', [id]);
  if (!household.userId && people.every(isDeleted)) throw brokenRule('person_erased');
  return { ...household, group: people.find(({ group }) => group)?.group };
}

export async function addToHousehold(
  work: Work,
  id: string,
  entry: DeskEntry,
  actor: Actor,
): Promise<EnrolledHousehold> {
  const { campId, userId, group } = await lockLivingHousehold(work, id);
  const account = userId ? await readAccountPeople(work.db, userId, campId) : undefined;
  const people = entry.people.map((person): Enrollee => {
    const relative = account?.findRelative(person);
    return {
      ...person,
      group: person.group || group,
      birthDate: person.birthDate ?? relative?.birthDate,
      personId: account?.claim(relative?.id),
    };
  });
  return addPeople(work, campId, { id, people, checkIn: entry.checkIn }, actor);
}

export async function changeHousehold(work: Work, id: string, changes: HouseholdContact): Promise<Household> {
  const before = await lockLivingHousehold(work, id);
  if (before.userId) throw brokenRule('household_has_account');
  const { name, phone } = { ...before, ...changes };
  announceRegistration(work, before);
  return toHousehold(found(await households.update(work.db, id, contactColumns(name, phone))));
}
