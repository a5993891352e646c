import type { Db } from './tables';

const TIME_COLUMNS = { sessions: 'lastUsedAt', knownDevices: 'lastUsedAt', links: 'expiresAt' } as const;

export type ExpiringTable = keyof typeof TIME_COLUMNS;

export async function hasRowsBefore(db: Db, table: ExpiringTable, time: string): Promise<boolean> {
  const column = TIME_COLUMNS[table];
  return (await db.selectFrom(table).select(column).where(column, '<', time).limit(1).execute()).length > 0;
}

export async function deleteRowsBefore(db: Db, table: ExpiringTable, time: string): Promise<void> {
  await db.deleteFrom(table).where(TIME_COLUMNS[table], '<', time).execute();
}
