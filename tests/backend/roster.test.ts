import { constantFrom, record, sample, subarray } from 'fast-check';
import { expect, test } from 'vitest';
import { ROSTER_STATUSES } from '@/types/roster';
import { countEntries, filterRoster, splitByGroup } from '@/utils/roster';
import { formatTicketNumber } from '@/utils/ticketCode';
import { tally, times } from '../support/client';
import { createDesk } from '../support/desk';
import { createRide } from '../support/rides';
import { createFamily, inDays, register, registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  async function parentOfZoe(camp, name, phone, notes) {
    const family = await createFamily(server, name, 'Zoé Roy');
    await family.patch('/me', { phone });
    return (await register(family, camp, [{ ...family.people[1], notes }]))[0];
  }

  /** Eagles in every state, and a Hawk who is still expected. */
  async function midCamp() {
    const desk = await createDesk(server);
    const { add, organizer, path } = desk;
    const eagles = await add(
      ['Eva Here', 'Ivo Away', 'Gil Gone', 'Hal Held', 'Cid Cancelled'].map((name) => ({
        name,
        isChild: false,
        group: 'Eagles',
      })),
      { phone: '06 12 34 56 78' },
    );
    const [here, away, gone, held, cancelled] = eagles.map(({ id }) => id);
    await add([{ name: 'Wen Waited', isChild: true, group: 'Hawks', notes: 'Asthma' }, 'Nia Alone']);
    await organizer.post(`${path}/checkins`, { ids: [here, away, gone] });
    await organizer.post(`/registrations/${away}/checkout`, { returning: true });
    await organizer.post(`/registrations/${gone}/checkout`, { returning: false });
    await organizer.post(`/registrations/${held}/hold`, { reason: 'Form missing' });
    await organizer.post(`/registrations/${cancelled}/cancel`);
    return { ...desk, away, held };
  }

  test('search takes any part of a name, in any order, case, accent or punctuation, or a ticket number', async () => {
    const { add, names } = await createDesk(server);
    const [helene] = await add(['Hélène D’Ávila', 'Jean-Noël Lœb'], { name: 'Visitors' });
    for (const q of [
      'helene',
      'AVILA HÉL',
      "d'avila",
      'davila, helene',
      formatTicketNumber(helene.id).toLowerCase(),
    ])
      expect(await names({ q })).toEqual(['Hélène D’Ávila']);
    for (const q of ['jean noel', 'jean-noel', 'loeb']) expect(await names({ q })).toEqual(['Jean-Noël Lœb']);
    for (const q of ['%', '_', "' or 1=1 --"]) expect(await names({ q })).toEqual([]);
  });

  test('search finds a child by the name or phone of the household, or by a guardian’s phone', async () => {
    const { camp, add, names } = await createDesk(server);
    await parentOfZoe(camp, 'Marta Reis', '(11) 91234-5678');
    await add([{ name: 'Léo Petit', isChild: true, phone: '06 98 76 54 32' }], { name: 'Club' });
    for (const q of ['Marta Reis', '5678', '1234 56', '+55 11 91234-5678'])
      expect(await names({ q })).toEqual(['Zoé Roy']);
    for (const q of ['0698', '+33 6 98 76 54 32']) expect(await names({ q })).toEqual(['Léo Petit']);
    expect(await (await createDesk(server)).names({ q: 'Marta' })).toEqual([]);
  });

  test('with 7 of 14 scanned, count, roster, export and tickets agree; cancelling an arrival lowers both counts', async () => {
    const { camp, scan, roster, exported, organizer } = await createDesk(server);
    const family = await registeredFamily(server, camp, ...times(14).map((index) => `Person ${index}`));
    for (const { code } of family.tickets.slice(0, 7)) await scan(code);
    expect(await roster({ q: 'person 13', status: 'confirmed' })).toMatchObject({
      expected: 14,
      arrived: 7,
      onSite: 7,
    });
    expect((await roster({ status: 'checkedIn' })).items).toHaveLength(7);
    expect(tally((await exported()).map(({ Status }) => Status))).toEqual({
      'Checked in': 7,
      'Not yet arrived': 7,
    });
    expect(tally((await family.items('/tickets')).map(({ status }) => status))).toEqual({
      checkedIn: 7,
      confirmed: 7,
    });
    await organizer.post(`/registrations/${family.tickets[0].id}/cancel`);
    expect(await roster()).toMatchObject({ expected: 13, arrived: 6, onSite: 6 });
  });

  test('a child whom both parents registered is flagged, and once merged has one row with both notes and phones', async () => {
    const { camp, roster, names, exported, organizer } = await createDesk(server);
    const kept = await parentOfZoe(camp, 'Mother', '555 0101', '');
    const other = await parentOfZoe(camp, 'Father', '555 0202', 'EpiPen');
    const uncle = await registeredFamily(server, camp, 'Uncle', 'ZOE ROY');
    await uncle.patch(`/family/${uncle.children[0].id}`, { birthDate: '2010-01-01' });
    const flagged = (await roster({ only: 'duplicates' })).items;
    expect(flagged.map(({ householdName }) => householdName).sort()).toEqual(['Father', 'Mother']);

    await organizer.post(`/registrations/${other.id}/merge`, { intoId: kept.id });
    for (const query of [{ q: 'father' }, { q: '0202' }, { q: other.id }, { only: 'followUp' }])
      expect((await roster(query)).items).toMatchObject([{ id: kept.id, likelyDuplicate: false }]);
    expect([await names({ status: 'cancelled' }), (await names()).length]).toEqual([[], 3]);
    await organizer.patch(`/registrations/${kept.id}`, { notes: 'No milk' });
    expect(await exported({ q: 'mother' })).toMatchObject([
      { Notes: 'No milk\nEpiPen', Phone: "'555 0101", 'Also call': 'Father 555 0202' },
    ]);
  });

  test('once a car departs its driver is on the way too, and a passenger left behind did not board', async () => {
    const desk = await createDesk(server);
    const { driver, ride, passenger, board } = await createRide(server, { scene: desk });
    await board((await passenger('Abe Aboard')).ticket.code);
    await passenger('Lia Late');
    expect(await desk.names({ status: 'onTheWay' })).toEqual(['Abe Aboard']);
    expect(await desk.names({ only: 'noRideThere' })).toEqual(['Dino Driver']);

    await driver.post(`/rides/${ride.id}/depart`);
    expect(await desk.roster({ status: 'onTheWay' })).toMatchObject({
      items: [
        { personName: 'Abe Aboard', ride: { id: ride.id, driverName: 'Dora Driver', isDriver: false } },
        { personName: 'Dora Driver', ride: { isDriver: true } },
      ],
      onTheWay: 2,
      awaited: 2,
    });
    expect(await desk.names({ only: 'didNotBoard' })).toEqual(['Lia Late']);
    expect(await desk.names({ only: 'noRideThere' })).toEqual(['Dino Driver', 'Lia Late']);
    expect(await desk.names({ only: 'noRideHome' })).toHaveLength(4);
    expect(await desk.organizer.items(`${desk.path}/roster/counts`)).toMatchObject([
      { expected: 4, awaited: 2, onTheWay: 2 },
    ]);
    const statuses = (await desk.exported()).map(({ Status }) => Status);
    expect(statuses).toEqual(['On the way', 'Not yet arrived', 'On the way', 'Did not board']);
  });

  test('roster, counts and export tell expected, on site, away and gone apart, by group too', async () => {
    const { organizer, path, names, exported, away } = await midCamp();
    const counts = { arrived: 3, onTheWay: 0, onSite: 1, away: 1, gone: 1 };
    expect(await organizer.get(`${path}/arrivals`)).toEqual({ ...counts, expected: 6, awaited: 3 });
    expect(await organizer.items(`${path}/roster/counts`)).toMatchObject([
      { group: 'Eagles', ...counts, expected: 4, awaited: 1 },
      { group: 'Hawks', expected: 1, arrived: 0 },
      { group: '', expected: 1 },
    ]);
    for (const [status, name] of Object.entries({ onSite: 'Eva Here', away: 'Ivo Away', gone: 'Gil Gone' }))
      expect(await names({ status })).toEqual([name]);
    expect(await exported({ group: 'Eagles' })).toMatchObject([
      { Name: 'Eva Here', Presence: 'On site', 'Left at': '' },
      { Name: 'Gil Gone', Presence: 'Gone home', 'Left at': expect.stringMatching(/^[\d-]{10} \d\d:\d\d$/) },
      { Name: 'Hal Held', Presence: 'Expected', Status: 'On hold', 'Reason for the hold': 'Form missing' },
      { Name: 'Ivo Away', Presence: 'Away' },
    ]);
    await organizer.post(`/registrations/${away}/checkin`);
    expect(await organizer.get(`${path}/arrivals`)).toMatchObject({ arrived: 3, onSite: 2, away: 0 });
  });

  test('a device’s copy is filtered and counted as the server does it', async () => {
    const { organizer, path, roster } = await midCamp();
    const { items } = await organizer.get(`${path}/roster.json`);
    expect(countEntries(items)).toEqual(await organizer.get(`${path}/arrivals`));
    expect(splitByGroup(items)).toMatchObject(await organizer.items(`${path}/roster/counts`));
    const filters = record(
      {
        q: constantFrom('e', 'HERE eva', 'nia', '5678', '%', items[0].id),
        status: constantFrom(...ROSTER_STATUSES),
        group: constantFrom('Eagles', 'Hawks'),
        only: subarray(['children', 'notes', 'followUp', 'noGroup'], { maxLength: 2 }),
      },
      { requiredKeys: [] },
    );
    for (const whole of sample(filters, { numRuns: 25 })) {
      for (const filter of [whole, ...Object.entries(whole).map(([name, value]) => ({ [name]: value }))]) {
        const query = Object.entries(filter).flatMap(([name, value]) =>
          [value].flat().map((one) => [name, one]),
        );
        expect(filterRoster(items, filter), JSON.stringify(filter)).toEqual((await roster(query)).items);
      }
    }
  });

  test('the children filter ends on the eighteenth birthday, by the camp’s clock', async () => {
    const { add, roster } = await createDesk(server);
    // Eighteen years before a leap day there was none.
    const tomorrow = inDays(1).replace('-02-29', '-03-01');
    const birthDate = `${Number(tomorrow.slice(0, 4)) - 18}${tomorrow.slice(4)}`;
    await add([{ name: 'Teen', birthDate }, { name: 'Told', isChild: true }, 'Grown']);
    server.setClock(`${tomorrow}T02:59:00Z`);
    expect((await roster({ only: 'children' })).items).toMatchObject([
      { age: 17, isChild: true },
      { personName: 'Told' },
    ]);
    server.setClock(`${tomorrow}T03:01:00Z`);
    expect((await roster({ only: 'children' })).items).toMatchObject([{ personName: 'Told', isChild: true }]);
  });

  test('a note is to follow up until it is ticked off, and again when it changes or a hold is overridden', async () => {
    const { organizer, names, roster, held } = await midCamp();
    const [{ id }] = (await roster({ only: 'followUp' })).items;
    await organizer.patch(`/registrations/${id}`, { noteFollowedUp: true });
    expect([await names({ only: 'followUp' }), await names({ only: 'notes' })]).toEqual([[], ['Wen Waited']]);
    await organizer.patch(`/registrations/${id}`, { notes: 'Asthma, inhaler in the bag' });
    await organizer.patch(`/registrations/${held}`, { noteFollowedUp: true });
    await organizer.post(`/registrations/${held}/checkin`, { anyway: true });
    expect((await roster({ only: 'followUp' })).items).toMatchObject([
      { personName: 'Hal Held', presence: 'onSite', holdReason: 'Form missing' },
      { personName: 'Wen Waited' },
    ]);
  });
});
