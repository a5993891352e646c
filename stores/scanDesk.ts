import { createStore, type StoreApi } from 'zustand';
import { CallFailure, isUnanswered } from '@/api/failure';
import { askVerdict, lookUpPeople, pingServer } from '@/api/gate';
import { fetchRides } from '@/api/travel';
import { newAttemptId } from '@/device/attemptId';
import type { ScanChoices, Verdict } from '@/types/gate';
import type { Claim, Station } from '@/types/scanner';
import { type Finding, findingOn, findingOnSeat } from '@/utils/findings';
import { formatCode, readCode } from '@/utils/ticketCode';
import { useReachability } from './reachability';
import { noteAnswered, noteUnanswered } from './scannerMemory';

export type Outcome =
  | { result: 'waiting' }
  | { result: 'unknown_number' | 'mistyped_number' }
  | { result: 'failed'; error: unknown }
  | Finding
  | Verdict;

export interface Request {
  station: Station;
  /** A ticket number is no secret, so it only finds a person, as a search by name does. */
  presented: Claim | { type: 'number'; text: string } | { type: 'finding'; finding: Finding };
  choices?: ScanChoices;
  /** The scan whose household this person belongs to. */
  parentId?: string;
}

export interface Scan extends Request {
  id: string;
  /** When it was last sent or answered, by this device's clock. */
  at: number;
  /** It left this device, so the server may have recorded it. */
  wasSent: boolean;
}

export interface Attempt extends Scan {
  outcome: Outcome;
  isUndone?: boolean;
}

export interface ScanDesk {
  /** Newest first. */
  attempts: Attempt[];
  shownId: string | undefined;
  /** The attempt on show was picked from the earlier ones. */
  isReopened: boolean;
  lastSettled: Attempt | undefined;
  /** `answered` is the attempt that asked the volunteer a question, which this one replaces. */
  begin(request: Request, answered?: Attempt): void;
  retry(attempt: Attempt): void;
  amend(id: string, changes: Partial<Attempt>): void;
  show(id: string | undefined): void;
  /** Leaves a later attempt on show, which may not be drawn yet. */
  dismiss(id: string): void;
}

const ATTEMPTS_KEPT = 120;
// Later than this, or after more people, the same code may be a copy in other hands.
const RETRY_WITHIN_MS = 30_000;
const RETRY_WITHIN_SCANS = 3;

function subjectOf({ station, presented }: Request): string {
  const reading = 'text' in presented ? readCode(presented.text) : undefined;
  const subject = reading?.type === 'code' ? formatCode(reading.code) : presented;
  return JSON.stringify([station.kind, station.id, subject]);
}

/** The unanswered attempt that a request repeats. Under its id, a green that was lost does not come back red. */
function repeatedBy(request: Request, attempts: Attempt[]): Attempt | undefined {
  const isRecent = ({ at, parentId }: Attempt, position: number): boolean =>
    parentId
      ? parentId === request.parentId
      : position < RETRY_WITHIN_SCANS && Date.now() - at < RETRY_WITHIN_MS;
  return attempts.find(
    (attempt, position) =>
      (attempt.outcome.result === 'waiting' ||
        (attempt.outcome.result === 'failed' && isRecent(attempt, position))) &&
      subjectOf(attempt) === subjectOf(request),
  );
}

async function findByNumber(station: Station, text: string): Promise<Outcome> {
  const reading = readCode(text);
  if (reading.type !== 'number') return { result: 'mistyped_number' };
  if (station.staff === 'driver') {
    const ride = (await fetchRides(station.campId)).items.find(({ id }) => id === station.id);
    const seat = ride?.seats.find(({ id }) => id === reading.ticketId);
    return seat ? findingOnSeat(seat, seat) : { result: 'unknown_number' };
  }
  const person = (await lookUpPeople(station, reading.ticketId)).items.find(({ byNumber }) => byNumber);
  return person ? findingOn(station, person) : { result: 'unknown_number' };
}

const asUnanswered = (scan: Scan): Attempt => ({
  ...scan,
  outcome: { result: 'failed', error: new CallFailure({ reason: 'no_answer' }) },
});

/** Each answer lands on the attempt that asked for it, so a slow one can never cover a later one. */
export const createScanDesk = (resumed: Scan[]): StoreApi<ScanDesk> =>
  createStore<ScanDesk>((set, get) => {
    async function send(scan: Scan): Promise<Pick<Attempt, 'outcome' | 'wasSent'>> {
      const { id, station, presented, choices } = scan;
      let { wasSent } = scan;
      try {
        if (presented.type === 'finding') return { wasSent, outcome: presented.finding };
        if (presented.type === 'number')
          return { wasSent, outcome: await findByNumber(station, presented.text) };
        // "Not checked" must be true, so a scan stays here until a server that seemed lost has answered something.
        if (useReachability.getState().server === 'unreachable') await pingServer();
        wasSent = true;
        noteUnanswered({ ...scan, wasSent });
        const outcome = await askVerdict(station, presented, { ...choices, attemptId: id });
        noteAnswered(scan);
        return { wasSent, outcome };
      } catch (error) {
        if (!scan.wasSent && !isUnanswered(error)) noteAnswered(scan);
        return { wasSent, outcome: { result: 'failed', error } };
      }
    }

    async function start(request: Request, repeated?: Attempt, answered?: Attempt): Promise<void> {
      const { station, presented, choices, parentId } = request;
      const id = repeated?.id ?? newAttemptId();
      const scan = {
        id,
        station,
        presented,
        choices,
        parentId,
        at: Date.now(),
        wasSent: repeated?.wasSent ?? false,
      };
      const others = get().attempts.filter((other) => other.id !== id && other.id !== answered?.id);
      set({
        attempts: [{ ...scan, outcome: { result: 'waiting' } }, ...others.slice(0, ATTEMPTS_KEPT)],
        ...(!parentId && { shownId: id, isReopened: false }),
      });
      if (repeated?.outcome.result === 'waiting') return;

      const settled = { ...scan, ...(await send(scan)), at: Date.now() };
      set(({ attempts }) => ({
        attempts: attempts.map((other) => (other.id === id ? settled : other)),
        lastSettled: settled,
      }));
    }

    return {
      attempts: resumed.map(asUnanswered),
      shownId: resumed[0]?.id,
      isReopened: false,
      lastSettled: undefined,
      begin: (request, answered) => void start(request, repeatedBy(request, get().attempts), answered),
      retry: (attempt) => void start({ ...attempt, parentId: undefined }, attempt),
      amend: (id, changes) =>
        set(({ attempts }) => ({
          attempts: attempts.map((other) => (other.id === id ? { ...other, ...changes } : other)),
        })),
      show: (shownId) => set({ shownId, isReopened: true }),
      dismiss(id) {
        if (get().shownId === id) set({ shownId: undefined });
      },
    };
  });
