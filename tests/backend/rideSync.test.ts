import { array, assert, asyncProperty, boolean, nat, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { mergeList } from '@/utils/mergeList';
import { byDeparture } from '@/utils/rideDays';
import { childOf, createRide, hoursAfter, SELF } from '../support/rides';
import { registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  test('a member is sent only the rides that changed', async () => {
    const scene = await createRide(server);
    await createRide(server, { scene });
    const member = await registeredFamily(server, scene.camp);
    const { syncedAt } = await member.get(`${scene.path}/rides`);
    const changes = () => member.get(`${scene.path}/rides?updatedSince=${syncedAt}`);
    expect(await changes()).toMatchObject({ whole: false, items: [] });
    await scene.driver.post(`/rides/${scene.ride.id}/depart`);
    expect((await changes()).items).toMatchObject([{ id: scene.ride.id, status: 'departed' }]);
  });

  const STEPS = [
    ({ driver, seatsPath }) => driver.call('post', seatsPath, childOf(driver)),
    ({ driver, seatsPath }, member) => driver.call('post', seatsPath, { ...SELF, userId: member.id }),
    ({ seatsPath }, member) => member.call('post', seatsPath, childOf(member)),
    ...['depart', 'undo-departure', 'cancel'].map(
      (act) =>
        ({ driver, ride }) =>
          driver.call('post', `/rides/${ride.id}/${act}`),
    ),
    ({ driver, ride }) => driver.call('patch', `/rides/${ride.id}`, { departAt: hoursAfter(ride, 30) }),
    ({ driver, vehicle }) => driver.call('patch', `/vehicles/${vehicle.id}`, { seats: 2 }),
    ({ driver, vehicle }) => driver.call('delete', `/vehicles/${vehicle.id}`),
    ({ driver }) => driver.call('patch', '/me', { name: 'Dora Dias' }),
    ({ driver }) => driver.call('delete', '/me'),
    (_scene, member) => member.call('delete', `/family/${member.children[0].id}`),
    ...['hold', 'release'].map(
      (act) =>
        ({ organizer, path }, { tickets }) =>
          organizer.call('post', `${path}/registrations/${act}`, { ids: tickets.map(({ id }) => id) }),
    ),
    ...[1, 25, 31].map(
      (hours) =>
        ({ ride }) =>
          server.setClock([server.backend.now(), hoursAfter(ride, hours)].sort().at(-1)),
    ),
  ];

  test('whatever happens, the changes add up to the whole list, with true counts of seats', async () => {
    const steps = array(tuple(nat(STEPS.length - 1), nat(1), boolean()), { minLength: 12, maxLength: 16 });
    const run = asyncProperty(steps, async (chosen) => {
      server.setClock();
      const first = await createRide(server);
      const scenes = [first, await createRide(server, { scene: first })];
      const member = await registeredFamily(server, first.camp, 'Ana', 'Bia');
      const rides = `${first.path}/rides`;
      let held = await member.get(rides);
      for (const [step, scene, looks] of chosen) {
        expect((await STEPS[step](scenes[scene], member))?.status ?? 200).toBeLessThan(500);
        const answer = looks && (await member.call('get', `${rides}?updatedSince=${held.syncedAt}`));
        if (answer.status !== 200) continue;
        held = mergeList(held, answer.body);
        expect([...held.items].sort(byDeparture)).toEqual(await member.items(rides));
      }
      for (const { id, seatsFree } of await first.organizer.items(rides)) {
        const { driver } = scenes.find(({ ride }) => ride.id === id);
        // A save answers from the database, where the list answers from memory.
        const saved = await driver.call('patch', `/rides/${id}`, {});
        if (saved.status === 200) expect(seatsFree).toBe(saved.body.seatsFree);
      }
    });
    await assert(run, { numRuns: 12 });
  });
});
