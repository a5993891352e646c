import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/types/programme';
import { PhotoViewer } from './PhotoViewer';
import { Picture } from './Picture';

export function PhotoGrid({ photos, canDelete }: { photos: Photo[]; canDelete: boolean }): ReactNode {
  const { t } = useTranslation();
  const [openedAt, setOpenedAt] = useState<number>();
  if (photos.length === 0) return <EmptyState icon="image-outline" text={t('albums.noPhotos')} />;
  return (
    <>
      <FlashList
        data={photos}
        numColumns={3}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={t('albums.photo', { position: index + 1 })}
            onPress={() => setOpenedAt(index)}
            className="aspect-square w-full p-px"
          >
            <View aria-hidden className="flex-1 bg-line">
              <Picture path={item.thumbUrl} />
            </View>
          </Touchable>
        )}
      />
      {openedAt !== undefined && (
        <PhotoViewer
          photos={photos}
          startAt={openedAt}
          canDelete={canDelete}
          onClose={() => setOpenedAt(undefined)}
        />
      )}
    </>
  );
}
