import { useCallback, useEffect, useState } from 'react';
import type { Attempt } from '@/stores/scanDesk';
import { createSightings } from '@/utils/sightings';
import type { Desk } from './useScanDesk';

const GREEN_SHOWN_MS = 4000;

/** A green with nothing to read and nobody waiting. */
function isPlainGreen({ outcome }: Attempt): boolean {
  if (outcome.result !== 'ok') return false;
  return (
    !('household' in outcome) ||
    (!outcome.notes && outcome.household.every(({ status }) => status === 'checkedIn'))
  );
}

/** Turns a camera's stream of readings into one scan per showing, and clears a plain green once its code is gone. */
export function useCameraReadings({ present, show, shown }: Desk): (text: string) => void {
  const [sightings] = useState(createSightings);

  useEffect(() => {
    if (!shown || !isPlainGreen(shown)) return undefined;
    const timer = setInterval(() => {
      if (!sightings.isInView(shown.text ?? '', performance.now())) show(undefined);
    }, GREEN_SHOWN_MS);
    return () => clearInterval(timer);
  }, [shown, show, sightings]);

  return useCallback(
    (text) => {
      if (sightings.isNew(text, performance.now())) present(text, 'camera');
    },
    [present, sightings],
  );
}
