import type { GateKind, InvalidReason, InvalidVerdict, ScanChoices, ScanMethod, Verdict } from '@/types/gate';
import type { Reader, Work } from '../../context';
import type { Db } from '../../models/tables';
import type { Station } from './stations';

/** One attempt to pass a gate. */
export interface Scan {
  station: Station;
  method: ScanMethod;
  /** A hash of caller, gate, place, code and attempt id, by which a retry is known. */
  attemptKey: string | null;
  /** `at` is a time of arrival that was noted on paper. */
  choices: ScanChoices & { at?: string };
}

export interface GateTicket {
  id: string;
  campId: string;
  /** The camp or ride that its code names. */
  scopeId: string;
  token: string | null;
  registrationId: string;
  personName: string;
}

/** What differs between arriving, leaving, boarding and a roll call. `admission.ts` holds all that they share. */
export interface Gate<Ticket extends GateTicket> {
  kind: GateKind;
  rollCallId?: string;
  /** All the facts that decide the scan. It locks nothing. */
  read(db: Db, ticketId: string, attemptKey: string | null): Promise<Ticket | undefined>;
  /** Why the ticket may not pass, if there is a reason. Having been used is not one. */
  obstacle(ticket: Ticket, scan: Scan): InvalidVerdict | undefined;
  /** For a ticket that was used: `already`, or the same green if this attempt used it and that still stands. */
  recall(reader: Reader, ticket: Ticket, scan: Scan): Promise<Verdict | undefined>;
  /** Records the green, or throws `Overtaken` if the facts have changed since they were read. */
  record(work: Work, ticket: Ticket, scan: Scan): Promise<Verdict>;
  /** Whether recording takes more than one statement. */
  needsTransaction?(ticket: Ticket): boolean;
}

/** Name the ticket only where the scanner may know whose it is. */
export const red = (reason: InvalidReason, ticket?: GateTicket): InvalidVerdict => ({
  result: 'invalid',
  reason,
  id: ticket?.id,
  registrationId: ticket?.registrationId,
  personName: ticket?.personName,
});
