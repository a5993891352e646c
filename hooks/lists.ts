import {
  hashKey,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Keeper } from '@/stores/cache';
import type { Topic } from '@/types/events';
import type { List, Page } from '@/types/lists';
import { mergeList } from '@/utils/mergeList';

/** Something that a screen shows once it has it. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

export interface Paged<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  /** The items are those of the search before, while this one is on its way. */
  isOutdated: boolean;
  loadMore(): void;
}

export type ListQuery<Item> = UseQueryOptions<List<Item>, Error, Item[]>;

const itemsOf = <Item>(list: List<Item>): Item[] => list.items;

/** The one way that a list is fetched, merged with what changed and, given a keeper, stored for offline use. */
export const listQuery = <Item extends { id: string }>(
  queryKey: [Topic, ...string[]],
  fetchList: (updatedSince?: string) => Promise<List<Item>>,
  keeper?: Keeper,
): ListQuery<Item> => ({
  queryKey,
  async queryFn({ client }) {
    const cached = client.getQueryData<List<Item>>(queryKey);
    return mergeList(cached, await fetchList(cached?.syncedAt));
  },
  select: itemsOf,
  persister: keeper,
});

export function usePages<Item>(
  queryKey: [Topic, ...QueryKey],
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): Paged<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ items: pages.flatMap(itemsOf), count: pages.length }),
    placeholderData: keepPreviousData,
  });
  const {
    data,
    error,
    refetch,
    hasNextPage,
    isPlaceholderData,
    isRefetching,
    isFetchingNextPage,
    fetchNextPage,
  } = query;

  // The next page and a refetch cancel each other, so the wish for more is kept until that page is in.
  const end = hashKey([...queryKey, data?.count]);
  const [reachedEnd, setReachedEnd] = useState<string>();
  const mustFetch = reachedEnd === end && hasNextPage && !isFetchingNextPage && !isPlaceholderData && !error;
  useEffect(() => {
    if (mustFetch) void fetchNextPage().then(() => void (isRefetching && refetch({ cancelRefetch: false })));
  }, [mustFetch, end, isRefetching, fetchNextPage, refetch]);

  return {
    // That the search before found nobody says nothing about this one.
    data: isPlaceholderData && data?.items.length === 0 ? undefined : data?.items,
    error,
    refetch,
    hasMore: hasNextPage,
    isOutdated: isPlaceholderData,
    loadMore: () => setReachedEnd(end),
  };
}

export const mapLoaded = <From, To>(
  { data, error, refetch }: Loadable<From>,
  change: (data: From) => To,
): Loadable<To> => ({
  data: data === undefined ? undefined : change(data),
  error,
  refetch,
});

export const bothLoaded = <First, Second>(
  first: Loadable<First>,
  second: Loadable<Second>,
): Loadable<[First, Second]> => ({
  data: first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
  error: first.error ?? second.error,
  refetch: () => [first.refetch(), second.refetch()],
});
