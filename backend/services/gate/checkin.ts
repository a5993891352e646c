import type { CheckinVerdict } from '@/types/gate';
import type { RegistrationWhy } from '@/types/moves';
import type { Work } from '../../context';
import type { PersonAtGate } from '../../models/gatePeople';
import type { MoveRow } from '../../models/tables/gate';
import { found } from '../../refusal';
import { announceMembership } from '../camps/membership';
import { nameOfActor } from '../moves/names';
import { hasLeft, moveJudgedRegistration } from '../moves/registrations';
import { changeRegistration } from '../registrations/registrationChanges';
import { type Gate, red, type Scan } from './gate';
import { hasNoPlace, type HouseholdTicket, onHold, readArrivingTicket, showWithHousehold } from './people';
import { listSteps, stepOfAttempt } from './steps';

function whyArriving({ status }: PersonAtGate, { choices }: Scan): RegistrationWhy {
  if (status === 'pending') return 'let_in';
  if (choices.at) return 'from_paper';
  return status === 'checkedIn' ? 'returned' : 'arrived';
}

/** The reason stays, even an empty one, so that the desk finds the person among those to follow up. */
async function liftHold(work: Work, { id, campId, userId, holdReason }: PersonAtGate): Promise<void> {
  await changeRegistration(work, id, { holdReason: holdReason ?? '', noteFollowedUpAt: null });
  if (userId) announceMembership(work, [campId], userId);
}

const green = (
  ticket: HouseholdTicket,
  { station }: Scan,
  entry?: MoveRow,
): CheckinVerdict & { result: 'ok' } =>
  Object.assign(showWithHousehold(ticket, station), {
    result: 'ok' as const,
    checkedInAt: found(ticket.person.checkedInAt),
    returnedAt: entry?.fromStatus === 'checkedIn' ? entry.at : undefined,
  });

export const checkinGate: Gate<HouseholdTicket> = {
  kind: 'checkin',
  read: readArrivingTicket,

  obstacle(ticket, { station, choices }) {
    const { person } = ticket;
    if (hasNoPlace(person)) return red('cancelled', ticket);
    const isLetIn = choices.anyway && station.isOrganizer;
    return person.status === 'pending' && !isLetIn ? onHold(ticket, person.holdReason, station) : undefined;
  },

  async recall({ db }, ticket, scan) {
    const { id, status, presence, admissionId, checkedInBy } = ticket.person;
    if (status !== 'checkedIn') return undefined;
    const steps = await listSteps(db, id);
    const own = stepOfAttempt(steps, scan.attemptKey);
    if (own && own.id === admissionId) return green(ticket, scan, own);
    // A late retry must not bring back someone who has left since.
    const isLateRetry = own !== undefined && own !== steps.at(-1);
    if (presence !== 'onSite' && !isLateRetry) return undefined;
    const entry = steps.findLast(({ toPresence }) => toPresence === 'onSite');
    const byName = await nameOfActor(db, entry?.fromStatus === 'checkedIn' ? entry.byId : checkedInBy);
    return { ...green(ticket, scan, entry), result: 'already', reason: 'already_checked_in', byName };
  },

  needsTransaction: ({ person }) => person.status === 'pending',

  async record(work, ticket, scan) {
    const { person } = ticket;
    const { station, method, attemptKey, choices } = scan;
    const why = whyArriving(person, scan);
    const entry = await moveJudgedRegistration(work, person, 'checkedIn', {
      actor: station.actor,
      why,
      comment: why === 'let_in' ? person.holdReason : null,
      changes: { presence: 'onSite', ...(choices.at && !hasLeft(person) && { checkedInAt: choices.at }) },
      method,
      attemptKey,
    });
    if (why === 'let_in') await liftHold(work, person);
    return green(ticket, scan, entry);
  },
};
