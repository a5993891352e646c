import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { revokeGatePass } from '@/api/passes';
import { ActionRow } from '@/components/ui/ActionRow';
import { ListRow } from '@/components/ui/ListRow';
import { Fact } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { Portrait } from '@/components/ui/Portrait';
import { Sheet } from '@/components/ui/Sheet';
import { useLanguage } from '@/stores/preferences';
import type { GatePass } from '@/types/passes';
import { formatMoment } from '@/utils/campTime';

export function PassRow({ pass, timeZone }: { pass: GatePass; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const { id, name, group, pairedAt, lastSeenAt, revokedAt } = pass;
  const when = (instant: string): { when: string } => ({ when: formatMoment(instant, timeZone, language) });
  const lastContact = t('passes.lastContact', when(lastSeenAt));
  const scans = t('passes.scans', { count: pass.scans });
  return (
    <>
      <ListRow
        leading={<Portrait name={name} />}
        title={name}
        detail={lastContact}
        tags={
          <>
            {revokedAt && <Pill tone="danger" label={t('passes.revoked')} />}
            <Pill label={scans} />
            {group !== null && <Pill tone="secondary" label={group} />}
          </>
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <View className="gap-3 px-4 pb-3">
            <Fact icon="people-outline" text={group} />
            <Fact icon="scan-outline" text={scans} />
            <Fact icon="link-outline" text={t('passes.pairedAt', when(pairedAt))} />
            <Fact icon="pulse-outline" text={lastContact} />
            <Fact icon="ban-outline" text={revokedAt && t('passes.revokedAt', when(revokedAt))} />
          </View>
          {!revokedAt && (
            <ActionRow
              destructive
              icon="ban-outline"
              label={t('passes.revoke')}
              question={t('passes.revokeQuestion', { name })}
              perform={() => revokeGatePass(id)}
              refresh={['passes']}
              onDone={() => setOpen(false)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
