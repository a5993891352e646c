import { type Compilable, type CompiledQuery, type OperationNodeSource, PostgresAdapter, sql } from 'kysely';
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

/**
 * Builds a query's SQL once and only fills in its values afterwards, for calls where building would cost
 * more than running. `build` gets stand-ins, so it may pass the values on but never branch on them.
 */
export function prepared<Values extends [object, object?, object?], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
): (db: Db, ...values: Values) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, ...values) => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) {
      query = build(db, ...(SLOTS as Values)).compile();
      byDialect.set(adapter, query);
      keepPrepared(query.sql);
    }
    const parameters = query.parameters.map((value): unknown =>
      value instanceof Slot ? Reflect.get(values[value.position] as object, value.name) : value,
    );
    return (
      await db.executeQuery<Row>({ sql: query.sql, query: query.query, queryId: query.queryId, parameters })
    ).rows;
  };
}

interface LoggedChange<Table extends keyof Tables> {
  /** Changes one row or none, and returns the row that it changed. */
  change: Compilable<unknown> & OperationNodeSource;
  entry: Tables[Table];
}

/**
 * A prepared change with the entry that records it, which is written only if the change was made. On PostgreSQL
 * the two are one statement and so need no transaction; on SQLite they run in turn. Answers whether it was made.
 */
export function preparedChange<Values extends [object, object?, object?], Table extends keyof Tables>(
  log: Table,
  build: (db: Db, ...values: Values) => LoggedChange<Table>,
): (db: Db, ...values: Values) => Promise<boolean> {
  const insertion = (entry: object) =>
    sql`insert into ${sql.table(log)} (${sql.join(Object.keys(entry).map(sql.ref))}) select ${sql.join(Object.values(entry))}`;

  const change = prepared<Values, unknown>((db, ...values) => build(db, ...values).change);
  const record = prepared<Values, unknown>((db, ...values) => ({
    compile: () => insertion(build(db, ...values).entry).compile(db),
  }));
  const both = prepared<Values, unknown>((db, ...values) => {
    const parts = build(db, ...values);
    const statement = sql`with changed as (${parts.change}) ${insertion(parts.entry)} from changed returning 1`;
    return { compile: () => statement.compile(db) };
  });

  return async (db, ...values) => {
    if (db.getExecutor().adapter instanceof PostgresAdapter) return (await both(db, ...values)).length > 0;
    if ((await change(db, ...values)).length === 0) return false;
    await record(db, ...values);
    return true;
  };
}
