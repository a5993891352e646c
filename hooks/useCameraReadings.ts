import { useCallback, useEffect, useId, useState } from 'react';
import type { Attempt } from '@/stores/scanDesk';
import { createSightings } from '@/utils/sightings';
import type { Desk } from './useScanDesk';

const GREEN_SHOWN_MS = 4000;

const covers = new Set<string>();

/** For a sheet that opens over the camera: only what the volunteer can see is read. */
export function useCameraCover(): void {
  const id = useId();
  useEffect(() => {
    covers.add(id);
    return () => void covers.delete(id);
  }, [id]);
}

/** A green with nothing to read, nothing to ask and nobody waiting. */
function isPlainGreen({ outcome, station, isUndone }: Attempt): boolean {
  if (outcome.result !== 'ok' || isUndone || station.kind === 'checkout') return false;
  if ('hasNote' in outcome && outcome.hasNote) return false;
  return !('household' in outcome) || outcome.household.every(({ presence }) => presence === 'onSite');
}

/** Turns a camera's stream of readings into one scan per showing, and clears a plain green once its code is gone. */
export function useCameraReadings({ dismiss, shown, isReopened, present }: Desk): (text: string) => void {
  const [sightings] = useState(createSightings);

  useEffect(() => {
    if (!shown || isReopened || !isPlainGreen(shown)) return undefined;
    const text = 'text' in shown.presented ? shown.presented.text : '';
    const timer = setInterval(() => {
      if (!sightings.isInView(text, performance.now())) dismiss(shown.id);
    }, GREEN_SHOWN_MS);
    return () => clearInterval(timer);
  }, [shown, isReopened, dismiss, sightings]);

  return useCallback(
    (text) => {
      const now = performance.now();
      // Behind a sheet no new code is read, but one that was just scanned still counts as held up.
      if (covers.size > 0 && !sightings.isInView(text, now)) return;
      if (sightings.isNew(text, now)) present(text, 'camera');
    },
    [sightings, present],
  );
}
