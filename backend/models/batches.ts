import type { CompiledQuery, Kysely } from 'kysely';
import type { Db, Tables } from './tables';

/** Keeps a statement far under SQLite's 32,766 parameters. */
const BATCH_SIZE = 500;
const ROWS_PER_INSERT = 125;

/** Runs a query for a few hundred items at a time, and joins what it gives. With no items it runs nothing. */
export async function inBatches<Item, Result>(
  items: Item[],
  query: (batch: Item[]) => Promise<Result[]>,
  size: number = BATCH_SIZE,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (let start = 0; start < items.length; start += size)
    results.push(await query(items.slice(start, start + size)));
  return results.flat();
}

/** Building an insert costs more than running it, so one statement serves every batch of its size. */
export async function insertAll<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: Tables[Name][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Name])[];
  // Kysely cannot type a query on a table that is only known by a type parameter.
  const into = (db as unknown as Kysely<Record<string, object>>).insertInto<string>(table);
  const bySize = new Map<number, CompiledQuery>();

  async function insert(batch: Tables[Name][]): Promise<unknown[]> {
    const query = bySize.get(batch.length) ?? into.values(batch.map(() => rows[0] ?? {})).compile();
    bySize.set(batch.length, query);
    const parameters: unknown[] = [];
    for (const row of batch) for (const column of columns) parameters.push(row[column]);
    return (await db.executeQuery({ ...query, parameters })).rows;
  }
  await inBatches(rows, insert, ROWS_PER_INSERT);
}
