import { assert, constantFrom, date, property } from 'fast-check';
import { encode } from 'iconv-lite';
import { expect, test } from 'vitest';
import { readingsOf } from '@/backend/sheets/dates';
import { findHeader } from '@/backend/sheets/headings';
import { readPeople } from '@/backend/sheets/people';
import { readTables } from '@/backend/sheets/tables';
import { OLD_ENCODINGS } from '@/types/imports';

const TODAY = '2027-01-07';
const read = async (content, choices = {}) =>
  readPeople(await readTables(Buffer.from(content), choices.encoding), choices, TODAY);
const summary = ({ people }) =>
  people.map(({ personName, birthDate, phone }) => [personName, birthDate, phone]);

const LIST = [
  ['Conceição Araújo', '1980-12-25', '0612345678'],
  ['João Simões', '2015-04-03', null],
  ['Hélène Côté', '2012-02-02', '+33 6 12 34 56 78'],
];
const CLEAN = ['Name,Birth date,Phone', ...LIST.map((cells) => cells.join())].join('\r\n');

test.each([
  ['with a byte-order mark', `\uFEFF${CLEAN}`],
  ['with decomposed accents', CLEAN.normalize('NFD')],
  ['as Unicode text', encode(CLEAN.replaceAll(',', '\t'), 'utf-16')],
  ...OLD_ENCODINGS.map((encoding) => [`in ${encoding}`, encode(CLEAN, encoding)]),
  [
    'in Portuguese, under a title',
    "Nomes dos inscritos\n\nTELEFONE DO RESPONSÁVEL;Nome;Sobrenome;Data de nascimento;Nome da mãe\n'0612345678;Conceição;Araújo;25/12/1980;\n;;;;\n-;João ; Simões;03/04/15;Ana\n+33 6 12 34 56 78;Hélène;Côté;2.2.2012;",
  ],
  [
    'in French, last name first',
    'Nom\tPrénom\tNé(e) le\tTél.\rAraújo\tConceição\t25 déc. 1980\t0612345678\rSimões\tJoão\t3 avril 2015\t\rCôté\tHélène\t2 février 2012\t+33 6 12 34 56 78',
  ],
])('a list saved %s reads as the clean one', async (_how, content) => {
  const reading = await read(content);
  expect([summary(reading), reading.problems]).toEqual([LIST, []]);
});

test('a sign-up form’s questions are understood', () => {
  const uses = {
    Timestamp: 'ignored',
    'Email Address': 'email',
    'What is the camper’s full name?': 'name',
    'Parent or guardian name': 'ignored',
    'Parent’s mobile': 'phone',
    date_of_birth: 'birthDate',
    'Name of your church': 'group',
    'Any allergies?': 'notes',
    FamilyID: 'household',
  };
  expect(findHeader([Object.keys(uses)]).uses).toEqual(Object.values(uses));
});

test('the column settles the order of day and month, or else the organizer does', async () => {
  const dates = async (written, choices) => {
    const { people, problems } = await read(
      `Name,Born\n${written.map((day) => `Ana,${day}`).join('\n')}`,
      choices,
    );
    return people.map(
      ({ row, birthDate }) => birthDate ?? problems.find((problem) => problem.row === row).reason,
    );
  };
  expect(await dates(['03/04/2015', '25/12/2014'])).toEqual(['2015-04-03', '2014-12-25']);
  expect(await dates(['03/04/2015', '12/25/2014'])).toEqual(['2015-03-04', '2014-12-25']);
  expect(await dates(['03/04/2015', '05/05/2014', '2014-12-25'])).toEqual([
    'ambiguous_date',
    '2014-05-05',
    '2014-12-25',
  ]);
  expect(await dates(['03/04/2015', '25/12/2014', '12/25/2014'])).toEqual([
    'ambiguous_date',
    '2014-12-25',
    '2014-12-25',
  ]);
  expect(await dates(['03/04/2015', '25/12/2014'], { dateOrder: 'mdy' })).toEqual([
    '2015-03-04',
    'invalid_date',
  ]);
  expect(await dates(['31/02/2015', '2031-01-01', 'soon', '2015'])).toEqual([
    'invalid_date',
    'birth_date_in_future',
    'invalid_date',
    'invalid_date',
  ]);
});

test('any birth date is read as each language writes it', () => {
  const days = date({ min: new Date('1930-01-01'), max: new Date('2026-12-31'), noInvalidDate: true });
  const styles = constantFrom('short', 'medium', 'long', 'full');
  assert(
    property(
      days,
      constantFrom('en-GB', 'en-US', 'pt-BR', 'pt-PT', 'fr-FR', 'fr-CH', 'fr-CA'),
      styles,
      (day, locale, dateStyle) => {
        const readings = readingsOf(day.toLocaleDateString(locale, { dateStyle }), TODAY);
        expect(readings[locale === 'en-US' ? 'mdy' : 'dmy']).toBe(day.toISOString().slice(0, 10));
      },
    ),
    { numRuns: 500 },
  );
});

test('a list with no header is read once its columns are named, first row included', async () => {
  const cells = 'Ana Lima\t9\nRui Lima\t41';
  expect((await read(cells)).problems).toMatchObject([{ row: 1, reason: 'no_name_column' }]);
  expect((await read(cells, { columns: ['name', 'childOrAdult'] })).people).toMatchObject([
    { row: 1, personName: 'Ana Lima', isChild: true },
    { row: 2, personName: 'Rui Lima', isChild: false },
  ]);
});

test.each(OLD_ENCODINGS)(
  'a file in %s says so, and a short one is read as the organizer says',
  async (encoding) => {
    expect((await read(encode(CLEAN, encoding))).encoding).toBe(encoding);
    expect(summary(await read(encode('Nom\nLéa', encoding), { encoding }))).toEqual([['Léa', null, null]]);
  },
);

test.each([
  ['Name\nReis, Paulo\nLima, Ana', { personName: 'Reis, Paulo' }],
  ['Contact name,Camper name\nEva Lima,Ana Lima', { personName: 'Ana Lima' }],
  [
    'family_name,last_name,first_name\nLima-Reis,Lima,Ana',
    { personName: 'Ana Lima', household: 'Lima-Reis' },
  ],
  ['Family name,Given name\nLima,Ana', { personName: 'Ana Lima', household: '' }],
  ['Name,Phone\nAna,(202) 555-0101 (mum)', { phone: '(202) 555-0101' }],
  ['Nome;Telefone;Celular\nAna;Não tem;Mãe: +55 11 91234-5678', { phone: '+55 11 91234-5678' }],
  ['Nom;Allergies;Remarques\nAna;Aucune.;R.A.S.', { notes: '' }],
  ['Name,Allergies,Medicines\nAna,None,No aspirin', { notes: 'No aspirin' }],
])('%j is read as its writer meant it', async (list, person) => {
  const { people, problems } = await read(list);
  expect([people[0], problems]).toMatchObject([person, []]);
});

test.each(['Mum 555 0101, dad 555 0102', '5,51191E+12', '555 01O1', '1-800-555-CAMP'])(
  'the phone %j is named as a problem',
  async (value) => {
    expect((await read(`Name;Phone\nAna;${value}`)).problems).toMatchObject([
      { reason: 'invalid_phone', value },
    ]);
  },
);
