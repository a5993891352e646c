import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/Fields';
import { useForm } from '@/hooks/useForm';
import { Submit } from './Submit';

/** Takes a short code, or a whole link that was pasted. */
export function CodeForm({ onCode }: { onCode(code: string, attemptId: string): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ code: '' }, ({ code }, { attemptId }) => onCode(code, attemptId));
  return (
    <>
      <TextField
        label={t('join.code')}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <Submit form={form} label={t('profile.submit')} />
    </>
  );
}
