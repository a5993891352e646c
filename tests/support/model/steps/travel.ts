import { expect } from 'vitest';
import { rideInput } from '../../rides';
import { scanTwice } from './calls';
import { having, isLive } from './choices';

const isPlanned = having('state', 'planned');

const onRide =
  (action, suits) =>
  ({ pick, rides, driverOf }) => {
    const ride = pick(rides, suits);
    return driverOf(ride).call('post', `/rides/${ride.id}/${action}`);
  };

/** `whoOf` chooses among the seat's family, its driver and the organizer. */
const onSeat = (action, suits, whoOf) => (step) => {
  const seat = step.pick(step.seats, suits);
  const parties = {
    owner: step.ownerOf(step.person(seat.bookingId)),
    driver: step.driverOf(step.rideOf(seat)),
  };
  return whoOf({ ...step, ...parties, seat }).call('post', `/seats/${seat.id}/${action}`);
};

const onVehicle = (method, bodyOf) => (step) => {
  const vehicle = step.pick(step.vehicles);
  return step.ownerOf(vehicle).call(method, `/vehicles/${vehicle.id}`, bodyOf?.(step));
};

export const travelSteps = {
  addVehicle: ({ family, second }) =>
    family.call('post', '/vehicles', { model: 'Car', plate: `NEW ${second}`, seats: 4 }),
  resizeVehicle: onVehicle('patch', ({ either }) => ({ seats: either(1, 2, 4, 5) })),
  deleteVehicle: onVehicle('delete'),
  offerRide({ pick, vehicles, ownerOf, path, either, later, second }) {
    const vehicle = pick(vehicles);
    const plan = { direction: either('toCamp', 'fromCamp'), departAt: later(2 + (second % 30)) };
    return ownerOf(vehicle).call('post', `${path}/rides`, rideInput(vehicle, plan));
  },
  changeRide({ pick, rides, driverOf, either, later }) {
    const ride = pick(rides, isPlanned);
    return driverOf(ride).call(
      'patch',
      `/rides/${ride.id}`,
      either({ departAt: later(5) }, { direction: 'fromCamp' }),
    );
  },
  cancelRide: onRide('cancel', isPlanned),
  depart: onRide('depart', isPlanned),
  undoDeparture: onRide('undo-departure', having('state', 'departed')),
  askForSeat({ pick, people, rides, ownerOf, second }) {
    const person = pick(people, ({ personId }) => personId);
    const { familyMemberId } = person;
    const passenger = familyMemberId
      ? { passengerType: 'family', familyMemberId }
      : { passengerType: 'member' };
    return ownerOf(person).call('post', `/rides/${pick(rides, isPlanned, second).id}/seats`, passenger);
  },
  invite({ pick, rides, driverOf, family, second }) {
    const ride = pick(rides, isPlanned, second);
    return driverOf(ride).call('post', `/rides/${ride.id}/seats`, {
      passengerType: 'member',
      userId: family.id,
    });
  },
  seatSomeone: ({ organizer, pick, rides, people, second }) =>
    organizer.call('post', `/rides/${pick(rides, isPlanned, second).id}/passengers`, {
      registrationId: pick(people, isLive).id,
    }),
  acceptSeat: onSeat('accept', having('status', 'invited', 'requested'), ({ seat, owner, driver }) =>
    seat.status === 'requested' ? driver : owner,
  ),
  declineSeat: onSeat('decline', isLive, ({ either, owner, driver, organizer }) =>
    either(owner, driver, organizer),
  ),
  reissueSeat: onSeat('reissue', having('status', 'confirmed'), ({ owner }) => owner),
  boardByName: onSeat('board', having('status', 'confirmed'), ({ driver }) => driver),
  async board(step) {
    const tickets = [...step.seatCodes].map(([code, { ticketId, token }]) => {
      const seat = step.seats.find(({ id }) => id === ticketId);
      const isHeld = seat?.direction === 'toCamp' && step.person(seat.registrationId).status === 'pending';
      return {
        id: ticketId,
        code,
        isValid: seat?.ticketToken === token && seat.status === 'confirmed' && !isHeld,
      };
    });
    const { code = 'none', isValid } = step.pick(tickets, (ticket) => ticket.isValid);
    const answer = await scanTwice(step, '/boarding', { code, why: step.either('Mother phoned', undefined) });
    if (step.isAlone && answer.body.reason !== 'needs_adult')
      expect(answer.body.result === 'ok').toBe(Boolean(isValid));
    return answer;
  },
  undoBoarding: onSeat('undo-boarding', having('status', 'boarded'), ({ either, driver, staff }) =>
    either(driver, staff),
  ),
};
