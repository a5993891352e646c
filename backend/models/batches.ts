/** Keeps a statement on the widest table under SQLite's 32,766 parameters. */
const BATCH_SIZE = 500;

/** Runs a query for a few hundred items at a time, and joins what it gives. With no items it runs nothing. */
export async function inBatches<Item, Result>(
  items: Item[],
  query: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE)
    results.push(await query(items.slice(start, start + BATCH_SIZE)));
  return results.flat();
}
