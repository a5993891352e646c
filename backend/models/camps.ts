import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { CampRole } from '@/types/camps';
import { hasRegistration, organizes, roleInCamp } from './access';
import { prepared } from './prepared';
import { rowsOf } from './rows';
import type { Db, Tables } from './tables';
import type { CampRow } from './tables/accounts';

/** Lock a camp before counting its places or seats, so that the count is still true at commit. */
export const camps = rowsOf('camps');

export interface CampView extends CampRow {
  role: CampRole;
  onHold: SqlBool;
  taken: number | string | null;
  /** Separated by commas. */
  organizerIds: string | null;
}

const campsSeenBy = (db: Db, userId: string): SelectQueryBuilder<Tables, 'camps', CampView> =>
  db
    .selectFrom('camps')
    .selectAll()
    .select(({ selectFrom }) => [
      roleInCamp(userId).$notNull().as('role'),
      hasRegistration(userId, ['pending']).as('onHold'),
      selectFrom('registrations')
        .select(({ fn }) => fn.countAll<number | string>().as('count'))
        .whereRef('campId', '=', 'camps.id')
        .where('registrations.status', '!=', 'cancelled')
        .as('taken'),
      selectFrom('campOrganizers')
        .select(sql<string>`string_agg("userId", ',')`.as('ids'))
        .whereRef('campId', '=', 'camps.id')
        .as('organizerIds'),
    ])
    .where((where) => where('status', '!=', 'draft').or(organizes(userId)));

export const listCampViews = prepared((db, { userId }: { userId: string }) =>
  campsSeenBy(db, userId).orderBy('startDate').orderBy('id'),
);

export const findCampView = prepared((db, { userId, campId }: { userId: string; campId: string }) =>
  campsSeenBy(db, userId).where('id', '=', campId),
);
