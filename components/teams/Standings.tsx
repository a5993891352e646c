import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded, Spinner } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Pill } from '@/components/ui/Pill';
import { RowList } from '@/components/ui/Scroller';
import { SectionTitle } from '@/components/ui/Text';
import type { Paged } from '@/hooks/lists';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { PointEntry, Team } from '@/types/community';
import { formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { RankingRow, type TeamActions } from './RankingRow';

interface Props {
  camp: Camp;
  ranking: Team[];
  history: Paged<PointEntry>;
  organizerActions?: TeamActions;
}

const DIVIDE = { id: 'divide' };

/** The ranking and its history are rows of one list, so that only those in sight are drawn. */
export function Standings({ camp, ranking, history, organizerActions }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();

  function renderRow(row: Team | PointEntry | typeof DIVIDE): ReactElement {
    if ('rank' in row) return <RankingRow team={row} organizerActions={organizerActions} />;
    if ('delta' in row) {
      const { teamId, delta, reason, createdAt } = row;
      return (
        <ListRow
          title={ranking.find(({ id }) => id === teamId)?.name ?? ''}
          detail={joinDetails(reason, formatMoment(createdAt, camp.timeZone, language))}
          trailing={
            <Pill tone={delta < 0 ? 'danger' : 'success'} label={delta < 0 ? String(delta) : `+${delta}`} />
          }
        />
      );
    }
    return (
      <>
        <MenuRow
          icon="trophy-outline"
          label={t('reveal.title')}
          onPress={() => navigation.navigate('Reveal', { campId: camp.id })}
        />
        <SectionTitle>{t('teams.history')}</SectionTitle>
      </>
    );
  }

  return (
    <RowList
      data={[...ranking, DIVIDE, ...(history.data ?? [])]}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={history.loadMore}
      ListFooterComponent={
        <Loaded from={history}>
          {(entries) =>
            entries.length === 0 ? (
              <EmptyState icon="star-outline" text={t('teams.noPoints')} />
            ) : (
              history.hasMore && <Spinner />
            )
          }
        </Loaded>
      }
    />
  );
}
