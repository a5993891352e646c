import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchNotices, markNoticesSeen } from '@/api/travel';
import { useLiveConnection } from '@/contexts/LiveConnection';
import { socketPushGateway } from '@/device/push';
import { keepOnDevice, refetchLists } from '@/stores/cache';
import { showNotice } from '@/stores/notice';
import type { RideNotice } from '@/types/travel';
import { listQuery } from './lists';

// Events and reconnects keep it fresh, so showing one more badge costs no request.
const noticesQuery = { ...listQuery(['rideNotices'], fetchNotices, keepOnDevice), staleTime: Infinity };

/** What the user has not yet seen of their rides, in one camp or in all. */
export const useNotices = (campId?: string): RideNotice[] =>
  (useQuery(noticesQuery).data ?? []).filter((notice) => !campId || notice.campId === campId);

/** A family's seats in one ride share their news. */
export const newsOf = ({ rideId, kind }: RideNotice): string => `${rideId} ${kind}`;

export const useNoticeCount = (campId?: string): number => new Set(useNotices(campId).map(newsOf)).size;

/** Whoever has a ride's screen open has seen its news. */
export function useSeenNotices(rideId: string): void {
  const isFocused = useIsFocused();
  const ids = useNotices()
    .flatMap((notice) => (notice.rideId === rideId ? notice.id : []))
    .join();
  useEffect(() => {
    if (!isFocused || !ids) return;
    markNoticesSeen(ids.split(',')).then(
      () => refetchLists(['rideNotices']),
      // With no signal the badge stays, which loses nothing.
      () => undefined,
    );
  }, [ids, isFocused]);
}

export function useRideNotices(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connection = useLiveConnection();
  useEffect(() => {
    const gateway = socketPushGateway(connection);
    void gateway.register();
    return gateway.onMessage(({ kind, campId, rideId }) => {
      void refetchLists(['rideNotices']);
      showNotice(t(`travel.push.${kind}`), {
        label: t('common.open'),
        onPress: () => navigation.navigate('Ride', { campId, id: rideId }),
      });
    });
  }, [connection, navigation, t]);
}
