import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLiveConnection } from '@/contexts/LiveConnection';
import { patchListItem } from '@/stores/cache';
import { useReachability } from '@/stores/reachability';
import type { Camp } from '@/types/camps';
import { useLiveEvent } from './useLiveEvent';
import { useRefreshOnFocus } from './useRefreshOnFocus';

/** Keeps a camp's places left up to date while its screen is in view, for a visitor too. */
export function useWatchedCamp(campId: string): void {
  const connection = useLiveConnection();
  const isConnected = useReachability(({ server }) => server === 'reachable');
  const isFocused = useIsFocused();
  useRefreshOnFocus('camps');
  useEffect(() => {
    if (!isConnected || !isFocused) return;
    connection.watch(campId);
    return () => connection.watch(null);
  }, [campId, connection, isConnected, isFocused]);
  useLiveEvent('camp.places', ({ campId: id, placesLeft }) =>
    patchListItem<Camp>(['camps'], { id, placesLeft }),
  );
}
