import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchHandouts } from '@/api/tickets';
import { CampScreen } from '@/components/camps/CampScreen';
import { BadgePrinter } from '@/components/tickets/BadgePrinter';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { SectionTitle, Text } from '@/components/ui/Text';
import { usePages } from '@/hooks/lists';
import { useLanguage } from '@/stores/preferences';
import type { ScreenProps } from '@/types/navigation';
import type { Handout } from '@/types/tickets';
import { formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';

function HandoutRow({ handout, timeZone }: { handout: Handout; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const { kind, ticketCount, householdName, group, at, byName } = handout;
  const what = kind === 'link' ? t('ticketLink.title') : t('badges.count', { count: ticketCount });
  return (
    <ListRow
      title={joinDetails(what, householdName ?? group)}
      detail={joinDetails(formatMoment(at, timeZone, useLanguage()), byName || t('common.deletedPerson'))}
    />
  );
}

export function BadgesScreen({ route: { params } }: ScreenProps<'Badges'>): ReactNode {
  const { t } = useTranslation();
  const { campId, group, ids } = params;
  const log = usePages(['tickets', 'handouts', campId], (cursor) => fetchHandouts(campId, cursor));
  return (
    <CampScreen campId={campId} onlyFor="organizers" title={t('badges.title')}>
      {(camp) => (
        <PagedList
          pages={log}
          ListHeaderComponent={
            <>
              <BadgePrinter key={JSON.stringify(params)} camp={camp} group={group} ids={ids} />
              <SectionTitle>{t('badges.log')}</SectionTitle>
            </>
          }
          ListEmptyComponent={
            <Text variant="small" tone="secondary" className="px-4 pb-4">
              {t('badges.emptyLog')}
            </Text>
          }
          renderItem={({ item }) => <HandoutRow handout={item} timeZone={camp.timeZone} />}
        />
      )}
    </CampScreen>
  );
}
