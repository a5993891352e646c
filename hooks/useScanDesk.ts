import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Cue, giveSignal } from '@/device/signals';
import { refetchLists } from '@/stores/cache';
import { usePreferences } from '@/stores/preferences';
import { type Attempt, createScanDesk, type Request, type ScanDesk } from '@/stores/scanDesk';
import { unansweredAt } from '@/stores/scannerMemory';
import type { CodeMethod, GateKind, ScanChoices } from '@/types/gate';
import type { Claim, Person, Station } from '@/types/scanner';
import { looksLikeNumber, readCode } from '@/utils/ticketCode';
import { type AttemptWords, describeAttempt, personOf } from './describeAttempt';
import { useDeskState } from './useDeskState';
import { useSteadyCallback } from './useSteadyCallback';

export interface Desk extends ScanDesk {
  station: Station;
  shown: Attempt | undefined;
  describe(attempt: Attempt): AttemptWords;
  present(text: string, method: CodeMethod): void;
  admit(person: Person, how?: Partial<Request>): void;
  /** Goes on with an attempt that asked the volunteer something. */
  answer(attempt: Attempt, choices?: ScanChoices): void;
}

interface Options {
  /** Sent with every scan. */
  choices?: ScanChoices;
  /** Starts with the scans that never got their verdict. */
  resumes?: boolean;
}

export const GREEN_CUES: Record<GateKind, Cue> = {
  checkin: 'green',
  boarding: 'green',
  checkout: 'leaving',
  rollCall: 'counted',
};

const byName = ({ id, personName }: Person): Claim => ({ type: 'person', person: { id, personName } });

/** One volunteer's scans. Each keeps the station at which it was made, so the mode may change between them. */
export function useScanDesk(station: Station, { choices, resumes }: Options = {}): Desk {
  const { t } = useTranslation();
  const { language, scannerMuted } = usePreferences();
  const [store] = useState(() => createScanDesk(resumes ? unansweredAt(station) : []));
  const desk = useDeskState(store);
  const describe = (attempt: Attempt): AttemptWords => describeAttempt(t, language, attempt);

  const announce = useEffectEvent((attempt: Attempt) => {
    if (attempt.parentId) void refetchLists(['gate', station.campId, 'household']);
    const { signal, headline, name, detail, note, advice } = describe(attempt);
    // A late green must not sound for the person who stands there now.
    const isOvertaken = attempt.id !== desk.shownId && attempt.parentId !== desk.shownId;
    if (signal === 'none' || (signal === 'green' && isOvertaken)) return;
    const words = [headline, name, detail, note, advice].filter(Boolean).join('. ');
    giveSignal(signal === 'green' ? GREEN_CUES[attempt.station.kind] : signal, words, scannerMuted);
  });
  useEffect(() => {
    if (desk.lastSettled) announce(desk.lastSettled);
  }, [desk.lastSettled]);

  const present = useSteadyCallback((text: string, method: CodeMethod) => {
    const isNumber = readCode(text).type === 'number' || (method === 'typed' && looksLikeNumber(text));
    desk.begin({
      station,
      choices,
      presented: isNumber ? { type: 'number', text } : { type: 'code', text, method },
    });
  });

  return {
    ...desk,
    station,
    describe,
    shown: desk.attempts.find(({ id }) => id === desk.shownId),
    present,
    admit: (person, how) => desk.begin({ station, presented: byName(person), ...how }),
    answer(asked, answers) {
      const person = personOf(asked);
      const presented = person && asked.presented.type !== 'code' ? byName(person) : asked.presented;
      desk.begin(
        { station: asked.station, presented, choices: { ...choices, ...asked.choices, ...answers } },
        asked,
      );
    },
  };
}
