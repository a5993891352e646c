import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { boardByCode, boardByName } from '@/api/gate';
import { fetchMembers, fetchPlaces, fetchRides, fetchVehicles } from '@/api/travel';
import { useLiveConnection } from '@/contexts/LiveConnection';
import { socketPushGateway } from '@/device/push';
import { keepOnDevice } from '@/stores/cache';
import { showNotice } from '@/stores/notice';
import { useLanguage } from '@/stores/preferences';
import type { Station } from '@/stores/scanDesk';
import type { Camp } from '@/types/camps';
import type { Member, Place, Ride, Vehicle } from '@/types/travel';
import { hasTicket } from '@/utils/seats';
import { type ListQuery, listQuery, type Loadable, type Paged, usePages } from './lists';

export const ridesQuery = (campId: string): ListQuery<Ride> =>
  listQuery(['rides', campId], () => fetchRides(campId), keepOnDevice);

export const useVehicles = (): Loadable<Vehicle[]> =>
  useQuery(listQuery(['vehicles'], fetchVehicles, keepOnDevice));

export const useMembers = (campId: string, search: string): Paged<Member> =>
  usePages(['members', campId, search], (cursor) => fetchMembers(campId, search, cursor));

export function usePlaceSearch(search: string): Loadable<Place[]> {
  const language = useLanguage();
  return useQuery({
    queryKey: ['places', search, language],
    queryFn: async () => (search.trim() ? (await fetchPlaces(search, language)).items : []),
    placeholderData: keepPreviousData,
  });
}

export const rideStation = (camp: Camp, rideId: string): Station => ({
  kind: 'boarding',
  timeZone: camp.timeZone,
  admitByCode: (scan) => boardByCode(rideId, scan),
  admitByName: boardByName,
  async findByNumber(ticketId) {
    const ride = (await fetchRides(camp.id)).items.find(({ id }) => id === rideId);
    return ride?.seats.find(({ id }) => id === ticketId);
  },
});

export const boardingCount = ({ seats }: Ride): { aboard: number; expected: number } => ({
  aboard: seats.filter(({ status }) => status === 'boarded').length,
  expected: seats.filter(hasTicket).length,
});

export function useRideNotices(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connection = useLiveConnection();
  useEffect(() => {
    const gateway = socketPushGateway(connection);
    void gateway.register();
    return gateway.onMessage(({ kind, campId, rideId }) =>
      showNotice(t(`travel.push.${kind}`), {
        label: t('common.open'),
        onPress: () => navigation.navigate('Ride', { campId, id: rideId }),
      }),
    );
  }, [connection, navigation, t]);
}
