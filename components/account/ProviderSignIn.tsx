import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchProviderConfig } from '@/api/accounts';
import { Button } from '@/components/ui/Button';
import { FailureNote } from '@/components/ui/Note';
import { isBackFromProvider, obtainIdToken } from '@/device/providerSignIn';
import { signIn } from '@/hooks/account';
import { useAction } from '@/hooks/useAction';

/** It has a `name` where it stands beside the password form. */
export function ProviderSignIn({ name }: { name?: string }): ReactNode {
  const { t } = useTranslation();
  const { run, isBusy, error } = useAction(async () => {
    const idToken = await obtainIdToken(await fetchProviderConfig());
    if (idToken) await signIn(idToken, false);
  });
  const finish = useEffectEvent(() => run());
  useEffect(() => {
    if (isBackFromProvider()) finish();
  }, []);
  return (
    <>
      <FailureNote error={error} />
      {name ? (
        <Button kind="soft" label={t('signIn.withProvider', { name })} isBusy={isBusy} onPress={run} />
      ) : (
        <Button label={t('signIn.submit')} icon="arrow-forward" isBusy={isBusy} onPress={run} />
      )}
    </>
  );
}
