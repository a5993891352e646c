import type { TFunction } from 'i18next';
import { failedWith } from '@/api/failure';
import type { Signal } from '@/device/signals';
import type { Attempt, Station } from '@/stores/scanDesk';
import type { Language } from '@/types/accounts';
import type { InvalidReason } from '@/types/gate';
import type { TicketKind } from '@/types/tickets';
import { clockInZone, dayInZone, formatDay } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { describeFailure } from './useFailureText';

export interface AttemptWords {
  /** Undefined while there is nothing to rule on. */
  signal?: Signal;
  headline: string;
  name?: string;
  detail?: string;
  advice?: string;
}

type ReasonKey =
  `scanner.${TicketKind}.wrongKind` | `scanner.reasons.${Exclude<InvalidReason, 'wrong_ticket_kind'>}`;

export const reasonKey = (kind: TicketKind, reason: InvalidReason): ReasonKey =>
  reason === 'wrong_ticket_kind' ? `scanner.${kind}.wrongKind` : `scanner.reasons.${reason}`;

export const describePerson = (
  t: TFunction,
  { age, householdName }: { age?: number | null; householdName?: string },
): string =>
  joinDetails(
    typeof age === 'number' && t('common.age', { count: age }),
    householdName && t('roster.household', { name: householdName }),
  );

/** What the screen shows and a screen reader says for a scan. */
export function describeAttempt(
  t: TFunction,
  language: Language,
  { kind, timeZone }: Station,
  { outcome, personName }: Attempt,
): AttemptWords {
  switch (outcome.result) {
    case 'waiting':
      return { headline: t('scanner.checking'), name: personName };
    case 'found':
      return {
        headline: t('scanner.confirmName'),
        name: outcome.person.personName,
        detail: describePerson(t, outcome.person),
      };
    case 'unknown_number':
      return {
        signal: 'red',
        headline: t('scanner.unknownNumber'),
        advice: t('scanner.unknownNumberAdvice'),
      };
    case 'failed': {
      const cause = outcome.wasOffline ? 'offline' : 'noAnswer';
      return failedWith(outcome.error, 'no_answer')
        ? {
            signal: 'amber',
            name: personName,
            headline: t(`scanner.${cause}`),
            advice: t(`scanner.${cause}Advice`),
          }
        : {
            signal: 'amber',
            name: personName,
            headline: t('scanner.notChecked'),
            advice: describeFailure(t, outcome.error),
          };
    }
    case 'ok':
      return {
        signal: 'green',
        headline: t(`scanner.${kind}.ok`),
        name: outcome.personName,
        detail: 'age' in outcome ? describePerson(t, outcome) : undefined,
      };
    case 'already': {
      const at = 'checkedInAt' in outcome ? outcome.checkedInAt : outcome.boardedAt;
      return {
        signal: 'red',
        headline: t(`scanner.${kind}.already`, { time: clockInZone(at, timeZone) }),
        name: outcome.personName,
        detail: joinDetails(
          formatDay(dayInZone(at, timeZone), language, 'weekday'),
          outcome.byName && t('scanner.by', { name: outcome.byName }),
        ),
        advice: t('scanner.alreadyAdvice'),
      };
    }
    case 'invalid': {
      const key = reasonKey(kind, outcome.reason);
      return {
        signal: 'red',
        headline: t(`${key}.why`),
        name: outcome.personName,
        detail: outcome.campTitle,
        advice: t(`${key}.next`),
      };
    }
  }
}
