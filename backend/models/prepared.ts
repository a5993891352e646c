import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

class Slot {
  constructor(readonly name: string | symbol) {}
}

const slots = new Proxy({}, { get: (_target, name) => new Slot(name) });

/**
 * Builds a query's SQL once and only fills in its values afterwards, for calls where building would cost
 * more than running. `build` gets stand-ins, so it may pass the values on but never branch on them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    const query = byDialect.get(adapter) ?? build(db, slots as Values).compile();
    byDialect.set(adapter, query);
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    return (
      await db.executeQuery<Row>({ sql: query.sql, query: query.query, queryId: query.queryId, parameters })
    ).rows;
  };
}
