import { useQuery } from '@tanstack/react-query';
import { CallFailure } from '@/api/failure';
import type { ListQuery, Loadable } from './lists';

const MISSING = new CallFailure({ reason: 'not_found' });

/** One record, read from its cached list so that it opens offline too. */
export function useListItem<Item extends { id: string }>(query: ListQuery<Item>, id: string): Loadable<Item> {
  const { data: items, error, isFetching, refetch } = useQuery(query);
  const data = items?.find((item) => item.id === id);
  return { data, error: error ?? (items && !data && !isFetching ? MISSING : null), refetch };
}
