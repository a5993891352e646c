import { timingSafeEqual } from 'node:crypto';
import type { InvalidReason, InvalidVerdict, ScanMethod, ScanRequest, Verdict } from '@/types/gate';
import type { TicketKind } from '@/types/tickets';
import { type CodeReading, formatCode, readCode } from '@/utils/ticketCode';
import type { Work } from '../../context';
import { fingerprint, newId } from '../../models/ids';
import { isRetiredToken } from '../../models/retiredTokens';
import { appendScan, findLatestAttempt } from '../../models/scans';
import type { Db } from '../../models/tables';
import { users } from '../../models/users';
import { forbidden, found, notFound } from '../../refusal';
import type { Admission, Gate, GateTicket, Station } from './gate';

interface Attempt {
  userId: string;
  station: Station;
  method: ScanMethod;
  /** What was presented. Only a hash that includes it is stored. */
  subject: string;
  attemptId?: string;
}

/** What a code turned out to be. `ticket` is set only where the scanner may know whose it is. */
type Presented<Ticket> = { ticket: Ticket; fault?: undefined } | { ticket?: Ticket; fault: InvalidVerdict };

const red = (reason: InvalidReason, ticket?: GateTicket): InvalidVerdict => ({
  result: 'invalid',
  reason,
  personName: ticket?.personName,
});

const isAdmitted = <Ticket extends GateTicket>(ticket: Ticket): ticket is Ticket & Admission =>
  ticket.admissionId !== null;

async function identify<Ticket extends GateTicket>(
  db: Db,
  gate: Gate<Ticket>,
  reading: CodeReading,
  scopeId: string | undefined,
): Promise<Presented<Ticket>> {
  // A ticket number is no secret, so by itself it admits nobody.
  if (reading.type !== 'code')
    return { fault: red(reading.type === 'number' ? 'not_a_ticket' : reading.reason) };
  const { code } = reading;
  const ticket = await gate.lockTicket(db, code.ticketId);
  if (ticket?.scopeId !== code.scopeId) {
    return { fault: red((await gate.isOtherKind(db, code)) ? 'wrong_ticket_kind' : 'unknown_ticket') };
  }
  const isCurrent =
    ticket.token !== null && timingSafeEqual(Buffer.from(ticket.token), Buffer.from(code.token));
  if (!isCurrent && !(await isRetiredToken(db, ticket.id, code.token)))
    return { fault: red('unknown_ticket') };
  if (ticket.scopeId !== scopeId) return { fault: gate.wrongStation(ticket) };
  return isCurrent ? { ticket } : { ticket, fault: red('replaced', ticket) };
}

async function alreadyIn<Ticket extends GateTicket>(
  db: Db,
  gate: Gate<Ticket>,
  ticket: Ticket & Admission,
): Promise<Verdict> {
  return gate.already(ticket, (await users.find(db, ticket.admittedBy))?.name ?? '');
}

async function judge<Ticket extends GateTicket>(
  work: Work,
  gate: Gate<Ticket>,
  { ticket, fault }: Presented<Ticket>,
  userId: string,
): Promise<{ verdict: Verdict; admissionId: string | null }> {
  if (fault) return { verdict: fault, admissionId: null };
  const obstacle = gate.obstacle(ticket);
  if (obstacle) return { verdict: red(obstacle, ticket), admissionId: null };
  if (isAdmitted(ticket))
    return { verdict: await alreadyIn(work.db, gate, ticket), admissionId: ticket.admissionId };

  const admitted = Object.assign(ticket, {
    admissionId: newId(),
    admittedAt: work.now(),
    admittedBy: userId,
  });
  await gate.admit(work, admitted);
  return { verdict: await gate.green(work, admitted), admissionId: admitted.admissionId };
}

/** Judges and logs an attempt, or repeats its first verdict when it is a retry. */
async function settle<Ticket extends GateTicket>(
  work: Work,
  gate: Gate<Ticket>,
  presented: Presented<Ticket>,
  { userId, station, method, subject, attemptId }: Attempt,
): Promise<Verdict> {
  const { ticket, fault } = presented;
  const attemptKey = attemptId
    ? fingerprint(JSON.stringify([userId, station.campId, station.rideId, subject, attemptId]))
    : null;
  const [earlier] = attemptKey ? await findLatestAttempt(work.db, { attemptKey }) : [];
  if (earlier?.reason) return fault?.reason === earlier.reason ? fault : red(earlier.reason, ticket);
  // An earlier verdict stands only as long as the admission that it spoke of.
  if (
    earlier &&
    ticket &&
    isAdmitted(ticket) &&
    ticket.admissionId === earlier.admissionId &&
    !gate.obstacle(ticket)
  ) {
    return earlier.result === 'ok' ? gate.green(work, ticket) : alreadyIn(work.db, gate, ticket);
  }

  const { verdict, admissionId } = await judge(work, gate, presented, userId);
  await appendScan(work.db, {
    campId: station.campId,
    rideId: station.rideId,
    kind: gate.kind,
    registrationId: ticket?.registrationId ?? null,
    byUserId: userId,
    at: work.now(),
    method,
    result: verdict.result,
    reason: verdict.result === 'invalid' ? verdict.reason : null,
    admissionId,
    attemptKey,
    attemptRound: earlier ? earlier.attemptRound + 1 : 0,
  });
  return verdict;
}

/** `scopeId` is where the scanner stands. Without it, the code's own camp or ride is taken. */
export async function admitByCode<Ticket extends GateTicket>(
  work: Work,
  gate: Gate<Ticket>,
  scan: ScanRequest & { userId: string; scopeId?: string },
): Promise<Verdict> {
  const { userId, attemptId, method = 'code' } = scan;
  const reading = readCode(scan.code);
  const code = reading.type === 'code' ? reading.code : undefined;
  const scopeId = scan.scopeId ?? code?.scopeId;
  const station = scopeId === undefined ? undefined : await gate.enterStation(work.db, scopeId, userId);
  if (!station && scan.scopeId) throw notFound();
  if (!station && !(await gate.staffsAnyStation(work.db, userId))) throw forbidden();

  const presented = await identify(work.db, gate, reading, scopeId);
  // With no camp or ride named anywhere, there is no log to write to.
  if (!station) return presented.fault ?? red('unknown_ticket');
  const subject = code ? formatCode(code) : `text ${scan.code}`;
  return settle(work, gate, presented, { userId, station, method, subject, attemptId });
}

export async function admitByName<Ticket extends GateTicket>(
  work: Work,
  gate: Gate<Ticket>,
  { userId, ticketId, attemptId }: { userId: string; ticketId: string; attemptId?: string },
): Promise<Verdict> {
  const ticket = found(await gate.lockTicket(work.db, ticketId));
  const station = found(await gate.enterStation(work.db, ticket.scopeId, userId));
  return settle(work, gate, { ticket }, { userId, station, method: 'name', subject: ticketId, attemptId });
}

export const logUndo = (
  { db, now }: Work,
  undone: Station & {
    kind: TicketKind;
    registrationId: string;
    byUserId: string;
    admissionId: string | null;
  },
): Promise<void> =>
  appendScan(db, {
    ...undone,
    at: now(),
    method: 'name',
    result: 'undone',
    reason: null,
    attemptKey: null,
    attemptRound: 0,
  });
