import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { findAccountHousehold } from '@/backend/models/households';
import { insertRegistrations, newRegistration } from '@/backend/models/registrations';
import { deleteAccount } from '@/backend/services/accounts/erasure';
import { runTimedJobs } from '@/backend/services/operations/timedJobs';
import { listen, times } from '../support/client';
import { add } from '../support/content';
import { boardingTicket, childOf, createRide, rideInput } from '../support/rides';
import { createCamp, createFamily, inDays, register } from '../support/scenes';
import { onBothDatabases, startTestServer, tempFolder } from '../support/server';

const DELETIONS = [
  ['the child', (family) => family.delete(`/family/${family.children[0].id}`)],
  ['the account', (family) => family.delete('/me')],
];
const KEPT = { personName: 'Bia Lima', notes: 'Peanuts', phone: '555 0101', isChild: true, birthDate: null };

onBothDatabases((server) => {
  async function everyTable() {
    const { db } = server.backend;
    const tables = await db.introspection.getTables();
    return JSON.stringify(
      await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute())),
    );
  }

  function letTimePassTo(time) {
    server.setClock(time);
    return runTimedJobs(server.backend);
  }

  async function registerChild({ camp, organizer }) {
    const family = await createFamily(server, 'Ana Lima', 'Bia Lima');
    await family.patch('/me', { phone: '555 0101' });
    const [ticket] = await register(family, camp, [{ ...family.people[1], notes: 'Peanuts' }]);
    return { family, ticket, entry: () => organizer.get(`/registrations/${ticket.id}/roster-entry`) };
  }

  async function seatChild(car) {
    const child = await registerChild(car);
    const seat = await child.family.post(car.seatsPath, childOf(child.family));
    await car.driver.post(`/seats/${seat.id}/accept`);
    return { ...child, seat, seatCode: (await boardingTicket(child.family)).code };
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
    await family.post(`${path}/messages`, { text: 'Our gate code is sesame' });
    const traces = new RegExp(
      `quixotte|zebedee|wilhelmina|xerxes|912 000|vagos|insulin|trabant|ZZ-99|secreta|22\\.905|sesame|${family.idToken}`,
      'gi',
    );
    expect(new Set((await everyTable()).toLowerCase().match(traces)).size).toBe(13);

    const live = await listen(organizer, camp.id);
    await family.delete('/me');
    await letTimePassTo(`${inDays(16)}T12:00:00Z`);
    expect((await everyTable()).match(traces)).toBeNull();
    expect(await organizer.get(`${path}/roster?status=checkedIn`)).toMatchObject({
      expected: 1,
      arrived: 1,
      items: [{ personName: '' }],
    });
    expect(await organizer.items(`${path}/scans`)).toMatchObject([
      { result: 'ok', personName: '', byName: '' },
    ]);
    await expect.poll(live.settled).toContainEqual({ name: 'changed', topic: 'messages', campId: camp.id });
  });

  test.each(DELETIONS)(
    'deleting %s in mid-camp ends access at once, and erases once the child has gone',
    async (_case, remove) => {
      const scene = await createCamp(server, { startDate: inDays(-1) });
      const { family, ticket, entry } = await registerChild(scene);
      const path = `/registrations/${ticket.id}`;
      await scene.scan(ticket.code);
      await remove(family);
      expect(await family.outcome('get', path)).toMatch(/^40[13]/);
      await letTimePassTo(`${inDays(1)}T12:00:00Z`);
      expect(await entry()).toMatchObject(KEPT);

      const goHome = () => scene.organizer.post(`${path}/checkout`, { collectedBy: 'Ana Lima' });
      await goHome();
      await runTimedJobs(server.backend);
      await scene.organizer.post(`${path}/undo-checkout`);
      expect(await entry()).toMatchObject(KEPT);
      await goHome();
      await letTimePassTo(`${inDays(1)}T12:10:00Z`);
      expect(await entry()).toMatchObject({ personName: '', notes: '', leftWith: null, status: 'checkedIn' });
      expect((await scene.scan(ticket.code)).reason).toBe('cancelled');
    },
  );

  test.each(DELETIONS)(
    'someone aboard is not cancelled, and outlasts deleting %s until the boarding is undone',
    async (_case, remove) => {
      const car = await createRide(server);
      const { family, ticket, entry, seat, seatCode } = await seatChild(car);
      await car.board(seatCode);
      expect((await family.call('post', `/registrations/${ticket.id}/cancel`)).body).toEqual({
        reason: 'passengers_aboard',
        names: ['Bia Lima'],
      });
      await remove(family);
      expect(await entry()).toMatchObject({ ...KEPT, ride: { id: car.ride.id } });
      await car.driver.post(`/seats/${seat.id}/undo-boarding`);
      expect(await entry()).toMatchObject({ personName: '', status: 'cancelled' });
      expect([await car.scan(ticket.code), await car.board(seatCode)]).toMatchObject([
        { result: 'invalid' },
        { result: 'invalid' },
      ]);
    },
  );

  test('a deletion that races a boarding, a vote, a vehicle and a message ends as one of the two orders', async () => {
    const scene = await createCamp(server);
    const poll = await add(scene, 'polls');
    for (const round of times(20)) {
      const car = await createRide(server, { scene });
      const { family, entry, seatCode } = await seatChild(car);
      const deletion = family.delete('/me');
      // Each round meets the deletion a little further along.
      for (let trip = 0; trip < round % 10; trip++) await scene.organizer.get('/health');
      const [verdict, ...outcomes] = await Promise.all([
        car.board(seatCode),
        family.outcome('put', `/polls/${poll.id}/vote`, { optionIndex: 0 }),
        family.outcome('post', '/vehicles', { model: 'Raced', plate: 'R1', seats: 4 }),
        family.outcome('post', `${scene.path}/messages`, { text: 'Raced' }),
      ]);
      await deletion;
      for (const outcome of outcomes) expect(outcome).toMatch(/^(200|40[134])/);
      expect(await entry()).toMatchObject(
        { ok: { ...KEPT, ride: { id: car.ride.id } }, invalid: { personName: '', status: 'cancelled' } }[
          verdict.result
        ],
      );
    }
    expect(await everyTable()).not.toContain('Raced');
  });

  test('an account with 3,000 old registrations is erased in batches, not row by row', async () => {
    const scene = await createCamp(server, { capacity: 4000 });
    const { family } = await registerChild(scene);
    const household = await findAccountHousehold(server.backend.db, family.id, scene.camp.id);
    const rows = times(3000).map(() => newRegistration(household, { name: 'Old Timer' }));
    await server.backend.write(({ db }) => insertRegistrations(db, rows));

    let statements = 0;
    const counter = {
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => (statements++, result),
    };
    await server.backend.write((work) =>
      deleteAccount({ ...work, db: work.db.withPlugin(counter) }, family.id),
    );
    expect(statements).toBeLessThan(120);
    expect(await everyTable()).not.toContain('Old Timer');
  });
});

test.each(DELETIONS)(
  'after deleting %s, no file in the data folder holds the name',
  async (_case, remove) => {
    const DATA_DIR = tempFolder();
    const server = await startTestServer({ DATA_DIR, DATABASE_URL: '' });
    onTestFinished(server.close);
    const filesWithName = () =>
      readdirSync(DATA_DIR, { recursive: true, withFileTypes: true })
        .filter(
          (file) =>
            file.isFile() && /wilhelmina/i.test(readFileSync(`${file.parentPath}/${file.name}`, 'latin1')),
        )
        .map(({ name }) => name);
    const family = await createFamily(server, 'Ana Lima', 'Wilhelmina Lima');
    await register(family, (await createCamp(server)).camp);
    expect(filesWithName()).not.toEqual([]);
    await remove(family);
    expect(filesWithName()).toEqual([]);
  },
);
