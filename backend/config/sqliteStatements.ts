import type Sqlite from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

/** In characters of SQL. A prepared statement takes memory in step with its text. */
const CACHE_SIZE = 200_000;
const CHANGES_COLUMNS = /^\s*(alter|drop) /i;

/** better-sqlite3 makes a row's object more than twice as slowly as JavaScript makes it from the bare values. */
function withQuickRows(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));

  function toRow(values: unknown[]): unknown {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }

  const all: SqliteStatement['all'] = (parameters) => statement.all(parameters).map(toRow);
  return {
    reader: true,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(parameters),
  };
}

/** A `prepare` that keeps the statements in use. */
export function cacheStatements(connection: Sqlite.Database): (sql: string) => SqliteStatement {
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: CACHE_SIZE,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => withQuickRows(connection.prepare(sql)),
  });
  return (sql) => {
    if (CHANGES_COLUMNS.test(sql)) statements.clear();
    return statements.memo(sql);
  };
}
