import { useQuery } from '@tanstack/react-query';
import { fetchHousehold, lookUpPeople } from '@/api/gate';
import type { Attempt } from '@/stores/scanDesk';
import type { Camp } from '@/types/camps';
import type { HouseholdMember, LookUp } from '@/types/gate';
import type { Station } from '@/types/scanner';
import type { Loadable } from './lists';
import { useRefreshOnScan } from './useRefreshOnScan';

export const campStation = ({ id, timeZone }: Camp): Station => ({
  kind: 'checkin',
  campId: id,
  timeZone,
  staff: 'organizer',
});

export const rideStation = (camp: Camp, rideId: string): Station => ({
  ...campStation(camp),
  kind: 'boarding',
  id: rideId,
  staff: camp.role === 'organizer' ? 'organizer' : 'driver',
});

export const useLookUp = (station: Station, search: string): Loadable<LookUp> =>
  useQuery({
    queryKey: ['gate', station.campId, 'lookUp', station.id, search],
    queryFn: () => lookUpPeople(station, search),
    gcTime: 0,
  });

export interface LiveHousehold {
  members: HouseholdMember[];
  /** By this device's clock. */
  readAt: number;
}

const VERDICT_FRESH_MS = 1000;

/** The rest of a person's household: first as their verdict gave it, then as it changes. */
export function useHousehold({ id, at, station, outcome }: Attempt, personId: string): LiveHousehold {
  useRefreshOnScan(station.campId, 'household');
  const { data = [], dataUpdatedAt } = useQuery({
    queryKey: ['gate', station.campId, 'household', id],
    queryFn: async () => (await fetchHousehold(personId)).items,
    initialData: 'household' in outcome ? outcome.household : undefined,
    initialDataUpdatedAt: at,
    staleTime: VERDICT_FRESH_MS,
    gcTime: 0,
  });
  return { members: data, readAt: dataUpdatedAt };
}
