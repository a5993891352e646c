import { expect, test } from 'vitest';
import { tally, times } from '../support/client';
import { gateWithFamily } from '../support/gate';
import { gatePass } from '../support/passes';
import { createFamily, register } from '../support/scenes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  async function arrivedFamily(...names) {
    const scene = await gateWithFamily(server, ...names);
    for (const { id } of scene.family.tickets) await scene.organizer.post(`/registrations/${id}/checkin`);
    return scene;
  }

  test('of three who arrived by name, one is scanned out and welcomed back; arrived stays 3', async () => {
    const { leave, scan, ticket, counts } = await arrivedFamily('Ana', 'Bia', 'Caio');
    expect(await leave(ticket.code)).toMatchObject({
      result: 'ok',
      status: 'checkedIn',
      returning: true,
      arrivalMissed: false,
      household: [{ presence: 'onSite' }, { presence: 'onSite' }],
    });
    expect(await counts()).toMatchObject({ arrived: 3, onSite: 2, away: 1 });
    expect(await leave(ticket.code)).toMatchObject({
      result: 'already',
      reason: 'already_left',
      byName: 'Olga Gate',
    });
    expect(await scan(ticket.code)).toMatchObject({ result: 'ok', returnedAt: expect.any(String) });
    expect(await counts()).toMatchObject({ arrived: 3, onSite: 3, away: 0 });
    expect(await scan(ticket.code)).toMatchObject({ reason: 'already_checked_in' });
  });

  test('on the last day leaving means gone home, and one call changes that', async () => {
    const { leave, ticket, camp, organizer, entryOf } = await arrivedFamily();
    server.setClock(`${camp.endDate}T15:00:00Z`);
    const { returning, leftAt } = await leave(ticket.code);
    expect(returning).toBe(false);
    await organizer.patch(`/registrations/${ticket.id}/checkout`, { returning: true });
    expect(await entryOf(ticket)).toMatchObject({ presence: 'away', leftAt });
  });

  test('a missed arrival is marked in the log, and a hold outlasts the leaving', async () => {
    const { leave, ticket, child, organizer, log } = await gateWithFamily(server, 'Ana', 'Bia');
    await organizer.post(`/registrations/${child.id}/hold`);
    expect(await leave(ticket.code)).toMatchObject({
      arrivalMissed: true,
      status: 'checkedIn',
      presence: 'away',
    });
    expect(await leave(child.code, { collectedBy: 'Ana' })).toMatchObject({
      result: 'ok',
      status: 'pending',
    });
    expect(await log()).toMatchObject([{ arrivalMissed: true }, { arrivalMissed: true, leftWith: 'Ana' }]);
    expect(await organizer.post(`/registrations/${ticket.id}/undo-checkout`)).toMatchObject({
      status: 'confirmed',
      presence: 'expected',
      checkedInAt: null,
    });
  });

  test('a child leaves only with a named adult, whom the family’s ticket then shows', async () => {
    const { leave, child, family, counts } = await arrivedFamily('Inês Lima', 'Bia', 'Caio');
    for (const collectedBy of [undefined, '', 'Sam', 'Caio', 'Bia'])
      expect(await leave(child.code, { collectedBy })).toMatchObject({
        reason: 'needs_adult',
        collectors: ['Inês Lima'],
      });
    expect(await leave(child.code, { why: 'No name' })).toMatchObject({ reason: 'needs_adult' });
    expect(await counts()).toMatchObject({ onSite: 3 });
    const { leftAt } = await leave(child.code, { collectedBy: ' ines  LIMA' });
    expect((await family.items('/tickets'))[1]).toMatchObject({ leftAt, leftWith: 'Inês Lima' });
  });

  test('a listed grandmother may collect; an adult taken off the list needs an organizer’s reason', async () => {
    const scene = await arrivedFamily('Paul', 'Bia', 'Caio');
    const pass = await gatePass(server, scene);
    const [, bia, caio] = scene.family.tickets;
    for (const { id } of [bia, caio])
      await scene.organizer.patch(`/registrations/${id}`, { collectors: ['Vó Rosa'] });
    const override = { collectedBy: 'Paul', why: 'Mother agreed by phone' };
    expect(await pass.verdict('/checkout', { code: bia.code, ...override })).toMatchObject({
      collectors: ['Vó Rosa'],
    });
    expect(await pass.verdict('/checkout', { code: bia.code, collectedBy: 'Vó Rosa' })).toMatchObject({
      result: 'ok',
    });
    expect(await scene.leave(caio.code, override)).toMatchObject({ result: 'ok' });
    expect((await scene.log()).at(-1)).toMatchObject({ leftWith: 'Paul', comment: override.why });
  });

  test('a parent who is not at camp may collect, and a merge lets nobody new', async () => {
    const { leave, camp, organizer, child } = await gateWithFamily(server, 'Paul', 'Bia');
    const mother = await createFamily(server, 'Ana', 'Bia');
    const [kept] = await register(mother, camp, [mother.people[1]]);
    await organizer.post(`/registrations/${child.id}/merge`, { intoId: kept.id });
    expect(await leave(child.code, { collectedBy: 'Paul' })).toMatchObject({
      reason: 'needs_adult',
      collectors: ['Ana'],
    });
  });

  test('a child whom only an organizer may release stops a pass, and warns the organizer', async () => {
    const scene = await arrivedFamily('Ana', 'Bia');
    const { code, id } = scene.child;
    await scene.family.patch(`/registrations/${id}`, {
      organizerOnly: true,
      notes: 'Father may not collect',
    });
    const pass = await gatePass(server, scene);
    expect(await pass.verdict('/checkout', { code, collectedBy: 'Ana', why: 'Please' })).toEqual({
      result: 'invalid',
      reason: 'organizer_only',
      id,
      registrationId: id,
      personName: 'Bia',
    });
    expect(await scene.leave(code)).toMatchObject({ organizerOnly: true, notes: 'Father may not collect' });
    expect(await scene.leave(code, { collectedBy: 'Ana' })).toMatchObject({ result: 'ok' });
  });

  test('a group leaves with one adult, except whoever needs a release of their own', async () => {
    const { organizer, path, family, entryOf } = await arrivedFamily('Ana', 'Bia', 'Caio');
    const ids = family.tickets.map(({ id }) => id);
    await organizer.patch(`/registrations/${ids[2]}`, { organizerOnly: true });
    const leaveAll = (extra) =>
      organizer.post(`${path}/checkouts`, { ids, collectedBy: 'Leader Luc', ...extra });
    expect(await leaveAll()).toMatchObject({
      changed: 1,
      skipped: [{ reason: 'needs_adult' }, { reason: 'needs_adult' }],
    });
    expect(await leaveAll({ why: 'Club hike' })).toMatchObject({
      changed: 1,
      skipped: [{ reason: 'already_left' }, { personName: 'Caio', reason: 'organizer_only' }],
    });
    expect(await entryOf(family.tickets[1])).toMatchObject({ presence: 'away', leftWith: 'Leader Luc' });
  });

  test('a retry repeats its green, and a late one moves nobody', async () => {
    const { scan, leave, ticket, entryOf } = await gateWithFamily(server);
    await scan(ticket.code, { attemptId: 'same' });
    const green = await leave(ticket.code, { attemptId: 'same' });
    expect(await leave(ticket.code, { attemptId: 'same' })).toEqual({ ...green, result: 'ok' });
    expect(await scan(ticket.code, { attemptId: 'same' })).toMatchObject({
      result: 'already',
      presence: 'away',
    });
    await scan(ticket.code);
    expect(await leave(ticket.code, { attemptId: 'same' })).toMatchObject({
      result: 'already',
      leftAt: green.leftAt,
    });
    expect(await entryOf(ticket)).toMatchObject({ presence: 'onSite' });
  });

  test('each step is undone in turn, back to the state before it', async () => {
    const { scan, leave, child, organizer, entryOf } = await gateWithFamily(server, 'Ana', 'Bia');
    const states = [];
    for (const step of [scan, leave, scan, leave]) {
      states.push(await entryOf(child));
      await step(child.code, { collectedBy: 'Ana' });
    }
    const undo = (step) => organizer.outcome('post', `/registrations/${child.id}/undo-${step}`);
    expect(await undo('checkin')).toBe('409 already_left');
    for (const step of ['checkout', 'checkin', 'checkout', 'checkin']) {
      expect(await undo(step)).toBe('200');
      expect(await entryOf(child)).toEqual(states.pop());
    }
    expect([await undo('checkin'), await undo('checkout')]).toEqual(['409 not_checked_in', '409 not_left']);
  });

  test('with scanners racing at both gates, entries and exits alternate', async () => {
    const { scan, leave, child, organizer, counts } = await arrivedFamily('Ana', 'Bia');
    const verdicts = await Promise.all(
      times(40).map((index) =>
        (index % 2 ? scan : leave)(child.code, { collectedBy: 'Ana', attemptId: `${index}` }),
      ),
    );
    const greens = tally(verdicts.filter(({ result }) => result === 'ok').map(({ presence }) => presence));
    const steps = (await organizer.items(`/registrations/${child.id}/history`)).slice(2);
    expect(verdicts.filter(({ result }) => result !== 'ok' && result !== 'already')).toEqual([]);
    expect(steps.map(({ presence }) => presence)).toEqual(
      steps.map((_step, index) => (index % 2 ? 'onSite' : 'away')),
    );
    expect(tally(steps.map(({ presence }) => presence))).toEqual(greens);
    expect((await counts()).onSite).toBe(2 + (greens.onSite ?? 0) - greens.away);
  });

  test('a child whose family deleted them keeps name and note at the gate, and leaves for good', async () => {
    const { leave, child, family } = await arrivedFamily('Ana', 'Bia');
    await family.patch(`/registrations/${child.id}`, { notes: 'Peanuts' });
    await family.delete(`/family/${family.children[0].id}`);
    expect(await leave(child.code)).toMatchObject({ reason: 'needs_adult' });
    expect(await leave(child.code, { collectedBy: 'Ana' })).toMatchObject({
      personName: 'Bia',
      notes: 'Peanuts',
      presence: 'gone',
    });
  });
});
