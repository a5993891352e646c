import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchPoints } from '@/api/community';
import { CampScreen } from '@/components/camps/CampScreen';
import { PointsEditor } from '@/components/teams/PointsEditor';
import { Standings } from '@/components/teams/Standings';
import { TeamEditor } from '@/components/teams/TeamEditor';
import type { Command } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useContent } from '@/hooks/campContent';
import { usePages } from '@/hooks/lists';
import { useEditor } from '@/hooks/useEditor';
import type { Camp } from '@/types/camps';
import type { Team } from '@/types/community';
import type { ScreenProps } from '@/types/navigation';

export function TeamsScreen({ route }: ScreenProps<'Teams'>): ReactNode {
  const { t } = useTranslation();
  const { campId } = route.params;
  const teams = useContent('teams', campId);
  const history = usePages(['teams', campId, 'points'], (cursor) => fetchPoints(campId, cursor));
  const editor = useEditor(teams.data);
  const scoring = useEditor(teams.data);
  const add: Command = { icon: 'add', label: t('teams.add'), onPress: editor.create };

  function renderRanking(camp: Camp, ranking: Team[]): ReactNode {
    const { role } = camp;
    if (ranking.length === 0)
      return <EmptyState icon="flag-outline" text={t('teams.empty')} command={role === 'organizer' && add} />;
    const organizerActions = role === 'organizer' ? { edit: editor.edit, score: scoring.edit } : undefined;
    return <Standings camp={camp} ranking={ranking} history={history} organizerActions={organizerActions} />;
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
