import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadAudio } from '@/api/programme';
import { SongEditor } from '@/components/songs/SongEditor';
import { SongPlayer } from '@/components/songs/SongPlayer';
import { SongView } from '@/components/songs/SongView';
import { ActionRow } from '@/components/ui/ActionRow';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { pickFile } from '@/device/pickers';
import { contentQuery } from '@/hooks/campContent';
import { useCamp } from '@/hooks/camps';
import { useEditor } from '@/hooks/useEditor';
import { useListItem } from '@/hooks/useListItem';
import { useSession } from '@/stores/session';
import type { ScreenProps } from '@/types/navigation';

async function chooseAudio(songId: string): Promise<void> {
  const file = await pickFile('audio/*');
  if (file) await uploadAudio(songId, file);
}

export function SongScreen({ route }: ScreenProps<'Song'>): ReactNode {
  const { t } = useTranslation();
  const { campId, id } = route.params;
  const navigation = useNavigation();
  const song = useListItem(contentQuery('songs', campId), id);
  const editor = useEditor(song.data && [song.data]);
  const isOrganizer = useCamp(campId).data?.role === 'organizer';
  const canEdit = useSession(({ user }) => (song.data?.campId === null ? user?.canCreateCamps : isOrganizer));
  return (
    <Screen
      title={song.data?.title ?? t('songs.title')}
      subtitle={song.data && t('tickets.number', { number: song.data.number })}
      command={
        canEdit && {
          icon: 'create-outline',
          label: t('songs.edit'),
          onPress: () => song.data && editor.edit(song.data),
        }
      }
    >
      <Loaded from={song}>
        {(loaded) => (
          <>
            <SongView song={loaded} />
            {loaded.audioUrl !== null && (
              <SongPlayer key={loaded.audioUrl} audio={{ id, audioUrl: loaded.audioUrl }} />
            )}
            {canEdit && (
              <ActionRow
                icon="cloud-upload-outline"
                label={t('songs.uploadAudio')}
                perform={() => chooseAudio(id)}
                refresh={['songs']}
              />
            )}
          </>
        )}
      </Loaded>
      {editor.props && <SongEditor {...editor.props} campId={campId} onDeleted={navigation.goBack} />}
    </Screen>
  );
}
