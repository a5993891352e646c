import { type Expression, type SqlBool, sql } from 'kysely';

/** Where someone stands in a list sorted by name, with the id to part namesakes. */
export interface NamePlace {
  nameKey: string;
  id: string;
}

/** For a query on `registrations` that is sorted by `nameKey`, then by `idColumn`. */
export const sortsAfter = (
  place: NamePlace | undefined,
  idColumn: 'id' | 'userId' = 'id',
): Expression<SqlBool> =>
  place
    ? sql`(registrations."nameKey", ${sql.ref(`registrations.${idColumn}`)}) > (${place.nameKey}, ${place.id})`
    : sql.lit(true);
