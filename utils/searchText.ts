// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_SPELLINGS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ʼ: "'",
};

// The lookaheads spare plain letters the slow Unicode classes, which counts over a long list.
export const withoutAccents = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?![ -~])\p{M}/gu, '')
    .replace(/[œæßøłđıʼ]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter);

/** Text as it is searched: no case, accents or punctuation. "Jean-Noël D'Ávila" gives "jeannoel davila". */
export const foldText = (text: string): string =>
  withoutAccents(text)
    .replace(/(?![a-z ])[^\p{L}\p{N}\s]/gu, '')
    .replace(/\s\s+|[^\S ]/g, ' ')
    .trim();

/** A query's words. Punctuation splits them, so "jean-noel" finds both "Jean Noël" and "Jean-Noël". */
export const searchTerms = (query: string): string[] => [
  ...new Set(withoutAccents(query).match(/[\p{L}\p{N}]+/gu)),
];

/** The items whose text holds every word of the query, in any order. */
export function filterBySearch<Item>(items: Item[], query: string, textOf: (item: Item) => string): Item[] {
  const terms = searchTerms(query);
  if (terms.length === 0) return items;
  return items.filter((item) => {
    const text = foldText(textOf(item));
    return terms.every((term) => text.includes(term));
  });
}
