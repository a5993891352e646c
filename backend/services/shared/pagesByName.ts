import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Page } from '@/types/lists';
import type { Reader } from '../../context';
import type { NamePlace } from '../../models/nameOrder';
import { badInput } from '../../refusal';
import { giveWay } from '../../rightOfWay';
import { PAGE_SIZE, wholeList } from './lists';

type FetchRows<Row> = (after: NamePlace | undefined, limit: number) => Promise<Row[]>;

const ROWS_PER_LOOK = 500;

/** The ids on the pages before each cursor. A cursor that is forgotten here still goes on from its place. */
const served = new LRUCache<string, string[]>({ maxSize: 200_000, sizeCalculation: (ids) => ids.length });

// A name's key holds only letters and digits.
const CURSOR = /^[\da-f-]{36} (?<id>\w+) (?<nameKey>[\p{L}\p{N}]*)$/u;

const writeCursor = ({ id, nameKey }: NamePlace): string =>
  Buffer.from(`${randomUUID()} ${id} ${nameKey}`).toString('base64url');

function placeOf(cursor: string): NamePlace {
  const { id, nameKey = '' } = CURSOR.exec(Buffer.from(cursor, 'base64url').toString())?.groups ?? {};
  if (!id) throw badInput('invalid_value', 'cursor');
  return { id, nameKey };
}

/** Looks through the list from its start for a page of people who were not served. */
async function findMissed<Row extends NamePlace>(
  fetchRows: FetchRows<Row>,
  seen: Set<string>,
): Promise<Row[]> {
  const missed = new Map<string, Row>();
  let after: NamePlace | undefined;
  do {
    await giveWay();
    const rows = await fetchRows(after, ROWS_PER_LOOK);
    for (const row of rows) if (!seen.has(row.id)) missed.set(row.id, row);
    after = rows[ROWS_PER_LOOK - 1];
  } while (after && missed.size <= PAGE_SIZE);
  return [...missed.values()];
}

/**
 * One page of people by name. Someone who is renamed or erased between two pages moves across the cursor, so each
 * page leaves out those who were served, and the last takes in those who were missed.
 */
export async function pageByName<Row extends NamePlace>(
  reader: Reader,
  cursor: string | undefined,
  fetchRows: FetchRows<Row>,
): Promise<Page<Row>> {
  const before = cursor === undefined ? [] : served.get(cursor);
  const seen = new Set(before);
  const ahead = await fetchRows(cursor === undefined ? undefined : placeOf(cursor), PAGE_SIZE + 1);
  const unseen = ahead.filter(({ id }) => !seen.has(id));
  const rows = seen.size > 0 && unseen.length <= PAGE_SIZE ? await findMissed(fetchRows, seen) : unseen;

  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  const nextCursor = last ? writeCursor(last) : null;
  if (nextCursor && before) served.set(nextCursor, [...before, ...items.map(({ id }) => id)]);
  return { ...wholeList(reader, items), whole: cursor === undefined, nextCursor };
}
