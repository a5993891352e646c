import type { SqlBool } from 'kysely';
import type { CampRole } from '@/types/camps';
import { hasRegistration, roleInCamp } from './access';
import type { Db } from './tables';
import type { CampRow } from './tables/core';

export interface CampView extends CampRow {
  role: CampRole;
  onHold: SqlBool;
  taken: number | string | null;
}

/** The camps that the user may see, or just the one with `campId`. */
export const listCampViews = (db: Db, userId: string, campId?: string): Promise<CampView[]> =>
  db
    .selectFrom('camps')
    .selectAll()
    .select((camp) => [
      roleInCamp(userId).$notNull().as('role'),
      hasRegistration(userId, ['pending']).as('onHold'),
      camp
        .selectFrom('registrations')
        .select(({ fn }) => fn.countAll<number | string>().as('count'))
        .whereRef('campId', '=', 'camps.id')
        .where('registrations.status', '!=', 'cancelled')
        .as('taken'),
    ])
    .where(roleInCamp(userId), 'is not', null)
    .$call((query) => (campId === undefined ? query : query.where('id', '=', campId)))
    .orderBy('startDate')
    .orderBy('id')
    .execute();

export const findCamp = (db: Db, id: string): Promise<CampRow | undefined> =>
  db.selectFrom('camps').selectAll().where('id', '=', id).executeTakeFirst();

/** Holds the camp until the transaction ends, so that a count made now is still true at commit. */
export const lockCamp = (db: Db, id: string): Promise<CampRow | undefined> =>
  db.selectFrom('camps').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();

export async function insertCamp(db: Db, camp: CampRow): Promise<void> {
  await db.insertInto('camps').values(camp).execute();
}

export async function updateCamp(db: Db, { id, ...camp }: CampRow): Promise<void> {
  await db.updateTable('camps').set(camp).where('id', '=', id).execute();
}
