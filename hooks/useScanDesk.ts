import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { giveSignal } from '@/device/signals';
import { usePreferences } from '@/stores/preferences';
import { type Attempt, createScanDesk, type ScanDesk, type Station } from '@/stores/scanDesk';
import { type AttemptWords, describeAttempt } from './describeAttempt';

export interface Desk extends ScanDesk {
  shown: Attempt | undefined;
  describe(attempt: Attempt): AttemptWords;
}

/** One volunteer's scans at one station. */
export function useScanDesk(station: Station): Desk {
  const { t } = useTranslation();
  const { language, scannerMuted } = usePreferences();
  const [store] = useState(() => createScanDesk(station));
  const desk = useStore(store);
  const describe = (attempt: Attempt): AttemptWords => describeAttempt(t, language, station, attempt);

  const announce = useEffectEvent((attempt: Attempt) => {
    const { signal, headline, name, detail, advice } = describe(attempt);
    // A late green must not sound for the person who stands there now.
    const isOvertaken = attempt.id !== desk.shownId && attempt.parentId !== desk.shownId;
    if (!signal || (signal === 'green' && isOvertaken)) return;
    const notes = 'notes' in attempt.outcome && attempt.outcome.notes;
    giveSignal(signal, [headline, name, detail, notes, advice].filter(Boolean).join('. '), scannerMuted);
  });
  useEffect(() => {
    if (desk.lastSettled) announce(desk.lastSettled);
  }, [desk.lastSettled]);

  return { ...desk, describe, shown: desk.attempts.find(({ id }) => id === desk.shownId) };
}
