import { inlineChordLines } from './chordLines';
import { readChord, splitChords } from './chords';

export interface Syllables {
  chord: string;
  text: string;
}

export type SongLine =
  /** A line wraps between words, and never between a chord and its syllable. */
  | { kind: 'lyrics'; words: Syllables[][]; isChorus: boolean }
  | { kind: 'label' | 'tab'; text: string }
  | { kind: 'chorusRepeat' | 'gap' };

export interface SongSheet {
  lines: SongLine[];
  /** Directives that describe the song, such as title, key and capo. */
  facts: Map<string, string>;
}

const SHORT_NAMES = new Map(
  Object.entries({
    t: 'title',
    soc: 'start_of_chorus',
    eoc: 'end_of_chorus',
    sot: 'start_of_tab',
    eot: 'end_of_tab',
  }),
);
const FACT =
  /^(title|subtitle|st|artist|composer|lyricist|album|year|key|capo|time|tempo|duration|flow|ccli|meta|define|columns?|col|\w*(font|size|colour))$/;
const LAYOUT =
  /^(start_of_\w+|end_of_\w+|[se]o[vbg]|new_\w+|n[ps]|column_break|colb|c[ib]?|comment\w*|highlight)$/;
// Any other `{name: value}` is some program's own fact about the song.
const PART =
  /^(chorus|verse|verso|couplet|estrofe|intro|outro|bridge|ponte?|refrain|refrão|coro|final|fin|solo|tag)$/;

function toWords(line: string): Syllables[][] {
  const words: Syllables[][] = [];
  let chord = '';
  function add(text: string): void {
    const word = words.at(-1);
    if (word && /\S$/.test(word.at(-1)?.text ?? '')) word.push({ chord, text });
    else words.push([{ chord, text }]);
    chord = '';
  }
  // Odd parts are in brackets. Those that hold no chord, such as [Chorus], stay as they are.
  line
    .replace(/\[\s+\]/g, ' ')
    .split(/(\[[^[\]]{1,40}\])/)
    .forEach((part, index) => {
      const names = index % 2 === 0 ? [] : part === '[N.C.]' ? ['N.C.'] : splitChords(part.slice(1, -1));
      if (names.length === 0) part.match(/\S+\s*|\s+/g)?.forEach(add);
      for (const name of names) {
        if (chord) add('');
        chord = name;
      }
    });
  if (chord) add('');
  return words;
}

/** Reads ChordPro, chords above their lyrics, or plain lyrics. Text that it does not understand is shown as written. */
export function readSong(source: string): SongSheet {
  const sheet: SongSheet = { lines: [], facts: new Map() };
  const { lines, facts } = sheet;
  let section = '';

  function follow(directive: string): void {
    const [, written = '', colon, rest = ''] = /^([^:\s]*)\s*(:)?\s*([^]*)$/.exec(directive) ?? [];
    const name = SHORT_NAMES.get(written.toLowerCase()) ?? written.toLowerCase();
    const value = /^label\s*=\s*(["'])(.*)\1$/.exec(rest)?.[2] ?? rest;
    if (/^(start|end)_of_/.test(name)) section = name;
    if ((LAYOUT.test(name) && !FACT.test(name)) || (name === 'chorus' && value)) {
      if (value) lines.push({ kind: 'label', text: value });
    } else if (FACT.test(name) || (colon && !PART.test(name))) facts.set(name, value);
    else lines.push(name === 'chorus' ? { kind: 'chorusRepeat' } : { kind: 'label', text: directive });
  }

  const text = source
    .normalize('NFC')
    .replace(/\u00a0/g, ' ')
    .replace(/\r\n?/g, '\n');
  // Odd parts are tab blocks, whose columns are left as they are.
  const parts = text.split(/^( *\{(?:sot|start_of_tab)\b[^]*?^ *\{(?:eot|end_of_tab)\} *)$/im);
  for (const raw of parts.flatMap((part, index) =>
    index % 2 ? part.split('\n') : inlineChordLines(part.split('\n')),
  )) {
    const line = raw.trim();
    if (/^\{[^{}]+\}$/.test(line)) follow(line.slice(1, -1).trim());
    else if (section === 'start_of_tab') lines.push({ kind: 'tab', text: raw.trimEnd() });
    else if (line === '') {
      if ((lines.at(-1)?.kind ?? 'gap') !== 'gap') lines.push({ kind: 'gap' });
    } else if (!/^#(?!\d)/.test(line))
      lines.push({ kind: 'lyrics', words: toWords(line), isChorus: section === 'start_of_chorus' });
  }
  if (lines.at(-1)?.kind === 'gap') lines.pop();
  return sheet;
}

/** The key that the chords are written in, if there are any. With a capo, the stated key is another one. */
export function writtenKey({ lines, facts }: SongSheet, statedKey: string): string | undefined {
  const chords = lines.flatMap((line) =>
    line.kind === 'lyrics' ? line.words.flat().map(({ chord }) => chord) : [],
  );
  const firstChord = chords.find(readChord);
  if (!firstChord || Number(facts.get('capo')) > 0) return firstChord;
  return [statedKey, facts.get('key') ?? ''].find(readChord) ?? firstChord;
}
