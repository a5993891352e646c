import Papa from 'papaparse';
import { expect } from 'vitest';
import { EXPORT_WORDS } from '@/backend/services/roster/exportWords';
import { hasEnded } from '@/utils/campTime';
import { isChild } from '@/utils/children';
import { formatTicketNumber } from '@/utils/ticketCode';
import { allPages } from '../client';
import { CAPACITY } from './world';

const count = (rows, test) => rows.filter(test).length;
const sorted = (rows, describe) => rows.map(describe).sort();
const isOut = (presence) => presence === 'away' || presence === 'gone';
const hasPlace = ({ status }) => status !== 'cancelled';

const isOnTheWay = (state, person) =>
  person.presence === 'expected' &&
  state.seats.some(
    (seat) => seat.registrationId === person.id && seat.status === 'boarded' && seat.direction === 'toCamp',
  );

function expectHistoryToReplay({ people, seats, moves }) {
  const replay = (entries, field) =>
    entries.reduce((reached, move) => {
      expect(move[`from${field}`], `${move.why} starts where the move before it ended`).toBe(reached);
      return move[`to${field}`];
    }, null);
  for (const { id, status, presence } of people) {
    const own = moves.filter((move) => move.registrationId === id && !move.seatId);
    expect([replay(own, 'Status'), replay(own, 'Presence')]).toEqual([status, presence]);
  }
  for (const { id, status } of seats)
    expect(
      replay(
        moves.filter(({ seatId }) => seatId === id),
        'Status',
      ),
    ).toBe(status);
  for (const move of moves.filter(({ fromStatus }) => fromStatus)) {
    const statuses = [move.fromStatus, move.toStatus];
    if (
      move.fromPresence !== move.toPresence ||
      statuses.includes('checkedIn') ||
      statuses.includes('boarded')
    )
      expect(move.kind, `${move.why} is in the scan log`).not.toBeNull();
  }
}

function expectNobodyDropped({ camp }, before, after) {
  for (const { id } of before.people.filter((row) => row.presence !== 'expected' || isOnTheWay(before, row)))
    expect(after.person(id), 'whoever came keeps a row').toBeDefined();
  for (const person of after.people) {
    const isInCare = ['onSite', 'away'].includes(person.presence) || isOnTheWay(after, person);
    if (isInCare && !hasEnded(camp, after.now))
      expect([person.personName === '', hasPlace(person)], 'named and listed').toEqual([false, true]);
    if (person.erasedAt)
      expect(person).toMatchObject({
        personName: '',
        notes: '',
        phone: null,
        birthDate: null,
        leftWith: null,
        userId: null,
      });
    else expect(person.personName).not.toBe('');
    if (person.erasureAskedAt) expect(person.userId).toBeNull();
    if (person.mergedIntoId)
      expect([hasPlace(person), hasPlace(after.placeOf(person.id))], 'merged into a place').toEqual([
        false,
        true,
      ]);
    if (before.person(person.id)?.notes && !person.erasedAt)
      expect(person.notes, 'a note is kept').not.toBe('');
  }
}

function expectCarsKept({ camp }, before, after) {
  const isStranded = (state, seatId) => {
    const seat = state.seats.find(({ id, status }) => id === seatId && status === 'boarded');
    const ride = state.rides.find(({ id }) => id === seat?.rideId);
    return Boolean(ride && (ride.state === 'cancelled' || !ride.driverId || !ride.vehicleId));
  };
  // A car may go once its passengers have arrived, and undoing an arrival does not bring it back.
  for (const { id, direction, registrationId } of after.seats)
    if (
      direction === 'toCamp' &&
      isOnTheWay(after, after.person(registrationId)) &&
      !hasEnded(camp, after.now)
    )
      expect(isStranded(after, id) && !isStranded(before, id), 'someone aboard keeps their car').toBe(false);
}

function expectChildrenCollected({ organizer }, before, after) {
  const known = new Set(before.moves.map(({ id }) => id));
  for (const { byId, registrationId } of after.moves.filter(
    ({ id, why }) => !known.has(id) && why === 'left',
  ))
    if (before.person(registrationId)?.organizerOnly)
      expect(byId, 'only an organizer releases').toBe(organizer.id);
  for (const person of after.people) {
    const hasJustLeft = isOut(person.presence) && !isOut(before.person(person.id)?.presence);
    if (hasJustLeft && isChild(person, after.now.slice(0, 10)) && !person.erasedAt)
      expect(person.leftWith, 'a child leaves with a recorded adult').toBeTruthy();
  }
}

