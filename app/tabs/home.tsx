import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Memories } from '@/components/home/Memories';
import { NextCamp } from '@/components/home/NextCamp';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useCamps } from '@/hooks/camps';
import { mapLoaded } from '@/hooks/lists';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { campForHome } from '@/utils/campLists';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  useRefreshOnFocus('camps');
  return (
    <Screen isTab title={t('tabs.Home')}>
      <Loaded from={mapLoaded(useCamps(), campForHome)}>
        {(camp) => (camp ? <NextCamp camp={camp} /> : <Memories />)}
      </Loaded>
    </Screen>
  );
}
