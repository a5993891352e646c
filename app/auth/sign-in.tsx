import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { previewLink } from '@/api/links';
import { CodeForm } from '@/components/account/CodeForm';
import { LanguagePicker } from '@/components/account/LanguagePicker';
import { SignInMethods } from '@/components/account/SignInMethods';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { useSignInConfig } from '@/hooks/signIn';
import { openGatePass } from '@/stores/gatePass';
import { openLink } from '@/stores/openedLink';
import { readLinkCode } from '@/utils/linkCode';

/** Tried first, so that a mistyped code can still be corrected. */
async function openTypedLink(typed: string): Promise<void> {
  await previewLink(typed);
  openLink(readLinkCode(typed));
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const [hasCode, setHasCode] = useState(false);
  const hasPasswords = useSignInConfig().data?.mode === 'local';
  if (hasCode) {
    return (
      <WelcomePage icon="key" title={t('join.codeTitle')} lead={t('join.codeLead')}>
        <CodeForm onCode={openTypedLink} />
        <Button kind="soft" label={t('common.back')} onPress={() => setHasCode(false)} />
      </WelcomePage>
    );
  }
  return (
    <WelcomePage icon="bonfire" title={t('common.appName')} lead={t('signIn.lead')}>
      <View className="items-center">
        <LanguagePicker />
      </View>
      <SignInMethods />
      {hasPasswords && (
        <Button
          kind="soft"
          icon="key-outline"
          label={t('signIn.haveCode')}
          onPress={() => setHasCode(true)}
        />
      )}
      <Button kind="soft" icon="scan-outline" label={t('pass.entry')} onPress={openGatePass} />
    </WelcomePage>
  );
}
