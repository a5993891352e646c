import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { deleteContent } from '@/api/campContent';
import { IconButton } from '@/components/ui/Button';
import { FailureNote } from '@/components/ui/Note';
import { Pager } from '@/components/ui/Pager';
import { TapShield } from '@/components/ui/PressGuards';
import { Question } from '@/components/ui/Question';
import { useAction } from '@/hooks/useAction';
import { colors } from '@/theme/tokens';
import type { Photo } from '@/types/programme';
import { Picture } from './Picture';

interface Props {
  photos: Photo[];
  startAt: number;
  canDelete: boolean;
  onClose(): void;
}

export function PhotoViewer({ photos, startAt, canDelete, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [doomedId, setDoomedId] = useState<string>();
  const removal = useAction((id: string) => deleteContent('photos', id).then(onClose), {
    refresh: ['albums'],
  });
  return (
    <Modal animationType="fade" aria-label={t('albums.title')} onRequestClose={onClose}>
      <View className="flex-1 bg-ink" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="items-end p-1">
          <IconButton icon="close" label={t('common.close')} color={colors.surface} onPress={onClose} />
        </View>
        <Pager
          items={photos}
          startAt={startAt}
          renderPage={(photo) => (
            <Picture
              path={photo.url}
              fit="contain"
              label={t('albums.photo', { position: photos.indexOf(photo) + 1 })}
            />
          )}
          renderCommand={({ id }) =>
            canDelete && (
              <IconButton
                icon="trash-outline"
                label={t('common.delete')}
                color={colors.danger}
                onPress={() => setDoomedId(id)}
              />
            )
          }
        />
        <FailureNote error={removal.error} />
        {doomedId !== undefined && (
          <Question
            text={t('albums.deletePhotoQuestion', {
              position: photos.findIndex(({ id }) => id === doomedId) + 1,
            })}
            yesLabel={t('common.delete')}
            isBusy={removal.isBusy}
            onYes={() => removal.run(doomedId)}
            onNo={() => setDoomedId(undefined)}
          />
        )}
      </View>
      <TapShield />
    </Modal>
  );
}
