import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampEditor } from '@/components/camps/CampEditor';
import { CampScreen } from '@/components/camps/CampScreen';
import { CampSections } from '@/components/camps/CampSections';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroller } from '@/components/ui/Scroller';
import { SectionTitle } from '@/components/ui/Text';
import { useEditor } from '@/hooks/useEditor';
import type { Camp } from '@/types/camps';
import type { ScreenProps } from '@/types/navigation';

export function ConsoleScreen({ route: { params } }: ScreenProps<'Console'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor<Camp>();
  return (
    <CampScreen campId={params.campId} onlyFor="organizers" title={t('console.title')}>
      {(camp) => (
        <>
          <Scroller contentContainerClassName="pb-6">
            <SectionTitle>{t('console.gate')}</SectionTitle>
            <MenuRow
              icon="scan-outline"
              label={t('scanner.title')}
              onPress={() => navigation.navigate('Scanner', params)}
            />
            <MenuRow
              icon="list-outline"
              label={t('roster.title')}
              onPress={() => navigation.navigate('Roster', params)}
            />
            <MenuRow
              icon="time-outline"
              label={t('scanLog.title')}
              onPress={() => navigation.navigate('ScanLog', params)}
            />
            <SectionTitle>{t('camp.title')}</SectionTitle>
            <MenuRow icon="create-outline" label={t('campForm.edit')} onPress={() => editor.edit(camp)} />
            <MenuRow
              icon="key-outline"
              label={t('organizers.title')}
              onPress={() => navigation.navigate('Organizers', params)}
            />
            <CampSections campId={camp.id} title={t('console.content')} />
            <MenuRow
              icon="trophy-outline"
              label={t('reveal.title')}
              onPress={() => navigation.navigate('Reveal', params)}
            />
          </Scroller>
          {editor.props && <CampEditor {...editor.props} />}
        </>
      )}
    </CampScreen>
  );
}
