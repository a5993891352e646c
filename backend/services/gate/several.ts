import type { GroupArrival, GroupDeparture, GroupOutcome } from '@/types/gate';
import type { Work } from '../../context';
import { lockRegistrations } from '../../models/registrations';
import { badInput, notFound } from '../../refusal';
import { judge } from './admission';
import { checkinGate } from './checkin';
import { checkoutGate } from './checkout';
import type { Gate, Scan } from './gate';
import type { PersonTicket } from './people';
import type { Station } from './stations';

type SkipReason = GroupOutcome['skipped'][number]['reason'];

/** A desk's clock may be a little ahead of the server's. */
const CLOCK_SLACK_MS = 5 * 60_000;

/** Takes each of them through a gate by name, in one transaction. */
async function passSeveral<Ticket extends PersonTicket>(
  work: Work,
  gate: Gate<Ticket>,
  station: Station,
  { ids, ...choices }: { ids: string[] } & Scan['choices'],
  excuse?: (ticket: Ticket) => SkipReason | undefined,
): Promise<GroupOutcome> {
  const rows = await lockRegistrations(work.db, ids);
  const scan: Scan = { station, method: 'name', attemptKey: null, choices };
  const outcome: GroupOutcome = { changed: 0, skipped: [] };
  if (rows.some(({ campId }) => campId !== station.campId)) throw notFound();
  for (const id of new Set(ids)) {
    const ticket = await gate.read(work.db, id, null);
    if (!ticket) throw notFound();
    const verdict = await judge(work, gate, ticket, scan);
    const reason = verdict && verdict.result !== 'ok' ? (verdict.reason as SkipReason) : excuse?.(ticket);
    if (reason) outcome.skipped.push({ id, personName: ticket.personName, reason });
    else {
      await gate.record(work, ticket, scan);
      outcome.changed++;
    }
  }
  return outcome;
}

export function checkInSeveral(work: Work, station: Station, arrival: GroupArrival): Promise<GroupOutcome> {
  const { at } = arrival;
  if (at && Date.parse(at) > Date.parse(work.now()) + CLOCK_SLACK_MS)
    throw badInput('arrival_in_future', 'at');
  // Friday's paper must not bring back someone who was scanned out on Saturday.
  return passSeveral(work, checkinGate, station, arrival, ({ person: { leftAt } }) =>
    at && leftAt && leftAt > at ? 'already_left' : undefined,
  );
}

/** Whoever is an organizer's alone to release is never swept along with a group: their release is its own step. */
export const checkOutSeveral = (
  work: Work,
  station: Station,
  departure: GroupDeparture,
): Promise<GroupOutcome> =>
  passSeveral(work, checkoutGate, station, departure, ({ person }) =>
    person.organizerOnly && departure.ids.length > 1 ? 'organizer_only' : undefined,
  );
