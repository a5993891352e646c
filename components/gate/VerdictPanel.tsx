import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AfterPaint } from '@/components/ui/AfterPaint';
import { Button } from '@/components/ui/Button';
import { FailureNote, Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import type { AttemptWords } from '@/hooks/describeAttempt';
import type { Desk } from '@/hooks/useScanDesk';
import { useUndoScan } from '@/hooks/useUndoScan';
import type { Attempt } from '@/stores/scanDesk';
import { clockInZone } from '@/utils/campTime';
import { Collectors } from './Collectors';
import { Household } from './Household';
import { ChangeOfPlan } from './Leaving';
import { EarlierVerdict, VerdictBanner } from './VerdictBanner';

interface Props {
  desk: Desk;
  attempt: Attempt;
  onClose(): void;
  onCorrect?(typed: string): void;
}

function mistypedText({ presented, outcome }: Attempt): string | undefined {
  if (presented.type === 'number')
    return ['unknown_number', 'mistyped_number'].includes(outcome.result) ? presented.text : undefined;
  const isUnknown =
    outcome.result === 'invalid' && ['not_a_ticket', 'unknown_ticket'].includes(outcome.reason);
  return presented.type === 'code' && presented.method === 'typed' && isUnknown ? presented.text : undefined;
}

/** Whose household belongs under this verdict, if anyone's. */
function householdOf({ outcome, station }: Attempt): string | undefined {
  if ('household' in outcome) return outcome.household.length > 0 ? outcome.id : undefined;
  return outcome.result === 'passed' && station.kind !== 'boarding' ? outcome.person.id : undefined;
}

function NextSteps({ desk, attempt, words, onCorrect }: Props & { words: AttemptWords }): ReactNode {
  const { t } = useTranslation();
  const { outcome, station, isUndone } = attempt;
  const reason = outcome.result === 'invalid' && outcome.reason;
  const personId = householdOf(attempt);
  const mistyped = mistypedText(attempt);
  const undo = useUndoScan(desk, attempt);
  return (
    <View className="gap-2 px-4 py-2.5">
      {outcome.result === 'failed' && (
        <Button icon="refresh" label={t('common.retry')} onPress={() => desk.retry(attempt)} />
      )}
      {words.advice !== undefined && <Text variant="label">{words.advice}</Text>}
      {words.note ? <Note tone="warning" icon="document-text-outline" text={words.note} /> : null}
      {mistyped !== undefined && onCorrect && (
        <Button
          kind="soft"
          icon="create-outline"
          label={t('scanner.correct')}
          onPress={() => onCorrect(mistyped)}
        />
      )}
      {outcome.result === 'found' && (
        <Button
          kind={station.kind === 'checkout' ? 'filled' : 'success'}
          icon={station.kind === 'checkout' ? 'exit-outline' : 'checkmark'}
          label={t(`scanner.${station.kind}.admit`, { name: words.name })}
          onPress={() => desk.answer(attempt)}
        />
      )}
      {reason === 'pending' && station.kind === 'checkin' && station.staff === 'organizer' && (
        <Button
          kind="soft"
          icon="lock-open-outline"
          label={t('scanner.letIn')}
          onPress={() => desk.answer(attempt, { anyway: true })}
        />
      )}
      {outcome.result === 'invalid' && reason === 'needs_adult' && (
        <Collectors desk={desk} attempt={attempt} verdict={outcome} />
      )}
      {outcome.result === 'ok' && 'returning' in outcome && !isUndone && (
        <ChangeOfPlan desk={desk} scanId={attempt.id} returning={outcome.returning} />
      )}
      {personId !== undefined && <Household desk={desk} scan={attempt} personId={personId} />}
      {undo && <FailureNote error={undo.error} />}
      {undo && (
        <Button
          kind="soft"
          icon="arrow-undo-outline"
          label={t('scanner.undo', { name: words.name })}
          isBusy={undo.isBusy}
          onPress={undo.run}
        />
      )}
    </View>
  );
}

export function VerdictPanel(props: Props): ReactNode {
  const { desk, attempt, onClose } = props;
  const words = desk.describe(attempt);
  return (
    <View className="bg-surface">
      {desk.isReopened ? (
        <EarlierVerdict
          words={words}
          time={clockInZone(attempt.at, attempt.station.timeZone)}
          onClose={onClose}
        />
      ) : (
        <VerdictBanner words={words} onClose={onClose} />
      )}
      {attempt.outcome.result !== 'waiting' && (
        <AfterPaint>
          <NextSteps {...props} words={words} />
        </AfterPaint>
      )}
    </View>
  );
}
