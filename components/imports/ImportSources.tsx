import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { takeImportBack } from '@/api/imports';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/Fields';
import { FailureNote } from '@/components/ui/Note';
import { Scroller } from '@/components/ui/Scroller';
import { SectionTitle, Text } from '@/components/ui/Text';
import { pickFile } from '@/device/pickers';
import { type ListSource, useImports } from '@/hooks/imports';
import { useAction } from '@/hooks/useAction';
import type { FieldState } from '@/hooks/useForm';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import { formatMoment } from '@/utils/campTime';

interface Props {
  camp: Camp;
  pasted: FieldState<string>;
  onChoose(source: ListSource | undefined): void;
}

export function ImportSources({ camp, pasted, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // Android knows a CSV file by several types, or by none.
  const picking = useAction(() => pickFile('*/*'), { onDone: onChoose });
  const earlier = useImports(camp.id).data ?? [];
  return (
    <Scroller contentContainerClassName="pb-6">
      <View className="gap-4 bg-surface p-4">
        <Text tone="secondary">{t('imports.lead')}</Text>
        <Button icon="document-attach-outline" label={t('imports.pick')} onPress={picking.run} />
        <FailureNote error={picking.error} />
        <TextField
          multiline
          label={t('imports.paste')}
          hint={t('imports.pasteHint')}
          autoCorrect={false}
          {...pasted}
        />
        {pasted.value.trim() !== '' && (
          <Button
            kind="soft"
            icon="arrow-forward"
            label={t('imports.readPasted')}
            onPress={() => onChoose(pasted.value)}
          />
        )}
      </View>
      {earlier.length > 0 && <SectionTitle>{t('imports.earlier')}</SectionTitle>}
      {earlier.map(({ id, count, at }) => (
        <ActionRow
          key={id}
          destructive
          icon="arrow-undo-outline"
          label={t('imports.takeBack', { count })}
          detail={formatMoment(at, camp.timeZone, language)}
          question={t('imports.takeBackQuestion')}
          perform={() => takeImportBack(id)}
          refresh={['gate', 'camps']}
        />
      ))}
    </Scroller>
  );
}
