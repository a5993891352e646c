import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useRosterWords } from '@/hooks/rosterWords';
import type { RosterEntry } from '@/types/roster';
import { RosterTags } from './RosterTags';

/** From this width the roster is a table. */
export const TABLE_WIDTH = 1000;

const WIDTHS = {
  name: 'flex-[5]',
  age: 'w-16',
  group: 'flex-[4]',
  household: 'flex-[4]',
  phone: 'w-40',
  notes: 'flex-[6]',
  status: 'flex-[6]',
};
const COLUMNS = Object.keys(WIDTHS) as (keyof typeof WIDTHS)[];

export function TableHeadings({
  isSelecting,
  canTickOff,
}: Record<'isSelecting' | 'canTickOff', boolean>): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className={`flex-row gap-3 border-b border-line bg-field py-2 pl-4 ${canTickOff ? 'pr-[72px]' : 'pr-4'}`}
    >
      {isSelecting && <View className="w-7" />}
      {COLUMNS.map((column) => (
        <Text key={column} variant="caption" tone="secondary" className={WIDTHS[column]}>
          {t(`roster.columns.${column}`)}
        </Text>
      ))}
    </View>
  );
}

export function TableCells({ entry, timeZone }: { entry: RosterEntry; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const words = useRosterWords(timeZone);
  const plain = (column: keyof typeof WIDTHS, text: string | number): ReactNode => (
    <Text variant="small" tone={column === 'notes' ? 'warning' : 'ink'} className={WIDTHS[column]}>
      {text}
    </Text>
  );
  return (
    <>
      <Text variant="label" className={WIDTHS.name}>
        {words.name(entry)}
      </Text>
      {plain('age', entry.age ?? words.age(entry))}
      {plain('group', entry.group)}
      {plain('household', entry.householdName)}
      {plain('phone', entry.contacts.map(({ phone }) => phone).join('\n'))}
      {plain('notes', words.remarks(entry))}
      <View className={`flex-row flex-wrap items-center gap-1 ${WIDTHS.status}`}>
        <RosterTags entry={entry} timeZone={timeZone} />
        {entry.leftWith !== null && (
          <Text variant="caption" tone="secondary">
            {t('roster.leftWith', { name: entry.leftWith })}
          </Text>
        )}
      </View>
    </>
  );
}
