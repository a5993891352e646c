import { memo, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { askVerdict, undoScan } from '@/api/gate';
import { IconButton } from '@/components/ui/Button';
import { CallRow } from '@/components/ui/CallRow';
import { CheckRow } from '@/components/ui/CheckRow';
import { FailureNote, Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { describePerson, reasonKey } from '@/hooks/describeAttempt';
import { useAction } from '@/hooks/useAction';
import { colors } from '@/theme/tokens';
import type { InvalidReason } from '@/types/gate';
import type { CountedPerson } from '@/types/rollCalls';
import type { Station } from '@/types/scanner';
import { clockInZone } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';

interface Props {
  person: CountedPerson;
  station: Station;
  hasEnded: boolean;
  onTick(id: string): void;
}

/** A tap marks the person as seen, and another takes that back. */
export const CountedRow = memo(function CountedRow({ person, station, hasEnded, onTick }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, personName, age, seenAt, contacts = [] } = person;
  const [isCalling, setCalling] = useState(false);
  const [refusal, setRefusal] = useState<InvalidReason>();
  // A ticked row loses its phone but keeps its height, or the next name would move as it is tapped.
  const height = useRef(0);
  const [minHeight, setMinHeight] = useState(0);
  const { run, isBusy, error } = useAction(
    async (isSeen: boolean, attemptId) => {
      onTick(id);
      setMinHeight(height.current);
      if (!isSeen) return void (await undoScan(station, id, attemptId));
      const verdict = await askVerdict(station, { type: 'person', person }, { attemptId });
      setRefusal(verdict.result === 'invalid' ? verdict.reason : undefined);
    },
    { refresh: ['rollCalls'] },
  );
  const [contact] = contacts;
  const detail = seenAt
    ? joinDetails(
        describePerson(t, { age }),
        t('rollCall.seenAt', { time: clockInZone(seenAt, station.timeZone) }),
      )
    : joinDetails(
        describePerson(t, contact ? { age } : person),
        contact && `${contact.name}\n${contact.phone}`,
      );

  return (
    <View
      className="justify-center gap-2 border-b border-line bg-surface px-4 py-2"
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <CheckRow
            label={personName || t('common.deletedPerson')}
            detail={detail}
            value={seenAt !== null}
            disabled={hasEnded}
            onChange={run}
          />
        </View>
        {isBusy && <ActivityIndicator size={20} aria-label={t('common.loading')} />}
        {contact && !isBusy && (
          <IconButton
            icon="call-outline"
            label={t('rollCall.phoneFor', { name: personName })}
            color={colors.action}
            ground={colors.tint}
            onPress={() => setCalling(true)}
          />
        )}
      </View>
      <FailureNote error={error} />
      {refusal && <Note tone="danger" text={t(`${reasonKey('rollCall', refusal)}.why`)} />}
      {isCalling && (
        <Sheet title={t('rollCall.phoneFor', { name: personName })} onClose={() => setCalling(false)}>
          {contacts.map(({ name, phone }) => (
            <CallRow key={phone} name={name} phone={phone} />
          ))}
        </Sheet>
      )}
    </View>
  );
});
