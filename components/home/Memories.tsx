import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlbumCard } from '@/components/albums/AlbumCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { RowList } from '@/components/ui/Scroller';
import { SectionTitle } from '@/components/ui/Text';
import { useMemories } from '@/hooks/campContent';

export function Memories(): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <SectionTitle>{t('home.memories')}</SectionTitle>
      <Loaded from={useMemories()}>
        {(albums) =>
          albums.length === 0 ? (
            <EmptyState icon="images-outline" text={t('home.noMemories')} />
          ) : (
            <RowList
              horizontal
              data={albums}
              contentContainerClassName="gap-3 px-4"
              renderItem={({ item }) => (
                <View className="w-60">
                  <AlbumCard album={item} isMemory />
                </View>
              )}
            />
          )
        }
      </Loaded>
    </View>
  );
}
