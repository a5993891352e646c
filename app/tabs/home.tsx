import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewCamp } from '@/components/camps/useNewCamp';
import { Memories } from '@/components/home/Memories';
import { NextCamp } from '@/components/home/NextCamp';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { useCamps } from '@/hooks/camps';
import { mapLoaded } from '@/hooks/lists';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { campForHome } from '@/utils/campLists';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const newCamp = useNewCamp();
  useRefreshOnFocus('camps');
  return (
    <Screen isTab title={t('tabs.Home')}>
      <Loaded from={mapLoaded(useCamps(), campForHome)}>
        {(camp) =>
          camp ? (
            <NextCamp camp={camp} />
          ) : (
            <>
              {newCamp.command && <MenuRow {...newCamp.command} />}
              <Memories />
            </>
          )
        }
      </Loaded>
      {newCamp.sheet}
    </Screen>
  );
}
