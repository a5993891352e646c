import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowList } from '@/components/ui/Scroller';
import { SectionTitle, Text } from '@/components/ui/Text';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import { formatDays } from '@/utils/campTime';
import { groupBy } from '@/utils/groupBy';
import { joinDetails } from '@/utils/joinDetails';
import { foldText } from '@/utils/searchText';

function PastCamp({ camp }: { camp: Camp }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { campId: camp.id };
  return (
    <View className="border-b border-line bg-surface px-4 py-3">
      <Text variant="strong">{camp.title}</Text>
      <Text variant="small" tone="secondary">
        {joinDetails(formatDays(camp, useLanguage()), camp.place)}
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          kind="soft"
          icon="images-outline"
          label={t('camps.gallery')}
          onPress={() => navigation.navigate('Albums', params)}
        />
        <Button
          kind="soft"
          icon="information-circle-outline"
          label={t('camps.details')}
          onPress={() => navigation.navigate('Camp', params)}
        />
      </View>
    </View>
  );
}

export function PastCamps({ camps, empty }: { camps: Camp[]; empty: ReactElement }): ReactNode {
  const groups = [...groupBy(camps, ({ organizerName }) => foldText(organizerName))].map(([id, held]) => ({
    id,
    held,
  }));
  return (
    <RowList
      data={groups}
      ListEmptyComponent={empty}
      renderItem={({ item: { held } }) => (
        <>
          <SectionTitle>{held[0]?.organizerName ?? ''}</SectionTitle>
          {held.map((camp) => (
            <PastCamp key={camp.id} camp={camp} />
          ))}
        </>
      )}
    />
  );
}
