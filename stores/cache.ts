import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  type AsyncStorage as CacheStorage,
  experimental_createQueryPersister,
} from '@tanstack/query-persist-client-core';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { isUnanswered } from '@/api/failure';
import { openShelf } from '@/device/shelves';
import type { List } from '@/types/lists';

const PREFIX = 'cache';
const RETRY_MS = 10_000;

export const cache = new QueryClient({
  defaultOptions: {
    queries: {
      // The device's idea of "online" says nothing about a server on the camp's own Wi-Fi.
      networkMode: 'always',
      retry: false,
      refetchInterval: ({ state }) => isUnanswered(state.error) && RETRY_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Fetches again every list whose key starts like this. */
export async function refetchLists(queryKey: QueryKey): Promise<void> {
  // A list's first fetch is never restarted, and it may have been answered before the change.
  const loading = cache
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter(({ state }) => !state.data);
  await cache.invalidateQueries({ queryKey });
  await cache.invalidateQueries({ predicate: (query) => loading.includes(query) });
}

export type Keeper = ReturnType<typeof experimental_createQueryPersister<string>>['persisterFn'];

/** Each list is stored under a key of its own, so that one failed write never costs another list. */
const keeperOn = (storage: CacheStorage): Keeper =>
  experimental_createQueryPersister({ storage, prefix: PREFIX, maxAge: Infinity, refetchOnRestore: 'always' })
    .persisterFn;

export const keepOnDevice = keeperOn(AsyncStorage);

const largeLists = openShelf('lists');
export const keepOnShelf = keeperOn(largeLists);

export function patchListItem<Item extends { id: string }>(queryKey: QueryKey, changes: Partial<Item>): void {
  cache.setQueryData<List<Item>>(
    queryKey,
    (list) =>
      list && {
        ...list,
        items: list.items.map((item) => (item.id === changes.id ? { ...item, ...changes } : item)),
      },
  );
}

export async function wipeCache(): Promise<void> {
  // Sign-in is on screen by now, and its query holds nothing of the user.
  cache.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'signIn' });
  await largeLists.clear();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${PREFIX}-`)));
}
