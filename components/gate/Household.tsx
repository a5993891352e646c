import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { personOf } from '@/hooks/describeAttempt';
import { type LiveHousehold, useHousehold } from '@/hooks/gate';
import type { Desk } from '@/hooks/useScanDesk';
import type { Attempt } from '@/stores/scanDesk';
import type { HouseholdMember, ScanChoices } from '@/types/gate';
import { hasPassed, isAlong, mayPass, passingTogether } from '@/utils/gateModes';
import { HouseholdRow } from './HouseholdRow';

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
}

function Members({ desk, scan, members, readAt }: Props & LiveHousehold): ReactNode {
  const { t } = useTranslation();
  const { station } = scan;
  // "All are here" stands under exactly those whom it means. The order is then kept, so that no row moves.
  const [firstIds] = useState(() =>
    members.filter((member) => isAlong(station.kind, member)).map(({ id }) => id),
  );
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
    (member) => firstIds.includes(member.id) && (attemptFor(member)?.outcome.result ?? 'failed') === 'failed',
  );
  const leavingTitle = choices?.collectedBy
    ? t('scanner.leavesWith', { name: choices.collectedBy })
    : t('scanner.householdLeaving');

  const rowOf = (member: HouseholdMember): ReactNode => (
    <HouseholdRow
      key={member.id}
      desk={desk}
      kind={station.kind}
      member={member}
      attempt={attemptFor(member)}
      onPass={() => pass(member)}
    />
  );

  return (
    <View className="gap-1">
      <Text variant="label" tone="secondary">
        {isLeaving ? leavingTitle : t('scanner.household')}
      </Text>
      {members.filter(({ id }) => firstIds.includes(id)).map(rowOf)}
      {together.length > 1 && (
        <Button
          kind={isLeaving ? 'filled' : 'success'}
          icon="people"
          label={t(isLeaving ? 'scanner.allLeave' : 'scanner.allPresent', { total: together.length })}
          onPress={() => together.forEach(pass)}
        />
      )}
      {members.filter(({ id }) => !firstIds.includes(id)).map(rowOf)}
    </View>
  );
}

/** The rest of the family. Nobody here goes in or out until the volunteer says that they are present. */
export function Household({ desk, scan, personId }: Props & { personId: string }): ReactNode {
  const household = useHousehold(scan, personId);
  return household.members.length > 0 && <Members desk={desk} scan={scan} {...household} />;
}
