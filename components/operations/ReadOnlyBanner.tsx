import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchHealth } from '@/api/operations';
import { Note } from '@/components/ui/Note';

/** A handover makes every phone reconnect, and a reconnection asks again. */
export function ReadOnlyBanner(): ReactNode {
  const { t } = useTranslation();
  const { data } = useQuery({ queryKey: ['health'], queryFn: fetchHealth, staleTime: Infinity });
  if (!data?.handedOverAt) return null;
  return (
    <View role="status" className="bg-warningTint">
      <Note tone="warning" icon="lock-closed-outline" text={t('handover.banner')} />
    </View>
  );
}
