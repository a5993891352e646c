import { rowsOf } from './rows';
import type { Db, Tables } from './tables';
import type { PasswordRow } from './tables/accounts';

export const passwords = rowsOf('passwords');

export const findPassword = (
  db: Db,
  filter: { email: string } | { attemptKey: string },
): Promise<PasswordRow | undefined> =>
  db
    .selectFrom('passwords')
    .selectAll()
    .where((where) => where.and(filter))
    .executeTakeFirst();

/** False when the address is taken. */
export async function insertPassword(db: Db, row: PasswordRow): Promise<boolean> {
  const inserted = await db
    .insertInto('passwords')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

export async function isKnownDevice(db: Db, userId: string, deviceHash: string): Promise<boolean> {
  const device = await db
    .selectFrom('knownDevices')
    .select('userId')
    .where((where) => where.and({ userId, deviceHash }))
    .executeTakeFirst();
  return device !== undefined;
}

export async function upsertKnownDevice(db: Db, device: Tables['knownDevices']): Promise<void> {
  await db
    .insertInto('knownDevices')
    .values(device)
    .onConflict((conflict) => conflict.columns(['userId', 'deviceHash']).doUpdateSet(device))
    .execute();
}

export async function deleteKnownDevices(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('knownDevices').where('userId', '=', userId).execute();
}
