import { formatCode } from '@/utils/ticketCode';
import { gatePass } from '../passes';
import { rideInput } from '../rides';
import { createCamp, createFamily, inDays, register } from '../scenes';

export const CAPACITY = 11;
// Ana and Rui live apart, and both register Bia.
export const FAMILIES = [
  ['Ana Lima', 'Bia Lima', 'Caio Lima'],
  ['Rui Costa', 'Bia Lima'],
  ['Dora Melo', 'Dino Melo'],
];

/** The camp's rows as they are now, each list in the order in which its rows first appeared. */
export async function readState(world) {
  const { db, now } = world.server.backend;
  const rowsOf = async (table, column, values) =>
    values.length > 0 ? db.selectFrom(table).selectAll().where(column, 'in', values).execute() : [];
  const inCamp = (table) => rowsOf(table, 'campId', [world.camp.id]);
  const owned = (table) =>
    rowsOf(
      table,
      'ownerId',
      world.families.map(({ id }) => id),
    );
  const inOrder = (rows, column) => {
    for (const { id } of rows.toSorted((a, b) => (a[column] < b[column] ? -1 : 1)))
      world.order.set(id, world.order.get(id) ?? world.order.size);
    return rows.sort((a, b) => world.order.get(a.id) - world.order.get(b.id));
  };

  const people = inOrder(await inCamp('registrations'), 'sequence');
  const rides = inOrder(await inCamp('rides'), 'departAt');
  const seats = inOrder(
    await rowsOf(
      'seats',
      'rideId',
      rides.map(({ id }) => id),
    ),
    'direction',
  );
  const remember = (codes, scopeId, ticketId, token) =>
    codes.set(formatCode({ scopeId, ticketId, token }), { ticketId, token });
  for (const { id, qrToken } of people) remember(world.codes, world.camp.id, id, qrToken);
  for (const { id, rideId, ticketToken } of seats)
    if (ticketToken) remember(world.seatCodes, rideId, id, ticketToken);

  const person = (id) => people.find((row) => row.id === id);
  return {
    now: now(),
    people,
    rides,
    seats,
    moves: inOrder(await inCamp('moves'), 'id'),
    vehicles: inOrder(await owned('vehicles'), 'plate'),
    relatives: inOrder(await owned('familyMembers'), 'name'),
    person,
    /** The registration that a ticket stands for. */
    placeOf: (id) => person(person(id)?.mergedIntoId ?? id),
  };
}

/** A camp on its first day, with three families, their cars, and a volunteer who holds a gate pass. */
export async function createWorld(server) {
  server.setClock(`${inDays(10)}T12:00:00Z`);
  const scene = await createCamp(server, { capacity: CAPACITY });
  const { camp, path } = scene;
  const pass = await gatePass(server, scene);
  const world = {
    ...scene,
    server,
    pass,
    families: [],
    order: new Map(),
    codes: new Map(),
    seatCodes: new Map(),
  };
  for (const [index, names] of FAMILIES.entries()) {
    const family = await createFamily(server, ...names);
    world.families.push(family);
    await register(family, camp);
    const vehicle = await family.post('/vehicles', { model: 'Van', plate: `CAR ${index}`, seats: 3 });
    const direction = index === 1 ? 'fromCamp' : 'toCamp';
    await family.post(
      `${path}/rides`,
      rideInput(vehicle, { direction, departAt: `${inDays(11)}T1${index}:00:00Z` }),
    );
    await readState(world);
  }
  return world;
}
