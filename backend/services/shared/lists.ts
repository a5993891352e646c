import type { List, Page } from '@/types/lists';
import type { Reader } from '../../context';

export const PAGE_SIZE = 100;

export const wholeList = <Item>({ now }: Reader, items: Item[]): List<Item> => ({
  items,
  removedIds: [],
  syncedAt: now(),
  whole: true,
});

/** One page of a list sorted by id. The cursor is the id of the last item on the page before. */
export async function pageOf<Item extends { id: string }>(
  reader: Reader,
  cursor: string | undefined,
  fetchItems: (limit: number) => Promise<Item[]>,
): Promise<Page<Item>> {
  const fetched = await fetchItems(PAGE_SIZE + 1);
  const items = fetched.slice(0, PAGE_SIZE);
  const nextCursor = fetched.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null;
  return { ...wholeList(reader, items), whole: cursor === undefined, nextCursor };
}
