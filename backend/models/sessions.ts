import { prepared } from './prepared';
import type { Db, Tables } from './tables';

type SessionRow = Tables['sessions'];

const selectSession = prepared((db, { id }: { id: string }) =>
  db.selectFrom('sessions').selectAll().where('id', '=', id),
);

export const findSession = async (db: Db, id: string): Promise<SessionRow | undefined> =>
  (await selectSession(db, { id }))[0];

export async function insertSession(db: Db, session: SessionRow): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export async function touchSession(db: Db, id: string, lastUsedAt: string): Promise<void> {
  await db.updateTable('sessions').set({ lastUsedAt }).where('id', '=', id).execute();
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}
