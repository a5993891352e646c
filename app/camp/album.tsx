import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlbumEditor } from '@/components/albums/AlbumEditor';
import { PhotoGrid } from '@/components/albums/PhotoGrid';
import { CampScreen } from '@/components/camps/CampScreen';
import { Bar } from '@/components/ui/Bar';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Note } from '@/components/ui/Note';
import { Scroller } from '@/components/ui/Scroller';
import { contentQuery, usePhotos } from '@/hooks/campContent';
import { useEditor } from '@/hooks/useEditor';
import { useFailureText } from '@/hooks/useFailureText';
import { useListItem } from '@/hooks/useListItem';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import type { ScreenProps } from '@/types/navigation';
import type { Album } from '@/types/programme';
import { joinDetails } from '@/utils/joinDetails';

function Uploader({ albumId }: { albumId: string }): ReactNode {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const { choose, progress, failures } = usePhotoUpload(albumId);
  const label = progress
    ? t('albums.uploading', { sent: Math.floor(progress.sent), total: progress.total })
    : t('albums.upload');
  return (
    <View className="mb-0.5 bg-surface">
      <MenuRow
        icon="cloud-upload-outline"
        label={label}
        detail={t('albums.audience')}
        isBusy={Boolean(progress)}
        onPress={choose}
      />
      {progress && <Bar share={progress.sent / progress.total} />}
      {failures.length > 0 && (
        <Scroller className="max-h-40" contentContainerClassName="px-4 pb-3">
          <Note
            tone="danger"
            text={failures.map(({ name, error }) => joinDetails(name, failureText(error))).join('\n')}
          />
        </Scroller>
      )}
    </View>
  );
}

export function AlbumScreen({ route }: ScreenProps<'Album'>): ReactNode {
  const { t } = useTranslation();
  const { campId, id } = route.params;
  const navigation = useNavigation();
  const album = useListItem(contentQuery('albums', campId), id).data;
  const photos = usePhotos(campId, id);
  const editor = useEditor<Album>();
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
          {role === 'organizer' && <Uploader albumId={id} />}
          <Loaded from={photos}>
            {(items) => <PhotoGrid photos={items} canDelete={role === 'organizer'} />}
          </Loaded>
          {editor.props && <AlbumEditor {...editor.props} campId={campId} onDeleted={navigation.goBack} />}
        </>
      )}
    </CampScreen>
  );
}
