import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { fetchMe, saveProfile } from '@/api/accounts';
import { useLiveConnection } from '@/contexts/LiveConnection';
import { refetchLists } from '@/stores/cache';
import { useLanguage } from '@/stores/preferences';
import { useReachability } from '@/stores/reachability';
import { syncAlarms } from '@/stores/reminders';
import { rememberUser } from '@/stores/session';
import { sendWaitingVotes } from '@/stores/votes';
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

  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => foreground.remove();
  }, []);

  useLiveEvent('changed', ({ topic, campId }) => void refetchLists(campId ? [topic, campId] : [topic]));
}
