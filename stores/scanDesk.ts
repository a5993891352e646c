import { createStore, type StoreApi } from 'zustand';
import { newAttemptId } from '@/device/attemptId';
import type { CodeMethod, ScanRequest, Verdict } from '@/types/gate';
import type { TicketKind } from '@/types/tickets';
import { formatCode, readCode } from '@/utils/ticketCode';
import { useReachability } from './reachability';

export interface Person {
  id: string;
  personName: string;
  age?: number | null;
  householdName?: string;
}

/** Where a scanner stands: at a camp's gate or at a car. */
export interface Station {
  kind: TicketKind;
  timeZone: string;
  admitByCode(scan: ScanRequest): Promise<Verdict>;
  admitByName(id: string, attemptId: string): Promise<Verdict>;
  findByNumber(ticketId: string): Promise<Person | undefined>;
}

type Outcome =
  | { result: 'waiting' }
  | { result: 'found'; person: Person }
  | { result: 'unknown_number' }
  | { result: 'failed'; error: unknown; wasOffline: boolean }
  | Verdict;

interface Request {
  /** What was presented: a code, a ticket number or a person. */
  subject: string;
  /** As it was read or typed. */
  text?: string;
  method?: CodeMethod;
  personName?: string;
  /** The scan whose household this person belongs to. */
  parentId?: string;
  send(attemptId: string): Promise<Outcome>;
}

export interface Attempt extends Request {
  id: string;
  outcome: Outcome;
}

export interface ScanDesk {
  station: Station;
  /** Newest first. */
  attempts: Attempt[];
  shownId: string | undefined;
  lastSettled: Attempt | undefined;
  present(text: string, method: CodeMethod): void;
  admit(person: Person, parentId?: string): void;
  retry(attempt: Attempt): void;
  show(id: string | undefined): void;
}

const ATTEMPTS_KEPT = 120;

export const personSubject = (id: string): string => `person ${id}`;

/** Each answer lands on the attempt that asked for it, so a slow one can never cover a later one. */
export const createScanDesk = (station: Station): StoreApi<ScanDesk> =>
  createStore<ScanDesk>((set, get) => {
    async function begin(request: Request): Promise<void> {
      const { attempts, shownId } = get();
      // A subject with no verdict yet keeps its attempt id, so that a lost green does not come back red.
      const open = attempts.find(
        ({ subject, outcome }) =>
          subject === request.subject && ['waiting', 'failed'].includes(outcome.result),
      );
      const attempt: Attempt = { ...request, id: open?.id ?? newAttemptId(), outcome: { result: 'waiting' } };
      set({
        attempts: [attempt, ...attempts.filter((other) => other !== open)].slice(0, ATTEMPTS_KEPT),
        shownId: request.parentId ? shownId : attempt.id,
      });
      if (open?.outcome.result === 'waiting') return;

      const outcome = await request.send(attempt.id).catch((error: unknown): Outcome => ({
        result: 'failed',
        error,
        wasOffline: useReachability.getState().server === 'unreachable',
      }));
      set((desk) => ({
        attempts: desk.attempts.map((other) => (other.id === attempt.id ? { ...other, outcome } : other)),
        lastSettled: { ...attempt, outcome },
      }));
    }

    async function lookUp(ticketId: string): Promise<Outcome> {
      const person = await station.findByNumber(ticketId);
      return person ? { result: 'found', person } : { result: 'unknown_number' };
    }

    return {
      station,
      attempts: [],
      shownId: undefined,
      lastSettled: undefined,
      present(text, method) {
        const reading = readCode(text);
        void begin({
          subject: reading.type === 'code' ? formatCode(reading.code) : `text ${text}`,
          text,
          method,
          send: (attemptId) =>
            reading.type === 'number'
              ? lookUp(reading.ticketId)
              : station.admitByCode({ code: text, attemptId, method }),
        });
      },
      admit: ({ id, personName }, parentId) =>
        void begin({
          subject: personSubject(id),
          personName,
          parentId,
          send: (attemptId) => station.admitByName(id, attemptId),
        }),
      retry: (attempt) => void begin(attempt),
      show: (shownId) => set({ shownId }),
    };
  });
