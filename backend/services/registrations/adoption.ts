import type { Registration } from '@/types/registrations';
import { dayInZone } from '@/utils/campTime';
import { isChild } from '@/utils/children';
import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { households } from '../../models/households';
import { accountColumns, listRegistrations, phoneColumns } from '../../models/registrations';
import { users } from '../../models/users';
import { brokenRule, found, Refusal } from '../../refusal';
import { addFamilyMember } from '../accounts/family';
import { settleMembership } from '../camps/membership';
import { readAccountPeople } from './accountPeople';
import { ensureAccountHousehold, refuseHugeHouseholds } from './enrolment';
import { changeRegistration, changeRegistrations, hasPlace, isDeleted } from './registrationChanges';

export interface Adoption {
  /** The registration that is the account holder's own. */
  selfId?: string | null;
  /** By registration, for those who have none: a family member needs one. */
  birthDates?: Record<string, string>;
}

/**
 * Moves a household that has no account into an account's own, with the same tickets. Its people become family
 * members. One who has a place through the account already is left for the desk to merge.
 */
export async function adoptHousehold(
  work: Work,
  userId: string,
  householdId: string,
  { selfId, birthDates }: Adoption,
): Promise<Registration[]> {
  const { db } = work;
  const user = found(await users.lock(db, userId));
  const camp = found(await camps.lock(db, found(await households.find(db, householdId)).campId));
  const linked = found(await households.lock(db, householdId));
  if (linked.userId) throw brokenRule('household_has_account');
  const everyone = await listRegistrations(db, 'householdId', [householdId]);
  if (everyone.some(isDeleted)) throw brokenRule('person_erased');
  if (selfId) found(everyone.find(({ id }) => id === selfId));

  const { findRelative, claim } = await readAccountPeople(db, userId, camp.id);
  const people = everyone.filter(hasPlace).map((row) => {
    const stated = row.birthDate ?? birthDates?.[row.id];
    const known =
      row.id === selfId
        ? { id: userId, birthDate: stated }
        : findRelative({ name: row.personName, birthDate: stated });
    return { row, knownId: known?.id, birthDate: known?.birthDate ?? stated ?? null };
  });
  const names = people
    .filter(({ knownId, birthDate }) => !knownId && !birthDate)
    .map(({ row }) => row.personName);
  if (names.length > 0) throw new Refusal(409, { reason: 'birth_date_needed', names });

  const own = await ensureAccountHousehold(db, user, camp.id);
  await refuseHugeHouseholds(db, [{ id: own.id, people }]);
  await changeRegistrations(work, everyone, { householdId: own.id, userId });
  if (linked.hold) await households.update(db, own.id, { hold: 1, holdReason: linked.holdReason });
  await households.remove(db, householdId);

  const today = dayInZone(work.now(), camp.timeZone);
  const adopted: Registration[] = [];
  for (const { row, knownId, birthDate } of people) {
    const relation = isChild({ birthDate }, today) ? 'child' : 'other';
    const personId =
      knownId ??
      (await addFamilyMember(work, userId, { name: row.personName, birthDate: found(birthDate), relation }))
        .id;
    const phone = row.phone ?? (linked.phoneDigits === own.phoneDigits ? null : linked.phone);
    adopted.push(
      await changeRegistration(work, row.id, {
        ...accountColumns(userId, claim(personId)),
        ...phoneColumns(phone),
        birthDate,
      }),
    );
  }
  await settleMembership(work, camp.id, userId);
  return adopted;
}
