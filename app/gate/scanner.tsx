import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { ScannerView } from '@/components/gate/ScannerView';
import { useCamp } from '@/hooks/camps';
import { campStation } from '@/hooks/gate';
import { useArrivals } from '@/hooks/roster';
import { useLanguage } from '@/stores/preferences';
import type { ScreenProps } from '@/types/navigation';
import { formatDays } from '@/utils/campTime';

/** A ticket is valid on any date, so the header names the camp and its days. */
export function ScannerScreen({ route: { params } }: ScreenProps<'Scanner'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const known = useCamp(params.campId).data;
  const arrivals = useArrivals(params.campId);
  return (
    <CampScreen
      campId={params.campId}
      onlyFor="organizers"
      title={known?.title ?? t('scanner.title')}
      subtitle={known && formatDays(known, language)}
      organizerCommand={{
        icon: 'list-outline',
        label: t('roster.title'),
        onPress: () => navigation.navigate('Roster', params),
      }}
    >
      {(camp) => (
        <ScannerView
          key={camp.id}
          station={campStation(camp)}
          count={arrivals && t('scanner.checkin.count', { ...arrivals })}
        />
      )}
    </CampScreen>
  );
}
