import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { FailureNote } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { describeNote, describePerson, personOf } from '@/hooks/describeAttempt';
import { useHousehold } from '@/hooks/gate';
import type { Desk } from '@/hooks/useScanDesk';
import { useUndoScan } from '@/hooks/useUndoScan';
import type { Attempt } from '@/stores/scanDesk';
import { colors } from '@/theme/tokens';
import type { HouseholdMember, ScanChoices } from '@/types/gate';
import { hasPassed, mayPass, passingTogether } from '@/utils/gateModes';
import { PersonState } from './PersonState';
import { SIGNAL_STYLES } from './signalStyles';

interface RowProps {
  desk: Desk;
  scan: Attempt;
  member: HouseholdMember;
  /** What this scanner last tried for them, while that is still news. */
  attempt: Attempt | undefined;
  onPass(): void;
}

function MemberRow({ desk, scan, member, attempt, onPass }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { kind } = scan.station;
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
            <Text variant="small" tone="secondary">{`  ${describePerson(t, member)}`}</Text>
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

function agreesWith(member: HouseholdMember, { outcome: { result }, station: { kind } }: Attempt): boolean {
  if (result === 'ok' || result === 'already') return hasPassed(kind, member);
  return result === 'waiting' || mayPass(kind, member);
}

/** The others leave as this person just did: with the same adult, and for as long. */
function leavingAlike({ outcome, isUndone, choices }: Attempt): ScanChoices {
  if (outcome.result !== 'ok' || !('returning' in outcome) || isUndone)
    return { returning: choices?.returning };
  const adult = outcome.isChild ? outcome.leftWith : outcome.personName;
  return { returning: outcome.returning, collectedBy: adult ?? undefined };
}

interface Props {
  desk: Desk;
  scan: Attempt;
  personId: string;
}

/** The rest of the family. Nobody here goes in or out until the volunteer says that they are present. */
export function Household({ desk, scan, personId }: Props): ReactNode {
  const { t } = useTranslation();
  const { station } = scan;
  const { members, readAt } = useHousehold(scan, personId);
  const isLeaving = station.kind === 'checkout';
  const choices = isLeaving ? leavingAlike(scan) : undefined;
  const pass = (member: HouseholdMember): void =>
    desk.admit(member, {
      station,
      parentId: scan.id,
      // With no adult named, even an organizer is stopped and shown the note.
      choices: member.organizerOnly ? { returning: choices?.returning } : choices,
    });

  function attemptFor(member: HouseholdMember): Attempt | undefined {
    const attempt = desk.attempts.find((one) => one.parentId === scan.id && personOf(one)?.id === member.id);
    if (!attempt || attempt.isUndone) return undefined;
    return attempt.at >= readAt || agreesWith(member, attempt) ? attempt : undefined;
  }

  const together = passingTogether(station.kind, members).filter(
    (member) => (attemptFor(member)?.outcome.result ?? 'failed') === 'failed',
  );
  const leavingTitle = choices?.collectedBy
    ? t('scanner.leavesWith', { name: choices.collectedBy })
    : t('scanner.householdLeaving');

  if (members.length === 0) return null;
  return (
    <View className="gap-1">
      <Text variant="label" tone="secondary">
        {isLeaving ? leavingTitle : t('scanner.household')}
      </Text>
      {members.map((member) => (
        <MemberRow
          key={member.id}
          desk={desk}
          scan={scan}
          member={member}
          attempt={attemptFor(member)}
          onPass={() => pass(member)}
        />
      ))}
      {together.length > 1 && (
        <Button
          kind={isLeaving ? 'filled' : 'success'}
          icon="people"
          label={t(isLeaving ? 'scanner.allLeave' : 'scanner.allPresent', { total: together.length })}
          onPress={() => together.forEach(pass)}
        />
      )}
    </View>
  );
}
