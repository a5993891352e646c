import { expect, test } from 'vitest';
import { caller, tally } from '../support/client';
import { linkedHousehold } from '../support/handouts';
import { createCamp, createFamily, inDays, register, registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

const namesOf = (items) => items.map(({ personName }) => personName);

onBothDatabases((server) => {
  const opening = (code) => caller(server.url).outcome('post', '/ticket-links/open', { code });

  test('a link opens only its household’s tickets, with no session, until it is replaced; each is logged', async () => {
    const scene = await createCamp(server);
    const { organizer, path, scan } = scene;
    await linkedHousehold(scene, [{ name: 'Someone Else', isChild: false }]);
    const { id, url, code } = await linkedHousehold(scene);
    const { items } = await caller(server.url).post('/ticket-links/open', { code: ` ${url.toLowerCase()}.` });
    expect(namesOf(items)).toEqual(['Rosa Melo', 'Ivo Melo', 'Lia Melo']);

    const newer = await organizer.post(`/households/${id}/link`);
    expect([await opening(code), await opening(newer.url), await opening(code.slice(1))]).toEqual([
      '409 link_replaced',
      '200',
      '404 link_unknown',
    ]);
    expect(await scan(items[1].code)).toMatchObject({ result: 'ok', personName: 'Ivo Melo' });
    const log = await organizer.items(`${path}/handouts`);
    expect(log).toHaveLength(3);
    expect(log[0]).toMatchObject({
      kind: 'link',
      byName: 'Olga Gate',
      householdName: 'Rosa Melo',
      ticketCount: 3,
    });
    expect(await organizer.get(`/households/${id}/link`)).toEqual({ latest: log[0] });
  });

  test('an account’s household gets no link, and no other kind of link opens tickets', async () => {
    const { camp, organizer, path } = await createCamp(server);
    const family = await registeredFamily(server, camp);
    const { householdId } = await organizer.get(`/registrations/${family.tickets[0].id}`);
    expect(await organizer.outcome('post', `/households/${householdId}/link`)).toBe('409 tickets_in_account');
    const { url } = await organizer.post(`${path}/gate-link`);
    expect(await opening(url)).toBe('404 link_unknown');
    expect(await family.outcome('post', '/ticket-links/add', { code: url })).toBe('404 link_unknown');
  });

  test('a member adds a link and keeps its codes; a refusal leaves the link working, and a repeat is harmless', async () => {
    const { code, tickets } = await linkedHousehold(await createCamp(server));
    const [rosa, , lia] = tickets;
    const member = await createFamily(server, 'Rosa Melo');
    expect((await member.post('/ticket-links/preview', { code })).people).toMatchObject([
      { isChild: false, hasBirthDate: false },
      { isChild: true, hasBirthDate: true },
      { isChild: true, hasBirthDate: false },
    ]);
    expect(await member.outcome('post', '/ticket-links/add', { code, selfId: rosa.id })).toBe(
      '409 birth_date_needed',
    );
    expect(await opening(code)).toBe('200');

    const addition = {
      code,
      selfId: rosa.id,
      birthDates: { [rosa.id]: '', [lia.id]: inDays(-2000) },
      attemptId: 'once',
    };
    for (let tries = 0; tries < 2; tries++) {
      const { items } = await member.post('/ticket-links/add', addition);
      expect(items.map((ticket) => ticket.code)).toEqual(tickets.map((ticket) => ticket.code));
    }
    expect(await member.items('/family')).toHaveLength(2);
    expect(await opening(code)).toBe('409 link_used');
  });

  test('of two accounts that race for a link, one gets the tickets', async () => {
    const { code } = await linkedHousehold(await createCamp(server), [
      { name: 'Ivo Melo', birthDate: inDays(-3000) },
    ]);
    const parents = [await createFamily(server, 'Mother'), await createFamily(server, 'Father')];
    const outcomes = await Promise.all(
      parents.map((parent) => parent.outcome('post', '/ticket-links/add', { code })),
    );
    expect(tally(outcomes)).toEqual({ 200: 1, '409 link_used': 1 });
  });

  test('badges go by group, household or selection, hold no note or birth date, and skip who has no code', async () => {
    const scene = await createCamp(server);
    const { organizer, path } = scene;
    const people = ['Zoé', 'Abel', 'Held', 'Cancelled'].map((name) => ({
      name,
      group: 'Águias',
      birthDate: '2015-04-03',
      notes: 'Asthma',
    }));
    const { tickets } = await linkedHousehold(scene, people);
    const melos = await linkedHousehold(scene);
    await organizer.post(`/registrations/${tickets[2].id}/hold`);
    await organizer.post(`/registrations/${tickets[3].id}/cancel`);
    const print = async (filter) => (await organizer.post(`${path}/badges`, filter)).items;

    expect(await print({ group: 'aguias' })).toEqual(
      [tickets[1], tickets[0]].map(({ id, personName, code }) => ({ id, personName, code, group: 'Águias' })),
    );
    expect(await organizer.post(`${path}/badges/preview`)).toEqual({
      total: 5,
      unprinted: 3,
      held: 1,
      groups: ['Águias'],
    });
    expect(await print({ householdId: melos.id })).toHaveLength(3);
    const stranger = await linkedHousehold(await createCamp(server));
    expect(await print({ householdId: stranger.id })).toEqual([]);
    expect(namesOf(await print({ ids: [tickets[0].id, stranger.tickets[0].id] }))).toEqual(['Zoé']);
    const printings = (await organizer.items(`${path}/handouts`)).filter(({ kind }) => kind === 'badges');
    expect(printings.map(({ ticketCount }) => ticketCount)).toEqual([1, 3, 2]);
  });

  test('“not yet printed” takes in new, reissued and renamed people, and survives a lost reply', async () => {
    const scene = await createCamp(server);
    const { organizer, camp, path } = scene;
    const { tickets } = await linkedHousehold(scene);
    const printNew = async (attemptId) =>
      namesOf((await organizer.post(`${path}/badges`, { onlyUnprinted: true, attemptId })).items);
    expect(await printNew('first')).toHaveLength(3);
    expect(await printNew('first')).toHaveLength(3);
    expect(await printNew()).toEqual([]);

    await registeredFamily(server, camp, 'Ana Lima');
    await organizer.post(`/registrations/${tickets[0].id}/reissue`);
    await organizer.patch(`/registrations/${tickets[1].id}`, { name: 'Ivan Melo' });
    expect(await printNew()).toEqual(['Ana Lima', 'Ivan Melo', 'Rosa Melo']);
  });

  test('after a merge each family keeps its own code and note, and both see the one arrival', async () => {
    const { camp, organizer, scan } = await createCamp(server);
    const parents = [
      await createFamily(server, 'Mother', 'Bia Lima'),
      await createFamily(server, 'Father', 'Bia Lima'),
    ];
    const tickets = [];
    for (const parent of parents)
      tickets.push(...(await register(parent, camp, [{ ...parent.people[1], notes: parent.user.name }])));
    await organizer.post(`/registrations/${tickets[1].id}/merge`, { intoId: tickets[0].id });
    await scan(tickets[1].code);
    for (const [index, parent] of parents.entries()) {
      expect(await parent.items('/tickets')).toMatchObject([
        {
          code: tickets[index].code,
          notes: parent.user.name,
          status: 'checkedIn',
          presence: 'onSite',
          isMerged: index === 1,
        },
      ]);
    }
  });
});
