import { foldText } from '@/utils/searchText';
import { prepared } from './prepared';
import { rowsOf } from './rows';
import type { Db } from './tables';
import type { PersonColumns, RegistrationRow } from './tables/registrations';

export const registrations = rowsOf('registrations');

export function personColumns(personName: string, birthDate: string | null): PersonColumns {
  const searchName = foldText(personName);
  return { personName, searchName, nameKey: searchName.replaceAll(' ', ''), birthDate };
}

export const listAccountRegistrations = (db: Db, userId: string): Promise<RegistrationRow[]> =>
  db.selectFrom('registrations').selectAll().where('userId', '=', userId).orderBy('campId').execute();

/** One account's registrations for one camp, the cancelled too, in the order they were made. */
export const listHousehold = prepared((db, { userId, campId }: { userId: string; campId: string }) =>
  db
    .selectFrom('registrations')
    .select(['id', 'personId', 'personName', 'status', 'birthDate', 'notes', 'holdsAccount'])
    .where('userId', '=', userId)
    .where('campId', '=', campId)
    .orderBy('sequence'),
);

export interface RegistrationWithCamp extends RegistrationRow {
  campTitle: string;
  startDate: string;
  endDate: string;
  timeZone: string;
}

export const listRegistrationsWithCamp = (db: Db, userId: string): Promise<RegistrationWithCamp[]> =>
  db
    .selectFrom('registrations')
    .innerJoin('camps', 'camps.id', 'campId')
    .selectAll('registrations')
    .select(['title as campTitle', 'startDate', 'endDate', 'timeZone'])
    .where('userId', '=', userId)
    .orderBy('startDate')
    .orderBy('campId')
    .orderBy('sequence')
    .execute();

export async function hasOtherAccounts(db: Db, campId: string, userId: string): Promise<boolean> {
  const other = await db
    .selectFrom('registrations')
    .select('id')
    .where('campId', '=', campId)
    .where('status', '!=', 'cancelled')
    .where('userId', 'is distinct from', userId)
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}

export async function insertRegistrations(db: Db, rows: RegistrationRow[]): Promise<void> {
  await db.insertInto('registrations').values(rows).execute();
}

export const updatePersonRegistrations = (
  db: Db,
  { userId, personId }: { userId: string; personId: string },
  changes: Partial<RegistrationRow>,
): Promise<RegistrationRow[]> =>
  db
    .updateTable('registrations')
    .set(changes)
    .where('userId', '=', userId)
    .where('personId', '=', personId)
    .returningAll()
    .execute();
