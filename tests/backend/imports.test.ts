import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { MEGABYTE } from '@/utils/limits';
import { allPages, times } from '../support/client';
import { formWith, PHOTO } from '../support/content';
import { resave } from '../support/libreOffice';
import { libreOfficePath } from '../support/programs';
import { createCamp, registeredFamily } from '../support/scenes';
import { onBothDatabases, serverForTests } from '../support/server';

async function campWithImport(server, details) {
  const scene = await createCamp(server, details);
  const route = `${scene.path}/roster/import`;
  return {
    ...scene,
    route,
    send: (content, query = '') => scene.organizer.post(route + query, formWith(content)),
    roster: () => allPages(scene.organizer, `${scene.path}/roster`),
  };
}

// The reader's process inherits it, and west of Greenwich a careless date is a day early.
process.env.TZ = 'America/Sao_Paulo';

const csv = (...rows) => ['Name,Birth date,Phone,E-mail,Club,Allergies', ...rows].join('\n');
const householdsIn = ({ people }) =>
  people
    .filter(({ row, householdRow }) => row === householdRow)
    .map(({ row }) => people.filter(({ householdRow }) => householdRow === row).length);
const FAMILY = [
  'Marta Reis,,011 91234-5678,,Águias,',
  'Davi Reis,2017-05-06,+55 11 91234-5678,,aguias,=nuts',
];

onBothDatabases((server) => {
  test('a preview saves nothing, and neither does a list with a problem', async () => {
    const { organizer, route, send, roster } = await campWithImport(server);
    const faulty = csv(...FAMILY, '', ',2015-01-01,,,,', 'Eva,31/02/2015,call me,,,', '4');
    const problems = [
      { row: 5, field: 'name', reason: 'required' },
      { row: 6, field: 'birthDate', reason: 'invalid_date' },
      { row: 6, field: 'phone', reason: 'invalid_phone' },
      { row: 7, field: 'name', reason: 'invalid_value' },
    ];
    expect(await send(faulty, '?preview=true')).toMatchObject({ problems });
    expect(await organizer.call('post', route, formWith(faulty))).toMatchObject({
      status: 400,
      body: { problems },
    });
    expect((await send(csv(...FAMILY), '?preview=true')).people).toMatchObject([
      { row: 2, personName: 'Marta Reis', birthDate: null, phone: '011 91234-5678', outcome: 'new' },
      { row: 3, personName: 'Davi Reis', birthDate: '2017-05-06', notes: '=nuts', outcome: 'new' },
    ]);
    expect(await roster()).toEqual([]);
  });

  test('households come from a column, or from a phone or address that up to eight share', async () => {
    const { send } = await campWithImport(server);
    const sizes = async (content) => householdsIn(await send(content, '?preview=true'));
    expect(await sizes(csv('Ana Lima,,,a@example.org,,', 'Rui Costa,,,A@example.org ,,'))).toEqual([2]);
    expect(
      await sizes(
        csv('A Silva,,,a@example.org,,', 'B Silva,,,b@example.org,,', 'C Silva,,,,,', 'D Silva,,,,,'),
      ),
    ).toEqual([1, 1, 1, 1]);
    const club = (count) => csv(...times(count).map((index) => `Scout ${index},,555 0100,,,`));
    expect([await sizes(club(8)), (await sizes(club(9))).length]).toEqual([[8], 9]);
    expect(
      await sizes('Family ID,Name,Phone\n7,Ana,555 0100\n7,Rui,555 0101\n8,Eva,555 0100\n,Leo,'),
    ).toEqual([2, 1, 1]);
  });

  test('a longer list adds only the new people, keeps every ticket and revives nobody', async () => {
    const { organizer, path, send, roster } = await campWithImport(server);
    const first = [...FAMILY, 'Maria Silva,,,,,', 'Maria Silva,,,,,', 'Leo Gone,1990-01-01,,,,'];
    await Promise.all([send(csv(...first)), send(csv(...first))]);
    await organizer.post(
      `/registrations/${(await roster()).find(({ personName }) => personName === 'Leo Gone').id}/cancel`,
    );
    const codes = async () => (await organizer.post(`${path}/badges`)).items.map(({ code }) => code);
    const before = await codes();
    expect(before).toHaveLength(4);

    const later = [
      'Bia Reis,2020-02-02,11912345678,,,',
      'Maria Silva,,,,,',
      'BIA  REIS,2020-02-02,,,,EpiPen',
    ];
    const { people } = await send(csv(...first, ...later).toUpperCase());
    expect(people.map(({ outcome }) => outcome)).toEqual([...Array(5).fill('known'), 'new', 'new', 'known']);
    expect(await codes()).toEqual(expect.arrayContaining(before));
    const reis = (await roster()).filter(({ personName }) => /reis/i.test(personName));
    expect(reis).toMatchObject([
      { personName: 'BIA REIS', notes: 'EPIPEN' },
      { group: 'Águias' },
      { group: 'Águias' },
    ]);
    expect([new Set(reis.map(({ householdId }) => householdId)).size, (await codes()).length]).toEqual([
      1, 6,
    ]);
  });

  test('capacity holds for the whole list', async () => {
    const { organizer, route, roster } = await campWithImport(server, { capacity: 1 });
    expect([await organizer.outcome('post', route, formWith(csv(...FAMILY))), await roster()]).toEqual([
      '409 camp_full',
      [],
    ]);
  });

  test('rows with no age are children where the organizer says so', async () => {
    const { send, roster } = await campWithImport(server);
    await send('Nome\nAna\nBia', '?childRows=3');
    expect((await roster()).map(({ isChild }) => isChild)).toEqual([false, true]);
  });

  test('an import is taken back, unless someone in it has arrived', async () => {
    const { organizer, path, send, roster } = await campWithImport(server);
    const { id } = await send(csv(...FAMILY));
    const [child] = await roster();
    await organizer.post(`/registrations/${child.id}/checkin`);
    expect(await organizer.outcome('delete', `/imports/${id}`)).toBe('409 enrolment_in_use');
    expect(await organizer.items(`${path}/imports`)).toMatchObject([{ id, count: 2 }]);
    await organizer.post(`/registrations/${child.id}/undo-checkin`);
    await organizer.delete(`/imports/${id}`);
    expect([await roster(), await organizer.items(`${path}/imports`)]).toEqual([[], []]);
    expect((await send(csv(...FAMILY))).people).toMatchObject([{ outcome: 'new' }, { outcome: 'new' }]);
  });

  test.each(['csv?language=en', 'csv?language=fr', 'xlsx?language=pt'])(
    'our own roster.%s imports',
    async (format) => {
      const [source, target] = [await campWithImport(server), await campWithImport(server)];
      await source.send(csv(...FAMILY));
      await registeredFamily(server, source.camp, 'Zoë D’Ávila', '-Noé');
      const file = await source.organizer.get(`${source.path}/roster.${format}`);
      expect((await source.send(file)).people.map(({ outcome }) => outcome)).toEqual(Array(4).fill('known'));
      await target.send(file);
      const facts = async ({ roster }) =>
        (await roster()).map(({ personName, birthDate, isChild, phone, group, notes, householdName }) => [
          personName,
          birthDate,
          isChild,
          phone,
          group,
          notes,
          householdName,
        ]);
      expect(await facts(target)).toEqual(await facts(source));
    },
  );
});

