import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/theme/tokens';
import type { Album } from '@/types/programme';
import { Picture } from './Picture';

/** As a memory, the card stands for its camp. */
export function AlbumCard({ album, isMemory }: { album: Album; isMemory?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, campId } = album;
  return (
    <Touchable
      onPress={() =>
        isMemory ? navigation.navigate('Camp', { campId }) : navigation.navigate('Album', { campId, id })
      }
    >
      <View
        aria-hidden
        className="mb-1.5 aspect-square items-center justify-center overflow-hidden rounded-xl bg-line"
      >
        <Icon name="images-outline" size={44} color={colors.faint} />
        {album.coverUrl !== null && <Picture path={album.coverUrl} />}
      </View>
      <Text variant="strong">{album.title}</Text>
      <Text variant="small" tone="secondary">
        {isMemory ? album.campTitle : t('albums.photoCount', { count: album.photoCount })}
      </Text>
    </Touchable>
  );
}
