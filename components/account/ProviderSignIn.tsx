import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FailureNote } from '@/components/ui/Note';
import { isBackFromProvider, obtainIdToken } from '@/device/providerSignIn';
import { signIn } from '@/hooks/account';
import { useAction } from '@/hooks/useAction';
import type { ProviderConfig } from '@/types/accounts';

export function ProviderSignIn({ provider }: { provider: ProviderConfig }): ReactNode {
  const { t } = useTranslation();
  const { run, isBusy, error } = useAction(async () => {
    const idToken = await obtainIdToken(provider);
    if (idToken) await signIn(idToken, false);
  });
  const finish = useEffectEvent(() => run());
  useEffect(() => {
    if (isBackFromProvider()) finish();
  }, []);
  return (
    <>
      <FailureNote error={error} />
      <Button label={t('signIn.submit')} icon="arrow-forward" isBusy={isBusy} onPress={run} />
    </>
  );
}
