import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReachability } from '@/stores/reachability';
import { colors } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { server, hasNetwork } = useReachability();
  if (server !== 'unreachable') return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warningTint px-4 py-1.5"
    >
      <Icon name="cloud-offline-outline" color={colors.warning} />
      <Text variant="label" tone="warning" className="shrink">
        {t(hasNetwork ? 'common.serverUnreachable' : 'common.noNetwork')}
      </Text>
    </View>
  );
}
