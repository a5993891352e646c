import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Portrait } from '@/components/ui/Portrait';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRosterWords } from '@/hooks/rosterWords';
import { colors } from '@/theme/tokens';
import type { RosterEntry } from '@/types/roster';
import { TickOffButton } from './FollowUp';
import { TableCells } from './RosterTable';
import { RosterTags } from './RosterTags';

interface Props {
  entry: RosterEntry;
  timeZone: string;
  isTable: boolean;
  /** Undefined unless several are being selected. */
  isSelected: boolean | undefined;
  canTickOff: boolean;
  onPress(entry: RosterEntry): void;
}

/** Cut at a space after a few lines' worth. The sheet has the rest. */
const shortened = (text: string): string => text.replace(/^([^]{120}\S*)\s[^]+/, '$1…');

function Summary({ entry, timeZone, canTickOff }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useRosterWords(timeZone);
  const { ride, leftWith } = entry;
  const details = [
    words.person(entry),
    ride && words.journey(ride),
    leftWith && t('roster.leftWith', { name: leftWith }),
  ];
  const remarks = words.remarks(entry);
  return (
    <View className="flex-1">
      <Text variant="strong">{words.name(entry)}</Text>
      <Text variant="small" tone="secondary">
        {details.filter(Boolean).join('\n')}
      </Text>
      {remarks !== '' && (
        <Text variant="small" tone="warning">
          {canTickOff ? remarks : shortened(remarks)}
        </Text>
      )}
      <View className="mt-1 flex-row flex-wrap gap-1">
        <RosterTags entry={entry} timeZone={timeZone} />
      </View>
    </View>
  );
}

/** Drawn again only when its person changes, since the whole list is fetched again at each arrival. */
export const RosterRow = memo(function RosterRow(props: Props): ReactNode {
  const { entry, timeZone, isTable, isSelected, canTickOff, onPress } = props;
  const isSelecting = isSelected !== undefined;
  return (
    <View className={isSelected ? 'bg-tint' : 'bg-surface'}>
      <View className="flex-row items-center">
        <Touchable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          onPress={() => onPress(entry)}
          className={`flex-1 flex-row items-center gap-3 px-4 ${isTable ? 'py-1.5 hover:bg-tint' : 'py-2.5'}`}
        >
          {isSelecting && (
            <View className={isTable ? 'w-7' : 'w-11 items-center'}>
              <Icon
                name={isSelected ? 'checkbox' : 'square-outline'}
                size={28}
                color={isSelected ? colors.action : colors.secondary}
              />
            </View>
          )}
          {!isSelecting && !isTable && <Portrait name={entry.personName} />}
          {isTable ? <TableCells entry={entry} timeZone={timeZone} /> : <Summary {...props} />}
        </Touchable>
        {canTickOff && (
          <View className="w-14 py-1">
            <TickOffButton entry={entry} />
          </View>
        )}
      </View>
      <View className={`h-px bg-line ${isTable ? '' : 'ml-[72px]'}`} />
    </View>
  );
});
