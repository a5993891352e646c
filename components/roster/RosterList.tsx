import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBox } from '@/components/ui/Input';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Portrait } from '@/components/ui/Portrait';
import { RowList } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { describePerson } from '@/hooks/describeAttempt';
import { campStation } from '@/hooks/gate';
import { useArrivals, useRoster } from '@/hooks/roster';
import { useScanDesk } from '@/hooks/useScanDesk';
import { useSettled } from '@/hooks/useSettled';
import type { Camp } from '@/types/camps';
import type { RosterEntry } from '@/types/roster';
import { RosterSheet } from './RosterSheet';
import { describeJourney, RosterTags } from './RosterTags';

const FILTERS = ['all', 'confirmed', 'onTheWay', 'checkedIn', 'pending', 'cancelled'] as const;

export function RosterList({ camp }: { camp: Camp }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [opened, setOpened] = useState<RosterEntry>();
  const roster = useRoster(camp.id, { q: useSettled(search), status: filter === 'all' ? undefined : filter });
  const arrivals = useArrivals(camp.id);
  const desk = useScanDesk(campStation(camp));

  return (
    <>
      <View className="gap-1 border-b border-line bg-surface px-4 pb-1 pt-2">
        <Text variant="heading" className="mb-1 min-h-6">
          {arrivals && t('scanner.checkin.count', { ...arrivals })}
        </Text>
        <SearchBox label={t('roster.search')} value={search} onChange={setSearch} />
        <Chips
          label={t('common.filter')}
          options={FILTERS}
          labelOf={(option) => t(`roster.filters.${option}`)}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <Loaded from={roster}>
        {(entries) => (
          <RowList
            data={entries}
            onEndReached={roster.loadMore}
            ListEmptyComponent={
              <EmptyState
                icon="people-outline"
                text={t(search || filter !== 'all' ? 'roster.noMatch' : 'roster.empty')}
              />
            }
            renderItem={({ item }) => (
              <ListRow
                leading={<Portrait name={item.personName} />}
                title={item.personName || t('common.deletedPerson')}
                detail={
                  describePerson(t, item) +
                  (item.ride ? `\n${describeJourney(t, item.ride, camp.timeZone)}` : '')
                }
                tags={<RosterTags entry={item} timeZone={camp.timeZone} />}
                onPress={() => setOpened(item)}
              />
            )}
          />
        )}
      </Loaded>
      {opened && (
        <RosterSheet
          entry={roster.data?.find(({ id }) => id === opened.id) ?? opened}
          desk={desk}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
