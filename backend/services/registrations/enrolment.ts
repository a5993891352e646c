import type { Origin } from '@/types/moves';
import type { EnrolledHousehold, EnrolmentPreview, HouseholdContact, NewPerson } from '@/types/registrations';
import { dayInZone } from '@/utils/campTime';
import { isChild } from '@/utils/children';
import { groupBy } from '@/utils/groupBy';
import { LIMITS } from '@/utils/limits';
import type { Reader, Work } from '../../context';
import { camps } from '../../models/camps';
import {
  contactColumns,
  findAccountHousehold,
  households,
  insertHouseholds,
  listHouseholds,
  newHousehold,
} from '../../models/households';
import {
  countPlacesTaken,
  type Enrollee,
  insertRegistrations,
  listRegistrations,
  newRegistration,
} from '../../models/registrations';
import type { Db } from '../../models/tables';
import type { UserRow } from '../../models/tables/accounts';
import type { HouseholdRow, RegistrationRow } from '../../models/tables/registrations';
import { brokenRule, found } from '../../refusal';
import { settleMembership } from '../camps/membership';
import type { Cause } from '../moves/cause';
import { recordNewRegistrations } from '../moves/registrations';
import { findNamesakes } from './duplicates';
import { groupSpeller } from './groups';
import { announceRegistration, hasPlace, toRegistration } from './registrationChanges';

export const HOUSEHOLD_SIZE = LIMITS.familySize + 1;

export interface Party extends HouseholdContact {
  /** A household of the camp that these people join. Without it they form a new one. */
  id?: string;
  people: Enrollee[];
}

export const ensureAccountHousehold = async (db: Db, user: UserRow, campId: string): Promise<HouseholdRow> =>
  (await findAccountHousehold(db, user.id, campId)) ??
  households.insert(db, newHousehold(campId, user.id, contactColumns(user.name, user.phone)));

function formHousehold(campId: string, { name, phone, people }: Party, today: string): HouseholdRow {
  const head = people.find((person) => !isChild(person, today)) ?? people[0];
  const anyPhone = phone || head?.phone || people.find((person) => person.phone)?.phone;
  return newHousehold(campId, null, contactColumns(name || (head?.name ?? ''), anyPhone));
}

export async function previewEnrolment(
  { db }: Reader,
  campId: string,
  people: NewPerson[],
): Promise<EnrolmentPreview> {
  const { capacity } = found(await camps.find(db, campId));
  const namesakes = await findNamesakes(db, campId, people);
  return {
    capacity,
    placesLeft: Math.max(0, capacity - (await countPlacesTaken(db, campId))),
    duplicates: namesakes.map((others) => others.filter(({ status }) => status !== 'cancelled')),
  };
}

/** A scan reads its ticket's whole household, so none may outgrow an account holder with the largest family. */
export async function refuseHugeHouseholds(
  db: Db,
  parties: { id?: string; people: unknown[] }[],
): Promise<void> {
  const earlier = await listRegistrations(
    db,
    'householdId',
    parties.flatMap(({ id }) => id ?? []),
  );
  const members = groupBy(earlier.filter(hasPlace), ({ householdId }): string | undefined => householdId);
  if (parties.some(({ id, people }) => (members.get(id)?.length ?? 0) + people.length > HOUSEHOLD_SIZE))
    throw brokenRule('household_too_large', undefined, HOUSEHOLD_SIZE);
}

/**
 * The one way into a camp: all of these people get a place, or none does. The answer keeps their order.
 * A `camp_full` refusal has as its `limit` the capacity that would hold them.
 */
export async function enrol(
  work: Work,
  campId: string,
  parties: Party[],
  cause: Cause<Origin>,
): Promise<EnrolledHousehold[]> {
  const { db } = work;
  const camp = found(await camps.lock(db, campId));
  const newcomers = parties.reduce((count, { people }) => count + people.length, 0);
  const needed = (await countPlacesTaken(db, campId)) + newcomers;
  if (newcomers > 0 && needed > camp.capacity) throw brokenRule('camp_full', undefined, needed);
  await refuseHugeHouseholds(db, parties);

  const today = dayInZone(work.now(), camp.timeZone);
  const spell = await groupSpeller(db, campId);
  const named = await listHouseholds(
    db,
    parties.flatMap(({ id }) => id ?? []),
  );
  const joined = new Map(named.filter((row) => row.campId === campId).map((row) => [row.id, row]));
  const enrolled = parties.map((party) => {
    const household = party.id ? found(joined.get(party.id)) : formHousehold(campId, party, today);
    const held = household.hold === 1 && household.userId === cause.actor.id;
    const rows = party.people.map((person): RegistrationRow => ({
      ...newRegistration(household, { ...person, group: spell(person.group ?? '') }),
      ...(held && { status: 'pending', holdReason: household.holdReason }),
    }));
    return { household, rows };
  });

  await insertHouseholds(
    db,
    enrolled.map(({ household }) => household).filter(({ id }) => !joined.has(id)),
  );
  const everyone = enrolled.flatMap(({ rows }) => rows);
  await insertRegistrations(db, everyone);
  await recordNewRegistrations(work, everyone, cause);
  work.afterCommit((live) => live.recountArrivals(campId));
  for (const { userId } of joined.values()) {
    announceRegistration(work, { campId, userId });
    await settleMembership(work, campId, userId);
  }
  return enrolled.map(({ household, rows }) => ({ id: household.id, items: rows.map(toRegistration) }));
}
