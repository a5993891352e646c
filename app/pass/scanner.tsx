import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GateScanner } from '@/components/gate/GateScanner';
import { WithinDates } from '@/components/gate/WithinDates';
import { OwnPassSheet } from '@/components/passes/OwnPassSheet';
import { Screen } from '@/components/ui/Screen';
import { usePassHome } from '@/hooks/passes';
import { closeGatePass } from '@/stores/gatePass';
import type { OwnPass } from '@/types/passes';
import { joinDetails } from '@/utils/joinDetails';

export function PassScannerScreen({ stored }: { stored: OwnPass }): ReactNode {
  const { t } = useTranslation();
  const home = usePassHome(stored);
  const pass = home ?? stored;
  const [isShowingPass, setShowingPass] = useState(false);
  return (
    <Screen
      title={pass.camp.title}
      subtitle={joinDetails(pass.group ?? t('pass.title'), pass.name)}
      command={{ icon: 'id-card-outline', label: t('pass.mine'), onPress: () => setShowingPass(true) }}
      onBack={closeGatePass}
    >
      <WithinDates camp={pass.camp} staff="pass" onLeave={closeGatePass}>
        <GateScanner
          camp={pass.camp}
          staff="pass"
          counts={home?.counts}
          rollCalls={home?.rollCalls}
          rides={home?.rides}
          seesNames={pass.group !== null}
        />
      </WithinDates>
      {isShowingPass && <OwnPassSheet pass={pass} onClose={() => setShowingPass(false)} />}
    </Screen>
  );
}
