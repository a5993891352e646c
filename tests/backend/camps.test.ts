import { expect, test } from 'vitest';
import {
  campInput,
  coOrganizer,
  createCamp,
  createFamily,
  createUser,
  inDays,
  registeredFamily,
} from '../support/scenes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  test('a refused camp names every field at fault', async () => {
    const { organizer } = await createCamp(server);
    const { status, body } = await organizer.call(
      'post',
      '/camps',
      campInput({ title: ' ', startDate: '01/02/2030', timeZone: 'Mars/Base', capacity: 0 }),
    );
    expect(status).toBe(400);
    expect([body, ...body.others].map(({ field, reason }) => `${field} ${reason}`)).toEqual([
      'title required',
      'startDate invalid_date',
      'timeZone invalid_time_zone',
      'capacity too_small',
    ]);
  });

  test('input as people type it gives the same camp as clean input', async () => {
    const typed = {
      title: ' Cafe\u0301 Camp ',
      startDate: '2040/7/1',
      endDate: '2040.07.03',
      timeZone: 'europe/paris',
      capacity: ' 40 ',
      status: 'Open',
    };
    const clean = {
      title: 'Café Camp',
      startDate: '2040-07-01',
      endDate: '2040-07-03',
      timeZone: 'Europe/Paris',
      capacity: 40,
      status: 'open',
    };
    expect((await createCamp(server, typed)).camp).toMatchObject(clean);
  });

  test('a PATCH is partial, and keeps the rules between fields', async () => {
    const { camp, organizer, path } = await createCamp(server, { priceNote: 'Free', featured: true });
    await registeredFamily(server, camp, 'Ana', 'Bia');
    expect(await organizer.patch(path, { place: 'Hill' })).toMatchObject({
      place: 'Hill',
      priceNote: 'Free',
      featured: true,
      placesLeft: 598,
    });
    expect(await organizer.outcome('patch', path, { endDate: inDays(1) })).toBe('400 ends_before_start');
    expect(await organizer.outcome('patch', path, { capacity: 1 })).toBe('409 capacity_below_taken');
  });

  test('only its organizers see a draft', async () => {
    const { camp, organizer, path } = await createCamp(server, { status: 'draft' });
    const stranger = await createUser(server, 'Sam');
    expect(await stranger.outcome('get', path)).toBe('404 not_found');
    expect((await stranger.items('/camps')).map(({ id }) => id)).not.toContain(camp.id);
    expect((await organizer.items('/camps')).map(({ id }) => id)).toContain(camp.id);
  });

  test('a camp is past once its last day ends in its own zone', async () => {
    const { organizer, path } = await createCamp(server, { startDate: inDays(1), endDate: inDays(2) });
    server.setClock(`${inDays(3)}T02:58:00Z`);
    expect((await organizer.get(path)).status).toBe('open');
    server.setClock(`${inDays(3)}T03:00:00Z`);
    expect((await organizer.get(path)).status).toBe('past');
  });

  test.each([
    ['only the dates', 'open', {}, 'open'],
    ['the status that it showed too', 'open', { status: 'past' }, 'open'],
    ['only the dates, once stored as Past', 'past', {}, 'open'],
    ['the status that it showed, with registration closed', 'closed', { status: 'past' }, 'closed'],
  ])(
    'a camp moved from last year to next by sending %s is no longer past',
    async (_how, stored, sent, status) => {
      const lastYear = { startDate: inDays(-365), endDate: inDays(-360), status: stored };
      const { organizer, path } = await createCamp(server, lastYear);
      const moved = await organizer.patch(path, { startDate: inDays(360), endDate: inDays(365), ...sent });
      expect(moved.status).toBe(status);
    },
  );

  test('co-organizers come and go by address in any case, and none removes the creator', async () => {
    const scene = await createCamp(server);
    const { organizer, path } = scene;
    const [helper, other] = [await coOrganizer(server, scene), await coOrganizer(server, scene)];
    expect(await organizer.outcome('post', `${path}/organizers`, { email: 'nobody@example.org' })).toBe(
      '409 unknown_address',
    );
    for (const named of ['ORGANIZER@Example.org', organizer.id])
      expect(await helper.outcome('delete', `${path}/organizers/${named}`)).toBe('403 camp_creator');
    await helper.delete(`${path}/organizers/${other.user.email.toUpperCase()}`);
    await organizer.delete(`${path}/organizers/${organizer.id}`);
    expect(await organizer.outcome('get', `${path}/roster`)).toBe('403 forbidden');
    expect((await helper.get(path)).organizerIds).toEqual([helper.id]);
  });

  test.each([
    ['an empty', {}],
    ['a past', { startDate: inDays(-9), endDate: inDays(-5) }],
  ])('the last organizer cannot leave %s camp, even when two leave at once', async (_kind, details) => {
    const scene = await createCamp(server, details);
    const { organizer, path } = scene;
    const helpers = [await coOrganizer(server, scene), await coOrganizer(server, scene)];
    const leave = (user) => user.outcome('delete', `${path}/organizers/${user.id}`);
    await leave(organizer);
    const outcomes = await Promise.all(helpers.map(leave));
    expect(outcomes.toSorted()).toEqual(['200', '409 last_organizer']);
    const { body } = await helpers[outcomes.indexOf('409 last_organizer')].call('delete', '/me');
    expect(body).toEqual({ reason: 'last_organizer', names: ['Lakeside Camp'] });
  });

  test('a family member belongs to one account, and a new name reaches the ticket and the roster', async () => {
    const { camp, organizer, path } = await createCamp(server);
    const family = await registeredFamily(server, camp, 'Ana', 'Bia');
    const child = `/family/${family.children[0].id}`;
    expect(await (await createFamily(server)).outcome('patch', child, { name: 'Taken' })).toBe(
      '404 not_found',
    );
    expect(await family.outcome('patch', child, { birthDate: inDays(3) })).toBe('400 birth_date_in_future');
    await family.patch(child, { name: 'Beatriz' });
    expect((await family.items('/tickets'))[1].personName).toBe('Beatriz');
    expect(await organizer.items(`${path}/roster?q=beatriz`)).toHaveLength(1);
  });
});
