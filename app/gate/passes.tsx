import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { PairingCode } from '@/components/passes/PairingCode';
import { PassRow } from '@/components/passes/PassRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { RowList } from '@/components/ui/Scroller';
import { SectionTitle } from '@/components/ui/Text';
import { useGatePasses } from '@/hooks/passes';
import { useGroupCounts } from '@/hooks/roster';
import type { Camp } from '@/types/camps';
import type { ScreenProps } from '@/types/navigation';

function Passes({ camp }: { camp: Camp }): ReactNode {
  const { t } = useTranslation();
  const groups = useGroupCounts(camp.id).data?.flatMap(({ group }) => group || []) ?? [];
  return (
    <Loaded from={useGatePasses(camp.id)}>
      {(passes) => (
        <RowList
          data={passes}
          ListHeaderComponent={
            <>
              <PairingCode campId={camp.id} groups={groups} passes={passes} />
              {passes.length > 0 && <SectionTitle>{t('passes.holders')}</SectionTitle>}
            </>
          }
          ListEmptyComponent={<EmptyState icon="id-card-outline" text={t('passes.empty')} />}
          renderItem={({ item }) => <PassRow pass={item} timeZone={camp.timeZone} />}
        />
      )}
    </Loaded>
  );
}

export function GatePassesScreen({ route: { params } }: ScreenProps<'GatePasses'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CampScreen campId={params.campId} onlyFor="organizers" title={t('passes.title')}>
      {(camp) => <Passes camp={camp} />}
    </CampScreen>
  );
}
