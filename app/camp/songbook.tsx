import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { languageName } from '@/components/account/LanguagePicker';
import { CampScreen } from '@/components/camps/CampScreen';
import { SongEditor } from '@/components/songs/SongEditor';
import type { Command } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBox } from '@/components/ui/Input';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { RowList } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { useContent } from '@/hooks/campContent';
import { useEditor } from '@/hooks/useEditor';
import { useDownloads } from '@/stores/downloads';
import type { ScreenProps } from '@/types/navigation';
import type { Song } from '@/types/programme';
import { joinDetails } from '@/utils/joinDetails';
import { searchSongs } from '@/utils/songSearch';

function SongRow({ song, campId }: { song: Song; campId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDownloaded = useDownloads(({ songs }) => songs[song.id]?.audioUrl === song.audioUrl);
  const number = (
    <View className="h-11 min-w-11 items-center justify-center rounded-full bg-tint px-1">
      <Text variant="label" tone="action">
        {song.number}
      </Text>
    </View>
  );
  return (
    <ListRow
      leading={number}
      title={song.title}
      detail={joinDetails(
        languageName(song.language),
        song.audioUrl && t(isDownloaded ? 'songs.downloaded' : 'songs.audio'),
      )}
      onPress={() => navigation.navigate('Song', { campId, id: song.id })}
    />
  );
}

export function SongbookScreen({ route }: ScreenProps<'Songbook'>): ReactNode {
  const { t } = useTranslation();
  const { campId } = route.params;
  const songs = useContent('songs', campId);
  const editor = useEditor<Song>();
  const [search, setSearch] = useState('');
  const query = useDeferredValue(search);
  const matches = useMemo(() => searchSongs(songs.data ?? [], query), [songs.data, query]);
  const add: Command = { icon: 'add', label: t('songs.add'), onPress: editor.create };
  return (
    <CampScreen campId={campId} title={t('songs.title')} organizerCommand={add}>
      {({ role }) => (
        <>
          <View className="border-b border-line bg-surface px-4 py-3">
            <SearchBox label={t('songs.search')} value={search} onChange={setSearch} />
          </View>
          <Loaded from={songs}>
            {() => (
              <RowList
                data={matches}
                renderItem={({ item }) => <SongRow song={item} campId={campId} />}
                ListEmptyComponent={
                  <EmptyState
                    icon="musical-notes-outline"
                    text={t(query ? 'songs.noMatch' : 'songs.empty')}
                    command={role === 'organizer' && add}
                  />
                }
              />
            )}
          </Loaded>
          {editor.props && <SongEditor {...editor.props} campId={campId} />}
        </>
      )}
    </CampScreen>
  );
}
