import { expect, test } from 'vitest';
import { tally, times } from '../support/client';
import { gateWithFamily } from '../support/gate';
import { gatePass } from '../support/passes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  /** Ana and Bia, with no group, and three Eagles, of whom Leo is still expected. */
  async function countedCamp(input) {
    const scene = await gateWithFamily(server, 'Ana', 'Bia');
    const { organizer, path, family } = scene;
    const eagles = await scene.addPeople(
      ...['Eva', 'Rui', 'Leo'].map((name) => ({ name, isChild: true, group: 'Eagles' })),
    );
    await organizer.post(`${path}/checkins`, {
      ids: [...family.tickets, ...eagles.slice(0, 2)].map(({ id }) => id),
    });
    const rollCall = await organizer.post(`${path}/roll-calls`, { title: 'Lights out', ...input });
    const url = `/roll-calls/${rollCall.id}`;
    const tick = async ({ id }, by = organizer) =>
      (await by.call('post', `${url}/marks`, { registrationId: id })).body;
    return { ...scene, eagles, rollCall, url, tick };
  }

  test('it shows by group who is unseen and whom to phone, and changes no presence', async () => {
    const { rollCall, url, organizer, ticket, eagles, tick, counts } = await countedCamp();
    expect(rollCall).toMatchObject({ seen: 0, unseen: 4 });
    await organizer.post(`${url}/marks`, { code: ticket.code });
    await tick(eagles[0]);
    expect(await tick(eagles[2])).toMatchObject({ reason: 'not_on_site', presence: 'expected' });
    expect(await organizer.get(url)).toMatchObject({
      seen: 2,
      unseen: 2,
      groups: [
        { group: 'Eagles', seen: 1, unseen: 1 },
        { group: '', seen: 1, unseen: 1 },
      ],
      people: [
        { personName: 'Eva', seenAt: expect.any(String) },
        { personName: 'Rui', seenAt: null, contacts: [{ phone: '555 0100' }] },
        { personName: 'Ana' },
        { personName: 'Bia', age: 9 },
      ],
    });
    expect(await counts()).toMatchObject({ onSite: 4 });
    expect(await organizer.outcome('post', `${url}/marks`, {})).toBe('400 required');
  });

  test('a count of the children leaves out adults, and follows who leaves', async () => {
    const { url, organizer, ticket, child, tick, leave } = await countedCamp({ childrenOnly: true });
    expect(await tick(ticket)).toMatchObject({ reason: 'not_a_child' });
    await leave(child.code, { collectedBy: 'Ana' });
    expect(await organizer.get(url)).toMatchObject({ seen: 0, unseen: 2 });
  });

  test('many devices at once count a person once; the winner’s retry is green; an undo is logged', async () => {
    const scene = await countedCamp();
    const { url, organizer, child, log } = scene;
    const devices = [organizer, await gatePass(server, scene)];
    const attempt = (index) =>
      devices[index % 2].outcome('post', `${url}/marks`, { code: child.code, attemptId: `${index}` });
    const outcomes = await Promise.all(times(16).map(attempt));
    expect(tally(outcomes)).toEqual({ 200: 1, '409 already_seen': 15 });
    expect(await attempt(outcomes.indexOf('200'))).toBe('200');
    expect(await (await gatePass(server, scene)).outcome('delete', `${url}/marks/${child.id}`)).toBe(
      '403 not_your_scan',
    );
    await organizer.delete(`${url}/marks/${child.id}`);
    expect(await organizer.get(url)).toMatchObject({ seen: 0, unseen: 4 });
    expect((await log()).at(-1)).toMatchObject({ kind: 'rollCall', result: 'undone', comment: 'Lights out' });
  });

  test('a group’s pass sees and counts its own, without phones; a plain pass sees no names', async () => {
    const scene = await countedCamp();
    const { url, path, eagles, child, tick } = scene;
    const leader = await gatePass(server, scene, 'Luc', 'eagles');
    expect(await tick(eagles[0], leader)).toMatchObject({ result: 'ok' });
    expect(await tick(child, leader)).toMatchObject({ reason: 'other_group' });
    const seen = await leader.get(url);
    expect(seen).toMatchObject({
      seen: 1,
      unseen: 1,
      people: [{ personName: 'Eva' }, { personName: 'Rui' }],
    });
    expect(JSON.stringify(seen)).not.toContain('555 0100');
    expect(await leader.items(`${path}/lookup?q=bia`)).toEqual([]);
    expect(await (await gatePass(server, scene)).get(url)).toMatchObject({ unseen: 3, people: [] });
  });

  test('ending keeps who was unseen, whoever leaves afterwards, until it is reopened', async () => {
    const { url, path, organizer, ticket, child, tick, leave } = await countedCamp();
    await tick(child);
    await organizer.post(`${url}/end`);
    expect(await tick(ticket)).toMatchObject({ reason: 'roll_call_ended' });
    await leave(ticket.code);
    expect(await organizer.items(`${path}/roll-calls`)).toMatchObject([{ seen: 1, unseen: 3 }]);
    expect(await organizer.post(`${url}/reopen`)).toMatchObject({ seen: 1, unseen: 2, endedAt: null });
    await organizer.delete(url);
    expect(await organizer.items(`${path}/roll-calls`)).toEqual([]);
  });
});
