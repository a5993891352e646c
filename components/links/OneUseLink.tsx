import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLocalMoment } from '@/hooks/useLocalMoment';
import type { SharedLink } from '@/types/links';
import { LinkCard } from './LinkCard';

export function OneUseLink({ link, lead }: { link: SharedLink; lead: string }): ReactNode {
  const { t } = useTranslation();
  const localMoment = useLocalMoment();
  return (
    <View className="px-4">
      <Text variant="small" tone="secondary">
        {lead} {link.expiresAt && t('link.once', { until: localMoment(link.expiresAt) })}
      </Text>
      <LinkCard link={link} />
    </View>
  );
}
