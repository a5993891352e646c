import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampEditor } from '@/components/camps/CampEditor';
import { CampScreen } from '@/components/camps/CampScreen';
import { CampSections } from '@/components/camps/CampSections';
import type { IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroller } from '@/components/ui/Scroller';
import { SectionTitle } from '@/components/ui/Text';
import { useEditor } from '@/hooks/useEditor';
import type { Camp } from '@/types/camps';
import type { CampScreenName, ScreenProps } from '@/types/navigation';

export function ConsoleScreen({ route: { params } }: ScreenProps<'Console'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor<Camp>();
  const rowTo = (screen: CampScreenName, icon: IconName, label: string): ReactNode => (
    <MenuRow icon={icon} label={label} onPress={() => navigation.navigate(screen, params)} />
  );
  return (
    <CampScreen campId={params.campId} onlyFor="organizers" title={t('console.title')}>
      {(camp) => (
        <>
          <Scroller contentContainerClassName="pb-6">
            <SectionTitle>{t('console.gate')}</SectionTitle>
            {rowTo('Scanner', 'scan-outline', t('scanner.title'))}
            {rowTo('GatePasses', 'id-card-outline', t('console.gatePasses'))}
            {rowTo('RollCalls', 'checkmark-done-outline', t('console.rollCalls'))}
            {rowTo('ScanLog', 'time-outline', t('scanLog.title'))}
            <SectionTitle>{t('console.people')}</SectionTitle>
            {rowTo('Roster', 'list-outline', t('roster.title'))}
            {rowTo('Import', 'document-attach-outline', t('console.import'))}
            {rowTo('Badges', 'print-outline', t('console.badges'))}
            <SectionTitle>{t('camp.title')}</SectionTitle>
            <MenuRow icon="create-outline" label={t('campForm.edit')} onPress={() => editor.edit(camp)} />
            {rowTo('Organizers', 'key-outline', t('organizers.title'))}
            <CampSections campId={camp.id} title={t('console.content')} />
            {rowTo('Reveal', 'trophy-outline', t('reveal.title'))}
          </Scroller>
          {editor.props && <CampEditor {...editor.props} />}
        </>
      )}
    </CampScreen>
  );
}
