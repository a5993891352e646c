import { expect, test } from 'vitest';
import { listen } from '../support/client';
import { add } from '../support/content';
import { childOf, rideInput } from '../support/rides';
import { createCamp, createFamily, register } from '../support/scenes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  async function everyTable() {
    const { db } = server.backend;
    const tables = await db.introspection.getTables();
    return JSON.stringify(
      await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute())),
    );
  }

  test('after an account is deleted no table holds its names, address, phone or notes, and the head count stays true', async () => {
    const scene = await createCamp(server);
    const { camp, organizer, path } = scene;
    const family = await createFamily(server, 'Quixotte Zebedee', 'Wilhelmina Zebedee', 'Xerxes Zebedee');
    await family.patch('/me', { phone: '+351 912 000 777', church: 'Chapel of Vagos' });
    await organizer.post(`${path}/organizers`, { email: family.user.email });
    const tickets = await register(
      family,
      camp,
      family.people.map((person) => ({ ...person, notes: 'Needs insulin' })),
    );
    await family.post('/checkin', { code: tickets[2].code, attemptId: 'a' });
    const vehicle = await family.post('/vehicles', { model: 'Trabant', plate: 'ZZ-99-ZZ', seats: 4 });
    const ride = await family.post(`${path}/rides`, rideInput(vehicle));
    await family.post(`/rides/${ride.id}/seats`, childOf(family));
    await family.post(`/teams/${(await add(scene, 'teams')).id}/points`, { delta: 5, reason: 'Relay' });
    await family.put(`/polls/${(await add(scene, 'polls')).id}/vote`, { optionIndex: 0 });
    const message = await family.post(`${path}/messages`, { text: 'Our gate code is sesame' });
    const traces = new RegExp(
      `quixotte|zebedee|wilhelmina|xerxes|912 000|vagos|insulin|trabant|ZZ-99|secreta|22\\.905|sesame|${family.idToken}`,
      'gi',
    );
    expect(new Set((await everyTable()).toLowerCase().match(traces)).size).toBe(13);

    const live = await listen(organizer, camp.id);
    await family.delete('/me');
    expect((await everyTable()).match(traces)).toBeNull();
    expect(await organizer.get(`${path}/roster?status=checkedIn`)).toMatchObject({
      expected: 1,
      arrived: 1,
      items: [{ personName: '' }],
    });
    expect(await organizer.items(`${path}/scans`)).toMatchObject([
      { result: 'ok', personName: '', byName: '' },
    ]);
    expect(await live.settled()).toContainEqual({ name: 'chat.deleted', id: message.id, campId: camp.id });
  });
});
