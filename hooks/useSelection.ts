import { useCallback, useState } from 'react';

export interface Selection<Item> {
  /** By id. Undefined until selecting starts. It outlasts a change of search or filter. */
  chosen: ReadonlyMap<string, Item> | undefined;
  start(items?: Item[]): void;
  stop(): void;
  add(items: Item[]): void;
  toggle(item: Item): void;
}

export function useSelection<Item extends { id: string }>(): Selection<Item> {
  const [chosen, setChosen] = useState<ReadonlyMap<string, Item>>();
  const keyed = (items: Item[]): [string, Item][] => items.map((item) => [item.id, item]);
  return {
    chosen,
    start: (items = []) => setChosen(new Map(keyed(items))),
    stop: () => setChosen(undefined),
    add: (items) => setChosen((before) => before && new Map([...before, ...keyed(items)])),
    toggle: useCallback((item) => {
      setChosen((before) => {
        const after = new Map(before);
        return after.delete(item.id) ? after : after.set(item.id, item);
      });
    }, []),
  };
}
