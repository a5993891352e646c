import { rowsOf } from './rows';
import type { Db } from './tables';

export const attempts = rowsOf('attempts');

/** False when the attempt is known. If its first try is still under way, this waits for it. */
export async function claimAttempt(db: Db, id: string, at: string): Promise<boolean> {
  const claimed = await db
    .insertInto('attempts')
    .values({ id, at, outcome: '' })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return claimed.length > 0;
}

export async function deleteAttemptsBefore(db: Db, time: string): Promise<void> {
  await db.deleteFrom('attempts').where('at', '<', time).execute();
}
