import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deleteCamp } from '@/api/organizers';
import { ChurchRows } from '@/components/account/ChurchRows';
import { CampEditor } from '@/components/camps/CampEditor';
import { CampScreen } from '@/components/camps/CampScreen';
import { CampSections } from '@/components/camps/CampSections';
import { ActionRow } from '@/components/ui/ActionRow';
import type { IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroller } from '@/components/ui/Scroller';
import { SectionTitle } from '@/components/ui/Text';
import { useCamps } from '@/hooks/camps';
import { useIsCreator } from '@/hooks/church';
import { useEditor } from '@/hooks/useEditor';
import type { Camp } from '@/types/camps';
import type { CampScreenName, ScreenProps } from '@/types/navigation';

export function ConsoleScreen({ route: { params } }: ScreenProps<'Console'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor<Camp>(useCamps().data);
  const isCreator = useIsCreator();
  const rowTo = (screen: CampScreenName, icon: IconName, label: string): ReactNode => (
    <MenuRow icon={icon} label={label} onPress={() => navigation.navigate(screen, params)} />
  );

  async function removeCamp(): Promise<void> {
    await deleteCamp(params.campId);
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <CampScreen campId={params.campId} onlyFor="organizers" title={t('console.title')}>
      {(camp) => (
        <>
          <Scroller contentContainerClassName="pb-6">
            <SectionTitle>{t('console.gate')}</SectionTitle>
            {rowTo('Scanner', 'scan-outline', t('scanner.title'))}
            {rowTo('GatePasses', 'id-card-outline', t('passes.title'))}
            {rowTo('RollCalls', 'checkmark-done-outline', t('rollCall.listTitle'))}
            {rowTo('ScanLog', 'time-outline', t('scanLog.title'))}
            <SectionTitle>{t('console.people')}</SectionTitle>
            {rowTo('Roster', 'list-outline', t('roster.title'))}
            {rowTo('Import', 'document-attach-outline', t('imports.title'))}
            {rowTo('Badges', 'print-outline', t('badges.title'))}
            <ChurchRows />
            <SectionTitle>{t('camp.title')}</SectionTitle>
            <MenuRow icon="create-outline" label={t('campForm.edit')} onPress={() => editor.edit(camp)} />
            {rowTo('Organizers', 'key-outline', t('organizers.title'))}
            <CampSections campId={camp.id} title={t('console.content')} />
            {rowTo('Reveal', 'trophy-outline', t('reveal.title'))}
            {isCreator && (
              <View className="mt-5">
                <ActionRow
                  destructive
                  icon="trash-outline"
                  label={t('console.delete')}
                  question={t('console.deleteQuestion', { title: camp.title })}
                  perform={removeCamp}
                  refresh={['camps', 'tickets']}
                />
              </View>
            )}
          </Scroller>
          {editor.props && <CampEditor {...editor.props} />}
        </>
      )}
    </CampScreen>
  );
}