const server = serverForTests();

test('a file that is too large, empty or no list is refused with its reason', async () => {
  const { organizer, route } = await campWithImport(server);
  const cases = [
    [Buffer.alloc(7 * MEGABYTE), '413 file_too_large'],
    [zipSync({ 'xl/workbook.xml': new Uint8Array(51 * MEGABYTE) }), '413 sheet_too_large'],
    [`Name${'\nAna'.repeat(10_001)}`, '413 too_many_rows'],
    ['', '400 empty_sheet'],
    ['Name,Phone\n,\n', '400 empty_sheet'],
    ['Name,Note\nAna,"nuts\nRui,', '400 unclosed_quote'],
    [PHOTO, '400 unreadable_sheet'],
  ];
  for (const [content, refusal] of cases)
    expect(await organizer.outcome('post', route, formWith(content))).toBe(refusal);
});

const flatWorkbook = (firstDay) => `<?xml version="1.0" encoding="UTF-8"?>
<office:document ${['office', 'style', 'table', 'text'].map((name) => `xmlns:${name}="urn:oasis:names:tc:opendocument:xmlns:${name}:1.0"`).join(' ')}
  xmlns:number="urn:oasis:names:tc:opendocument:xmlns:datastyle:1.0" office:version="1.2" office:mimetype="application/vnd.oasis.opendocument.spreadsheet">
<office:automatic-styles>
  <number:number-style style:name="ten"><number:number number:decimal-places="0" number:min-integer-digits="10"/></number:number-style>
  <number:date-style style:name="us"><number:month/><number:text>/</number:text><number:day/><number:text>/</number:text><number:year/></number:date-style>
  <style:style style:name="phone" style:family="table-cell" style:data-style-name="ten"/>
  <style:style style:name="day" style:family="table-cell" style:data-style-name="us"/>
</office:automatic-styles>
<office:body><office:spreadsheet>
<table:calculation-settings><table:null-date table:date-value="${firstDay}"/></table:calculation-settings>
<table:table table:name="Read me">${textRow('Bring a torch')}</table:table>
<table:table table:name="Sign-ups">${textRow('')}${textRow('Camp list')}${textRow('Nom', 'Date de naissance', 'Téléphone')}
  <table:table-row>${textCell('Łucja')}${dayCell('2016-01-01')}<table:table-cell table:style-name="phone" office:value-type="float" office:value="612345678"/></table:table-row>
  ${textRow('')}
  <table:table-row>${textCell('Rui')}${dayCell('1929-04-03')}<table:table-cell office:value-type="float" office:value="5511912345678"/></table:table-row>
</table:table></office:spreadsheet></office:body></office:document>`;
const textCell = (text) =>
  text
    ? `<table:table-cell office:value-type="string"><text:p>${text}</text:p></table:table-cell>`
    : '<table:table-cell/>';
const dayCell = (day) =>
  `<table:table-cell table:style-name="day" office:value-type="date" office:date-value="${day}"/>`;
const textRow = (...texts) => `<table:table-row>${texts.map(textCell).join('')}</table:table-row>`;

test.skipIf(!libreOfficePath).each([
  ['xlsx', '1899-12-30'],
  ['xlsx', '1904-01-01'],
  ['xls', '1899-12-30'],
  ['ods', '1899-12-30'],
])('an %s workbook that counts from %s keeps its dates, zeros and row numbers', async (type, firstDay) => {
  const { send } = await campWithImport(server);
  expect(await send(await resave(flatWorkbook(firstDay), 'fods', type))).toMatchObject({
    people: [
      { row: 4, personName: 'Łucja', birthDate: '2016-01-01', phone: '0612345678' },
      { row: 6, personName: 'Rui', birthDate: '1929-04-03', phone: '5511912345678' },
    ],
    otherSheets: ['Read me'],
  });
});
