import type { CampTicket, Ticket } from '@/types/tickets';
import { formatCode } from '@/utils/ticketCode';
import type { Reader } from '../context';
import { listRegistrationsWithCamp, type RegistrationWithCamp } from '../models/registrations';

function toCampTicket(row: RegistrationWithCamp): CampTicket {
  const {
    id,
    campId,
    campTitle,
    startDate,
    endDate,
    timeZone,
    personName,
    familyMemberId,
    status,
    checkedInAt,
  } = row;
  const usable = status === 'confirmed' || status === 'checkedIn';
  const code = usable ? formatCode({ scopeId: campId, ticketId: id, token: row.qrToken }) : null;
  const camp = { campId, campTitle, startDate, endDate, timeZone };
  return { id, kind: 'checkin', ...camp, personName, familyMemberId, status, checkedInAt, code };
}

export async function getTickets({ db }: Reader, userId: string): Promise<Ticket[]> {
  const rows = (await listRegistrationsWithCamp(db, userId)).filter((row) => row.personId !== null);
  // Someone who registered again keeps only their newest ticket.
  const newest = new Map(rows.map((row) => [`${row.campId} ${row.personId}`, row]));
  return [...newest.values()].map(toCampTicket);
}
