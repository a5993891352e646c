import { array, assert, asyncProperty, constantFrom, nat, oneof, record } from 'fast-check';
import { expect, test } from 'vitest';
import { childOf, createRide, SELF } from '../support/rides';
import { createCamp, inDays, registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

const kinds = oneof(
  {
    arbitrary: constantFrom(
      'invite',
      'request',
      'requestForChild',
      'accept',
      'accept',
      'decline',
      'board',
      'undo',
      'resize',
    ),
    weight: 20,
  },
  { arbitrary: constantFrom('cancel', 'delete', 'expire', 'leave'), weight: 1 },
);
const steps = array(record({ kind: kinds, car: nat(2), who: nat(3), pick: nat(5) }), {
  minLength: 40,
  maxLength: 60,
});

function callFor({ kind, pick }, { driver, ride, vehicle, seatsPath }, member, seat, owner) {
  const onSeat = (by, action) => seat && [by, 'post', `/seats/${seat.id}/${action}`];
  return {
    invite: [driver, 'post', seatsPath, { ...SELF, userId: member.id }],
    request: [member, 'post', seatsPath, SELF],
    requestForChild: [member, 'post', seatsPath, childOf(member)],
    accept: onSeat(seat?.status === 'invited' ? owner : driver, 'accept'),
    decline: onSeat(pick % 2 ? owner : driver, 'decline'),
    board: onSeat(driver, 'board'),
    undo: onSeat(driver, 'undo-boarding'),
    resize: [driver, 'patch', `/vehicles/${vehicle.id}`, { seats: (pick % 4) + 1 }],
    cancel: [driver, 'post', `/rides/${ride.id}/cancel`],
    delete: [driver, 'delete', `/vehicles/${vehicle.id}`],
    leave: [member, 'post', `/registrations/${member.tickets[0].id}/cancel`],
  }[kind];
}

function expectRules(rides, cars, now) {
  const people = rides.flatMap(({ seats, direction }) =>
    seats.map(({ personName }) => `${personName} ${direction}`),
  );
  expect(new Set(people).size).toBe(people.length);
  for (const {
    ride: { id, departAt },
    room,
    isCancelled,
  } of cars) {
    const { seats, status, seatsFree } = rides.find((ride) => ride.id === id);
    const count = (...statuses) => seats.filter((seat) => statuses.includes(seat.status)).length;
    const free = room - count('invited', 'confirmed', 'boarded');
    expect(free).toBeGreaterThanOrEqual(0);
    if (isCancelled) expect([status, seats]).toEqual(['cancelled', []]);
    else if (departAt <= now) expect([status, count('invited', 'requested')]).toEqual(['departed', 0]);
    else expect([status, seatsFree]).toEqual([free > 0 ? 'open' : 'full', free]);
  }
}

onBothDatabases((server) => {
  test('any run of travel steps overfills no car, seats nobody twice, and keeps each status true', async () => {
    const succeeded = new Set();
    await assert(
      asyncProperty(steps, async (run) => {
        server.setClock();
        const scene = await createCamp(server);
        const plans = [
          ['toCamp', '08'],
          ['toCamp', '12'],
          ['fromCamp', '12'],
        ];
        const cars = await Promise.all(
          plans.map(async ([direction, hour]) => ({
            room: 2,
            ...(await createRide(server, {
              scene,
              seats: 3,
              direction,
              departAt: `${inDays(10)}T${hour}:00:00Z`,
            })),
          })),
        );
        const members = await Promise.all(
          [...'ABCD'].map((name) => registeredFamily(server, scene.camp, name, `Child of ${name}`)),
        );
        let rides = [];
        for (const step of run) {
          const car = cars[step.car];
          const seats = rides.find(({ id }) => id === car.ride.id)?.seats ?? [];
          const seat = seats[step.pick % seats.length];
          const [by, ...call] =
            callFor(
              step,
              car,
              members[step.who],
              seat,
              members.find(({ user }) => user.name === seat?.householdName),
            ) ?? [];
          if (step.kind === 'expire') server.setClock(`${inDays(10)}T09:00:00Z`);
          const { status, body } = (await by?.call(...call)) ?? { status: 0 };
          expect(status).toBeLessThan(500);
          if (status === 200) {
            succeeded.add(step.kind);
            if (step.kind === 'resize') car.room = body.seats - 1;
            car.isCancelled ||=
              step.kind === 'cancel' || (step.kind === 'delete' && car.ride.departAt > server.backend.now());
          }
          rides = await scene.organizer.items(`${scene.path}/rides`);
          expectRules(rides, cars, server.backend.now());
        }
      }),
      { numRuns: 20 },
    );
    expect(succeeded.size).toBe(11);
  });
});
