import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { RideDetails } from '@/components/travel/RideDetails';
import { rideTitle } from '@/components/travel/RideRow';
import { Loaded } from '@/components/ui/Loaded';
import { ridesQuery, useTravelAudience } from '@/hooks/travel';
import { useListItem } from '@/hooks/useListItem';
import type { ScreenProps } from '@/types/navigation';

export function RideScreen({ route: { params } }: ScreenProps<'Ride'>): ReactNode {
  const { t } = useTranslation();
  const ride = useListItem(ridesQuery(params.campId), params.id);
  return (
    <CampScreen
      campId={params.campId}
      onlyFor={useTravelAudience(params.campId)}
      title={ride.data ? rideTitle(t, ride.data) : t('travel.title')}
    >
      {(camp) => (
        <Loaded from={ride}>{(loaded) => <RideDetails key={loaded.id} camp={camp} ride={loaded} />}</Loaded>
      )}
    </CampScreen>
  );
}
