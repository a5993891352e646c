import type { TFunction } from 'i18next';
import { failedWith } from '@/api/failure';
import type { Attempt } from '@/stores/scanDesk';
import type { Language } from '@/types/accounts';
import type { GateKind, GatePerson, InvalidReason, InvalidVerdict, Verdict } from '@/types/gate';
import type { Person, Station } from '@/types/scanner';
import type { TicketKind } from '@/types/tickets';
import { clockInZone, dayInZone, formatDay } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { formatTicketNumber, readCode } from '@/utils/ticketCode';
import { describeFailure } from './useFailureText';

export interface AttemptWords {
  /** `none` while there is nothing to rule on. */
  signal: 'green' | 'red' | 'amber' | 'none';
  headline: string;
  name?: string;
  detail?: string;
  note?: string;
  /** What to do next. */
  advice?: string;
}

type ReasonKey =
  `scanner.${TicketKind}.wrongKind` | `scanner.reasons.${Exclude<InvalidReason, 'wrong_ticket_kind'>}`;

export const reasonKey = (kind: GateKind, reason: InvalidReason): ReasonKey =>
  reason === 'wrong_ticket_kind'
    ? `scanner.${kind === 'boarding' ? kind : 'checkin'}.wrongKind`
    : `scanner.reasons.${reason}`;

export const describePerson = (
  t: TFunction,
  { age, householdName }: Pick<Person, 'age' | 'householdName'>,
): string =>
  joinDetails(
    typeof age === 'number' && t('common.age', { count: age }),
    householdName && t('roster.household', { name: householdName }),
  );

/** A gate pass learns only that there is one. */
export const describeNote = (t: TFunction, { notes, hasNote }: Partial<GatePerson>): string | undefined =>
  notes || (hasNote ? t('scanner.hasNote') : undefined);

/** Whom an attempt is about, once that is known. */
export function personOf({ outcome, presented }: Attempt): Person | undefined {
  if ('person' in outcome) return outcome.person;
  if ('id' in outcome && outcome.id) return { id: outcome.id, personName: outcome.personName ?? '' };
  return presented.type === 'person' ? presented.person : undefined;
}

type Passage = Exclude<Verdict, InvalidVerdict>;

function passedAt(verdict: Passage): string {
  if ('seenAt' in verdict) return verdict.seenAt;
  if ('boardedAt' in verdict) return verdict.boardedAt;
  return 'returning' in verdict ? verdict.leftAt : (verdict.returnedAt ?? verdict.checkedInAt);
}

function alreadyWords(t: TFunction, language: Language, attempt: Attempt, at: string): AttemptWords {
  const { kind, timeZone } = attempt.station;
  const [day, time] = [dayInZone(at, timeZone), clockInZone(at, timeZone)];
  return {
    signal: 'red',
    headline:
      day === dayInZone(attempt.at, timeZone)
        ? t(`scanner.${kind}.already`, { time })
        : t(`scanner.${kind}.alreadyOn`, { time, day: formatDay(day, language, 'weekday') }),
    advice: t(`scanner.${kind}.alreadyAdvice`),
  };
}

const describeEscort = (t: TFunction, verdict: Passage): string | false | null =>
  'leftWith' in verdict && verdict.leftWith && t('scanner.with', { name: verdict.leftWith });

function greenWords(t: TFunction, kind: GateKind, verdict: Passage): AttemptWords {
  const isBack = 'returnedAt' in verdict && verdict.returnedAt;
  const isGone = 'returning' in verdict && !verdict.returning;
  return {
    signal: 'green',
    headline: t(isBack ? 'scanner.welcomeBack' : isGone ? 'scanner.goneHome' : `scanner.${kind}.ok`),
    detail: joinDetails(
      'age' in verdict && describePerson(t, verdict),
      describeEscort(t, verdict),
      'arrivalMissed' in verdict && verdict.arrivalMissed && t('scanner.arrivalMissed'),
    ),
    note: describeNote(t, verdict),
  };
}

function invalidWords(t: TFunction, { kind, staff }: Station, verdict: InvalidVerdict): AttemptWords {
  const { reason, presence, collectors, organizerOnly, notes } = verdict;
  const key = reasonKey(kind, organizerOnly ? 'organizer_only' : reason);
  const words: AttemptWords = {
    signal: 'red',
    headline: t(`${key}.why`),
    detail:
      verdict.campTitle ??
      verdict.holdReason ??
      (presence && t(`roster.statuses.${presence === 'expected' ? 'confirmed' : presence}`)),
    note: notes,
    advice: t(`${key}.next`),
  };
  if (reason === 'pending' && staff === 'organizer') return { ...words, advice: t('scanner.holdAdvice') };
  if (reason === 'wrong_ticket_kind' && staff === 'pass')
    return { ...words, advice: `${words.advice} ${t('scanner.orChangeMode')}` };
  if (reason !== 'needs_adult') return words;
  if (organizerOnly) return { ...words, advice: t('scanner.collect.yoursToRelease') };
  if (kind === 'checkout' && collectors?.length)
    return {
      ...words,
      signal: 'amber',
      headline: t('scanner.collect.who'),
      advice: t('scanner.collect.tap'),
    };
  return {
    ...words,
    headline: kind === 'boarding' ? t('scanner.collect.notThisDriver') : words.headline,
    advice: staff === 'organizer' ? t('scanner.collect.askFamily') : words.advice,
  };
}

function failureWords(t: TFunction, { presented, wasSent }: Attempt, error: unknown): AttemptWords {
  const reading = presented.type === 'code' ? readCode(presented.text) : undefined;
  const cause = wasSent ? 'noAnswer' : 'offline';
  const isSilence = failedWith(error, 'no_answer');
  return {
    signal: 'amber',
    headline: t(isSilence ? `scanner.${cause}` : 'scanner.notChecked'),
    // With no name yet, only this says whose scan it was.
    detail:
      reading?.type === 'code'
        ? t('tickets.number', { number: formatTicketNumber(reading.code.ticketId) })
        : undefined,
    advice: isSilence ? t(`scanner.${cause}Advice`) : describeFailure(t, error),
  };
}

function outcomeWords(t: TFunction, language: Language, attempt: Attempt): AttemptWords {
  const { outcome, station } = attempt;
  if (attempt.isUndone) return { signal: 'none', headline: t(`scanner.${station.kind}.undone`) };
  switch (outcome.result) {
    case 'waiting':
      return { signal: 'none', headline: t('scanner.checking') };
    case 'found':
      return {
        signal: 'none',
        headline: t('scanner.confirmName'),
        detail: describePerson(t, outcome.person),
      };
    case 'passed':
      return { ...alreadyWords(t, language, attempt, outcome.at), detail: describePerson(t, outcome.person) };
    case 'unknown_number':
    case 'mistyped_number':
      return {
        signal: 'red',
        headline: t(`scanner.${outcome.result}.why`),
        advice: t(`scanner.${outcome.result}.next`),
      };
    case 'failed':
      return failureWords(t, attempt, outcome.error);
    case 'ok':
      return greenWords(t, station.kind, outcome);
    case 'already':
      return {
        ...alreadyWords(t, language, attempt, passedAt(outcome)),
        detail: joinDetails(
          describeEscort(t, outcome),
          outcome.byName && t('scanner.by', { name: outcome.byName }),
        ),
      };
    case 'invalid':
      return invalidWords(t, station, outcome);
  }
}

/** What the screen shows and a screen reader says for a scan. */
export const describeAttempt = (t: TFunction, language: Language, attempt: Attempt): AttemptWords => ({
  name: personOf(attempt)?.personName,
  ...outcomeWords(t, language, attempt),
});
