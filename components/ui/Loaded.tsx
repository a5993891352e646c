import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { failedWith } from '@/api/failure';
import type { Loadable } from '@/hooks/lists';
import { useFailureText } from '@/hooks/useFailureText';
import { EmptyState } from './EmptyState';

interface Props<Data> {
  from: Loadable<Data>;
  children(data: Data): ReactNode;
}

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="py-12">
      <ActivityIndicator aria-label={t('common.loading')} />
    </View>
  );
}

/** The loading, error and offline states of every screen. A cached copy wins over a failed refresh. */
export function Loaded<Data>({ from: { data, error, refetch }, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const failureText = useFailureText();
  if (data !== undefined && !failedWith(error, 'forbidden', 'not_found')) return children(data);
  if (error) {
    return (
      <EmptyState
        icon={failedWith(error, 'no_answer') ? 'cloud-offline-outline' : 'alert-circle-outline'}
        text={failureText(error)}
        command={{ label: t('common.retry'), icon: 'refresh', onPress: refetch }}
      />
    );
  }
  return <Spinner />;
}
