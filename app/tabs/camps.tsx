import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CampRow } from '@/components/camps/CampRow';
import { PastCamps } from '@/components/camps/PastCamps';
import { useNewCamp } from '@/components/camps/useNewCamp';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBox } from '@/components/ui/Input';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { RowList } from '@/components/ui/Scroller';
import { useCamps } from '@/hooks/camps';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import type { Camp } from '@/types/camps';
import { isCurrent, ownCamps, pastCamps } from '@/utils/campLists';
import { filterBySearch } from '@/utils/searchText';

const VIEWS = ['all', 'mine'] as const;

export function CampsScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const newCamp = useNewCamp();
  useRefreshOnFocus('camps');
  const matching = (camps: Camp[]): Camp[] =>
    filterBySearch(camps, search, (camp) => `${camp.title} ${camp.place} ${camp.organizerName}`);
  const empty =
    newCamp.command && !search ? (
      <EmptyState icon="bonfire-outline" text={t('camps.createFirst')} command={newCamp.command} />
    ) : (
      <EmptyState icon="bonfire-outline" text={t(search ? 'camps.noMatch' : `camps.empty.${view}`)} />
    );

  return (
    <Screen isTab title={t('tabs.Camps')} command={newCamp.command}>
      <View className="gap-1 border-b border-line bg-surface px-4 pb-1 pt-3">
        <SearchBox label={t('camps.search')} value={search} onChange={setSearch} />
        <Chips
          label={t('common.filter')}
          options={VIEWS}
          labelOf={(option) => t(`camps.views.${option}`)}
          value={view}
          onChange={setView}
        />
      </View>
      <Loaded from={useCamps()}>
        {(camps) =>
          view === 'all' && !camps.some(isCurrent) ? (
            <PastCamps camps={matching(pastCamps(camps))} empty={empty} />
          ) : (
            <RowList
              data={matching(
                view === 'mine'
                  ? ownCamps(camps)
                  : [...camps.filter(isCurrent), ...(search.trim() ? pastCamps(camps) : [])],
              )}
              ListEmptyComponent={empty}
              renderItem={({ item }) => <CampRow camp={item} />}
            />
          )
        }
      </Loaded>
      {newCamp.sheet}
    </Screen>
  );
}
