import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { isUnanswered } from '@/api/failure';
import { fetchWholeRoster } from '@/api/roster';
import { keepRoster, readKeptRoster } from '@/stores/keptRosters';
import { useReachability } from '@/stores/reachability';
import type { WholeRoster } from '@/types/roster';
import type { Paged } from './lists';
import { useLiveEvent } from './useLiveEvent';

const SHORTEST_WAIT_MS = 1000;
const RETRY_MS = 10_000;
/** A longer roster is fetched less often: 600 people every 30 seconds. */
const WAIT_PER_PERSON_MS = 50;
/** In a fire drill nobody waits for a dead link to time out. */
const PATIENCE_MS = 3000;

/** Renews the device's copy of a roster whenever the roster has changed. */
export function useRosterKeeping(campId: string): void {
  const isConnected = useReachability(({ server }) => server === 'reachable');
  const isStale = useRef(true);
  useLiveEvent('gate.count', (count) => {
    if (count.campId === campId) isStale.current = true;
  });

  useEffect(() => {
    if (!isConnected) return;
    const stop = new AbortController();

    /** Gives the time to wait before the next look. */
    async function renew(): Promise<number> {
      if (!isStale.current) return SHORTEST_WAIT_MS;
      isStale.current = false;
      try {
        const roster = await fetchWholeRoster(campId, {}, stop.signal);
        const waitMs = Math.max(SHORTEST_WAIT_MS, roster.items.length * WAIT_PER_PERSON_MS);
        await keepRoster(campId, roster);
        return waitMs;
      } catch {
        isStale.current = true;
        return RETRY_MS;
      }
    }

    async function look(): Promise<void> {
      const waitMs = await renew();
      if (!stop.signal.aborted) timer = setTimeout(look, waitMs);
    }

    // Changes go unheard while the connection is down.
    isStale.current = true;
    let timer = setTimeout(look, 0);
    return () => {
      stop.abort();
      clearTimeout(timer);
    };
  }, [campId, isConnected]);
}

/** True from when the server fails to answer until it does, through the retries and new searches in between. */
function useIsUnserved({ data, error, isOutdated }: Paged<unknown>): boolean {
  const server = useReachability((state) => state.server);
  const [hasFailed, setFailed] = useState(false);
  const isServed = data !== undefined && !isOutdated && !error;
  if (hasFailed ? isServed : isUnanswered(error)) setFailed(!hasFailed);

  useEffect(() => {
    if (server === 'reachable' || isServed) return;
    const timer = setTimeout(() => setFailed(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [server, isServed]);
  return hasFailed || server === 'unreachable';
}

/** The device's copy, for as long as the live roster cannot be had. Null if there is none. */
export function useKeptRoster(campId: string, live: Paged<unknown>): WholeRoster | null | undefined {
  const isWanted = useIsUnserved(live);
  return useQuery({
    queryKey: ['keptRoster', campId, isWanted],
    queryFn: () => readKeptRoster(campId),
    enabled: isWanted,
    gcTime: 0,
  }).data;
}
