import { fingerprint } from './ids';
import type { Db } from './tables';

/** Remembers a ticket's earlier token, so that the gate can tell a replaced code from a forged one. */
export async function retireToken(db: Db, ticketId: string, token: string): Promise<void> {
  await db
    .insertInto('retiredTokens')
    .values({ ticketId, tokenHash: fingerprint(token) })
    .execute();
}

export async function isRetiredToken(db: Db, ticketId: string, token: string): Promise<boolean> {
  const row = await db
    .selectFrom('retiredTokens')
    .select('ticketId')
    .where('ticketId', '=', ticketId)
    .where('tokenHash', '=', fingerprint(token))
    .executeTakeFirst();
  return row !== undefined;
}
