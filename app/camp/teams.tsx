import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchPoints } from '@/api/community';
import { CampScreen } from '@/components/camps/CampScreen';
import { PointsEditor } from '@/components/teams/PointsEditor';
import { RankingRow } from '@/components/teams/RankingRow';
import { TeamEditor } from '@/components/teams/TeamEditor';
import type { Command } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Pill } from '@/components/ui/Pill';
import { RowList } from '@/components/ui/Scroller';
import { SectionTitle } from '@/components/ui/Text';
import { useContent } from '@/hooks/campContent';
import { usePages } from '@/hooks/lists';
import { useEditor } from '@/hooks/useEditor';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { Team } from '@/types/community';
import type { ScreenProps } from '@/types/navigation';
import { formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';

export function TeamsScreen({ route }: ScreenProps<'Teams'>): ReactNode {
  const { t } = useTranslation();
  const { campId } = route.params;
  const navigation = useNavigation();
  const language = useLanguage();
  const teams = useContent('teams', campId);
  const history = usePages(['teams', campId, 'points'], (cursor) => fetchPoints(campId, cursor));
  const editor = useEditor<Team>();
  const scoring = useEditor<Team>();
  const add: Command = { icon: 'add', label: t('teams.add'), onPress: editor.create };

  function renderRanking({ role, timeZone }: Camp, ranking: Team[]): ReactNode {
    if (ranking.length === 0)
      return <EmptyState icon="flag-outline" text={t('teams.empty')} command={role === 'organizer' && add} />;
    const organizerActions = role === 'organizer' ? { edit: editor.edit, score: scoring.edit } : undefined;
    return (
      <RowList
        data={history.data}
        onEndReached={history.loadMore}
        ListHeaderComponent={
          <>
            {ranking.map((team) => (
              <RankingRow key={team.id} team={team} organizerActions={organizerActions} />
            ))}
            <MenuRow
              icon="trophy-outline"
              label={t('reveal.title')}
              onPress={() => navigation.navigate('Reveal', { campId })}
            />
            <SectionTitle>{t('teams.history')}</SectionTitle>
          </>
        }
        ListEmptyComponent={
          <Loaded from={history}>
            {() => <EmptyState icon="star-outline" text={t('teams.noPoints')} />}
          </Loaded>
        }
        renderItem={({ item: { teamId, delta, reason, createdAt } }) => (
          <ListRow
            title={ranking.find(({ id }) => id === teamId)?.name ?? ''}
            detail={joinDetails(reason, formatMoment(createdAt, timeZone, language))}
            trailing={
              <Pill tone={delta < 0 ? 'danger' : 'success'} label={delta < 0 ? String(delta) : `+${delta}`} />
            }
          />
        )}
      />
    );
  }

  return (
    <CampScreen campId={campId} onlyFor="members" title={t('teams.title')} organizerCommand={add}>
      {(camp) => (
        <>
          <Loaded from={teams}>{(ranking) => renderRanking(camp, ranking)}</Loaded>
          {editor.props && <TeamEditor {...editor.props} campId={campId} />}
          {scoring.props?.item && <PointsEditor team={scoring.props.item} onClose={scoring.props.onClose} />}
        </>
      )}
    </CampScreen>
  );
}
