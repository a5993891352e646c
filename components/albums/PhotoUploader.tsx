import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnanswered } from '@/api/failure';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { FailureNote, Note } from '@/components/ui/Note';
import { Scroller } from '@/components/ui/Scroller';
import { pickPhotos } from '@/device/pickers';
import { useAction } from '@/hooks/useAction';
import { useFailureText } from '@/hooks/useFailureText';
import { sendPhotos, useAlbumUploads } from '@/stores/uploads';
import { joinDetails } from '@/utils/joinDetails';

export function PhotoUploader({ albumId }: { albumId: string }): ReactNode {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const { sent, total, failures } = useAlbumUploads(albumId);
  const picking = useAction(pickPhotos, { onDone: (files) => sendPhotos(albumId, files) });
  const isSending = total > 0;
  const unanswered = failures.filter(({ error }) => isUnanswered(error)).map(({ upload }) => upload);
  return (
    <View className="mb-0.5 bg-surface">
      <MenuRow
        icon="cloud-upload-outline"
        label={isSending ? t('albums.uploading', { sent: Math.floor(sent), total }) : t('albums.upload')}
        detail={t('albums.audience')}
        isBusy={isSending}
        onPress={() => isSending || picking.run()}
      />
      {isSending && <Bar share={sent / total} />}
      <FailureNote error={picking.error} />
      {failures.length > 0 && (
        <View className="gap-2 px-4 py-3">
          <Scroller className="max-h-32">
            <Note
              tone="danger"
              text={failures
                .map(({ upload, error }) => joinDetails(upload.name, failureText(error)))
                .join('\n')}
            />
          </Scroller>
          {!isSending && unanswered.length > 0 && (
            <Button
              kind="soft"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => sendPhotos(albumId, unanswered)}
            />
          )}
        </View>
      )}
    </View>
  );
}
