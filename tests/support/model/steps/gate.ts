import { expect } from 'vitest';
import { FAMILIES } from '../world';
import { onPerson, scanTwice } from './calls';
import { having, twoPeople } from './choices';

const ADULTS = [...FAMILIES.map(([name]) => name), 'Tia Lu'];

/** Any code that was ever issued, with what it stands for now. */
function pickCode({ codes, pick, person, placeOf }, suits) {
  const tickets = [...codes].map(([code, { ticketId, token }]) => ({
    id: ticketId,
    code,
    isCurrent: person(ticketId)?.qrToken === token,
    place: placeOf(ticketId),
  }));
  return pick(tickets, ({ place, isCurrent }) => isCurrent && suits(place));
}

const isOut = having('presence', 'away', 'gone');
const isOnSite = having('presence', 'onSite');
const mayEnter = (row) => ['confirmed', 'checkedIn'].includes(row.status) && !isOnSite(row) && !row.erasedAt;

export const gateSteps = {
  async arrive(step) {
    const { code, isCurrent, place } = pickCode(step, mayEnter);
    const answer = await scanTwice(step, '/checkin', { code });
    if (step.isAlone) expect(answer.body.result === 'ok').toBe(isCurrent && mayEnter(place));
    return answer;
  },
  letInAnyway: ({ staff, pick, people }) =>
    onPerson(staff, pick(people, having('status', 'pending')), 'checkin', { anyway: true }),
  retryArrival: ({ staff, pick, people }) =>
    onPerson(staff, pick(people.slice(0, 3)), 'checkin', { attemptId: 'again' }),
  arriveFromPaper: (step) =>
    step.organizer.call('post', `${step.path}/checkins`, { ids: twoPeople(step), at: step.later(-1) }),
  undoArrival: ({ staff, pick, people }) => onPerson(staff, pick(people, isOnSite), 'undo-checkin'),
  leave(step) {
    const { code, place } = pickCode(step, isOnSite);
    const parent = step.ownerOf(place).user.name;
    return scanTwice(step, '/checkout', {
      code,
      collectedBy: step.either(parent, parent, 'Tia Lu', undefined),
    });
  },
  leaveByName: ({ staff, pick, people, either }) =>
    onPerson(staff, pick(people), 'checkout', {
      collectedBy: either(...ADULTS),
      why: 'Mother phoned',
      returning: false,
    }),
  leaveTogether: (step) =>
    step.organizer.call('post', `${step.path}/checkouts`, {
      ids: twoPeople(step, isOnSite),
      collectedBy: step.either(...ADULTS),
    }),
  changePlan: ({ staff, pick, people, either }) =>
    staff.call('patch', `/registrations/${pick(people, isOut).id}/checkout`, {
      returning: either(true, false),
    }),
  undoLeaving: ({ staff, pick, people }) => onPerson(staff, pick(people, isOut), 'undo-checkout'),
};
