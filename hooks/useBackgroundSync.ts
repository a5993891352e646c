import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchMe, saveProfile } from '@/api/accounts';
import { useLiveConnection } from '@/contexts/LiveConnection';
import { refetchLists } from '@/stores/cache';
import { useLanguage } from '@/stores/preferences';
import { useReachability } from '@/stores/reachability';
import { syncAlarms } from '@/stores/reminders';
import { rememberUser } from '@/stores/session';
import { sendWaitingVotes } from '@/stores/votes';
import type { Change } from '@/types/events';
import { campsQuery, ticketsQuery } from './camps';
import { useLiveEvent } from './useLiveEvent';

function useFreshProfile(): void {
  const language = useLanguage();
  useQuery({
    queryKey: ['me', language],
    async queryFn({ signal }) {
      const known = await fetchMe();
      const user = known.language === language ? known : await saveProfile({ language });
      if (!signal.aborted) await rememberUser(user);
      return user;
    },
  });
}

/** The lists that are being fetched for an event, and whether they have changed again since. */
const following = new Map<string, boolean>();

/** A fetch under way is left to finish, or on a slow link a stream of events would restart it for ever. */
export async function followChange({ topic, campId }: Change): Promise<void> {
  const list = campId ? [topic, campId] : [topic];
  const name = list.join();
  if (following.has(name)) return void following.set(name, true);
  do {
    following.set(name, false);
    await refetchLists(list);
  } while (following.get(name));
  following.delete(name);
}

/** Keeps the cache fresh for the whole session, whichever screens are opened. */
export function useBackgroundSync(): void {
  const connection = useLiveConnection();
  const isConnected = useReachability(({ server }) => server === 'reachable');
  const { data: camps = [] } = useQuery(campsQuery);
  useQuery(ticketsQuery);
  useFreshProfile();
  // As a query, this runs when the lists are fetched again: at start, on foreground and on reconnect.
  useQuery({
    queryKey: ['chores'],
    queryFn: () => Promise.all([sendWaitingVotes(), syncAlarms()]),
    refetchInterval: 30_000,
  });

  const memberships = camps.flatMap(({ id, role }) => (role === 'visitor' ? [] : [id])).join();
  useEffect(() => {
    if (!isConnected) return;
    // Events can be missed, so fetch again, and only once the rooms are joined.
    const joins = memberships.split(',').filter(Boolean).map(connection.join);
    void Promise.allSettled(joins).then(() => refetchLists([]));
  }, [connection, isConnected, memberships]);

  useLiveEvent('changed', (change) => void followChange(change));
}
