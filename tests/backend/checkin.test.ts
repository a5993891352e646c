import { expect, test } from 'vitest';
import { tally, times } from '../support/client';
import { gateWithFamily } from '../support/gate';
import { onAzerty } from '../support/keyboards';
import { coOrganizer, createCamp, createFamily, register } from '../support/scenes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  test('green gives name, age, note and the rest of the household, less the cancelled', async () => {
    const { camp, organizer, scan } = await createCamp(server);
    const family = await createFamily(server, 'Ana', 'Bia', 'Caio', 'Davi');
    const tickets = await register(
      family,
      camp,
      family.people.map((person) => ({ ...person, notes: 'No nuts' })),
    );
    await organizer.post(`/registrations/${tickets[2].id}/hold`);
    await family.post(`/registrations/${tickets[3].id}/cancel`);
    expect(await scan(tickets[1].code)).toMatchObject({
      result: 'ok',
      personName: 'Bia',
      age: 9,
      notes: 'No nuts',
      household: [
        { personName: 'Ana', status: 'confirmed', age: null },
        { personName: 'Caio', status: 'pending' },
      ],
    });
  });

  test('32 scans of one ticket at once, from two scanners, give exactly one green', async () => {
    const scene = await gateWithFamily(server);
    const scanners = [scene.organizer, await coOrganizer(server, scene)];
    const outcomes = await Promise.all(
      times(32).map((index) =>
        scanners[index % 2].outcome('post', '/checkin', {
          code: scene.ticket.code,
          attemptId: `try ${index}`,
        }),
      ),
    );
    expect(tally(outcomes)).toEqual({ 200: 1, '409 already_checked_in': 31 });
  });

  test('retries of one attempt, even at once, repeat its green and leave one record', async () => {
    const { scan, ticket, log } = await gateWithFamily(server);
    const verdicts = await Promise.all(times(8).map(() => scan(ticket.code, { attemptId: 'once' })));
    expect(verdicts).toEqual(times(8).map(() => ({ ...verdicts[0], result: 'ok' })));
    expect(await log()).toHaveLength(1);
  });

  test('an attempt id vouches for no other code, caller, or check-in', async () => {
    const scene = await gateWithFamily(server);
    const { scan, ticket, organizer } = scene;
    const attempt = { attemptId: 'same' };
    await scan(ticket.code, attempt);
    expect(await scan(ticket.code.slice(0, 18) + 'A'.repeat(32), attempt)).toMatchObject({
      reason: 'unknown_ticket',
    });
    const other = await coOrganizer(server, scene, 'Victor');
    expect(await other.outcome('post', '/checkin', { code: ticket.code, ...attempt })).toBe(
      '409 already_checked_in',
    );
    await organizer.post(`/registrations/${ticket.id}/undo-checkin`);
    await other.post('/checkin', { code: ticket.code });
    expect(await scan(ticket.code, attempt)).toMatchObject({ result: 'already', byName: 'Victor' });
  });

  test('each red has its reason, and changes nothing', async () => {
    const { camp, organizer, scan, family, path } = await gateWithFamily(server, 'Ana', 'Bia', 'Caio');
    const [cancelled, held, reissued] = family.tickets;
    await family.post(`/registrations/${cancelled.id}/cancel`);
    await register(family, camp, [{ personType: 'self' }]);
    await organizer.post(`/registrations/${held.id}/hold`);
    await organizer.post(`/registrations/${reissued.id}/reissue`);
    const elsewhere = await gateWithFamily(server);
    const cases = [
      ['not_a_ticket', 'https://example.org'],
      ['not_a_ticket', held.id],
      ['unknown_ticket', `${camp.id}:${held.id}:${'7'.repeat(32)}`],
      ['cancelled', cancelled.code],
      ['pending', held.code],
      ['replaced', reissued.code],
      ['wrong_camp', elsewhere.ticket.code],
      ['keyboard_layout', "éà'è".repeat(12)],
    ];
    for (const [reason, code] of cases) expect(await scan(code)).toMatchObject({ result: 'invalid', reason });
    expect(await scan(elsewhere.ticket.code)).not.toHaveProperty('personName');
    for (const where of [path, elsewhere.path])
      expect((await organizer.get(`${where}/arrivals`)).arrived).toBe(0);
  });

  test('a code is read as people and readers type it', async () => {
    const { scan, family } = await gateWithFamily(server, 'Ana', 'Bia');
    const [first, second] = family.tickets.map(({ code }) => code);
    expect(
      await scan(` ${first.toLowerCase().replaceAll(':', ' - ').replaceAll('0', 'o')}\r\n`),
    ).toMatchObject({ result: 'ok' });
    expect(await scan(onAzerty(second))).toMatchObject({ result: 'ok' });
  });

  test('the log has the wrong sibling, the undo and the new scan, with no token or scanned text', async () => {
    const { scan, ticket, organizer, log } = await gateWithFamily(server, 'Ana');
    await scan(ticket.code, { method: 'camera', attemptId: 'a' });
    await organizer.post(`/registrations/${ticket.id}/undo-checkin`);
    expect(await scan(ticket.code, { method: 'typed' })).toMatchObject({ result: 'ok' });
    await scan('wifi password hunter2', { attemptId: 'b' });
    expect(await log()).toMatchObject([
      { result: 'ok', method: 'camera', personName: 'Ana', byName: 'Olga Gate' },
      { result: 'undone', personName: 'Ana' },
      { result: 'ok', method: 'typed' },
      { result: 'invalid', reason: 'not_a_ticket', personName: null },
    ]);
    const rows = ['scans', 'moves'].map((table) => server.backend.db.selectFrom(table).selectAll().execute());
    const stored = JSON.stringify(await Promise.all(rows));
    expect(stored).not.toMatch(new RegExp(`hunter2|${ticket.code.slice(18)}`));
  });

  test('a token is in no answer but the owner’s tickets', async () => {
    const { scan, family, organizer, path, ticket } = await gateWithFamily(server, 'Ana', 'Bia');
    const answers = [
      await organizer.post(`/registrations/${ticket.id}/reissue`),
      await scan(family.tickets[1].code),
    ];
    answers.push(
      await organizer.get(`${path}/roster`),
      String(await organizer.get(`${path}/roster.csv`)),
      await organizer.get(`${path}/scans`),
    );
    for (const { code } of await family.items('/tickets'))
      expect(JSON.stringify(answers)).not.toContain(code.slice(18));
  });
});
