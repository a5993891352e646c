import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { ScannerView } from '@/components/gate/ScannerView';
import { rideTitle } from '@/components/travel/RideRow';
import { boardingCount, ridesQuery, rideStation } from '@/hooks/travel';
import { useListItem } from '@/hooks/useListItem';
import type { ScreenProps } from '@/types/navigation';
import { joinDetails } from '@/utils/joinDetails';

export function BoardingScreen({ route: { params } }: ScreenProps<'Boarding'>): ReactNode {
  const { t } = useTranslation();
  const ride = useListItem(ridesQuery(params.campId), params.id).data;
  return (
    <CampScreen
      campId={params.campId}
      onlyFor="members"
      title={t('ride.boarding')}
      subtitle={ride && joinDetails(rideTitle(t, ride), ride.driverName)}
    >
      {(camp) => (
        <ScannerView
          key={params.id}
          station={rideStation(camp, params.id)}
          count={ride && t('scanner.boarding.count', boardingCount(ride))}
        />
      )}
    </CampScreen>
  );
}
