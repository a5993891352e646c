import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { RideEditor } from '@/components/travel/RideEditor';
import { TravelList } from '@/components/travel/TravelList';
import type { Command } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { useCamp } from '@/hooks/camps';
import { bothLoaded } from '@/hooks/lists';
import { ridesQuery, useTravelAudience, useVehicles } from '@/hooks/travel';
import { useEditor } from '@/hooks/useEditor';
import type { ScreenProps } from '@/types/navigation';
import type { Ride } from '@/types/travel';

export function TravelScreen({ route: { params } }: ScreenProps<'Travel'>): ReactNode {
  const { t } = useTranslation();
  const travel = bothLoaded(useQuery(ridesQuery(params.campId)), useVehicles());
  const isMember = useCamp(params.campId).data?.role !== 'visitor';
  const editor = useEditor<Ride>();
  const offer: Command = { icon: 'add', label: t('travel.offer'), onPress: editor.create };
  return (
    <CampScreen
      campId={params.campId}
      onlyFor={useTravelAudience(params.campId)}
      title={t('travel.title')}
      command={travel.data && isMember && offer}
    >
      {(camp) => (
        <Loaded from={travel}>
          {([rides, vehicles]) => (
            <>
              <TravelList rides={rides} vehicles={vehicles} camp={camp} offer={offer} />
              {editor.props && <RideEditor {...editor.props} camp={camp} vehicles={vehicles} />}
            </>
          )}
        </Loaded>
      )}
    </CampScreen>
  );
}
