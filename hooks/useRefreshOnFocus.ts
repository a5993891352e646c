import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { cache } from '@/stores/cache';
import type { Topic } from '@/types/events';

/** For a tab, which stays mounted, and whose list can change with no event to this user. */
export function useRefreshOnFocus(topic: Topic): void {
  useFocusEffect(
    useCallback(() => void cache.invalidateQueries({ queryKey: [topic] }, { cancelRefetch: false }), [topic]),
  );
}
