import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DemoSignIn } from '@/components/account/DemoSignIn';
import { LanguagePicker } from '@/components/account/LanguagePicker';
import { ProviderSignIn } from '@/components/account/ProviderSignIn';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Loaded } from '@/components/ui/Loaded';
import { useSignInConfig } from '@/hooks/account';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <WelcomePage icon="bonfire" title={t('common.appName')} lead={t('signIn.lead')}>
      <View className="items-center">
        <LanguagePicker />
      </View>
      <Loaded from={useSignInConfig()}>
        {(config) =>
          config.mode === 'demo' ? (
            <DemoSignIn />
          ) : (
            config.mode === 'oidc' && <ProviderSignIn provider={config} />
          )
        }
      </Loaded>
    </WelcomePage>
  );
}
