import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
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
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(itemsOf),
    placeholderData: keepPreviousData,
  });
  return {
    data,
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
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
