import { useTranslation } from 'react-i18next';
import { fetchWholeRoster } from '@/api/roster';
import { printOrShare } from '@/device/documents';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { RosterEntry, RosterFilter } from '@/types/roster';
import { formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { printedList, type PrintedSection } from '@/utils/printedList';
import { countEntries, splitByGroup } from '@/utils/roster';
import { formatTicketNumber } from '@/utils/ticketCode';
import type { Roster } from './roster';
import { useRosterWords } from './rosterWords';

export const PRINT_ORDERS = ['byName', 'byGroup'] as const;
type PrintOrder = (typeof PRINT_ORDERS)[number];

const lines = (...texts: (string | false | null)[]): string => texts.filter(Boolean).join('\n');

/** Prints all that the filter shows, from the device's copy when there is no server. */
export function useRosterPrinter(
  camp: Camp,
  filter: RosterFilter,
  roster: Roster,
): (order: PrintOrder) => Promise<void> {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useRosterWords(camp.timeZone);
  const columns = [
    { heading: t('roster.columns.name'), share: 21 },
    { heading: joinDetails(t('roster.columns.age'), t('roster.columns.group')), share: 15 },
    { heading: t('roster.columns.ticket'), share: 12 },
    { heading: t('roster.columns.household'), share: 20 },
    { heading: t('roster.columns.notes'), share: 18 },
    { heading: t('roster.columns.status'), share: 14 },
  ];

  const toRow = (entry: RosterEntry): string[] => [
    words.name(entry),
    lines(words.age(entry), entry.group),
    formatTicketNumber(entry.id),
    lines(entry.householdName, ...entry.contacts.map(({ phone }) => phone)),
    words.remarks(entry),
    lines(
      entry.status === 'pending' && t('roster.statuses.pending'),
      words.place(entry),
      entry.leftWith && t('roster.leftWith', { name: entry.leftWith }),
    ),
  ];

  return async (order) => {
    const { items, syncedAt } = roster.kept
      ? { ...roster.kept, items: roster.data ?? [] }
      : await fetchWholeRoster(camp.id, filter);
    const listed = items.filter(({ status }) => status !== 'cancelled' || filter.status === 'cancelled');

    function section(title: string, entries: RosterEntry[]): PrintedSection {
      const counts = countEntries(entries);
      const time = formatMoment(syncedAt, camp.timeZone, language);
      const summary = joinDetails(
        time,
        words.filter(filter),
        words.arrived(counts),
        words.whereabouts(counts),
      );
      return { title, summary, rows: entries.map(toRow) };
    }

    const title = `${camp.title} - ${t('roster.title')}`;
    const sections =
      order === 'byGroup' && listed.length > 0
        ? splitByGroup(listed).map(({ group, entries }) =>
            section(`${words.group(group)} - ${camp.title}`, entries),
          )
        : [section(title, listed)];
    await printOrShare(printedList({ title, language, columns, sections }), title);
  };
}
