import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { GateScanner } from '@/components/gate/GateScanner';
import { WithinDates } from '@/components/gate/WithinDates';
import { useCamp } from '@/hooks/camps';
import { useRollCalls } from '@/hooks/rollCalls';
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
  const rollCalls = useRollCalls(params.campId).data?.filter(({ endedAt }) => !endedAt);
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
        <WithinDates key={camp.id} camp={camp} staff="organizer" onLeave={navigation.goBack}>
          <GateScanner camp={camp} staff="organizer" counts={arrivals} rollCalls={rollCalls} seesNames />
        </WithinDates>
      )}
    </CampScreen>
  );
}
