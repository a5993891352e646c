import { useQuery } from '@tanstack/react-query';
import { fetchArrivals, fetchRoster } from '@/api/roster';
import { cache } from '@/stores/cache';
import type { Arrivals, RosterEntry, RosterFilter } from '@/types/roster';
import { type Paged, usePages } from './lists';
import { useLiveEvent } from './useLiveEvent';
import { useRefreshOnScan } from './useRefreshOnScan';

export function useArrivals(campId: string): Arrivals | undefined {
  const queryKey = ['gate', campId, 'arrivals'];
  useLiveEvent('gate.count', (count) => {
    if (count.campId === campId) cache.setQueryData(queryKey, count);
  });
  return useQuery({ queryKey, queryFn: () => fetchArrivals(campId) }).data;
}

export function useRoster(campId: string, filter: RosterFilter): Paged<RosterEntry> {
  useRefreshOnScan(campId, 'roster');
  return usePages(['gate', campId, 'roster', filter], (cursor) => fetchRoster(campId, filter, cursor));
}
