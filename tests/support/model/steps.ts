import { expect } from 'vitest';
import { finishErasures } from '@/backend/services/registrations/erasure';
import { formWith } from '../content';
import { rideInput } from '../rides';
import { createFamily, inDays } from '../scenes';
import { CAPACITY, FAMILIES } from './world';

const HOUR_MS = 3_600_000;
const ADULTS = [...FAMILIES.map(([name]) => name), 'Tia Lu'];

const having =
  (column, ...values) =>
  (row) =>
    values.includes(row[column]);
const isLive = ({ status }) => status !== 'cancelled' && status !== 'declined';

/** The ids of all that touches the person last moved. Faults hide in what happens to one person in a row. */
function aroundLastMove({ moves, people, seats, rides, placeOf }) {
  const place = placeOf(moves.at(-1).registrationId);
  const theirSeats = seats.filter(having('registrationId', place?.id));
  return new Set([
    ...people
      .filter(({ id }) => placeOf(id) === place)
      .flatMap(({ id, personId, userId }) => [id, personId, userId]),
    ...theirSeats.map(({ id }) => id),
    ...rides
      .filter(({ id }) => theirSeats.some(having('rideId', id)))
      .flatMap(({ id, vehicleId, driverId }) => [id, vehicleId, driverId]),
  ]);
}

/** What a step chooses from, with three dice that show 0 to 59. */
function choices(world, state, [first, second, third]) {
  const among = (items, die = first) => items[die % items.length];
  const nearby = aroundLastMove(state);
  /** Mostly a row that the call suits, and often one of the person last moved, but now and then any at all. */
  function pick(rows, suits = () => true, die = first) {
    const suited = third < 52 ? rows.filter(suits) : [];
    const near = third < 32 ? suited.filter(({ id }) => nearby.has(id)) : [];
    return among(near, die) ?? among(suited, die) ?? among(rows, die) ?? { id: 'NONE' };
  }
  const account = (id) => world.families.find((family) => family.id === id) ?? world.organizer;
  const rideOf = (seat) => state.rides.find(({ id }) => id === seat.rideId);
  return {
    ...world,
    ...state,
    world,
    among,
    pick,
    second,
    either: (...options) => among(options, second),
    family: pick(world.families),
    staff: third % 2 ? world.pass : world.organizer,
    ownerOf: (person) => account(person?.userId ?? person?.ownerId),
    driverOf: (ride) => account(ride?.driverId),
    rideOf,
    later: (hours) => new Date(Date.parse(state.now) + hours * HOUR_MS).toISOString(),
  };
}

const onPerson = (by, { id }, action, body) => by.call('post', `/registrations/${id}/${action}`, body);

const accountSteps = {
  addRelative: ({ family, either }) =>
    family.call('post', '/family', {
      name: either('Bia Lima', 'Eva Nova'),
      birthDate: inDays(-9 * 366),
      relation: 'child',
    }),
  renameRelative({ pick, relatives, ownerOf, second }) {
    const relative = pick(relatives);
    return ownerOf(relative).call('patch', `/family/${relative.id}`, { name: `Renamed ${second}` });
  },
  deleteRelative({ pick, relatives, people, ownerOf }) {
    const relative = pick(relatives, ({ id }) => people.some((row) => row.personId === id && isLive(row)));
    return ownerOf(relative).call('delete', `/family/${relative.id}`);
  },
  changeProfile: ({ family, second }) => family.call('patch', '/me', { phone: `555 01${second}` }),
  async deleteAccount({ family, families, server }) {
    const place = families.indexOf(family);
    const answer = await family.call('delete', '/me');
    if (answer.status === 200) families[place] = await createFamily(server, ...FAMILIES[place]);
    return answer;
  },
  async letTimePass({ server, later, either }) {
    server.setClock(later(either(0.2, 0.2, 0.2, 3, 25, 25, 100)));
    await finishErasures(server.backend);
    return { status: 200 };
  },
};

