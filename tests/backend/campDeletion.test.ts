import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { mediaFolder } from '@/backend/config/paths';
import { codeOf } from '../support/church';
import { caller, listen } from '../support/client';
import { add, formWith, INPUTS, PHOTO, TUNE } from '../support/content';
import { gatePass } from '../support/passes';
import { createRide } from '../support/rides';
import { coOrganizer, createCamp, createUser, inDays, registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

/** What belongs to accounts or to the installation. Any other table must be empty once no camp is left. */
const OUTLASTS_CAMPS = ['attempts', 'familyMembers', 'meta', 'sessions', 'syncScopes', 'users', 'vehicles'];

onBothDatabases((server) => {
  async function tablesWith(text) {
    const { db } = server.backend;
    const names = [];
    for (const { name } of await db.introspection.getTables()) {
      const rows = await db.selectFrom(name).selectAll().execute();
      if (rows.some((row) => JSON.stringify(row).includes(text))) names.push(name);
    }
    return names.sort();
  }

  async function campWithEverything() {
    const scene = await createRide(server);
    const { organizer, path } = scene;
    const rider = await scene.passenger();
    const made = {};
    for (const list of Object.keys(INPUTS)) made[list] = await add(scene, list);
    await organizer.delete(`/schedule/${(await add(scene, 'schedule')).id}`);
    await organizer.post(`/albums/${made.albums.id}/photos`, formWith(PHOTO));
    await organizer.post(`/songs/${made.songs.id}/audio`, formWith(TUNE));
    await organizer.post(`/teams/${made.teams.id}/points`, { delta: 5 });
    await organizer.post(`${path}/reveal`);
    await rider.put(`/polls/${made.polls.id}/vote`, { optionIndex: 0 });

    const household = await organizer.post(`${path}/households`, {
      people: [{ name: 'Walk In', isChild: false }],
    });
    const ticketLink = await organizer.post(`/households/${household.id}/link`);
    await organizer.post(
      `${path}/roster/import`,
      formWith('Name,Birth date\nIda List,1990-01-20', 'list.csv'),
    );
    await organizer.post(`${path}/badges`, {});
    await rider.post(`/seats/${rider.seat.id}/reissue`);
    await rider.post(`/registrations/${rider.tickets[0].id}/reissue`);
    await scene.scan(rider.tickets[0].code);
    await organizer.post(`/seats/${rider.seat.id}/board`, {});
    await organizer.post(`/registrations/${rider.tickets[0].id}/checkin`, {});
    const rollCall = await organizer.post(`${path}/roll-calls`, { title: 'Lights out' });
    await organizer.post(`/roll-calls/${rollCall.id}/marks`, { registrationId: rider.tickets[0].id });
    return { ...scene, rider, ticketLink, pass: await gatePass(server, scene) };
  }

  test('a deleted camp leaves no row, no file and nobody listening', async () => {
    const { organizer, camp, path, rider, pass, ticketLink } = await campWithEverything();
    const media = () =>
      readdirSync(mediaFolder(server.backend.settings)).filter((name) => name.includes('.'));
    const { socket } = await listen(pass);
    expect(media()).toHaveLength(3);
    expect(await tablesWith(camp.id)).toEqual(
      expect.arrayContaining(['scans', 'moves', 'removals', 'links']),
    );

    server.setClock(inDays(16));
    await organizer.delete(path);
    expect(await tablesWith(camp.id)).toEqual([]);
    expect((await tablesWith('')).filter((name) => !OUTLASTS_CAMPS.includes(name))).toEqual([]);
    expect(media()).toEqual([]);
    expect(await rider.items('/tickets')).toEqual([]);
    expect(await caller(server.url).outcome('post', '/ticket-links/open', { code: codeOf(ticketLink) })).toBe(
      '404 link_unknown',
    );
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('a camp with people stays until it is over or they have cancelled, and other camps are untouched', async () => {
    const [{ organizer, camp, path }, other] = [await createCamp(server), await createCamp(server)];
    const family = await registeredFamily(server, camp);
    await other.scan('not a ticket');
    await organizer.patch(path, { status: 'past' });
    expect(await organizer.outcome('delete', path)).toBe('409 camp_in_use');
    await organizer.post(`/registrations/${family.tickets[0].id}/cancel`);
    expect([await organizer.outcome('delete', path), await organizer.outcome('get', path)]).toEqual([
      '200',
      '404 not_found',
    ]);
    expect(await organizer.items(`${other.path}/scans`)).toHaveLength(1);
  });

  test('a registration that races the deletion either wins or is refused', async () => {
    const { organizer, path } = await createCamp(server);
    const parent = await createUser(server, 'Ana Lima');
    const outcomes = await Promise.all([
      parent.outcome('post', `${path}/registrations`, { people: [{ personType: 'self' }] }),
      organizer.outcome('delete', path),
    ]);
    expect([
      ['200', '409 camp_in_use'],
      ['404 not_found', '200'],
    ]).toContainEqual(outcomes);
  });

  test('it waits for whoever is still on the way home', async () => {
    const scene = await createRide(server, { direction: 'fromCamp', departAt: `${inDays(14)}T22:00:00Z` });
    const rider = await scene.passenger('Rita Rider');
    await scene.board(rider.ticket.code);
    server.setClock(`${inDays(15)}T04:00:00Z`);
    expect((await scene.organizer.call('delete', scene.path)).body).toEqual({
      reason: 'passengers_aboard',
      names: ['Rita Rider'],
    });
  });

  test('it takes a camp creator who organizes the camp, or any creator where nobody does', async () => {
    const scene = await createCamp(server);
    const otherCreator = await createUser(server, 'Otto Other');
    await otherCreator.post('/me/join', { code: codeOf(await scene.organizer.post('/creator-link')) });
    for (const user of [await coOrganizer(server, scene), otherCreator])
      expect(await user.outcome('delete', scene.path)).toBe('403 forbidden');
    await server.backend.write(({ db }) =>
      db.deleteFrom('campOrganizers').where('campId', '=', scene.camp.id).execute(),
    );
    expect(await otherCreator.outcome('delete', scene.path)).toBe('200');
  });
});
