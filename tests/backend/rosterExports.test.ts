import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { exportRoster } from '@/backend/services/roster/exports';
import { times } from '../support/client';
import { createDesk } from '../support/desk';
import { libreOfficePath } from '../support/programs';
import { inDays } from '../support/scenes';
import { serverForTests, tempFolder } from '../support/server';

const server = serverForTests();

async function awkwardCamp() {
  const desk = await createDesk(server, { title: 'Été 2/3: "Lac"' });
  const [, child] = await desk.add(
    [
      { name: '=SUM(A1)', isChild: false, notes: '@cmd', phone: '+55 11 91234-5678' },
      { name: 'Conceição', birthDate: '2016-01-01', group: 'Águias <1>', notes: 'Nuts, "eggs";\r\nmilk' },
    ],
    { name: 'Lima', phone: '0612345678' },
  );
  await desk.add([{ name: 'Tom Young', isChild: true }], { name: 'Young', phone: '555 0101' });
  await desk.organizer.post(`${desk.path}/checkins`, { ids: [child.id], at: `${inDays(-1)}T20:30:00Z` });
  return desk;
}

test('the CSV keeps accents, awkward notes and days, and starts no formula', async () => {
  const { exported, organizer, path } = await awkwardCamp();
  expect(await exported({ language: 'pt', q: 'lima' })).toMatchObject([
    {
      Nome: 'Conceição',
      Observações: 'Nuts, "eggs";\nmilk',
      'Data de nascimento': '2016-01-01',
      Chegada: `${inDays(-1)} 17:30`,
      Telefone: "'0612345678",
      Grupo: 'Águias <1>',
      'Criança ou adulto': 'Criança',
    },
    { Nome: "'=SUM(A1)", Observações: "'@cmd", 'Criança ou adulto': 'Adulto' },
  ]);
  expect(String(await organizer.get(`${path}/roster.csv`))).toMatch(/^\uFEFFName,.*\r\n/);
});

test('a file is named after the camp', async () => {
  const { organizer, path } = await awkwardCamp();
  const { headers } = await organizer.call('get', `${path}/roster.csv?language=fr`);
  expect(decodeURIComponent(headers.get('content-disposition'))).toContain(
    'Été 2 3 Lac - Liste des inscrits.csv',
  );
});

test.skipIf(!libreOfficePath)(
  'LibreOffice opens the workbook and finds real dates, and phones and formulas as text',
  async () => {
    const { organizer, path } = await awkwardCamp();
    const folder = tempFolder();
    writeFileSync(`${folder}/roster.xlsx`, await organizer.get(`${path}/roster.xlsx?language=fr&q=lima`));
    const convert = [
      `-env:UserInstallation=file://${folder}/profile`,
      '--headless',
      '--convert-to',
      'fods',
      'roster.xlsx',
    ];
    await promisify(execFile)(libreOfficePath, convert, { cwd: folder });

    const sheet = readFileSync(`${folder}/roster.fods`, 'utf8');
    const texts = [...sheet.matchAll(/value-type="string"[^>]*>\s*<text:p>(.*?)<\/text:p>/g)].map(
      ([, text]) => text,
    );
    expect(texts).toEqual(
      expect.arrayContaining([
        'Numéro de billet',
        'Conceição',
        '0612345678',
        '+55 11 91234-5678',
        '=SUM(A1)',
        'Águias &lt;1&gt;',
      ]),
    );
    expect([...sheet.matchAll(/office:date-value="(.*?)"/g)].map(([, date]) => date)).toEqual([
      `${inDays(-1)}T17:30:00`,
      '2016-01-01',
    ]);
    expect(sheet).not.toMatch(/table:formula|Tom Young/);
  },
);

test.each(['csv', 'xlsx'])(
  'a .%s export imports: as known at home, and whole in another camp',
  async (format) => {
    const home = await awkwardCamp();
    const fields = ['personName', 'birthDate', 'isChild', 'group', 'householdName', 'phone', 'notes'];
    const details = async ({ roster }) =>
      (await roster()).items.map((entry) => fields.map((name) => entry[name]));
    const before = await details(home);
    for (const language of ['en', 'pt', 'fr']) {
      const form = new FormData();
      const bytes = await home.organizer.get(`${home.path}/roster.${format}?language=${language}`);
      form.set('file', new Blob([bytes]), `roster.${format}`);
      for (const desk of [home, await createDesk(server)]) {
        await desk.organizer.post(`${desk.path}/roster/import`, form);
        expect(await details(desk)).toEqual(before);
      }
    }
  },
);

test('past three exports at once the next is refused, until one ends or fails', async () => {
  const { camp, organizer, path } = await createDesk(server);
  const downloads = [];
  const request = { filter: {}, format: 'csv', language: 'en' };
  const stall = () => new Promise((resolve, reject) => downloads.push({ resolve, reject }));
  const running = Promise.allSettled(
    times(3).map(() => exportRoster(server.backend, camp.id, request, stall)),
  );
  const outcomes = () =>
    Promise.all(
      ['csv', 'xlsx', 'csv', 'json'].map((type) => organizer.outcome('get', `${path}/roster.${type}`)),
    );
  expect(await outcomes()).toEqual([...times(3).fill('429 too_many_exports'), '200']);
  downloads.pop().reject(new Error('The phone lost its signal'));
  downloads.forEach(({ resolve }) => resolve());
  await running;
  expect(await outcomes()).toEqual(times(4).fill('200'));
});

test('a download that its caller gives up frees its place', async () => {
  const { addCrowd, organizer, path } = await createDesk(server);
  await addCrowd(300);
  const together = (call) => Promise.all(times(3).map(call));
  for (const type of ['csv', 'xlsx', 'json']) {
    const file = `${path}/roster.${type}`;
    const { headers } = organizer;
    await together(() =>
      fetch(server.url + file, { headers, signal: AbortSignal.timeout(30) }).catch(() => undefined),
    );
    const freed = () => together(() => organizer.outcome('get', file.replace('xlsx', 'csv')));
    await expect.poll(freed, { timeout: 30_000 }).toEqual(['200', '200', '200']);
  }
});
