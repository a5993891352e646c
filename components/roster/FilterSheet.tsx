import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { SectionTitle, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useGroupCounts } from '@/hooks/roster';
import { useRosterWords } from '@/hooks/rosterWords';
import type { RosterChoices } from '@/hooks/useRosterChoices';
import { colors } from '@/theme/tokens';
import type { Camp } from '@/types/camps';
import { type GroupCounts, ROSTER_TRAITS, type WholeRoster } from '@/types/roster';
import { joinDetails } from '@/utils/joinDetails';
import { splitByGroup } from '@/utils/roster';

interface Props {
  camp: Camp;
  choices: RosterChoices;
  kept: WholeRoster | undefined;
  onClose(): void;
}

export function FilterSheet({ camp, choices, kept, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useRosterWords(camp.timeZone);
  const { data, error, refetch } = useGroupCounts(camp.id);
  const { group, only = [] } = choices.filter;
  const chosen = only.includes('noGroup') ? '' : group;

  function groupRow(counts?: GroupCounts): ReactNode {
    const isChosen = chosen === counts?.group;
    return (
      <Touchable
        key={counts?.group}
        role="radio"
        aria-checked={isChosen}
        onPress={() => {
          choices.setGroup(counts?.group);
          onClose();
        }}
        className="flex-row items-center gap-3 px-4 py-2"
      >
        <Icon
          name={isChosen ? 'radio-button-on' : 'radio-button-off'}
          size={28}
          color={isChosen ? colors.action : colors.secondary}
        />
        <View className="flex-1 gap-1">
          <Text variant="strong">{counts ? words.group(counts.group) : t('roster.allGroups')}</Text>
          {counts && (
            <>
              <Bar share={counts.arrived / counts.expected} />
              <Text variant="small" tone="secondary">
                {joinDetails(words.arrived(counts), words.whereabouts(counts))}
              </Text>
            </>
          )}
        </View>
      </Touchable>
    );
  }

  const footer = (
    <View className="border-t border-line p-4">
      <Button label={t('roster.show')} onPress={onClose} />
    </View>
  );
  return (
    <Sheet title={t('roster.moreFilters')} onClose={onClose} footer={footer}>
      <View role="group" aria-label={t('roster.showOnly')} className="px-4">
        {ROSTER_TRAITS.filter((trait) => trait !== 'noGroup').map((trait) => (
          <CheckRow
            key={trait}
            label={t(`roster.traits.${trait}`)}
            value={only.includes(trait)}
            onChange={() => choices.toggle(trait)}
          />
        ))}
      </View>
      <SectionTitle>{t('roster.groups')}</SectionTitle>
      <Loaded from={{ data: kept ? splitByGroup(kept.items) : data, error, refetch }}>
        {(groups) => (
          <View role="radiogroup" aria-label={t('roster.groups')}>
            {groupRow()}
            {groups.filter(({ expected }) => expected > 0).map(groupRow)}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
