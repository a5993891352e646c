import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { FailureNote } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { describeNote, describePerson } from '@/hooks/describeAttempt';
import type { Desk } from '@/hooks/useScanDesk';
import { useUndoScan } from '@/hooks/useUndoScan';
import type { Attempt } from '@/stores/scanDesk';
import { colors } from '@/theme/tokens';
import type { GateKind, HouseholdMember } from '@/types/gate';
import { mayPass } from '@/utils/gateModes';
import { PersonState } from './PersonState';
import { SIGNAL_STYLES } from './signalStyles';

interface Props {
  desk: Desk;
  kind: GateKind;
  member: HouseholdMember;
  /** What this scanner last tried for them, while that is still news. */
  attempt: Attempt | undefined;
  onPass(): void;
}

export function HouseholdRow({ desk, kind, member, attempt, onPass }: Props): ReactNode {
  const { t } = useTranslation();
  const { personName } = member;
  const undo = useUndoScan(desk, attempt);
  const words = attempt && desk.describe(attempt);
  const note = describeNote(t, member);
  const result = attempt?.outcome.result;
  const label = t(
    result === 'invalid' ? 'common.open' : kind === 'checkout' ? 'scanner.leavesToo' : 'scanner.present',
  );
  const isAsExpected =
    mayPass(kind, member) &&
    !member.didNotBoard &&
    member.presence === (kind === 'checkout' ? 'onSite' : 'expected');
  return (
    <>
      <View className="min-h-14 flex-row items-center gap-2">
        <View className="flex-1 items-start">
          <Text variant="strong">
            {personName}
            <Text
              variant="small"
              tone="secondary"
            >{`  ${describePerson(t, member).replaceAll(' ', '\u00a0')}`}</Text>
          </Text>
          {note !== undefined && (
            <Text variant="label" tone="warning">
              {note}
            </Text>
          )}
          {words && <Pill tone={SIGNAL_STYLES[words.signal].tone} label={words.headline} />}
          {!words && !isAsExpected && <PersonState person={member} />}
        </View>
        {attempt && result === 'invalid' && (
          <Button
            kind="soft"
            label={label}
            spokenLabel={`${personName}, ${label}`}
            onPress={() => desk.show(attempt.id)}
          />
        )}
        {(result === 'failed' || (!result && mayPass(kind, member))) && (
          <Button kind="soft" label={label} spokenLabel={`${personName}, ${label}`} onPress={onPass} />
        )}
        {undo && (
          <IconButton
            icon="arrow-undo-outline"
            label={t('scanner.undo', { name: personName })}
            color={colors.action}
            disabled={undo.isBusy}
            onPress={undo.run}
          />
        )}
      </View>
      {undo && <FailureNote error={undo.error} />}
    </>
  );
}
