import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { giveUpGatePass } from '@/api/passes';
import { LanguagePicker } from '@/components/account/LanguagePicker';
import { ActionRow } from '@/components/ui/ActionRow';
import { Fact } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { useCameraCover } from '@/hooks/useCameraReadings';
import { dropGatePass } from '@/stores/gatePass';
import { useLanguage } from '@/stores/preferences';
import type { OwnPass } from '@/types/passes';
import { formatMoment } from '@/utils/campTime';

async function giveUp(): Promise<void> {
  // With no server the token is still erased here, and it is stored nowhere else.
  giveUpGatePass().catch(() => undefined);
  await dropGatePass();
}

export function OwnPassSheet({ pass, onClose }: { pass: OwnPass; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  useCameraCover();
  return (
    <Sheet title={t('pass.mine')} onClose={onClose}>
      <View className="gap-3 px-4 pb-3">
        <Fact icon="person-outline" text={pass.name} />
        <Fact icon="people-outline" text={pass.group} />
        <Fact
          icon="time-outline"
          text={t('pass.until', { when: formatMoment(pass.expiresAt, pass.camp.timeZone, language) })}
        />
        <LanguagePicker />
      </View>
      <ActionRow
        destructive
        icon="log-out-outline"
        label={t('pass.giveUp')}
        question={t('pass.giveUpQuestion')}
        perform={giveUp}
      />
    </Sheet>
  );
}
