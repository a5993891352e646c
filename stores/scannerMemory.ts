import type { Mode, Staff, Station } from '@/types/scanner';
import { isSameMode } from '@/utils/gateModes';
import { persistedStore } from './persisted';
import type { Scan } from './scanDesk';
import { useSession } from './session';

interface ScannerMemory {
  /** Scans that were sent and got no verdict. They are never sent again unasked. */
  unanswered: Scan[];
  /** By camp. */
  modes: Record<string, Mode>;
  /** By camp: the day on which scanning outside its dates was said to be meant. */
  oddDays: Record<string, string>;
}

const UNANSWERED_KEPT_MS = 10 * 60_000;
const BLANK: ScannerMemory = { unanswered: [], modes: {}, oddDays: {} };
const ofAccount = persistedStore('scanner', BLANK);
const ofPass = persistedStore('gate-pass-scanner', BLANK);

/** What a scanner still knows after a reload. A gate pass and an account each have their own. */
export const scannerMemory = (staff: Staff): typeof ofAccount => (staff === 'pass' ? ofPass : ofAccount);

export function chooseMode(staff: Staff, campId: string, { kind, id, title }: Mode): void {
  scannerMemory(staff).setState(({ modes }) => ({ modes: { ...modes, [campId]: { kind, id, title } } }));
}

const isFresh = ({ at }: Scan): boolean => Date.now() - at < UNANSWERED_KEPT_MS;

export function noteUnanswered(scan: Scan): void {
  scannerMemory(scan.station.staff).setState(({ unanswered }) => ({
    unanswered: [scan, ...unanswered.filter((other) => other.id !== scan.id && isFresh(other))],
  }));
}

export function noteAnswered({ id, station }: Scan): void {
  const memory = scannerMemory(station.staff);
  const { unanswered } = memory.getState();
  // The answer may be what ended the pass, and then nothing is written again.
  if (unanswered.length > 0) memory.setState({ unanswered: unanswered.filter((other) => other.id !== id) });
}

/** The scans at this station that a reload, or leaving the screen, cut off from their verdicts. */
export const unansweredAt = (station: Station): Scan[] =>
  scannerMemory(station.staff)
    .getState()
    .unanswered.filter(
      (scan) => isFresh(scan) && scan.station.campId === station.campId && isSameMode(scan.station, station),
    );

export function wipeScannerMemory(staff: Staff): void {
  scannerMemory(staff).setState(BLANK);
  scannerMemory(staff).persist.clearStorage();
}

useSession.subscribe(({ user }, before) => {
  if (before.user && !user) wipeScannerMemory('organizer');
});
