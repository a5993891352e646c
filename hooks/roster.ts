import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchDuplicates } from '@/api/registrations';
import { fetchArrivals, fetchGroupCounts, fetchHistory, fetchRoster, fetchRosterEntry } from '@/api/roster';
import { cache } from '@/stores/cache';
import type { Topic } from '@/types/events';
import type { History } from '@/types/moves';
import type { Namesake } from '@/types/registrations';
import type { Arrivals, GroupCounts, RosterEntry, RosterFilter, WholeRoster } from '@/types/roster';
import { filterRoster } from '@/utils/roster';
import { useKeptRoster } from './keptRoster';
import { type Loadable, type Paged, usePages } from './lists';
import { useLiveEvent } from './useLiveEvent';
import { useRefreshOnScan } from './useRefreshOnScan';

/** The lists that a change at the desk can touch. */
export const DESK_TOPICS: Topic[] = ['gate', 'camps', 'tickets'];

export function useArrivals(campId: string): Arrivals | undefined {
  const queryKey = ['gate', campId, 'arrivals'];
  useLiveEvent('gate.count', (count) => {
    if (count.campId === campId) cache.setQueryData(queryKey, count);
  });
  return useQuery({ queryKey, queryFn: () => fetchArrivals(campId) }).data;
}

export interface Roster extends Paged<RosterEntry> {
  /** The device's own copy, while the rows come from it. */
  kept?: WholeRoster;
}

export function useRoster(campId: string, filter: RosterFilter): Roster {
  useRefreshOnScan(campId, 'roster');
  // Apart from the pages, which take a while on a slow link.
  useRefreshOnScan(campId, 'desk');
  const live = usePages(['gate', campId, 'roster', filter], (cursor) => fetchRoster(campId, filter, cursor));
  const kept = useKeptRoster(campId, live);
  const data = useMemo(() => kept && filterRoster(kept.items, filter), [kept, filter]);
  return kept && data ? { ...live, data, kept, hasMore: false, isOutdated: false } : live;
}

/** Something that the desk shows beside an open roster, which keeps it fresh. */
const useAtDesk = <Data>(campId: string, key: string[], queryFn: () => Promise<Data>): Loadable<Data> =>
  useQuery({ queryKey: ['gate', campId, 'desk', ...key], queryFn, gcTime: 0 });

export const useGroupCounts = (campId: string): Loadable<GroupCounts[]> =>
  useAtDesk(campId, ['groups'], async () => (await fetchGroupCounts(campId)).items);

/** Follows one person, also when a change takes them out of the filtered list. */
export const useLiveEntry = (campId: string, listed: RosterEntry): RosterEntry =>
  useAtDesk(campId, ['entry', listed.id], () => fetchRosterEntry(listed.id)).data ?? listed;

export const useHistory = (campId: string, id: string): Loadable<History> =>
  useAtDesk(campId, ['history', id], () => fetchHistory(id));

export const useDuplicates = (campId: string, id: string): Loadable<Namesake[]> =>
  useAtDesk(campId, ['duplicates', id], async () => (await fetchDuplicates(id)).items);
