import type { NewPerson } from '@/types/registrations';
import { foldText } from '@/utils/searchText';
import { inBatches, insertAll } from './batches';
import { newId, newOrderedId, newToken } from './ids';
import { rowsOf } from './rows';
import type { Db } from './tables';
import type { HouseholdRow, NameColumns, PhoneColumns, RegistrationRow } from './tables/registrations';

export const registrations = rowsOf('registrations');

export function nameColumns(personName: string): NameColumns {
  const searchName = foldText(personName);
  return { personName, searchName, nameKey: searchName.replaceAll(' ', ''), distinctUpTo: '' };
}

export const phoneColumns = (phone?: string | null): PhoneColumns => ({
  phone: phone || null,
  phoneDigits: phone?.replace(/\D/g, '') ?? '',
});

type AccountColumns = Pick<RegistrationRow, 'userId' | 'personType' | 'personId' | 'familyMemberId'>;

/** Ties a registration to an account, and to the holder or the family member that `personId` names. */
export function accountColumns(userId: string | null, personId: string | null = null): AccountColumns {
  const isHolder = personId !== null && personId === userId;
  return {
    userId,
    personId,
    personType: isHolder ? 'self' : 'family',
    familyMemberId: isHolder ? null : personId,
  };
}

export interface Enrollee extends NewPerson {
  /** The holder of the household's account, or one of its family members. */
  personId?: string;
}

export const newRegistration = (household: HouseholdRow, person: Enrollee): RegistrationRow => ({
  id: newId(),
  campId: household.campId,
  householdId: household.id,
  ...accountColumns(household.userId, person.personId),
  ...nameColumns(person.name),
  birthDate: person.birthDate ?? null,
  ...phoneColumns(person.phone),
  isChild: Number(person.isChild ?? false),
  group: person.group ?? '',
  notes: person.notes ?? '',
  noteFollowedUpAt: null,
  status: 'confirmed',
  holdReason: null,
  qrToken: newToken(),
  admissionId: null,
  checkedInAt: null,
  checkedInBy: null,
  sequence: newOrderedId(),
  mergedIntoId: null,
  erasureAskedAt: null,
  erasedAt: null,
  presence: 'expected',
  leftAt: null,
  leftWith: null,
  collectors: null,
  organizerOnly: 0,
  organizerOnlyLocked: 0,
});

export const insertRegistrations = (db: Db, rows: RegistrationRow[]): Promise<void> =>
  insertAll(db, 'registrations', rows);

export const updatePersonRegistrations = (
  db: Db,
  { userId, personId }: { userId: string; personId: string },
  changes: PlainChanges,
): Promise<RegistrationRow[]> =>
  db
    .updateTable('registrations')
    .set(changes)
    .where('userId', '=', userId)
    .where('personId', '=', personId)
    .returningAll()
    .execute();

export const listGroups = (db: Db, campId: string): Promise<{ group: string; size: number | string }[]> =>
  db
    .selectFrom('registrations')
    .select(({ fn }) => ['group', fn.countAll<number | string>().as('size')])
    .where('campId', '=', campId)
    .where('status', '!=', 'cancelled')
    .groupBy('group')
    .execute();

export async function countPlacesTaken(db: Db, campId: string): Promise<number> {
  const { count } = await db
    .selectFrom('registrations')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('campId', '=', campId)
    .where('status', '!=', 'cancelled')
    .executeTakeFirstOrThrow();
  return Number(count);
}

export const listRegistrations = (
  db: Db,
  column: 'id' | 'householdId' | 'mergedIntoId',
  values: string[],
): Promise<RegistrationRow[]> =>
  inBatches([...new Set(values)], (batch) =>
    db.selectFrom('registrations').selectAll().where(column, 'in', batch).orderBy('sequence').execute(),
  );

export const lockRegistrations = (db: Db, ids: string[]): Promise<RegistrationRow[]> =>
  inBatches([...new Set(ids)].sort(), (batch) =>
    db
      .selectFrom('registrations')
      .selectAll()
      .where('id', 'in', batch)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute(),
  );

/** Only a move changes a status or a presence. */
export type PlainChanges = Partial<Omit<RegistrationRow, 'status' | 'presence'>>;

export async function updateRegistrations(db: Db, ids: string[], changes: PlainChanges): Promise<void> {
  await inBatches(ids, (batch) =>
    db.updateTable('registrations').set(changes).where('id', 'in', batch).execute(),
  );
}

/** One account's registrations for one camp, the cancelled too. */
export const listAccountPeople = (db: Db, userId: string, campId: string): Promise<RegistrationRow[]> =>
  db
    .selectFrom('registrations')
    .selectAll()
    .where('userId', '=', userId)
    .where('campId', '=', campId)
    .execute();
