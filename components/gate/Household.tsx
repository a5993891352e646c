import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STATUS_TONES } from '@/components/tickets/TicketCard';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { describePerson } from '@/hooks/describeAttempt';
import type { Desk } from '@/hooks/useScanDesk';
import { type Attempt, personSubject } from '@/stores/scanDesk';
import type { HouseholdMember } from '@/types/gate';
import { SIGNAL_STYLES } from './signalStyles';

interface Props {
  desk: Desk;
  scanId: string;
  members: HouseholdMember[];
}

/** The rest of the family. Nobody here is checked in until the volunteer says that they are present. */
export function Household({ desk, scanId, members }: Props): ReactNode {
  const { t } = useTranslation();
  const attemptFor = ({ id }: HouseholdMember): Attempt | undefined =>
    desk.attempts.find(({ parentId, subject }) => parentId === scanId && subject === personSubject(id));
  const awaited = members.filter(
    (member) =>
      member.status === 'confirmed' && (attemptFor(member)?.outcome.result ?? 'failed') === 'failed',
  );

  return (
    <View className="gap-1">
      <Text variant="label" tone="secondary">
        {t('scanner.household')}
      </Text>
      {members.map((member) => {
        const attempt = attemptFor(member);
        const words = attempt && desk.describe(attempt);
        return (
          <View key={member.id} className="min-h-12 flex-row items-center gap-2">
            <View className="flex-1 items-start">
              <Text variant="strong">
                {member.personName}
                <Text variant="small" tone="secondary">{`  ${describePerson(t, member)}`}</Text>
              </Text>
              {member.notes !== '' && (
                <Text variant="label" tone="warning">
                  {member.notes}
                </Text>
              )}
              {words && <Pill tone={SIGNAL_STYLES[words.signal ?? 'none'].tone} label={words.headline} />}
              {member.status !== 'confirmed' && (
                <Pill tone={STATUS_TONES[member.status]} label={t(`roster.statuses.${member.status}`)} />
              )}
            </View>
            {awaited.includes(member) && (
              <Button
                kind="soft"
                label={t('scanner.present')}
                spokenLabel={`${member.personName}, ${t('scanner.present')}`}
                onPress={() => desk.admit(member, scanId)}
              />
            )}
          </View>
        );
      })}
      {awaited.length > 1 && (
        <Button
          kind="success"
          icon="people"
          label={t('scanner.allPresent', { total: awaited.length })}
          onPress={() => awaited.forEach((member) => desk.admit(member, scanId))}
        />
      )}
    </View>
  );
}
