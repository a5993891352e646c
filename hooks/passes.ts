import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchGatePasses, fetchPassHome } from '@/api/passes';
import { cache, refetchLists } from '@/stores/cache';
import { useReachability } from '@/stores/reachability';
import type { GatePass, OwnPass, PassHome } from '@/types/passes';
import { listQuery, type Loadable } from './lists';
import { followChange } from './useBackgroundSync';
import { useLiveEvent } from './useLiveEvent';

/** How often a pass makes contact, and organizers read when it last did. */
const CONTACT_MS = 10_000;

export const useGatePasses = (campId: string): Loadable<GatePass[]> =>
  useQuery({ ...listQuery(['passes', campId], () => fetchGatePasses(campId)), refetchInterval: CONTACT_MS });

/** All that a pass holder's screens show, kept fresh. */
export function usePassHome({ id, camp }: OwnPass): PassHome | undefined {
  // Filed under its roll calls, which are the part that is announced as changed.
  const queryKey = ['rollCalls', camp.id, 'ofPass', id];
  const isConnected = useReachability(({ server }) => server === 'reachable');
  useEffect(() => {
    if (isConnected) void refetchLists([]);
  }, [isConnected]);
  useLiveEvent('changed', (change) => void followChange(change));
  useLiveEvent('gate.count', (counts) =>
    cache.setQueryData<PassHome>(queryKey, (home) => home && { ...home, counts }),
  );
  return useQuery({ queryKey, queryFn: fetchPassHome, refetchInterval: CONTACT_MS, gcTime: 0 }).data;
}
