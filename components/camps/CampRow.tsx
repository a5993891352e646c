import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Portrait } from '@/components/ui/Portrait';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import { formatDays } from '@/utils/campTime';
import { CampTags } from './CampTags';

export function CampRow({ camp }: { camp: Camp }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Portrait name={camp.title} />}
      title={camp.title}
      detail={`${formatDays(camp, useLanguage())}\n${camp.place}`}
      tags={<CampTags camp={camp} />}
      onPress={() => navigation.navigate('Camp', { campId: camp.id })}
    />
  );
}
