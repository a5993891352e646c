import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RollCallList } from '@/components/rollCalls/RollCallList';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useRollCall } from '@/hooks/rollCalls';
import type { OwnPass } from '@/types/passes';

export function PassRollCallScreen({ pass: { camp, group }, id }: { pass: OwnPass; id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rollCall = useRollCall(camp.id, id);
  return (
    <Screen title={rollCall.data?.title ?? t('scanner.rollCall.mode')} subtitle={group ?? camp.title}>
      <Loaded from={rollCall}>
        {(details) => (
          <RollCallList rollCall={details} staff="pass" timeZone={camp.timeZone} onScan={navigation.goBack} />
        )}
      </Loaded>
    </Screen>
  );
}
