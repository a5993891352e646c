import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { replaceJoinLink } from '@/api/links';
import { ActionRow } from '@/components/ui/ActionRow';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { printOrShare } from '@/device/documents';
import { useIsCreator, useJoinLink } from '@/hooks/church';
import { useLanguage } from '@/stores/preferences';
import { joinPoster } from '@/utils/joinPoster';
import { LinkCard } from './LinkCard';

export function JoinLinkSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCreator = useIsCreator();
  return (
    <Sheet title={t('joinLink.title')} onClose={onClose}>
      <Loaded from={useJoinLink()}>
        {(link) => (
          <>
            <View className="px-4 pb-2">
              <Text variant="small" tone="secondary">
                {t('joinLink.lead')}
              </Text>
              <LinkCard link={link} />
            </View>
            <ActionRow
              icon="print-outline"
              label={t('joinLink.print')}
              perform={async () => printOrShare(await joinPoster(t, language, link), t('joinLink.title'))}
            />
            {isCreator && (
              <ActionRow
                destructive
                icon="refresh-outline"
                label={t('joinLink.replace')}
                question={t('joinLink.replaceQuestion')}
                perform={replaceJoinLink}
                refresh={['accounts']}
              />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
