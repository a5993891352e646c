import type { Reader } from '../../context';
import { continueIdsAfter, followClock } from '../../models/ids';
import { findLastOrderedId, isPostgres, readPostgresClock } from '../../models/upkeep';

/** Servers that share a database take their ids from its clock, so that theirs need not agree. */
export async function followDatabaseClock({ db }: Reader): Promise<void> {
  if (isPostgres(db)) await followClock(() => readPostgresClock(db));
}

/** New rows sort after all that are stored, even if the clock has been set back since. */
export async function resumeIds(reader: Reader): Promise<void> {
  await followDatabaseClock(reader);
  const lastId = await findLastOrderedId(reader.db);
  if (lastId) continueIdsAfter(lastId);
}
