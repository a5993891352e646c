import type { Departure } from '@/types/gate';
import type { RegistrationWhy } from '@/types/moves';
import type { Work } from '../../context';
import type { MoveRow } from '../../models/tables/gate';
import { found } from '../../refusal';
import { nameOfActor } from '../moves/names';
import { hasLeft, moveJudgedRegistration } from '../moves/registrations';
import { decideRelease, type LeavingTicket, readLeavingTicket, type Release } from './collectors';
import { type Gate, red, type Scan } from './gate';
import { hasNoPlace, showWithHousehold } from './people';
import { listSteps, stepOfAttempt } from './steps';

interface Leaving {
  why: RegistrationWhy;
  returning: boolean;
  release: Release;
}

/** Someone whose arrival was missed was here all the same, so they count as arrived. A hold stays. */
export const recordLeaving = (
  work: Work,
  { person }: LeavingTicket,
  { station, method, attemptKey }: Scan,
  { why, returning, release }: Leaving,
): Promise<MoveRow> =>
  moveJudgedRegistration(work, person, person.status === 'pending' ? 'pending' : 'checkedIn', {
    actor: station.actor,
    why,
    comment: release.comment,
    changes: { presence: returning ? 'away' : 'gone', leftWith: release.leftWith ?? null },
    method,
    attemptKey,
  });

const releaseAtGate = (ticket: LeavingTicket, scan: Scan): Release =>
  decideRelease(ticket, { shown: ticket, adult: scan.choices.collectedBy }, scan);

const departure = (ticket: LeavingTicket, { station }: Scan, exit?: MoveRow): Departure =>
  Object.assign(showWithHousehold(ticket, station), {
    leftAt: found(ticket.person.leftAt ?? exit?.at),
    leftWith: ticket.person.leftWith ?? exit?.leftWith ?? null,
    returning: ticket.person.presence !== 'gone',
  });

const green = (ticket: LeavingTicket, scan: Scan, exit: MoveRow) =>
  Object.assign(departure(ticket, scan, exit), {
    result: 'ok' as const,
    arrivalMissed: exit.fromPresence === 'expected',
  });

export const checkoutGate: Gate<LeavingTicket> = {
  kind: 'checkout',
  read: readLeavingTicket,

  obstacle(ticket, scan) {
    if (hasNoPlace(ticket.person)) return red('cancelled', ticket);
    return hasLeft(ticket.person) ? undefined : releaseAtGate(ticket, scan).refusal;
  },

  async recall({ db }, ticket, scan) {
    const { person } = ticket;
    if (!hasLeft(person) && !person.wasTried) return undefined;
    const steps = await listSteps(db, person.id);
    const own = stepOfAttempt(steps, scan.attemptKey);
    if (own && own.id === person.admissionId) return green(ticket, scan, own);
    // A late retry must not send out someone who has come back since.
    const isLateRetry = own !== undefined && own !== steps.at(-1);
    if (!hasLeft(person) && !isLateRetry) return undefined;
    const exit = steps.findLast(({ toPresence }) => toPresence !== 'onSite');
    const byName = await nameOfActor(db, exit?.byId);
    return { ...departure(ticket, scan, exit), result: 'already', reason: 'already_left', byName };
  },

  async record(work, ticket, scan) {
    const { today, endDate } = scan.station;
    // Someone whose family has asked to erase them is not expected back.
    const { returning = today < endDate && !ticket.person.erasureAskedAt } = scan.choices;
    const release = releaseAtGate(ticket, scan);
    return green(ticket, scan, await recordLeaving(work, ticket, scan, { why: 'left', returning, release }));
  },
};
