import { expect, test } from 'vitest';
import { addDays } from '@/utils/campTime';
import { caller, listen, times } from '../support/client';
import { gateWithFamily } from '../support/gate';
import { gatePass } from '../support/passes';
import { createRide } from '../support/rides';
import { coOrganizer } from '../support/scenes';
import { onBothDatabases, startTestServer, tempFolder } from '../support/server';

const inMinutes = (count) => Date.now() + count * 60_000;

onBothDatabases((server) => {
  async function pairedGate(...names) {
    const scene = await gateWithFamily(server, ...names);
    return { ...scene, pass: await gatePass(server, scene) };
  }
  const pair = (code, extra) =>
    caller(server.url).outcome('post', '/auth/gate-pass', { code, name: 'Zoé', ...extra });

  test('a code pairs many devices for 15 minutes, as people type it, and a repeat lists no second pass', async () => {
    const { pass, organizer, path } = await pairedGate();
    const { shortCode, url } = pass.link;
    expect(await pair(` ${shortCode.toLowerCase().replace('-', ' ')} `)).toBe('200');
    const again = () =>
      caller(server.url).post('/auth/gate-pass', { code: url, name: 'Luc', attemptId: 'once' });
    expect(await again()).toEqual(await again());
    expect((await organizer.items(`${path}/gate-passes`)).map(({ name }) => name).sort()).toEqual([
      'Luc',
      'Tim',
      'Zoé',
    ]);
    expect(await pair(url, { name: ' ' })).toBe('400 required');
    server.setClock(inMinutes(16));
    expect(await pair(url)).toBe('409 link_expired');
  });

  test('the code of someone who no longer organizes pairs nothing', async () => {
    const scene = await gateWithFamily(server);
    const former = await coOrganizer(server, scene);
    const { url } = await former.post(`${scene.path}/gate-link`);
    await scene.organizer.delete(`${scene.path}/organizers/${former.user.email}`);
    expect(await pair(url)).toBe('409 link_withdrawn');
  });

  test('a pass works every gate, is named for it, and never gets a note, phone or birth date', async () => {
    const scene = await createRide(server, { scene: await pairedGate('Ana', 'Bia', 'Caio') });
    const { pass, family, organizer, path, ride } = scene;
    const [ana, bia, caio] = family.tickets;
    await family.patch('/me', { phone: '555 7777' });
    for (const { id } of family.tickets) await family.patch(`/registrations/${id}`, { notes: 'Secret' });
    await organizer.post(`/registrations/${caio.id}/hold`, { reason: 'Secret' });
    const { ticket, seat } = await scene.passenger();
    const rollCall = await organizer.post(`${path}/roll-calls`, { title: 'Night' });
    const answers = [
      await pass.post('/checkin', { code: ana.code }),
      await pass.verdict('/checkin', { code: caio.code, anyway: true }),
      await pass.post(`/registrations/${bia.id}/checkin`),
      await pass.post(`/roll-calls/${rollCall.id}/marks`, { code: bia.code }),
      await pass.post('/checkout', { code: ana.code }),
      await pass.patch(`/registrations/${ana.id}/checkout`, { returning: false }),
      await pass.post(`/registrations/${ana.id}/undo-checkout`),
      await pass.post(`/registrations/${bia.id}/undo-checkin`),
      await pass.post('/boarding', { code: ticket.code, campId: scene.camp.id }),
      await pass.post(`/seats/${seat.id}/undo-boarding`),
      await pass.get(`/registrations/${ana.id}/household`),
      await pass.get(`${path}/lookup?q=bia`),
      await pass.get(`/roll-calls/${rollCall.id}`),
      await pass.get(`${path}/arrivals`),
      await pass.get('/gate-pass'),
    ];
    expect(answers.slice(0, 2)).toMatchObject([
      { hasNote: true, household: [{ age: 9 }, {}] },
      { reason: 'pending' },
    ]);
    expect(answers.at(-1)).toMatchObject({
      counts: { onSite: 1 },
      rides: [{ id: ride.id, aboard: 0, expected: 1 }],
    });
    expect(JSON.stringify(answers)).not.toMatch(
      new RegExp(`Secret|555 7777|5550 1234|${family.children[0].birthDate}`),
    );
    expect(await scene.scan(ana.code)).toMatchObject({ result: 'already', byName: 'Tim' });
    expect((await scene.log())[0]).toMatchObject({ byName: 'Tim', byPass: true });
    expect(await organizer.items(`${path}/gate-passes`)).toMatchObject([{ id: pass.id, scans: 6 }]);
  });

  test('the look-up takes two letters, and gives ten people, the awaited first', async () => {
    const { pass, path, addPeople, organizer } = await pairedGate();
    const people = await addPeople(
      ...times(12).map((index) => ({ name: `João ${index + 10}`, isChild: false })),
    );
    await organizer.post(`${path}/checkins`, { ids: people.slice(0, 3).map(({ id }) => id) });
    for (const q of ['', 'j', '%25%25', '_ j'])
      expect(await pass.outcome('get', `${path}/lookup?q=${q}`)).toBe('400 search_too_short');
    const { items, hasMore } = await pass.get(`${path}/lookup?q=JOAO`);
    expect([hasMore, ...items.map(({ id }) => id)]).toEqual([
      true,
      ...[...people.slice(3), people[0]].map(({ id }) => id),
    ]);
  });

  test('a ticket number gives its state, for a seat too, and only in its own camp', async () => {
    const { pass, path, passenger, organizer, ride, ticket } = await createRide(server, {
      scene: await pairedGate(),
    });
    const { seat, tickets } = await passenger('Rui');
    const find = (query) => pass.items(`${path}/lookup?q=${query}`);
    await organizer.post(`/registrations/${ticket.id}/cancel`);
    await organizer.post(`/registrations/${tickets[0].id}/hold`);
    expect(await find(`No. ${ticket.id}`)).toMatchObject([
      { id: ticket.id, status: 'cancelled', byNumber: true },
    ]);
    for (const query of [seat.id, `rui&rideId=${ride.id}`])
      expect(await find(query)).toMatchObject([{ personName: 'Rui', seat: { id: seat.id, isHeld: true } }]);
    expect(await find((await gateWithFamily(server)).ticket.id)).toEqual([]);
  });

  test('a pass undoes only its own scan, for five minutes; its last contact follows', async () => {
    const { pass, ticket, child, scan, organizer, path } = await pairedGate('Ana', 'Bia');
    await scan(ticket.code);
    await pass.post('/checkin', { code: child.code });
    expect(await pass.outcome('post', `/registrations/${ticket.id}/undo-checkin`)).toBe('403 not_your_scan');
    server.setClock(inMinutes(6));
    expect(await pass.outcome('post', `/registrations/${child.id}/undo-checkin`)).toBe(
      '403 too_late_to_undo',
    );
    const [{ lastSeenAt }] = await organizer.items(`${path}/gate-passes`);
    expect(Date.parse(lastSeenAt)).toBeGreaterThan(inMinutes(5));
  });

  test('revoking ends the pass, its connection and its code at once, and no other pass', async () => {
    const { pass, ticket, organizer } = await pairedGate();
    const { token } = await caller(server.url).post('/auth/gate-pass', { code: pass.link.url, name: 'Zoé' });
    const { socket } = await listen(pass);
    await organizer.delete(`/gate-passes/${pass.id}`);
    expect(await pass.outcome('post', '/checkin', { code: ticket.code })).toBe('401 pass_revoked');
    await expect.poll(() => socket.connected).toBe(false);
    await expect(listen(pass)).rejects.toThrow('pass_revoked');
    expect(await pair(pass.link.shortCode)).toBe('409 link_withdrawn');
    expect(await caller(server.url, token).outcome('post', '/checkin', { code: ticket.code })).toBe('200');
  });

  test('a pass lasts through the day after the camp', async () => {
    const { pass, camp, organizer, path } = await pairedGate();
    expect(pass.pass.expiresAt).toBe(`${addDays(camp.endDate, 2)}T03:00:00.000Z`);
    server.setClock(Date.parse(pass.pass.expiresAt) - 60_000);
    expect(await pass.outcome('get', '/gate-pass')).toBe('200');
    server.setClock(pass.pass.expiresAt);
    expect(await pass.outcome('get', '/gate-pass')).toBe('401 pass_expired');
    await expect(listen(pass)).rejects.toThrow('pass_expired');
    expect(await organizer.outcome('post', `${path}/gate-link`)).toBe('409 camp_is_over');
  });

  test('of all that a camp’s phones hear, its pass gets counts and roll calls, and another camp’s nothing', async () => {
    const scene = await createRide(server, { scene: await pairedGate() });
    const { organizer, camp, path } = scene;
    const [desk, own, other] = await Promise.all(
      [organizer, scene.pass, (await pairedGate()).pass].map((device) => listen(device, camp.id)),
    );
    for (const { socket } of [desk, own, other]) socket.emit('watch', camp.id);
    await scene.passenger();
    await organizer.delete(`/messages/${(await organizer.post(`${path}/messages`, { text: 'Hello' })).id}`);
    const poll = await organizer.post(`${path}/polls`, { question: 'Hike?', options: ['Yes', 'No'] });
    await organizer.put(`/polls/${poll.id}/vote`, { optionIndex: 0 });
    await organizer.post(`${path}/reveal/reset`);
    await organizer.post('/songs', { number: 1, title: 'Morning', language: 'en', lyricsChordPro: '[C]La' });
    await organizer.post(`${path}/roll-calls`, { title: 'Night' });
    await scene.scan(scene.ticket.code);

    const heard = ({ events }) => [
      ...new Set(
        events.filter(({ campId = camp.id }) => campId === camp.id).map(({ name, topic }) => topic ?? name),
      ),
    ];
    const all = [
      'chat.new',
      'chat.deleted',
      'poll.tally',
      'reveal.state',
      'camp.places',
      'songs',
      'scans',
      'gate.count',
    ];
    await expect.poll(() => heard(desk)).toEqual(expect.arrayContaining(all));
    await Promise.all([own.settled(), other.settled()]);
    expect([own.joined, heard(own).sort(), other.joined, heard(other)]).toEqual([
      false,
      ['gate.count', 'rollCalls'],
      false,
      [],
    ]);
  });
});

test('a pass outlives a restart, and 11 days later admits a parent and a child', async () => {
  const variables = { DATA_DIR: tempFolder(), DATABASE_URL: undefined };
  const first = await startTestServer(variables);
  const scene = await gateWithFamily(first, 'Ana', 'Bia');
  const { token } = await gatePass(first, scene);
  await first.close();
  const second = await startTestServer(variables);
  second.setClock(inMinutes(11 * 24 * 60));
  const pass = caller(second.url, token);
  const outcomes = [
    await pass.outcome('post', '/checkin', { code: scene.ticket.code }),
    await pass.outcome('post', `/registrations/${scene.child.id}/checkin`),
  ];
  await second.close();
  expect(outcomes).toEqual(['200', '200']);
});
