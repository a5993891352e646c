import {
  type Compilable,
  type CompiledQuery,
  type OperationNodeSource,
  PostgresAdapter,
  type QueryResult,
  type RawBuilder,
  sql,
} from 'kysely';
import { keepPrepared } from '../config/postgres';
import type { Db, Tables } from './tables';

class Slot {
  constructor(
    readonly position: number,
    readonly name: string | symbol,
  ) {}
}

const slotsAt = (position: number): object =>
  new Proxy({}, { get: (_target, name) => new Slot(position, name) });

const SLOTS = [0, 1, 2].map(slotsAt);

type Arguments = [object, object?, object?];
type Query<Values extends Arguments, Result> = (db: Db, ...values: Values) => Result;

function preparedStatement<Values extends Arguments, Row>(
  compile: Query<Values, CompiledQuery<Row>>,
): Query<Values, Promise<QueryResult<Row>>> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return (db, ...values) => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) {
      query = compile(db, ...(SLOTS as Values));
      byDialect.set(adapter, query);
      keepPrepared(query.sql);
    }
    const parameters = query.parameters.map((value): unknown =>
      value instanceof Slot ? Reflect.get(values[value.position] as object, value.name) : value,
    );
    return db.executeQuery<Row>({ sql: query.sql, query: query.query, queryId: query.queryId, parameters });
  };
}

/**
 * Builds a query's SQL once and only fills in its values afterwards, for calls where building would cost
 * more than running. `build` gets stand-ins, so it may pass the values on but never branch on them.
 */
export function prepared<Values extends Arguments, Row>(
  build: Query<Values, Compilable<Row>>,
): Query<Values, Promise<Row[]>> {
  const run = preparedStatement<Values, Row>((db, ...values) => build(db, ...values).compile());
  return async (db, ...values) => (await run(db, ...values)).rows;
}

interface LoggedChange<Table extends keyof Tables> {
  /** Changes one row or none. */
  change: Compilable<unknown> & OperationNodeSource;
  entry: Tables[Table];
}

/**
 * A prepared change with the entry that records it, which is written only if the change was made. On PostgreSQL
 * the two are one statement and so need no transaction; on SQLite they run in turn. Answers whether it was made.
 */
export function preparedChange<Values extends Arguments, Table extends keyof Tables>(
  log: Table,
  build: Query<Values, LoggedChange<Table>>,
): Query<Values, Promise<boolean>> {
  const statement = (join: (change: unknown, insertInto: unknown, entry: unknown) => RawBuilder<unknown>) =>
    preparedStatement<Values, unknown>((db, ...values) => {
      const { change, entry } = build(db, ...values);
      const insertInto = sql`insert into ${sql.table(log)} (${sql.join(Object.keys(entry).map(sql.ref))})`;
      return join(change, insertInto, sql.join(Object.values(entry))).compile(db);
    });
  const changeAlone = statement((change) => sql`${change}`);
  const entryAlone = statement((_change, insertInto, entry) => sql`${insertInto} values (${entry})`);
  const both = statement(
    (change, insertInto, entry) =>
      sql`with changed as (${change} returning 1) ${insertInto} select ${entry} from changed`,
  );

  return async (db, ...values) => {
    for (const step of db.getExecutor().adapter instanceof PostgresAdapter
      ? [both]
      : [changeAlone, entryAlone])
      if (!(await step(db, ...values)).numAffectedRows) return false;
    return true;
  };
}
