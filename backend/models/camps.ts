import type { SqlBool } from 'kysely';
import type { CampRole } from '@/types/camps';
import { hasRegistration, roleInCamp } from './access';
import { rowsOf } from './rows';
import type { Db } from './tables';
import type { CampRow } from './tables/accounts';

/** Lock a camp before counting its places or seats, so that the count is still true at commit. */
export const camps = rowsOf('camps');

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
