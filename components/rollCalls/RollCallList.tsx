import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBox } from '@/components/ui/Input';
import { RowList } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { describeCount, rollCallMode } from '@/hooks/rollCalls';
import { chooseMode } from '@/stores/scannerMemory';
import type { RollCallDetails } from '@/types/rollCalls';
import type { Staff, Station } from '@/types/scanner';
import { clockInZone } from '@/utils/campTime';
import { groupBy } from '@/utils/groupBy';
import { joinDetails } from '@/utils/joinDetails';
import { filterBySearch } from '@/utils/searchText';
import { CountedRow } from './CountedRow';
import { UnseenPill } from './UnseenPill';

interface Props {
  rollCall: RollCallDetails;
  staff: Staff;
  timeZone: string;
  /** Leads to the Scanner, which is in this roll call's mode by then. */
  onScan(): void;
}

type GroupCounts = RollCallDetails['groups'][number];

const FILTERS = ['unseen', 'all'] as const;
const SEARCH_FROM_PEOPLE = 15;

function GroupTitle({ counts }: { counts: GroupCounts }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 pb-2 pt-4">
      <Text role="heading" aria-level={2} variant="label" tone="secondary">
        {joinDetails(counts.group || t('rollCall.noGroup'), `${counts.seen}/${counts.seen + counts.unseen}`)}
      </Text>
      <UnseenPill counts={counts} />
    </View>
  );
}

/** Who has been seen and who has not, live and by group. */
export function RollCallList({ rollCall, staff, timeZone, onScan }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, campId, seen, unseen, groups, people, childrenOnly, endedAt } = rollCall;
  const station = useMemo(
    (): Station => ({ kind: 'rollCall', id, campId, timeZone, staff }),
    [id, campId, timeZone, staff],
  );
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('unseen');
  const [search, setSearch] = useState('');
  // Someone ticked here stays listed, so that the next name does not slide under the finger and a slip is seen.
  const [ticked, setTicked] = useState<string[]>([]);
  const onTick = useCallback((personId: string) => setTicked((before) => [...before, personId]), []);

  const isSearching = search.trim() !== '';
  const listed = isSearching
    ? filterBySearch(people, search, ({ personName }) => personName)
    : people.filter((person) => filter === 'all' || !person.seenAt || ticked.includes(person.id));
  const byGroup = groupBy(listed, ({ group }) => group);
  const rows = groups
    .filter(({ group }) => !isSearching || byGroup.has(group))
    .flatMap((counts) => [{ id: `group ${counts.group}`, counts }, ...(byGroup.get(counts.group) ?? [])]);

  const summary = (
    <View className="gap-2 bg-surface px-4 pb-1 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text aria-live="polite" variant="hero">
          {describeCount(t, rollCall)}
        </Text>
        <UnseenPill counts={rollCall} />
      </View>
      <Bar share={seen / (seen + unseen || 1)} />
      <Text variant="small" tone="secondary">
        {joinDetails(
          t(`rollCall.crowds.${childrenOnly ? 'children' : 'everyone'}`),
          endedAt && t('rollCall.endedAt', { time: clockInZone(endedAt, timeZone) }),
        )}
      </Text>
      {(people.length >= SEARCH_FROM_PEOPLE || search !== '') && (
        <SearchBox label={t('scanner.lookUp.title')} value={search} onChange={setSearch} />
      )}
      <Chips
        label={t('common.filter')}
        options={FILTERS}
        labelOf={(option) => t(`rollCall.filters.${option}`)}
        value={filter}
        onChange={(chosen) => {
          setFilter(chosen);
          setTicked([]);
          setSearch('');
        }}
      />
    </View>
  );

  return (
    <>
      <RowList
        data={rows}
        ListHeaderComponent={summary}
        ListEmptyComponent={
          <EmptyState icon="people-outline" text={t(isSearching ? 'rollCall.noMatch' : 'rollCall.nobody')} />
        }
        renderItem={({ item }) =>
          'counts' in item ? (
            <GroupTitle counts={item.counts} />
          ) : (
            <CountedRow person={item} station={station} hasEnded={endedAt !== null} onTick={onTick} />
          )
        }
      />
      {!endedAt && (
        <View className="border-t border-line bg-surface px-4 py-2">
          <Button
            icon="scan-outline"
            label={t('rollCall.scan')}
            onPress={() => {
              chooseMode(staff, campId, rollCallMode(rollCall));
              onScan();
            }}
          />
        </View>
      )}
    </>
  );
}
