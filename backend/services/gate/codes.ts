import { timingSafeEqual } from 'node:crypto';
import type { GateKind, InvalidVerdict } from '@/types/gate';
import type { CodeReading, TicketCode } from '@/utils/ticketCode';
import { camps } from '../../models/camps';
import { registrations } from '../../models/registrations';
import { isRetiredToken } from '../../models/retiredTokens';
import { seats } from '../../models/seats';
import type { Db } from '../../models/tables';
import { type Gate, type GateTicket, red, type Scan } from './gate';

/** What a code turned out to be. `ticket` is set only where the scanner may know whose it is. */
export type Presented<Ticket> =
  { ticket: Ticket; fault?: undefined } | { ticket?: Ticket; fault: InvalidVerdict };

const isOtherKind = async (db: Db, kind: GateKind, { ticketId, scopeId }: TicketCode): Promise<boolean> =>
  scopeId ===
  (kind === 'boarding'
    ? (await registrations.find(db, ticketId))?.campId
    : (await seats.find(db, ticketId))?.rideId);

async function wrongStation(db: Db, kind: GateKind, { campId }: GateTicket): Promise<InvalidVerdict> {
  if (kind === 'boarding') return red('wrong_ride');
  const camp = await camps.find(db, campId);
  return { ...red('wrong_camp'), campTitle: camp?.status === 'draft' ? undefined : camp?.title };
}

/** Without a `scan` the scanner stands nowhere, so no ticket is in its place. */
export async function identify<Ticket extends GateTicket>(
  db: Db,
  gate: Gate<Ticket>,
  reading: CodeReading,
  scan?: Scan,
): Promise<Presented<Ticket>> {
  // A ticket number is no secret, so by itself it admits nobody.
  if (reading.type !== 'code')
    return { fault: red(reading.type === 'unreadable' ? reading.reason : 'not_a_ticket') };
  const { code } = reading;
  const ticket = await gate.read(db, code.ticketId, scan?.attemptKey ?? null);
  if (ticket?.scopeId !== code.scopeId)
    return { fault: red((await isOtherKind(db, gate.kind, code)) ? 'wrong_ticket_kind' : 'unknown_ticket') };

  const isCurrent =
    ticket.token !== null && timingSafeEqual(Buffer.from(ticket.token), Buffer.from(code.token));
  if (!isCurrent && !(await isRetiredToken(db, code.ticketId, code.token)))
    return { fault: red('unknown_ticket') };
  const { campId, rideId } = scan?.station ?? {};
  if (ticket.campId !== campId || (rideId && ticket.scopeId !== rideId))
    return { fault: await wrongStation(db, gate.kind, ticket) };
  return isCurrent ? { ticket } : { ticket, fault: red('replaced', ticket) };
}
