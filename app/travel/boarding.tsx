import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { ScannerView } from '@/components/gate/ScannerView';
import { rideTitle } from '@/components/travel/RideRow';
import { rideStation } from '@/hooks/gate';
import { boardingCount, ridesQuery } from '@/hooks/travel';
import { useListItem } from '@/hooks/useListItem';
import { useScanDesk } from '@/hooks/useScanDesk';
import type { ScreenProps } from '@/types/navigation';
import type { Station } from '@/types/scanner';
import { joinDetails } from '@/utils/joinDetails';

function CarScanner({ station, count }: { station: Station; count: string | undefined }): ReactNode {
  return <ScannerView desk={useScanDesk(station, { resumes: true })} count={count} />;
}

export function BoardingScreen({ route: { params } }: ScreenProps<'Boarding'>): ReactNode {
  const { t } = useTranslation();
  const ride = useListItem(ridesQuery(params.campId), params.id).data;
  return (
    <CampScreen
      campId={params.campId}
      title={t('ride.boarding')}
      subtitle={ride && joinDetails(rideTitle(t, ride), ride.driverName)}
    >
      {(camp) => (
        <CarScanner
          key={params.id}
          station={rideStation(camp, params.id)}
          count={ride && t('scanner.boarding.count', boardingCount(ride))}
        />
      )}
    </CampScreen>
  );
}
