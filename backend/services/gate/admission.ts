import type { ScanMethod, ScanRequest, Verdict } from '@/types/gate';
import { type CodeReading, formatCode, readCode } from '@/utils/ticketCode';
import type { Backend, Reader } from '../../context';
import { fingerprint } from '../../models/ids';
import { forbidden, found, notFound } from '../../refusal';
import { Overtaken } from '../moves/cause';
import { identify, type Presented } from './codes';
import { type Gate, type GateTicket, red, type Scan } from './gate';
import { logRefusal } from './log';
import type { Staff } from './staff';
import { enterCamp, enterRide, staffsAnyStation, type Station } from './stations';

/** A scan is overtaken only by another change of the same ticket, so a few rounds settle any race. */
const MOST_ROUNDS = 50;

type Attempt = Omit<ScanRequest, 'code' | 'method'>;

/** `subject` is what was presented. Only a hash that includes it is stored. */
function beginScan<Ticket extends GateTicket>(
  { kind, rollCallId }: Gate<Ticket>,
  station: Station,
  method: ScanMethod,
  subject: string,
  attempt: Attempt,
): Scan {
  const parts = [
    station.actor.id,
    kind,
    station.campId,
    station.rideId,
    rollCallId,
    subject,
    attempt.attemptId,
  ];
  const attemptKey = attempt.attemptId ? fingerprint(JSON.stringify(parts)) : null;
  return { station, method, attemptKey, choices: attempt };
}

/** The verdict on a ticket that is not to be moved, or nothing if it may pass. */
export const judge = async <Ticket extends GateTicket>(
  reader: Reader,
  gate: Gate<Ticket>,
  ticket: Ticket,
  scan: Scan,
): Promise<Verdict | undefined> => gate.obstacle(ticket, scan) ?? gate.recall(reader, ticket, scan);

/** Reads the facts, decides, and records on condition that the facts still hold. If they do not, it starts again. */
async function settle<Ticket extends GateTicket>(
  backend: Backend,
  gate: Gate<Ticket>,
  scan: Scan,
  present: () => Promise<Presented<Ticket>>,
  round = 1,
): Promise<Verdict> {
  const { ticket, fault } = await present();
  const verdict = fault ?? (await judge(backend, gate, ticket, scan));
  if (verdict) {
    if (verdict.result !== 'ok')
      await backend.writeOnce((work) => logRefusal(work, gate, scan, verdict, ticket));
    return verdict;
  }
  const passing = found(ticket);
  const write = gate.needsTransaction?.(passing) ? backend.write : backend.writeOnce;
  try {
    return await write((work) => gate.record(work, passing, scan));
  } catch (error) {
    if (error instanceof Overtaken && round < MOST_ROUNDS)
      return settle(backend, gate, scan, present, round + 1);
    throw error;
  }
}

export function scanCode<Ticket extends GateTicket>(
  backend: Backend,
  gate: Gate<Ticket>,
  station: Station,
  request: ScanRequest,
  reading: CodeReading = readCode(request.code),
): Promise<Verdict> {
  const subject = reading.type === 'code' ? formatCode(reading.code) : `text ${request.code}`;
  const scan = beginScan(gate, station, request.method ?? 'code', subject, request);
  return settle(backend, gate, scan, () => identify(backend.db, gate, reading, scan));
}

export type PlacedRequest = ScanRequest & { campId?: string; rideId?: string };

/** For a request that says where the scanner stands. Where it does not, the code's own camp or ride is taken. */
export async function scanAnywhere<Ticket extends GateTicket>(
  backend: Backend,
  gate: Gate<Ticket>,
  actor: Staff,
  request: PlacedRequest,
): Promise<Verdict> {
  const reading = readCode(request.code);
  const isBoarding = gate.kind === 'boarding';
  const named = request.rideId ?? request.campId;
  const placeId = named ?? (reading.type === 'code' ? reading.code.scopeId : undefined);
  const enter = request.rideId || (isBoarding && !named) ? enterRide : enterCamp;
  const station = placeId === undefined ? undefined : await enter(backend, actor, placeId);
  if (station) return scanCode(backend, gate, station, request, reading);

  if (named) throw notFound();
  if (!(await staffsAnyStation(backend, actor, isBoarding))) throw forbidden();
  // With no camp or ride named anywhere, there is no log to write to.
  return (await identify(backend.db, gate, reading)).fault ?? red('unknown_ticket');
}

export function scanByName<Ticket extends GateTicket>(
  backend: Backend,
  gate: Gate<Ticket>,
  station: Station,
  ticketId: string,
  attempt: Attempt,
): Promise<Verdict> {
  const scan = beginScan(gate, station, 'name', ticketId, attempt);
  return settle(backend, gate, scan, async () => {
    const ticket = await gate.read(backend.db, ticketId, scan.attemptKey);
    if (ticket?.campId !== station.campId) throw notFound();
    return { ticket };
  });
}
