import type { List } from '@/types/lists';

/** Applies a list answer, whole or partial, to the cached list. */
export function mergeList<Item extends { id: string }>(
  cached: List<Item> | undefined,
  answer: List<Item>,
): List<Item> {
  if (answer.whole || !cached) return answer;
  const outdated = new Set([...answer.removedIds, ...answer.items.map(({ id }) => id)]);
  const removed = new Set(answer.removedIds);
  const items = [
    ...cached.items.filter(({ id }) => !outdated.has(id)),
    ...answer.items.filter(({ id }) => !removed.has(id)),
  ];
  return { items, removedIds: [], syncedAt: answer.syncedAt, whole: true };
}
