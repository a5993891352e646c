import { expect, test } from 'vitest';
import { allPages, listen, times } from '../support/client';
import { gateWithFamily } from '../support/gate';
import { createFamily, register } from '../support/scenes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  test('a retried red is judged afresh, and logged once for each verdict', async () => {
    const { scan, ticket, organizer, log } = await gateWithFamily(server);
    await organizer.post(`/registrations/${ticket.id}/hold`, { reason: 'Unpaid' });
    await scan(ticket.code, { attemptId: 'a' });
    expect(await scan(ticket.code, { attemptId: 'a' })).toMatchObject({
      reason: 'pending',
      holdReason: 'Unpaid',
    });
    await organizer.post(`/registrations/${ticket.id}/release`);
    expect(await scan(ticket.code, { attemptId: 'a' })).toMatchObject({ result: 'ok' });
    expect(await log()).toMatchObject([{ reason: 'pending' }, { result: 'ok' }]);
  });

  test('an arrived parent’s second scan is red, with those who are still expected', async () => {
    const { scan, ticket } = await gateWithFamily(server, 'Ana', 'Bia');
    await scan(ticket.code);
    expect(await scan(ticket.code)).toMatchObject({
      result: 'already',
      byName: 'Olga Gate',
      household: [{ personName: 'Bia', presence: 'expected' }],
    });
  });

  test('either code of a merged child admits once, with both notes, and both families hear of it', async () => {
    const { scan, organizer, camp, family, child } = await gateWithFamily(server, 'Ana', 'Bia');
    await family.patch(`/registrations/${child.id}`, { notes: 'Peanuts' });
    const father = await createFamily(server, 'Paul', 'Bia');
    const [paul, twin] = await register(father, camp, [
      father.people[0],
      { ...father.people[1], notes: 'EpiPen' },
    ]);
    await organizer.post(`/registrations/${twin.id}/merge`, { intoId: child.id });

    expect((await scan(paul.code)).household).toMatchObject([{ id: child.id, notes: 'Peanuts\nEpiPen' }]);
    const phone = await listen(father);
    expect(await scan(twin.code)).toMatchObject({
      result: 'ok',
      id: child.id,
      notes: 'Peanuts\nEpiPen',
      household: [{ personName: 'Paul' }],
    });
    expect(await phone.settled()).toContainEqual({ name: 'changed', topic: 'tickets' });
    expect(await scan(child.code)).toMatchObject({ result: 'already' });
  });

  test('Let in anyway counts someone on hold and keeps the reason; its undo restores the hold', async () => {
    const { verdict, ticket, organizer, log, counts } = await gateWithFamily(server);
    await organizer.post(`/registrations/${ticket.id}/hold`, { reason: 'No form' });
    expect(await verdict(`/registrations/${ticket.id}/checkin`, { anyway: true })).toMatchObject({
      result: 'ok',
    });
    expect(await counts()).toMatchObject({ arrived: 1 });
    expect(await log()).toMatchObject([{ why: 'let_in', comment: 'No form' }]);
    expect(await organizer.post(`/registrations/${ticket.id}/undo-checkin`)).toMatchObject({
      status: 'pending',
      holdReason: 'No form',
    });
  });

  test('several are checked in at the time on the paper, less those whom it no longer fits', async () => {
    const { organizer, path, addPeople, entryOf, verdict } = await gateWithFamily(server);
    const people = await addPeople(...['Rui', 'Eva', 'Leo', 'Mia'].map((name) => ({ name, isChild: false })));
    const [awaited, held, arrived, left] = people;
    await organizer.post(`/registrations/${held.id}/hold`);
    await verdict(`/registrations/${arrived.id}/checkin`);
    await verdict(`/registrations/${left.id}/checkout`);
    const [ids, at] = [people.map(({ id }) => id), new Date(Date.now() - 3_600_000).toISOString()];

    const stranger = (await gateWithFamily(server)).ticket.id;
    expect(await organizer.outcome('post', `${path}/checkins`, { ids: [...ids, stranger] })).toBe(
      '404 not_found',
    );
    expect(await organizer.outcome('post', `${path}/checkins`, { ids, at: '2199-01-01T00:00Z' })).toBe(
      '400 arrival_in_future',
    );
    expect(await organizer.post(`${path}/checkins`, { ids, at })).toMatchObject({
      changed: 1,
      skipped: [
        { reason: 'pending' },
        { reason: 'already_checked_in' },
        { personName: 'Mia', reason: 'already_left' },
      ],
    });
    expect(await entryOf(awaited)).toMatchObject({ checkedInAt: at, presence: 'onSite' });
  });

  test('the history has every move, and the log those that changed who has arrived', async () => {
    const { scan, ticket, organizer, log } = await gateWithFamily(server, 'Ana');
    for (const action of ['hold', 'release']) await organizer.post(`/registrations/${ticket.id}/${action}`);
    await scan(ticket.code);
    await organizer.post(`/registrations/${ticket.id}/cancel`);
    expect(await organizer.items(`/registrations/${ticket.id}/history`)).toMatchObject([
      { from: null, to: 'confirmed', why: 'registered', byName: 'Ana' },
      { from: 'confirmed', to: 'pending', byName: 'Olga Gate' },
      { from: 'pending', to: 'confirmed' },
      { from: 'confirmed', to: 'checkedIn', presence: 'onSite' },
      { from: 'checkedIn', to: 'cancelled', presence: 'expected' },
    ]);
    expect(await log()).toMatchObject([
      { result: 'ok' },
      { kind: 'checkin', result: 'undone', why: 'cancelled' },
    ]);
  });

  test('the log pages through greens and reds in order, and tells organizers of a red', async () => {
    const { scan, organizer, camp, path, addPeople } = await gateWithFamily(server);
    const ids = (await addPeople(...times(99).map((index) => ({ name: `P${index}`, isChild: false })))).map(
      ({ id }) => id,
    );
    const desk = await listen(organizer, camp.id);
    await scan('first');
    await expect
      .poll(() => desk.named('changed'))
      .toContainEqual({ name: 'changed', topic: 'scans', campId: camp.id });
    await organizer.post(`${path}/checkins`, { ids });
    await Promise.all([scan('second'), scan('third')]);
    const entries = await allPages(organizer, `${path}/scans`);
    expect(entries.map(({ registrationId }) => registrationId).reverse()).toEqual([null, ...ids, null, null]);
  });
});
