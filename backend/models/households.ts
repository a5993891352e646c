import { foldText } from '@/utils/searchText';
import { inBatches, insertAll } from './batches';
import { newId } from './ids';
import { phoneColumns } from './registrations';
import { rowsOf } from './rows';
import type { Db } from './tables';
import type { ContactColumns, HouseholdRow } from './tables/registrations';

export const households = rowsOf('households');

export const contactColumns = (name: string, phone?: string | null): ContactColumns => ({
  name,
  searchName: foldText(name),
  ...phoneColumns(phone),
});

export const newHousehold = (
  campId: string,
  userId: string | null,
  contact: ContactColumns,
): HouseholdRow => ({
  id: newId(),
  campId,
  userId,
  ...contact,
  hold: 0,
  holdReason: null,
});

export const findAccountHousehold = (
  db: Db,
  userId: string,
  campId: string,
): Promise<HouseholdRow | undefined> =>
  db
    .selectFrom('households')
    .selectAll()
    .where('userId', '=', userId)
    .where('campId', '=', campId)
    .executeTakeFirst();

export const listHouseholds = (db: Db, ids: string[]): Promise<HouseholdRow[]> =>
  inBatches(ids, (batch) => db.selectFrom('households').selectAll().where('id', 'in', batch).execute());

export const insertHouseholds = (db: Db, rows: HouseholdRow[]): Promise<void> =>
  insertAll(db, 'households', rows);

export const updateAccountHouseholds = (
  db: Db,
  userId: string,
  changes: Partial<HouseholdRow>,
): Promise<HouseholdRow[]> =>
  db.updateTable('households').set(changes).where('userId', '=', userId).returningAll().execute();

export async function updateHouseholds(db: Db, ids: string[], changes: Partial<HouseholdRow>): Promise<void> {
  await inBatches([...new Set(ids)], (batch) =>
    db.updateTable('households').set(changes).where('id', 'in', batch).execute(),
  );
}
