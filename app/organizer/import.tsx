import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { ImportPreview } from '@/components/imports/ImportPreview';
import { ImportSources } from '@/components/imports/ImportSources';
import type { ListSource } from '@/hooks/imports';
import { showNotice } from '@/stores/notice';
import type { ScreenProps } from '@/types/navigation';

export function ImportScreen({ route: { params } }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [source, setSource] = useState<ListSource>();
  // Held here, so that the cells can be corrected after a look at the preview.
  const [pasted, setPasted] = useState('');
  const startAgain = (): void => setSource(undefined);

  function finish(count: number): void {
    showNotice(t('imports.done', { count }));
    navigation.dispatch(StackActions.popTo('Roster', params));
  }

  return (
    <CampScreen
      campId={params.campId}
      onlyFor="organizers"
      title={t('imports.title')}
      onBack={source ? startAgain : undefined}
    >
      {(camp) =>
        source ? (
          <ImportPreview camp={camp} source={source} onBack={startAgain} onDone={finish} />
        ) : (
          <ImportSources camp={camp} pasted={{ value: pasted, onChange: setPasted }} onChoose={setSource} />
        )
      }
    </CampScreen>
  );
}
