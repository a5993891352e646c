import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { formatTicketNumber } from '@/utils/ticketCode';
import { tally, times } from '../support/client';
import { createCamp, createFamily, register, registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  async function desk() {
    const scene = await createCamp(server);
    const { organizer, path } = scene;
    const roster = (query) => organizer.get(`${path}/roster?${new URLSearchParams(query)}`);
    const names = async (query) => (await roster(query)).items.map(({ personName }) => personName);
    const exported = async (language = 'en', delimiter = ',') =>
      parse(await organizer.get(`${path}/roster.csv?language=${language}`), {
        bom: true,
        columns: true,
        delimiter,
      });
    return { ...scene, roster, names, exported };
  }

  test('search takes any part of a name, in any order, case, accent or punctuation, or a ticket number', async () => {
    const { camp, names } = await desk();
    const { tickets } = await registeredFamily(server, camp, 'Hélène D’Ávila', 'Jean-Noël Lœb');
    for (const q of [
      'helene',
      'AVILA HÉL',
      "d'avila",
      'davila, helene',
      formatTicketNumber(tickets[0].id).toLowerCase(),
    ]) {
      expect(await names({ q })).toEqual(['Hélène D’Ávila']);
    }
    for (const q of ['jean noel', 'jean-noel', 'loeb']) expect(await names({ q })).toEqual(['Jean-Noël Lœb']);
    for (const q of ['%', '_', "' or 1=1 --"]) expect(await names({ q })).toEqual([]);
  });

  test('with 7 of 14 scanned, count, roster, export and tickets agree; cancelling an arrival lowers both counts', async () => {
    const { camp, scan, roster, exported, organizer } = await desk();
    const family = await registeredFamily(server, camp, ...times(14).map((index) => `Person ${index}`));
    for (const { code } of family.tickets.slice(0, 7)) await scan(code);
    expect(await roster({ q: 'person 13', status: 'confirmed' })).toMatchObject({ expected: 14, arrived: 7 });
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
    expect(await roster()).toMatchObject({ expected: 13, arrived: 6 });
  });

  test('a child whom both parents registered is flagged, and a namesake of another age is not', async () => {
    const { camp, roster } = await desk();
    await registeredFamily(server, camp, 'Mother', 'Zoé Roy');
    await registeredFamily(server, camp, 'Father', 'ZOE ROY');
    const uncle = await registeredFamily(server, camp, 'Uncle', 'Zoé Roy');
    await uncle.patch(`/family/${uncle.children[0].id}`, { birthDate: '2010-01-01' });
    const flagged = (await roster()).items.filter(({ likelyDuplicate }) => likelyDuplicate);
    expect(flagged.map(({ householdName }) => householdName).sort()).toEqual(['Father', 'Mother']);
  });

  test('pages and the export hold everyone once, namesakes too', async () => {
    const { camp, roster, exported } = await desk();
    for (const size of [60, 70]) await registeredFamily(server, camp, ...times(size).map(() => 'Same Name'));
    const first = await roster();
    const second = await roster({ cursor: first.nextCursor });
    expect([new Set([...first.items, ...second.items].map(({ id }) => id)).size, second.nextCursor]).toEqual([
      130,
      null,
    ]);
    expect(await exported()).toHaveLength(130);
  });

  test('the export keeps accents, awkward notes and days, and starts no formula', async () => {
    const { camp, exported, organizer, path } = await desk();
    const family = await createFamily(server, '=SUM(A1)', 'Conceição');
    await family.patch('/me', { phone: '0612345678' });
    await family.patch(`/family/${family.children[0].id}`, { birthDate: '2016-01-01' });
    await register(family, camp, [
      { ...family.people[0], notes: '@cmd' },
      { ...family.people[1], notes: 'Nuts, "eggs";\r\nmilk' },
    ]);
    expect(await exported('pt', ';')).toMatchObject([
      {
        Nome: 'Conceição',
        Observações: 'Nuts, "eggs";\nmilk',
        'Data de nascimento': '2016-01-01',
        Telefone: "'0612345678",
      },
      { Nome: "'=SUM(A1)", Observações: "'@cmd" },
    ]);
    expect(String(await organizer.get(`${path}/roster.csv`))).toMatch(/^\uFEFFName,.*\r\n/);
  });
});
