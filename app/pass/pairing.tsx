import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pairGatePass } from '@/api/passes';
import { LanguagePicker } from '@/components/account/LanguagePicker';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/Fields';
import { Note } from '@/components/ui/Note';
import { useForm } from '@/hooks/useForm';
import { closeGatePass, keepGatePass, openGatePass, useGatePass } from '@/stores/gatePass';

export function PairingScreen(): ReactNode {
  const { t } = useTranslation();
  const { code, pass, end } = useGatePass();
  const form = useForm({ code: code ?? '', name: pass?.name ?? '' }, async (values, { attemptId }) =>
    keepGatePass(await pairGatePass({ ...values, attemptId })),
  );
  const hasEnded = end && !code;
  return (
    <WelcomePage
      icon={hasEnded ? 'lock-closed' : 'scan'}
      title={hasEnded ? t(`pass.ends.${end}`) : t('pass.title')}
      lead={t(hasEnded ? 'pass.afterEnd' : code ? 'pass.leadWithLink' : 'pass.lead')}
    >
      {!code && (
        <TextField
          label={t('pass.code')}
          icon="key-outline"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          {...form.field('code')}
        />
      )}
      <TextField
        label={t('pass.name')}
        icon="person-outline"
        autoFocus={Boolean(code)}
        autoCapitalize="words"
        autoComplete="given-name"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      {form.error !== undefined && (
        <Note tone="danger" text={(code && form.field('code').error) || form.error} />
      )}
      <Button label={t('pass.start')} icon="arrow-forward" isBusy={form.isBusy} onPress={form.submit} />
      <Button
        kind="soft"
        label={t(pass ? 'pass.keep' : 'pass.toApp')}
        onPress={pass ? openGatePass : closeGatePass}
      />
      <LanguagePicker />
    </WelcomePage>
  );
}
