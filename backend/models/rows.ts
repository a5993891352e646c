import type { Kysely } from 'kysely';
import type { Db, Tables } from './tables';

type KeyedTable = {
  [Name in keyof Tables]: Tables[Name] extends { id: string } ? Name : never;
}[keyof Tables];

export interface Rows<Row> {
  find(db: Db, id: string): Promise<Row | undefined>;
  /** Holds the row until the transaction ends. */
  lock(db: Db, id: string): Promise<Row | undefined>;
  insert(db: Db, row: Row): Promise<Row>;
  /** Undefined when there is no such row. */
  update(db: Db, id: string, changes: Partial<Row>): Promise<Row | undefined>;
  remove(db: Db, id: string): Promise<Row | undefined>;
}

/** The queries by id that every table needs. */
export function rowsOf<Name extends KeyedTable>(table: Name): Rows<Tables[Name]> {
  // Kysely cannot type a query on a table that is only known by a type parameter.
  const on = (db: Db): Kysely<Record<string, Record<string, unknown>>> => db as never;
  const name: string = table;
  const typed = async (row: Promise<unknown>): Promise<Tables[Name]> => (await row) as Tables[Name];
  return {
    find: (db, id) => typed(on(db).selectFrom(name).selectAll().where('id', '=', id).executeTakeFirst()),
    lock: (db, id) =>
      typed(on(db).selectFrom(name).selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst()),
    insert: (db, row) =>
      typed(
        on(db)
          .insertInto(name)
          .values(row as object)
          .returningAll()
          .executeTakeFirst(),
      ),
    // Setting the id too keeps an empty change valid.
    update: (db, id, changes) =>
      typed(
        on(db)
          .updateTable(name)
          .set({ ...(changes as object), id })
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirst(),
      ),
    remove: (db, id) => typed(on(db).deleteFrom(name).where('id', '=', id).returningAll().executeTakeFirst()),
  };
}
