import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlbumCard } from '@/components/albums/AlbumCard';
import { AlbumEditor } from '@/components/albums/AlbumEditor';
import { CampScreen } from '@/components/camps/CampScreen';
import type { Command } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { RowList } from '@/components/ui/Scroller';
import { useContent } from '@/hooks/campContent';
import { useCamp } from '@/hooks/camps';
import { useEditor } from '@/hooks/useEditor';
import type { ScreenProps } from '@/types/navigation';

export function AlbumsScreen({ route }: ScreenProps<'Albums'>): ReactNode {
  const { t } = useTranslation();
  const { campId } = route.params;
  const albums = useContent('albums', campId);
  const editor = useEditor(albums.data);
  const isPast = useCamp(campId).data?.status === 'past';
  const add: Command = { icon: 'add', label: t('albums.add'), onPress: editor.create };
  return (
    <CampScreen
      campId={campId}
      onlyFor={isPast ? undefined : 'members'}
      title={t('albums.title')}
      organizerCommand={add}
    >
      {({ role }) => (
        <>
          <Loaded from={albums}>
            {(items) => (
              <RowList
                data={items}
                numColumns={2}
                contentContainerClassName="p-2"
                ListEmptyComponent={
                  <EmptyState
                    icon="images-outline"
                    text={t('albums.empty')}
                    command={role === 'organizer' && add}
                  />
                }
                renderItem={({ item }) => (
                  <View className="w-1/2 p-2">
                    <AlbumCard album={item} />
                  </View>
                )}
              />
            )}
          </Loaded>
          {editor.props && <AlbumEditor {...editor.props} campId={campId} />}
        </>
      )}
    </CampScreen>
  );
}
