import { useQuery } from '@tanstack/react-query';
import { checkInByCode, checkInByName, fetchArrivals, fetchRoster, fetchScans } from '@/api/gate';
import { cache } from '@/stores/cache';
import type { Station } from '@/stores/scanDesk';
import type { Camp } from '@/types/camps';
import type { Arrivals, RosterEntry, RosterFilter, ScanEntry } from '@/types/gate';
import { type Paged, usePages } from './lists';
import { useLiveEvent } from './useLiveEvent';

export const campStation = ({ id, timeZone }: Camp): Station => ({
  kind: 'checkin',
  timeZone,
  admitByCode: (scan) => checkInByCode(id, scan),
  admitByName: checkInByName,
  findByNumber: async (ticketId) =>
    (await fetchRoster(id, { q: ticketId })).items.find((entry) => entry.id === ticketId),
});

export function useArrivals(campId: string): Arrivals | undefined {
  const queryKey = ['gate', campId, 'arrivals'];
  useLiveEvent('gate.count', (count) => {
    if (count.campId === campId) cache.setQueryData(queryKey, count);
  });
  return useQuery({ queryKey, queryFn: () => fetchArrivals(campId) }).data;
}

/** Follows the gate. A fetch under way is left to finish, or on a slow link a rush would restart it for ever. */
function useRefreshOnScan(campId: string, list: string): void {
  useLiveEvent('gate.count', async (count) => {
    if (count.campId !== campId) return;
    const queryKey = ['gate', campId, list];
    const refresh = (): Promise<void> => cache.invalidateQueries({ queryKey }, { cancelRefetch: false });
    if (cache.isFetching({ queryKey })) await refresh();
    await refresh();
  });
}

export function useRoster(campId: string, filter: RosterFilter): Paged<RosterEntry> {
  useRefreshOnScan(campId, 'roster');
  return usePages(['gate', campId, 'roster', filter], (cursor) => fetchRoster(campId, filter, cursor));
}

export function useScanLog(campId: string): Paged<ScanEntry> {
  useRefreshOnScan(campId, 'scans');
  return usePages(['gate', campId, 'scans'], (cursor) => fetchScans(campId, cursor));
}
