import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchRosterCsv } from '@/api/roster';
import { CampScreen } from '@/components/camps/CampScreen';
import { RosterList } from '@/components/roster/RosterList';
import { FailureNote, Note } from '@/components/ui/Note';
import { saveSpreadsheet } from '@/device/documents';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/stores/preferences';
import type { ScreenProps } from '@/types/navigation';

export function RosterScreen({ route }: ScreenProps<'Roster'>): ReactNode {
  const { t } = useTranslation();
  const { campId } = route.params;
  const language = useLanguage();
  const download = useAction(async () =>
    saveSpreadsheet(`${t('roster.title')} ${campId}.csv`, await fetchRosterCsv(campId, language)),
  );
  return (
    <CampScreen
      campId={campId}
      onlyFor="organizers"
      title={t('roster.title')}
      organizerCommand={{ icon: 'download-outline', label: t('roster.export'), onPress: download.run }}
    >
      {(camp) => (
        <>
          {download.isBusy && <Note text={t('roster.exporting')} />}
          <FailureNote error={download.error} />
          <RosterList key={camp.id} camp={camp} />
        </>
      )}
    </CampScreen>
  );
}
