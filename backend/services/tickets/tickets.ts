import type { BoardingTicket, CampTicket, Ticket } from '@/types/tickets';
import { formatCode } from '@/utils/ticketCode';
import type { Reader } from '../../context';
import { listAccountTicketRows, type TicketRow } from '../../models/tickets';

type Holder = Omit<Ticket, 'id' | 'kind' | 'status' | 'code'>;

const holderOf = ({ campId, campTitle, startDate, endDate, timeZone, personName }: TicketRow): Holder => ({
  campId,
  campTitle,
  startDate,
  endDate,
  timeZone,
  personName,
});

function toCampTicket(row: TicketRow): CampTicket {
  const { id, campId, familyMemberId, status, checkedInAt, notes, presence, leftAt, leftWith } = row;
  const isUsable = status === 'confirmed' || status === 'checkedIn';
  return {
    id,
    kind: 'checkin',
    ...holderOf(row),
    familyMemberId,
    status,
    checkedInAt,
    notes,
    holdReason: status === 'pending' ? row.holdReason : null,
    presence,
    leftAt,
    leftWith,
    isMerged: row.mergedIntoId !== null,
    code: isUsable ? formatCode({ scopeId: campId, ticketId: id, token: row.qrToken }) : null,
  };
}

function toBoardingTicket(row: TicketRow): BoardingTicket | undefined {
  const { seatId: id, seatStatus, ticketToken: token, rideId, direction, departAt, boardedAt, endedBy } = row;
  if (!(id && token && rideId && direction && departAt)) return undefined;
  const { vehicleModel, plate, pickupLabel } = row;
  const ticket = {
    id,
    kind: 'boarding',
    ...holderOf(row),
    rideId,
    direction,
    departAt,
    boardedAt,
    endedBy,
    driverName: row.driverName ?? '',
  } as const;
  const code = formatCode({ scopeId: rideId, ticketId: id, token });
  return seatStatus === 'confirmed' || seatStatus === 'boarded'
    ? { ...ticket, status: seatStatus, vehicleModel, plate, pickupLabel, code }
    : { ...ticket, status: 'cancelled', vehicleModel: null, plate: null, pickupLabel: null, code: null };
}

const departureOf = (ticket: Ticket): number =>
  ticket.kind === 'boarding' ? Date.parse(ticket.departAt) : 0;

/** One ticket per person for a camp, and one each way: a cancelled one shows only if it has no successor. */
export function toTickets(rows: TicketRow[]): Ticket[] {
  const ownIds = new Set<string | null>(rows.map(({ id }) => id));
  const slots = new Map<string, Ticket>();
  for (const row of rows) {
    const isSecondOfOnePerson = ownIds.has(row.mergedIntoId);
    for (const ticket of [!isSecondOfOnePerson && toCampTicket(row), toBoardingTicket(row)]) {
      if (!ticket) continue;
      const slot = `${row.campId} ${row.personId ?? row.id} ${ticket.kind === 'boarding' && ticket.direction}`;
      if ((slots.get(slot)?.status ?? 'cancelled') === 'cancelled') slots.set(slot, ticket);
    }
  }
  return [...slots.values()].sort((a, b) => departureOf(a) - departureOf(b));
}

export const getTickets = async ({ db }: Reader, userId: string): Promise<Ticket[]> =>
  toTickets(await listAccountTicketRows(db, { holderId: userId }));
