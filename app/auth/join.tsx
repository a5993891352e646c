import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeForm } from '@/components/account/CodeForm';
import { LeavingRows } from '@/components/account/LeavingRows';
import { WelcomePage } from '@/components/account/WelcomePage';
import { joinByCode } from '@/hooks/signIn';

/** For someone who has signed in through a provider, but has not used the church's join link. */
export function JoinScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <WelcomePage icon="key" title={t('join.titles.join')} lead={t('join.codeLead')}>
      <CodeForm onCode={joinByCode} />
      <View className="-mx-4">
        <LeavingRows />
      </View>
    </WelcomePage>
  );
}
