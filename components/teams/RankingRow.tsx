import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/tokens';
import type { Team } from '@/types/community';

export type TeamActions = Record<'edit' | 'score', (team: Team) => void>;

interface Props {
  team: Team;
  organizerActions?: TeamActions;
}

export function RankingRow({ team, organizerActions: actions }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={team.name}
      onPress={actions && (() => actions.edit(team))}
      leading={
        <View
          className="h-11 w-11 items-center justify-center rounded-full border-[6px]"
          style={{ borderColor: team.color }}
        >
          <Text variant="strong">{team.rank}</Text>
        </View>
      }
      trailing={
        <>
          <Text variant="heading" className="px-2">
            {t('teams.score', { points: team.points })}
          </Text>
          {actions && (
            <IconButton
              icon="add"
              label={t('teams.pointsFor', { name: team.name })}
              color={colors.action}
              ground={colors.tint}
              onPress={() => actions.score(team)}
            />
          )}
        </>
      }
    />
  );
}
