import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { type DeskSheet, RosterDesk } from '@/components/roster/RosterDesk';
import type { ScreenProps } from '@/types/navigation';

export function RosterScreen({ route }: ScreenProps<'Roster'>): ReactNode {
  const { t } = useTranslation();
  const [sheet, open] = useState<DeskSheet>();
  return (
    <CampScreen
      isWide
      campId={route.params.campId}
      onlyFor="organizers"
      title={t('roster.title')}
      organizerCommand={{
        icon: 'ellipsis-horizontal',
        label: t('roster.tools'),
        onPress: () => open({ kind: 'tools' }),
      }}
    >
      {(camp) => <RosterDesk key={camp.id} camp={camp} sheet={sheet} open={open} />}
    </CampScreen>
  );
}
