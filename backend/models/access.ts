import { type Expression, expressionBuilder, type ExpressionWrapper, type SqlBool, sql } from 'kysely';
import type { CampRole } from '@/types/camps';
import type { RegistrationStatus } from '@/types/registrations';
import { prepared } from './prepared';
import type { Db, Tables } from './tables';

/** The tables whose rows have an id and belong to a camp. */
export type CampTable = {
  [Name in keyof Tables]: Tables[Name] extends { id: string; campId: string | null } ? Name : never;
}[keyof Tables];

const inCamps = expressionBuilder<Tables, 'camps'>();

/** For a query on `camps`: the account has a registration there with one of these statuses, or was merged into one. */
export const hasRegistration = (
  userId: string,
  statuses: RegistrationStatus[],
): ExpressionWrapper<Tables, 'camps', SqlBool> =>
  inCamps.exists(
    inCamps
      .selectFrom('registrations')
      .leftJoin('registrations as kept', 'kept.id', 'registrations.mergedIntoId')
      .select('registrations.id')
      .where('registrations.userId', '=', userId)
      .whereRef('registrations.campId', '=', 'camps.id')
      .where(sql`coalesce(kept.status, registrations.status)`, 'in', statuses),
  );

export const organizes = (userId: string): Expression<SqlBool> =>
  inCamps.exists(
    inCamps
      .selectFrom('campOrganizers')
      .select('userId')
      .whereRef('campId', '=', 'camps.id')
      .where('userId', '=', userId),
  );

/** For a query on `camps`: the user's role, or null where the camp is someone else's draft. */
export const roleInCamp = (userId: string): ExpressionWrapper<Tables, 'camps', CampRole | null> =>
  inCamps
    .case()
    .when(organizes(userId))
    .then(sql.lit<CampRole>('organizer'))
    .when('camps.status', '=', 'draft')
    .then(null)
    .when(hasRegistration(userId, ['confirmed', 'checkedIn']))
    .then(sql.lit<CampRole>('member'))
    .else(sql.lit<CampRole>('visitor'))
    .end();

const selectRole = prepared((db, { campId, userId }: { campId: string; userId: string }) =>
  db.selectFrom('camps').select(roleInCamp(userId).as('role')).where('id', '=', campId),
);

/** Undefined when, for this user, there is no such camp. */
export const findRole = async (db: Db, campId: string, userId: string): Promise<CampRole | undefined> =>
  (await selectRole(db, { campId, userId }))[0]?.role ?? undefined;

export async function findCampIdOf(db: Db, table: CampTable, id: string): Promise<string | null | undefined> {
  const { rows } = await sql<{
    campId: string | null;
  }>`select "campId" from ${sql.table(table)} where id = ${id}`.execute(db);
  return rows[0]?.campId;
}
