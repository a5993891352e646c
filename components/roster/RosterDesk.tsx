import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TicketLinkSheet } from '@/components/tickets/TicketLinkSheet';
import type { Command } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { PagedList } from '@/components/ui/PagedList';
import { campStation } from '@/hooks/gate';
import { useArrivals, useRoster } from '@/hooks/roster';
import { useRosterChoices } from '@/hooks/useRosterChoices';
import { useScanDesk } from '@/hooks/useScanDesk';
import { useSelection } from '@/hooks/useSelection';
import { showNotice } from '@/stores/notice';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { EnrolledHousehold } from '@/types/registrations';
import type { RosterEntry } from '@/types/roster';
import { formatMoment } from '@/utils/campTime';
import { countEntries } from '@/utils/roster';
import { AddPeopleSheet } from './AddPeopleSheet';
import { FilterSheet } from './FilterSheet';
import { RosterHeader, WhereaboutsLine } from './RosterHeader';
import { RosterRow } from './RosterRow';
import { RosterSheet } from './RosterSheet';
import { TABLE_WIDTH, TableHeadings } from './RosterTable';
import { SelectionBar } from './SelectionBar';
import { ToolsSheet } from './ToolsSheet';

export type DeskSheet =
  | { kind: 'tools' | 'filters' }
  | { kind: 'person'; entry: RosterEntry }
  | { kind: 'add'; beside?: RosterEntry }
  | { kind: 'link'; household: { id: string; name: string } };

interface Props {
  camp: Camp;
  sheet: DeskSheet | undefined;
  open(sheet: DeskSheet | undefined): void;
}

export function RosterDesk({ camp, sheet, open }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const choices = useRosterChoices();
  const { filter } = choices;
  const roster = useRoster(camp.id, filter);
  const arrivals = useArrivals(camp.id);
  const selection = useSelection<RosterEntry>();
  const desk = useScanDesk(campStation(camp));
  const openPerson = useCallback((entry: RosterEntry) => open({ kind: 'person', entry }), [open]);
  const close = (): void => open(undefined);

  const { kept } = roster;
  const { chosen } = selection;
  const counts = kept ? countEntries(kept.items) : arrivals;
  const isTable = width / fontScale >= TABLE_WIDTH;
  const canTickOff = !kept && !chosen && Boolean(filter.only?.includes('followUp'));
  const isFiltered = Boolean(filter.q ?? filter.status ?? filter.group ?? filter.only?.length);

  const filtering: Command = {
    icon: 'options-outline',
    label: t('roster.moreFilters'),
    onPress: () => open({ kind: 'filters' }),
  };
  const selecting: Command = {
    icon: 'checkbox-outline',
    label: t('desk.several.start'),
    onPress: selection.start,
  };
  const adding: Command = {
    icon: 'person-add',
    label: t('desk.add.title'),
    onPress: () => open({ kind: 'add' }),
  };

  function announce({ id, items }: EnrolledHousehold): void {
    const names = items.map(({ personName }) => personName).join(', ');
    const share = {
      label: t('ticketLink.title'),
      onPress: () => open({ kind: 'link', household: { id, name: names } }),
    };
    const isNewHousehold = sheet?.kind === 'add' && !sheet.beside;
    showNotice(
      t(items[0]?.status === 'checkedIn' ? 'desk.add.checkedIn' : 'desk.add.added', { names }),
      isNewHousehold ? share : undefined,
    );
    close();
  }

  const preface = (
    <View>
      {kept && (
        <View className="bg-surface px-4 py-2">
          <Note
            icon="time-outline"
            text={t('roster.kept', { time: formatMoment(kept.syncedAt, camp.timeZone, language) })}
          />
        </View>
      )}
      {!isTable && !isFiltered && (
        <WhereaboutsLine counts={counts} timeZone={camp.timeZone} className="px-4 py-2" />
      )}
    </View>
  );
  const nobody =
    canTickOff && !filter.q ? (
      <EmptyState icon="checkmark-done-outline" text={t('roster.allFollowedUp')} />
    ) : (
      <EmptyState
        icon="people-outline"
        text={t(isFiltered ? 'roster.noMatch' : 'roster.empty')}
        command={!kept && (!isFiltered || Boolean(filter.q)) && adding}
      />
    );

  return (
    <>
      <RosterHeader
        timeZone={camp.timeZone}
        counts={counts}
        choices={choices}
        commands={kept || chosen ? [filtering] : [filtering, selecting, adding]}
        isTable={isTable}
      />
      {isTable && <TableHeadings isSelecting={Boolean(chosen)} canTickOff={canTickOff} />}
      <PagedList
        // Each search starts at the top.
        key={JSON.stringify(filter)}
        pages={roster}
        ListHeaderComponent={preface}
        ListEmptyComponent={nobody}
        renderItem={({ item }) => (
          <RosterRow
            entry={item}
            timeZone={camp.timeZone}
            isTable={isTable}
            isSelected={chosen?.has(item.id)}
            canTickOff={canTickOff}
            onPress={chosen ? selection.toggle : openPerson}
          />
        )}
      />
      {chosen && <SelectionBar camp={camp} filter={filter} selection={selection} />}

      {sheet?.kind === 'tools' && <ToolsSheet camp={camp} filter={filter} roster={roster} onClose={close} />}
      {sheet?.kind === 'filters' && <FilterSheet camp={camp} choices={choices} kept={kept} onClose={close} />}
      {sheet?.kind === 'link' && <TicketLinkSheet household={sheet.household} onClose={close} />}
      {sheet?.kind === 'person' && (
        <RosterSheet
          camp={camp}
          entry={sheet.entry}
          desk={desk}
          isKept={Boolean(kept)}
          onAddToHousehold={() => open({ kind: 'add', beside: sheet.entry })}
          onClose={close}
        />
      )}
      {sheet?.kind === 'add' && (
        <AddPeopleSheet
          camp={camp}
          household={sheet.beside && { id: sheet.beside.householdId, name: sheet.beside.householdName }}
          filter={sheet.beside ? { group: sheet.beside.group } : filter}
          onAdded={announce}
          onFound={(name) => {
            choices.showOnly(name);
            close();
          }}
          onClose={close}
        />
      )}
    </>
  );
}
