import { prepared } from './prepared';
import { rowsOf } from './rows';
import type { Db, Tables } from './tables';

export const sessions = rowsOf('sessions');

type SessionRow = Tables['sessions'];

const selectSession = prepared((db, { id }: { id: string }) =>
  db.selectFrom('sessions').selectAll().where('id', '=', id),
);

export const findSession = async (db: Db, id: string): Promise<SessionRow | undefined> =>
  (await selectSession(db, { id }))[0];

export const deleteSessionsExcept = (db: Db, userId: string, keptId: string): Promise<{ id: string }[]> =>
  db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', keptId).returning('id').execute();
