import type { Song } from '@/types/programme';
import { byNumber } from './listOrder';
import { foldText, searchTerms } from './searchText';

// Folding a whole songbook on every letter typed would be felt.
const folded = new WeakMap<Song, { title: string; words: string }>();

function searchableText(song: Song): { title: string; words: string } {
  const known = folded.get(song) ?? {
    title: foldText(song.title),
    words: foldText(song.lyricsChordPro.replace(/\[[^[\]\n]*\]|\{[^{}\n]*\}/g, '')),
  };
  folded.set(song, known);
  return known;
}

/** Songs that match by number or title come before those that match by their words. */
export function searchSongs(songs: Song[], query: string): Song[] {
  const terms = searchTerms(query).map((term) => term.replace(/^0+(?=\d)/, ''));
  const ordered = [...songs].sort(byNumber);
  if (terms.length === 0) return ordered;
  const byHeading: Song[] = [];
  const byWords: Song[] = [];
  for (const song of ordered) {
    const { title, words } = searchableText(song);
    const missing = terms.filter((term) => !String(song.number).startsWith(term) && !title.includes(term));
    if (missing.every((term) => words.includes(term)))
      (missing.length === 0 ? byHeading : byWords).push(song);
  }
  return [...byHeading, ...byWords];
}
