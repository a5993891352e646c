const HOUR_MS = 3_600_000;

export const having =
  (column, ...values) =>
  (row) =>
    values.includes(row[column]);
export const isLive = ({ status }) => status !== 'cancelled' && status !== 'declined';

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
export function choices(world, state, [first, second, third]) {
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

export const twoPeople = ({ pick, people, second }, suits = isLive) => [
  pick(people, suits).id,
  pick(people, suits, second).id,
];
