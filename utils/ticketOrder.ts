import type { Ticket } from '@/types/tickets';
import { addDays, hasEnded } from './campTime';
import { groupBy } from './groupBy';

// The ride home may leave after the camp's last day.
const DAYS_KEPT_AFTER_CAMP = 30;

/** Each camp's tickets: the camp that comes next first, and within it the cancelled last. */
export function ticketsByCamp(tickets: Ticket[], now: number): Map<string, Ticket[]> {
  const lateness = (ticket: Ticket): number =>
    2 * Number(hasEnded(ticket, now)) + Number(ticket.status === 'cancelled');
  const recent = tickets.filter(
    ({ endDate, timeZone }) => !hasEnded({ endDate: addDays(endDate, DAYS_KEPT_AFTER_CAMP), timeZone }, now),
  );
  // A wrong phone clock must never hide the only tickets there are.
  const shown = recent.length > 0 ? recent : [...tickets];
  return groupBy(
    shown.sort((a, b) => lateness(a) - lateness(b)),
    ({ campId }) => campId,
  );
}
