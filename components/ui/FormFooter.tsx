import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';
import type { FormStatus } from '@/hooks/useForm';
import { Button } from './Button';
import { Note } from './Note';
import { Question } from './Question';

export function DiscardQuestion({ guard: { discard, stay } }: { guard: DiscardGuard }): ReactNode {
  const { t } = useTranslation();
  return (
    discard && (
      <Question
        text={t('common.discardQuestion')}
        yesLabel={t('common.discard')}
        onYes={discard}
        onNo={stay}
      />
    )
  );
}

interface Props {
  form: FormStatus;
  guard?: DiscardGuard;
  label?: string;
  disabled?: boolean;
  /** Buttons in place of the one that submits. */
  children?: ReactNode;
}

export function FormFooter({ form, guard, label, disabled, children }: Props): ReactNode {
  const { t } = useTranslation();
  if (guard?.discard) return <DiscardQuestion guard={guard} />;
  if (form.question) return <Question isHarmless yesLabel={t('common.saveAnyway')} {...form.question} />;
  return (
    <View className="gap-3 border-t border-line bg-surface p-4">
      {form.error !== undefined && <Note tone="danger" text={form.error} />}
      {children ?? (
        <Button
          label={label ?? t('common.save')}
          isBusy={form.isBusy}
          disabled={disabled}
          onPress={form.submit}
        />
      )}
    </View>
  );
}
