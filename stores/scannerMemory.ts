import type { Mode, Staff } from '@/types/scanner';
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

const BLANK: ScannerMemory = { unanswered: [], modes: {}, oddDays: {} };
const ofAccount = persistedStore('scanner', BLANK);
const ofPass = persistedStore('gate-pass-scanner', BLANK);

/** What a scanner still knows after a reload. A gate pass and an account each have their own. */
export const scannerMemory = (staff: Staff): typeof ofAccount => (staff === 'pass' ? ofPass : ofAccount);

export function chooseMode(staff: Staff, campId: string, { kind, id, title }: Mode): void {
  scannerMemory(staff).setState(({ modes }) => ({ modes: { ...modes, [campId]: { kind, id, title } } }));
}

export function wipeScannerMemory(staff: Staff): void {
  scannerMemory(staff).setState(BLANK);
  scannerMemory(staff).persist.clearStorage();
}

useSession.subscribe(({ user }, before) => {
  if (before.user && !user) wipeScannerMemory('organizer');
});
