import { type ColumnUse, IMPORT_FIELDS } from '@/types/imports';
import { searchTerms } from '@/utils/searchText';
import { EXPORT_WORDS } from '../services/roster/exportWords';

const wordsOf = (heading: string): string =>
  searchTerms(heading.slice(0, 200).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).join(' ');

const OWN_HEADINGS = new Map(
  Object.values(EXPORT_WORDS).flatMap(({ headings }) =>
    Object.entries(headings).map(([column, heading]): [string, ColumnUse] => [
      wordsOf(heading),
      column === 'age' ? 'childOrAdult' : (IMPORT_FIELDS.find((field) => field === column) ?? 'ignored'),
    ]),
  ),
);

// The first that fits counts, so "Parent's phone" is a phone and "Parent's name" is nobody's name.
const MEANINGS: [ColumnUse, RegExp][] = [
  [
    'notes',
    /\b(allerg|alerg|intoler|medic|dietary|restri|health|saude\b|sante\b|regime\b|notes?\b|notas?\b|obs\b|observa|remar[kq]|comments?\b|commentaire|comentario)/,
  ],
  ['email', /\b(e ?mail|mail\b|courriel)/],
  [
    'phone',
    /(phone|\b(tel|telefones?|fone|telemovel|cel|cell|celular|mobile|portable|whats ?app|gsm)\b|^conta[ct]+o?$)/,
  ],
  [
    'ignored',
    /\b(parents?|guardians?|mother|father|leader|conta[ct]+o?|doctor|emergency|responsavel|encarregado|mae|pai|lider|emergencia|responsable|tuteur|mere|pere|urgence|place|local|lieu|user ?name|nick ?name|maiden)\b/,
  ],
  [
    'birthDate',
    /(birth|\b(dob|d o b|born|nasc|nascimento|datanasc\w*|aniversario|naiss|naissance|ddn|nee? (e )?le)\b)/,
  ],
  [
    'childOrAdult',
    /\b(age|idade|faixa etaria)\b|^(child|adult|crianca|adulto|enfant|adulte)\b.*\b(child|adult|crianca|adulto|enfant|adulte)$/,
  ],
  [
    'name',
    /\b(full ?name|nome completo|nom complet|first (and )?last name|nome (e )?(sobrenome|apelido)|nom (et )?prenoms?|prenoms? (et )?nom|name (and )?surname)\b/,
  ],
  ['lastName', /\b(last ?name|surname|family ?name|sobrenome|apelidos?|ultimo nome|nom de famille)\b/],
  ['firstName', /\b(first ?names?|given ?names?|forename|primeiro nome|nome proprio|prenoms?)\b/],
  ['household', /\b(household|family|familia|agregado|famille|foyer)(id)?\b/],
  ['group', /\b(group|club|church|congregation|grupo|clube|igreja|groupe|eglise)\b/],
  ['name', /\b(names?|nomes?|noms?)\b|^(participante?|camper|person|pessoa|personne|inscrito?|acampante)s?$/],
];

function meaningOf(heading: string): ColumnUse {
  const words = wordsOf(heading);
  // A value, such as an address, is no heading, whatever words are in it.
  if (/@|\d{4}/.test(heading)) return 'ignored';
  return OWN_HEADINGS.get(words) ?? MEANINGS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'ignored';
}

/** "Family name" is the last name, but beside another last name it is the household's. */
function meaningsOf(headings: string[]): ColumnUse[] {
  const uses = headings.map(meaningOf);
  const hasTwoLastNames = uses.indexOf('lastName') !== uses.lastIndexOf('lastName');
  return uses.map((use, column) =>
    use === 'lastName' && hasTwoLastNames && /famil/i.test(headings[column] ?? '') ? 'household' : use,
  );
}

export const namesPeople = (uses: ColumnUse[]): boolean =>
  uses.includes('name') || uses.includes('firstName');

const SEARCHED_ROWS = 30;

export interface Header {
  /** -1 in a list with no header. */
  index: number;
  uses: ColumnUse[];
  /** How many kinds of column it names. */
  score: number;
}

/** The row that reads most like a header. A title above it names fewer kinds of column. */
export function findHeader(rows: string[][]): Header {
  let best: Header = { index: -1, uses: [], score: 0 };
  for (const [index, cells] of rows.slice(0, SEARCHED_ROWS).entries()) {
    const uses = meaningsOf(cells);
    const score = new Set(uses.filter((use) => use !== 'ignored')).size;
    if (score > best.score && (namesPeople(uses) || uses.includes('birthDate') || uses.includes('phone')))
      best = { index, uses, score };
  }
  return best;
}
