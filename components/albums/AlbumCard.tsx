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

export function AlbumCard({ album, namesCamp }: { album: Album; namesCamp?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Album', { campId: album.campId, id: album.id })}>
      <View
        aria-hidden
        className="mb-1.5 aspect-square items-center justify-center overflow-hidden rounded-xl bg-line"
      >
        <Icon name="images-outline" size={44} color={colors.faint} />
        {album.coverUrl !== null && <Picture path={album.coverUrl} />}
      </View>
      <Text variant="strong">{album.title}</Text>
      <Text variant="small" tone="secondary">
        {namesCamp ? album.campTitle : t('albums.photoCount', { count: album.photoCount })}
      </Text>
    </Touchable>
  );
}