function expectSoundRides(state, listed) {
  const active = state.seats.filter(({ status }) => status !== 'declined');
  const journeys = active.map(({ registrationId, direction }) => `${registrationId} ${direction}`);
  expect(new Set(journeys).size).toBe(journeys.length);
  for (const seat of active) {
    const [ride, person] = [
      state.rides.find(({ id }) => id === seat.rideId),
      state.person(seat.registrationId),
    ];
    expect([hasPlace(person), seat.direction], 'a seat fits its passenger and ride').toEqual([
      true,
      ride.direction,
    ]);
    if (seat.status === 'confirmed')
      expect([ride.state, person.erasedAt], 'a ticket has a car').toEqual(['planned', null]);
  }
  for (const ride of listed) {
    const ticketed = (seats) =>
      sorted(
        seats.filter(({ status }) => ['confirmed', 'boarded'].includes(status)),
        ({ id, status }) => `${id} ${status}`,
      );
    expect(ticketed(ride.seats)).toEqual(ticketed(active.filter(({ rideId }) => rideId === ride.id)));
    for (const { registrationId, personName } of ride.seats)
      expect(personName).toBe(state.person(registrationId).personName);
    if (ride.status !== 'open' && ride.status !== 'full') continue;
    const room = state.vehicles.find(({ id }) => id === ride.vehicleId).seats - 1;
    const free =
      room - count(ride.seats, ({ status }) => ['invited', 'confirmed', 'boarded'].includes(status));
    expect([ride.status, ride.seatsFree]).toEqual([free > 0 ? 'open' : 'full', free]);
  }
}

function expectRosterAndCounts({ camp }, state, roster) {
  const { people, moves } = state;
  const describe = ({ id, personName, status, presence }) => `${id} ${personName} ${status} ${presence}`;
  expect(sorted(roster.items.filter(hasPlace), describe)).toEqual(sorted(people.filter(hasPlace), describe));
  const entered = count(moves, (move) => move.toPresence === 'onSite');
  expect(roster).toMatchObject({
    expected: count(people, hasPlace),
    arrived: count(people, ({ status }) => status === 'checkedIn'),
    onSite: entered - count(moves, (move) => move.fromPresence === 'onSite'),
    away: count(people, ({ presence }) => presence === 'away'),
    gone: count(people, ({ presence }) => presence === 'gone'),
    onTheWay: count(roster.items, (entry) => hasPlace(entry) && entry.presence === 'expected' && entry.ride),
  });
  expect(roster.expected).toBeLessThanOrEqual(CAPACITY);
  for (const person of people.filter((row) => hasPlace(row) || row.mergedIntoId)) {
    const entry = roster.items.find(({ id }) => id === state.placeOf(person.id).id);
    expect(entry.notes).toContain(person.notes);
    if (isOnTheWay(state, person) && !hasEnded(camp, state.now))
      expect(entry.ride, 'on the way').toBeTruthy();
  }
}

function expectTickets(state, userId, tickets) {
  const live = tickets.filter((ticket) => ticket.kind === 'checkin' && hasPlace(ticket));
  const places = state.people.filter((row) => row.userId === userId).map(({ id }) => state.placeOf(id));
  expect(new Set(live.map(({ id, status }) => `${state.placeOf(id).id} ${status}`))).toEqual(
    new Set(places.filter(hasPlace).map(({ id, status }) => `${id} ${status}`)),
  );
  for (const { id, status, code } of live)
    expect(code?.split(':')[2]).toBe(status === 'pending' ? undefined : state.person(id).qrToken);
  for (const { id, status } of tickets.filter((ticket) => ticket.kind === 'boarding' && ticket.code))
    expect(state.seats.find((seat) => seat.id === id).status).toBe(status);
}

/** What must hold after every step. */
export async function expectInvariants(world, before, after) {
  const { organizer, path, families } = world;
  const [roster, rides, ...tickets] = await Promise.all([
    organizer.get(`${path}/roster`),
    organizer.items(`${path}/rides`),
    ...families.map((family) => family.items('/tickets')),
  ]);
  expectHistoryToReplay(after);
  expectNobodyDropped(world, before, after);
  expectChildrenCollected(world, before, after);
  expectCarsKept(world, before, after);
  expectSoundRides(after, rides);
  expectRosterAndCounts(world, after, roster);
  families.forEach(({ id }, index) => expectTickets(after, id, tickets[index]));
}

/** The long reads, which add up all that a run did. */
export async function expectRecordsToAgree({ organizer, path }, { people, moves }) {
  const { items } = await organizer.get(`${path}/roster`);
  const { data: lines } = Papa.parse(String(await organizer.get(`${path}/roster.csv?language=en`)), {
    header: true,
    skipEmptyLines: true,
  });
  const { headings, whereabouts } = EXPORT_WORDS.en;
  const placeOf = (entry) =>
    hasPlace(entry)
      ? whereabouts[entry.presence === 'expected' && entry.ride ? 'onTheWay' : entry.presence]
      : '';
  expect(
    sorted(
      lines,
      (line) =>
        `${line[headings.ticketNumber].replace("'", '')} ${line[headings.name]} ${line[headings.whereabouts]}`,
    ),
  ).toEqual(
    sorted(items, (entry) => `${formatTicketNumber(entry.id)} ${entry.personName} ${placeOf(entry)}`),
  );

  const log = await allPages(organizer, `${path}/scans`);
  const idOf = ({ id }) => id;
  expect(
    sorted(
      log.filter(({ why }) => why),
      idOf,
    ),
  ).toEqual(
    sorted(
      moves.filter(({ kind }) => kind),
      idOf,
    ),
  );
  for (const { id, status } of people)
    expect((await organizer.items(`/registrations/${id}/history`)).at(-1).to).toBe(status);

  const rollCall = await organizer.post(`${path}/roll-calls`, { title: 'Lights out' });
  expect(rollCall).toMatchObject({ seen: 0, unseen: count(people, ({ presence }) => presence === 'onSite') });
}
