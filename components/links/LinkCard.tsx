import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TicketQr } from '@/components/tickets/TicketQr';
import { Button } from '@/components/ui/Button';
import { FailureNote } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { shareLink } from '@/device/linkSharing';
import { useAction } from '@/hooks/useAction';
import type { SharedLink } from '@/types/links';

const LARGEST_QR = 280;

/** A link as a QR code, as its short code if it has one, and to share or copy. */
export function LinkCard({ link: { url, shortCode } }: { link: SharedLink }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [copiedUrl, setCopiedUrl] = useState<string>();
  const share = useAction(async () => shareLink?.(url));
  const copy = useAction(async () => {
    if (!(await setStringAsync(url))) throw new Error('The clipboard refused the link');
    setCopiedUrl(url);
  });
  const isCopied = copiedUrl === url;
  return (
    <View className="gap-3">
      <View className="items-center">
        <TicketQr code={url} label={t('link.qr')} room={Math.min(LARGEST_QR, height * 0.38)} />
        {shortCode !== undefined && (
          <>
            <Text variant="small" tone="secondary">
              {t('link.shortCode')}
            </Text>
            <Text selectable variant="hero" className="mb-1 tracking-widest">
              {shortCode}
            </Text>
          </>
        )}
        <Text selectable variant="caption" tone="secondary" className="text-center">
          {url}
        </Text>
      </View>
      <FailureNote error={share.error ?? copy.error} />
      {shareLink && <Button icon="share-outline" label={t('link.share')} onPress={share.run} />}
      <Button
        kind={shareLink ? 'soft' : 'filled'}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={t(isCopied ? 'link.copied' : 'link.copy')}
        onPress={copy.run}
      />
    </View>
  );
}
