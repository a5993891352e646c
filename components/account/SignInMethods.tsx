import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createAccount, provePassword } from '@/api/accounts';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { useCredentialsForm, useSignInConfig } from '@/hooks/signIn';
import { closeLink } from '@/stores/openedLink';
import { Credentials } from './Credentials';
import { DemoSignIn } from './DemoSignIn';
import { ProviderSignIn } from './ProviderSignIn';

interface Props {
  /** An invitation's, with which a new account can be made. */
  code?: string;
}

function BuiltInSignIn({ code, providerName }: Props & { providerName?: string }): ReactNode {
  const { t } = useTranslation();
  const [hasAccount, setHasAccount] = useState(false);
  const isNew = code !== undefined && !hasAccount;
  const form = useCredentialsForm(
    (credentials) => (isNew ? createAccount({ ...credentials, code }) : provePassword(credentials)),
    { onDone: isNew ? closeLink : undefined },
  );

  function switchPurpose(): void {
    setHasAccount(!hasAccount);
    // What was typed stays, and its marks go.
    form.change(form.values);
  }

  return (
    <>
      <Credentials form={form} purpose={isNew ? 'signUp' : 'signIn'} />
      {!isNew && (
        <Text variant="small" tone="secondary" className="text-center">
          {t('password.forgotten')}
        </Text>
      )}
      {providerName !== undefined && <ProviderSignIn name={providerName} />}
      {code !== undefined && (
        <Button
          kind="soft"
          label={t(hasAccount ? 'signIn.needAccount' : 'signIn.haveAccount')}
          onPress={switchPurpose}
        />
      )}
    </>
  );
}

/** Whichever ways in this server offers. */
export function SignInMethods({ code }: Props): ReactNode {
  return (
    <Loaded from={useSignInConfig()}>
      {(config) => {
        if (config.mode === 'local') return <BuiltInSignIn code={code} providerName={config.providerName} />;
        return config.mode === 'demo' ? <DemoSignIn /> : <ProviderSignIn />;
      }}
    </Loaded>
  );
}
