import type { Song } from '@/types/programme';
import { groupBy } from './groupBy';
import { byNumber } from './listOrder';
import { searchTerms, withoutAccents } from './searchText';

// Folding a whole songbook would be felt, so the query is unfolded instead, into patterns for the text as it is.

const LATIN_LETTERS = Array.from({ length: 0x250 - 0xc0 }, (_, index) => String.fromCharCode(0xc0 + index));
const SPELLINGS = groupBy(LATIN_LETTERS, withoutAccents);

const CHORD = '\\[[^\\]\\n]*\\]';
const WITHIN_WORD = `(?:${CHORD}|['’ʼ_-])*`;
const BETWEEN_WORDS = `(?:${CHORD}|[^\\w\\u00c0-\\u1fff[])*`;
const NOT_IN_BRACKETS = '(?![^[\\]{}\\n]*[\\]}])';
const NUMBER_SIGN = /^\s*(n[or°]?|num(ero|ber)?|hymn|hino|cantique|song)[\s.°#]*(?=\d+\s*$)/;

const anySpelling = (letters: string): string => SPELLINGS.get(letters)?.join('') ?? '';

function wordPattern(word: string): string {
  const pieces = (word.match(/oe|ae|ss|./gu) ?? []).map((piece) => {
    const spelledOut = [...piece].map((letter) => `[${letter}${anySpelling(letter)}]`).join(WITHIN_WORD);
    return piece.length === 1 ? spelledOut : `(?:${spelledOut}|[${anySpelling(piece)}])`;
  });
  return pieces.join(WITHIN_WORD);
}

const phrasePattern = (words: string[]): RegExp =>
  new RegExp(words.map(wordPattern).join(BETWEEN_WORDS) + NOT_IN_BRACKETS, 'i');

/** The best match comes first: that very number, the words as typed, then the words in any order. */
export function searchSongs(songs: Song[], query: string): Song[] {
  const typed = withoutAccents(query)
    .replace(NUMBER_SIGN, '')
    .replace(/\b0+(?=\d)/g, '');
  const terms = searchTerms(typed).map((text) => ({ text, pattern: phrasePattern([text]) }));
  const ordered = [...songs].sort(byNumber);
  if (terms.length === 0) return ordered;
  const phrase = phrasePattern(typed.match(/[\p{L}\p{N}]+/gu) ?? []);

  function rankOf({ number, title, lyricsChordPro: lyrics }: Song): number {
    if (terms.length === 1 && terms[0]?.text === String(number)) return 0;
    const missing = terms.filter(
      ({ text, pattern }) => !String(number).startsWith(text) && !pattern.test(title),
    );
    if (!missing.every(({ pattern }) => pattern.test(lyrics))) return -1;
    if (phrase.test(title)) return 1;
    if (terms.length > 1 && phrase.test(lyrics)) return 2;
    return missing.length === 0 ? 3 : 4;
  }

  const ranked = groupBy(ordered, rankOf);
  return [0, 1, 2, 3, 4].flatMap((rank) => ranked.get(rank) ?? []);
}
