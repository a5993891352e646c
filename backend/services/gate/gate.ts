import type { InvalidReason, InvalidVerdict, Verdict } from '@/types/gate';
import type { TicketKind } from '@/types/tickets';
import type { TicketCode } from '@/utils/ticketCode';
import type { Work } from '../../context';
import type { Db } from '../../models/tables';

/** Where a scanner stands. */
export interface Station {
  campId: string;
  rideId: string | null;
}

export interface Admission {
  admissionId: string;
  admittedAt: string;
  admittedBy: string;
}

export interface GateTicket extends Record<keyof Admission, string | null> {
  id: string;
  scopeId: string;
  token: string | null;
  registrationId: string;
  personName: string;
}

/** What differs between check-in and boarding. `admission.ts` holds all that they share. */
export interface Gate<Ticket extends GateTicket> {
  kind: TicketKind;
  /** The camp or ride with this id, if there is one. Throws when the user may not scan there. */
  enterStation(db: Db, scopeId: string, userId: string): Promise<Station | undefined>;
  staffsAnyStation(db: Db, userId: string): Promise<boolean>;
  /** Locks the ticket until the transaction ends, so that of two scanners only one sees it unused. */
  lockTicket(db: Db, ticketId: string): Promise<Ticket | undefined>;
  isOtherKind(db: Db, code: TicketCode): Promise<boolean>;
  wrongStation(ticket: Ticket): InvalidVerdict;
  /** Why the ticket's state forbids entry, if it does. Having been used is not such a reason. */
  obstacle(ticket: Ticket): InvalidReason | undefined;
  admit(work: Work, ticket: Ticket & Admission): Promise<void>;
  green(work: Work, ticket: Ticket & Admission): Promise<Verdict>;
  already(ticket: Ticket & Admission, byName: string): Verdict;
}
