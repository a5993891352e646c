import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, type Command, IconButton } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { SearchBox } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRosterWords } from '@/hooks/rosterWords';
import type { RosterChoices } from '@/hooks/useRosterChoices';
import { colors } from '@/theme/tokens';
import type { Arrivals, RosterStatus } from '@/types/roster';

const STATUSES = [
  'all',
  'confirmed',
  'onTheWay',
  'checkedIn',
  'onSite',
  'away',
  'gone',
  'pending',
  'cancelled',
] as const;
const ONCE_ANYONE_HAS_LEFT: (RosterStatus | 'all')[] = ['onSite', 'away', 'gone'];

function ChosenFilter({ name, onRemove }: { name: string; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('roster.removeFilter', { name })}
      onPress={onRemove}
      className="max-w-full justify-center"
    >
      <View className="flex-row items-center gap-1 rounded-full border border-action bg-tint py-1 pl-3.5 pr-2">
        <Text variant="label" tone="action" className="shrink">
          {name}
        </Text>
        <Icon name="close" color={colors.action} />
      </View>
    </Touchable>
  );
}

interface Props {
  timeZone: string;
  counts: Arrivals | undefined;
  choices: RosterChoices;
  /** The last is the main one. */
  commands: Command[];
  isTable: boolean;
}

/** On a phone it scrolls away with the list, which has little room as it is. */
export function WhereaboutsLine({
  counts,
  timeZone,
  className,
}: Pick<Props, 'counts' | 'timeZone'> & { className?: string }): ReactNode {
  const words = useRosterWords(timeZone);
  const whereabouts = counts && words.whereabouts(counts);
  if (!whereabouts) return null;
  return (
    <Text variant="small" tone="secondary" className={className}>
      {whereabouts}
    </Text>
  );
}

export function RosterHeader({ timeZone, counts, choices, commands, isTable }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useRosterWords(timeZone);
  const { status = 'all', group, only = [] } = choices.filter;
  const hasAnyoneLeft = counts !== undefined && counts.away + counts.gone > 0;
  const isMain = (command: Command): boolean => commands.length > 1 && command === commands.at(-1);

  return (
    <View className="gap-1 border-b border-line bg-surface pt-2">
      <View className="flex-row flex-wrap items-center justify-end gap-2 px-4">
        <View className="min-w-24 flex-1">
          <Text variant="heading">{counts && words.arrived(counts)}</Text>
          {isTable && <WhereaboutsLine counts={counts} timeZone={timeZone} />}
        </View>
        <View className="flex-row gap-2">
          {commands.map((command) =>
            isTable ? (
              <Button key={command.icon} kind={isMain(command) ? 'filled' : 'soft'} {...command} />
            ) : (
              <IconButton
                key={command.icon}
                color={isMain(command) ? colors.surface : colors.action}
                ground={isMain(command) ? colors.action : colors.tint}
                {...command}
              />
            ),
          )}
        </View>
      </View>
      <View className={isTable ? 'flex-row items-center py-2' : 'pt-1'}>
        <View className={isTable ? 'w-80 pl-4' : 'px-4'}>
          <SearchBox label={t('roster.search')} value={choices.search} onChange={choices.setSearch} />
        </View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={isTable}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-4 py-0.5"
        >
          <Chips
            label={t('common.filter')}
            options={STATUSES.filter(
              (option) => hasAnyoneLeft || option === status || !ONCE_ANYONE_HAS_LEFT.includes(option),
            )}
            labelOf={(option) => t(`roster.filters.${option}`)}
            value={status}
            onChange={(option) => choices.setStatus(option === 'all' ? undefined : option)}
          />
        </ScrollView>
      </View>
      {(group !== undefined || only.length > 0) && (
        <View className="-mt-2 flex-row flex-wrap gap-x-2 px-4">
          {group !== undefined && <ChosenFilter name={group} onRemove={() => choices.setGroup(undefined)} />}
          {only.map((trait) => (
            <ChosenFilter
              key={trait}
              name={t(`roster.traits.${trait}`)}
              onRemove={() => choices.toggle(trait)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