const registrationSteps = {
  async register({ family, relatives, pick, people, path, second, isAlone }) {
    const isPlaced = ({ id }) =>
      people.some((row) => row.personId === id && (isLive(row) || row.mergedIntoId));
    const chosen = pick(
      [family, ...relatives.filter(having('ownerId', family.id))],
      (one) => !isPlaced(one),
      second,
    );
    const person =
      chosen === family ? { personType: 'self' } : { personType: 'family', familyMemberId: chosen.id };
    const answer = await family.call('post', `${path}/registrations`, {
      people: [{ ...person, notes: 'Asthma' }],
    });
    const isFull = people.filter(isLive).length === CAPACITY;
    if (isAlone && answer.body.reason !== 'camp_not_open')
      expect(answer.body.reason).toBe(
        isPlaced(chosen) ? 'already_registered' : isFull ? 'camp_full' : undefined,
      );
    return answer;
  },
  cancel({ pick, people, either, ownerOf, organizer }) {
    const person = pick(people, (row) => isLive(row) || row.mergedIntoId);
    return onPerson(either(ownerOf(person), organizer), person, 'cancel');
  },
  hold: ({ pick, people, organizer }) =>
    onPerson(organizer, pick(people, having('status', 'confirmed')), 'hold', { reason: 'Fee' }),
  release: ({ pick, people, organizer }) =>
    onPerson(organizer, pick(people, having('status', 'pending')), 'release'),
  reissue: ({ pick, people, ownerOf }) => onPerson(ownerOf(pick(people)), pick(people), 'reissue'),
  editCare({ pick, people, ownerOf, either, second }) {
    const person = pick(people, ({ birthDate }) => birthDate);
    const care = either({ notes: `EpiPen ${second}` }, { collectors: ['Tia Lu'] }, { organizerOnly: true });
    return ownerOf(person).call('patch', `/registrations/${person.id}`, care);
  },
  merge({ pick, people, organizer, second }) {
    const twinsOf = (one) => (other) => other !== one && other.nameKey === one.nameKey && isLive(other);
    const twin = pick(people, (row) => isLive(row) && people.some(twinsOf(row)));
    return onPerson(organizer, twin, 'merge', { intoId: pick(people, twinsOf(twin), second).id });
  },
  notDuplicate: ({ pick, people, organizer }) => onPerson(organizer, pick(people), 'not-duplicate'),
};

const twoPeople = ({ pick, people, second }, suits = isLive) => [
  pick(people, suits).id,
  pick(people, suits, second).id,
];

const deskSteps = {
  addHousehold: ({ organizer, path, either }) =>
    organizer.call('post', `${path}/households`, {
      people: [{ name: 'Dino Melo', birthDate: inDays(-9 * 366), notes: 'Peanuts' }],
      checkIn: either(true, false, false),
    }),
  addToHousehold: ({ organizer, pick, people }) =>
    organizer.call('post', `/households/${pick(people).householdId}/people`, {
      people: [{ name: 'Tia Lu', birthDate: '1980-01-02' }],
    }),
  correctHousehold: ({ organizer, pick, people }) =>
    organizer.call('patch', `/households/${pick(people, having('userId', null)).householdId}`, {
      phone: '555 0199',
    }),
  changeSeveral: (step) =>
    step.organizer.call(
      'post',
      `${step.path}/registrations/${step.either('hold', 'release', 'release', 'group')}`,
      {
        ids: twoPeople(step),
        wholeHouseholds: step.among([true, false, false]),
        group: 'Eagles',
      },
    ),
  async importList({ organizer, path, either, world }) {
    const list = `Name,Birth date,Phone\n${either('Caio Lima', 'Ivo Prado')},${inDays(-8 * 366)},555 0177\n`;
    const answer = await organizer.call('post', `${path}/roster/import`, formWith(list, 'list.csv'));
    world.importId = answer.body.id ?? world.importId;
    return answer;
  },
  takeImportBack: ({ organizer, importId }) => organizer.call('delete', `/imports/${importId}`),
  async adopt({ organizer, pick, people, family }) {
    const { householdId } = pick(people, (row) => !row.userId && isLive(row));
    const link = await organizer.call('post', `/households/${householdId}/link`);
    return link.body.url
      ? family.call('post', '/ticket-links/add', { code: link.body.url.split('#')[1] })
      : link;
  },
};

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

/** Two scanners read one code at the same moment. */
async function scanTwice({ organizer, pass, camp, isAlone }, path, body) {
  const answers = await Promise.all(
    [organizer, pass].map((by) => by.call('post', path, { campId: camp.id, ...body })),
  );
  const greens = answers.filter(({ status }) => status === 200);
  if (isAlone) expect(greens.length).toBeLessThan(2);
  return answers.find(({ status }) => status >= 500) ?? greens[0] ?? answers[0];
}

const gateSteps = {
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

const travelSteps = {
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

const STEPS = { ...accountSteps, ...registrationSteps, ...deskSteps, ...gateSteps, ...travelSteps };

export const STEP_KINDS = Object.keys(STEPS);

/** `isAlone` is false while another step races this one, when no answer can be foretold. */
export const takeStep = (world, state, { kind, dice }, isAlone) =>
  STEPS[kind]({ ...choices(world, state, dice), isAlone });
