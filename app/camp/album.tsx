import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumEditor } from '@/components/albums/AlbumEditor';
import { PhotoGrid } from '@/components/albums/PhotoGrid';
import { PhotoUploader } from '@/components/albums/PhotoUploader';
import { CampScreen } from '@/components/camps/CampScreen';
import { Loaded } from '@/components/ui/Loaded';
import { contentQuery, usePhotos } from '@/hooks/campContent';
import { useEditor } from '@/hooks/useEditor';
import { useListItem } from '@/hooks/useListItem';
import type { ScreenProps } from '@/types/navigation';

export function AlbumScreen({ route }: ScreenProps<'Album'>): ReactNode {
  const { t } = useTranslation();
  const { campId, id } = route.params;
  const navigation = useNavigation();
  const album = useListItem(contentQuery('albums', campId), id).data;
  const photos = usePhotos(campId, id);
  const editor = useEditor(album && [album]);
  return (
    <CampScreen
      campId={campId}
      title={album?.title ?? t('albums.title')}
      organizerCommand={
        album && { icon: 'create-outline', label: t('albums.edit'), onPress: () => editor.edit(album) }
      }
    >
      {({ role }) => (
        <>
          {role === 'organizer' && <PhotoUploader albumId={id} />}
          <Loaded from={photos}>
            {(items) => <PhotoGrid photos={items} canDelete={role === 'organizer'} />}
          </Loaded>
          {editor.props && <AlbumEditor {...editor.props} campId={campId} onDeleted={navigation.goBack} />}
        </>
      )}
    </CampScreen>
  );
}
