import { expect, test } from 'vitest';
import { byUser } from '@/backend/services/moves/actor';
import { adoptHousehold } from '@/backend/services/registrations/adoption';
import { takeBackEnrolment } from '@/backend/services/registrations/takingBack';
import { tally, times } from '../support/client';
import { createCamp, createFamily, inDays, register } from '../support/scenes';
import { onBothDatabases } from '../support/server';

const REIS = {
  phone: '+55 11 91234-5678',
  people: [
    { name: 'Téo Reis', birthDate: '2018-03-04', notes: 'Peanuts', group: 'Clube São José' },
    { name: 'Marta Reis' },
  ],
};

onBothDatabases((server) => {
  async function openDesk(details) {
    const scene = await createCamp(server, details);
    const { organizer, path } = scene;
    return {
      ...scene,
      add: (entry = REIS) => organizer.post(`${path}/households`, entry),
      details: ({ id }) => organizer.get(`/registrations/${id}`),
      several: (action, body) => organizer.post(`${path}/registrations/${action}`, body),
    };
  }

  test('the desk adds and checks in a household in a closed camp, named after its first adult', async () => {
    const { add, details, organizer, path } = await openDesk({ status: 'closed' });
    const { items } = await add({ ...REIS, checkIn: true });
    expect(items).toMatchObject([
      { personName: 'Téo Reis', status: 'checkedIn', userId: null },
      { personName: 'Marta Reis', status: 'checkedIn' },
    ]);
    expect(await details(items[0])).toMatchObject({
      isChild: true,
      collectors: ['Marta Reis'],
      household: { name: 'Marta Reis', phone: REIS.phone, hasAccount: false },
    });
    expect(JSON.stringify([items, await details(items[0])])).not.toMatch(/\w{32}/);
    expect(await organizer.items(`${path}/scans`)).toHaveLength(2);
  });

  test('bad input names its field and saves nobody, and blanks are no fault', async () => {
    const { add, organizer, path } = await openDesk();
    const refusal = async (person) =>
      (await organizer.call('post', `${path}/households`, { people: [{ name: 'Ana' }, person] })).body;
    expect(await refusal({ name: ' ' })).toMatchObject({ reason: 'required', field: 'people.1.name' });
    expect(await refusal({ name: 'Bia', phone: 'ask' })).toMatchObject({ reason: 'invalid_phone' });
    expect(await refusal({ name: 'Bia', birthDate: inDays(3) })).toEqual({
      reason: 'birth_date_in_future',
      field: 'people.1.birthDate',
    });
    await add({ name: '', phone: ' ', people: [{ name: 'Bia', birthDate: '', phone: null, group: null }] });
    expect((await organizer.get(`${path}/arrivals`)).expected).toBe(1);
  });

  test('of desks and a family racing for the last place one wins, and the others learn the capacity needed', async () => {
    const { organizer, path } = await openDesk({ capacity: 1 });
    const family = await createFamily(server);
    const answers = await Promise.all([
      ...times(6).map((index) =>
        organizer.call('post', `${path}/households`, { people: [{ name: `Visitor ${index}` }] }),
      ),
      family.call('post', `${path}/registrations`, { people: family.people }),
    ]);
    expect(tally(answers.map(({ body }) => `${body.reason ?? 'saved'} ${body.limit ?? 1}`))).toEqual({
      'saved 1': 1,
      'camp_full 2': 6,
    });
  });

  test('a household stops at 101 people', async () => {
    const { add, organizer } = await openDesk();
    const { id } = await add({ people: times(101).map((index) => ({ name: `Pathfinder ${index}` })) });
    expect((await organizer.call('post', `/households/${id}/people`, REIS)).body).toEqual({
      reason: 'household_too_large',
      limit: 101,
    });
  });

  test('a preview shows likely duplicates however they are typed, and saves nothing', async () => {
    const { add, organizer, path } = await openDesk({ capacity: 5 });
    await add();
    const people = [
      { name: 'TEO  reis' },
      { name: 'Téo Reis', birthDate: '1980-01-01' },
      { name: 'Someone New' },
    ];
    expect(await organizer.post(`${path}/households/preview`, { people })).toMatchObject({
      placesLeft: 3,
      duplicates: [[{ personName: 'Téo Reis', householdName: 'Marta Reis' }], [], []],
    });
  });

  test('a group starts as the profile’s church, keeps one spelling, and can be respelled as a whole', async () => {
    const { add, camp, details, several } = await openDesk();
    const [teo] = (await add()).items;
    const family = await createFamily(server);
    await family.patch('/me', { church: 'clube sao jose' });
    const [ticket] = await register(family, camp);
    expect((await details(ticket)).group).toBe('Clube São José');
    await several('group', { ids: [teo.id, ticket.id], group: 'CLUBE SÃO JOSÉ' });
    expect((await details(teo)).group).toBe('CLUBE SÃO JOSÉ');
  });

  test('a child whom the desk adds to an account’s household is that family’s own', async () => {
    const { camp, details, organizer, path } = await openDesk();
    const family = await createFamily(server, 'Ana Lima', 'Bia Lima');
    const { household } = await details((await register(family, camp, [family.people[0]]))[0]);
    await organizer.post(`/households/${household.id}/people`, {
      people: [{ name: 'bia lima' }, { name: 'Cousin One' }, { name: 'Cousin Two' }],
    });
    expect((await family.items('/tickets')).filter(({ code }) => code)).toHaveLength(4);
    expect(await family.outcome('post', `${path}/registrations`, { people: [family.people[1]] })).toBe(
      '409 already_registered',
    );
    expect(await organizer.outcome('patch', `/households/${household.id}`, { name: 'X' })).toBe(
      '409 household_has_account',
    );
  });

  test('the phone given at registration, and a later change of profile, reach the desk', async () => {
    const { details, path } = await openDesk();
    const family = await createFamily(server, 'Ana Lima', 'Bia Lima');
    const { items } = await family.post(`${path}/registrations`, {
      people: [family.people[1]],
      phone: '555 0101',
    });
    expect((await family.get('/me')).phone).toBe('555 0101');
    expect((await details(items[0])).household.phone).toBe('555 0101');
    await family.patch('/me', { name: 'Ana Reis', phone: '555 0202' });
    expect((await details(items[0])).household).toMatchObject({ name: 'Ana Reis', phone: '555 0202' });
  });

  test('households are held at once with a reason that they see, but for whoever has arrived', async () => {
    const { add, camp, scan, several } = await openDesk();
    const family = await createFamily(server, 'Ana', 'Bia', 'Caio');
    const [ana] = await register(family, camp, family.people.slice(0, 2));
    await scan(ana.code);
    const selection = { ids: [ana.id, (await add()).items[0].id], wholeHouseholds: true };
    expect(await several('hold', { ...selection, reason: 'Fee unpaid' })).toMatchObject({
      changed: 3,
      skipped: [{ personName: 'Ana' }],
    });
    const held = { status: 'pending', code: null, holdReason: 'Fee unpaid' };
    expect(await register(family, camp, family.people.slice(2))).toMatchObject([
      { status: 'checkedIn' },
      held,
      held,
    ]);

    await several('release', selection);
    const [, bia] = await family.items('/tickets');
    expect(bia).toMatchObject({ status: 'confirmed', holdReason: null });
    await family.post(`/registrations/${bia.id}/cancel`);
    expect((await register(family, camp, [family.people[1]])).map(({ status }) => status)).not.toContain(
      'pending',
    );
  });

  test('a selection that reaches into another camp changes nobody', async () => {
    const [here, there] = [await openDesk(), await openDesk()];
    const people = [(await here.add()).items[0], (await there.add()).items[0]];
    for (const action of ['hold', 'release', 'group']) {
      const body = { ids: people.map(({ id }) => id), group: 'Other' };
      expect(await here.organizer.outcome('post', `${here.path}/registrations/${action}`, body)).toBe(
        '404 not_found',
      );
    }
    expect(await Promise.all(people.map(here.details))).toMatchObject(people);
  });

  test('an account adopts a household with its tickets, and becomes a member', async () => {
    const { add, details, path, scan } = await openDesk();
    const { id, items } = await add({ ...REIS, people: [...REIS.people, { name: 'Vó Reis' }] });
    const marta = await createFamily(server, 'Marta Reis');
    const adopt = (birthDates) =>
      server.backend.write((work) => adoptHousehold(work, marta.id, id, { selfId: items[1].id, birthDates }));
    await expect(adopt()).rejects.toMatchObject({
      body: { reason: 'birth_date_needed', names: ['Vó Reis'] },
    });
    await adopt({ [items[2].id]: '1950-01-02' });

    const tickets = await marta.items('/tickets');
    expect(tickets.map((ticket) => ticket.id)).toEqual(items.map((item) => item.id));
    expect(await marta.items('/family')).toMatchObject([
      { name: 'Vó Reis', relation: 'other' },
      { name: 'Téo Reis', relation: 'child' },
    ]);
    expect((await details(items[0])).phone).toBe(REIS.phone);
    expect((await marta.get(path)).role).toBe('member');
    expect(await scan(tickets[0].code)).toMatchObject({ result: 'ok', notes: 'Peanuts' });
  });

  test('enrolled people are taken back without a trace, until one of them arrives or is merged', async () => {
    const { add, camp, organizer, path } = await openDesk();
    const ids = (await add()).items.map(({ id }) => id);
    const takeBack = () =>
      server.backend.write((work) => takeBackEnrolment(work, camp.id, ids, byUser(organizer.id)));
    await organizer.post(`/registrations/${ids[0]}/checkin`);
    await expect(takeBack()).rejects.toMatchObject({
      body: { reason: 'enrolment_in_use', names: ['Téo Reis'] },
    });
    await organizer.post(`/registrations/${ids[0]}/undo-checkin`);
    await takeBack();
    expect(await organizer.items(`${path}/roster`)).toEqual([]);

    const [twin, kept] = [(await add()).items[0], (await add()).items[0]];
    ids.push(twin.id);
    await organizer.post(`/registrations/${twin.id}/merge`, { intoId: kept.id });
    await expect(takeBack()).rejects.toMatchObject({ body: { reason: 'enrolment_in_use' } });
  });
});
