import { areRelated, readChord } from './chords';

// These are also words: Portuguese "A", "E" and "Em", English "Am", and the syllables.
const ALSO_A_WORD = /^(A|E|Em|Am|D[oó]m?|R[eé]|Mim?|F[aá]|Sol|L[aá]|Sim?)[,-]*$/i;
const BAR_OR_REPEAT = /^([|/:%()\-–.,]+|\(?(\d+x|x\d+|bis)\)?|N\.C\.)$/i;
const LEADING_LABEL = /^\s*(\[[^[\]]+\]:?|[^\s:[\]{}]+( \d)? ?:|intro\b\.?)/i;
const TAB_WIDTH = 8;

interface ChordLine {
  chords: { name: string; column: number }[];
  /** Each of them could be a word, and they are spaced as words are. */
  isDoubtful: boolean;
  /** With a label or bar lines, it is played and not sung. */
  standsAlone: boolean;
}

const expandTabs = (line: string): string =>
  line.replace(/[^\t]*\t/g, (cell) =>
    cell.slice(0, -1).padEnd(Math.ceil(cell.length / TAB_WIDTH) * TAB_WIDTH),
  );

function readChordLine(line: string): ChordLine | undefined {
  const label = LEADING_LABEL.exec(line)?.[0] ?? '';
  const words = [...line.slice(label.length).matchAll(/\S+/g)];
  const chords = words
    .filter(([word]) => !BAR_OR_REPEAT.test(word))
    .map(({ 0: name, index }) => ({ name, column: label.length + index }));
  const startsWithChord = readChord(label.replace(/[[\]]/g, ''));
  if (chords.length === 0 || startsWithChord || !chords.every(({ name }) => readChord(name)))
    return undefined;
  const standsAlone = label !== '' || chords.length < words.length;
  const isSpacedOut = /\s\s\S|\|/.test(line) || label.includes('[');
  return {
    chords,
    standsAlone,
    isDoubtful: !isSpacedOut && chords.every(({ name }) => ALSO_A_WORD.test(name)),
  };
}

const bracketInPlace = (line: string, { chords }: ChordLine): string =>
  chords.reduceRight(
    (text, { name, column }) => `${text.slice(0, column)}[${name}]${text.slice(column + name.length)}`,
    line,
  );

const placeOver = (lyrics: string, { chords }: ChordLine): string =>
  lyrics.slice(0, chords[0]?.column) +
  chords
    .map(({ name, column }, index) => `[${name}]${lyrics.slice(column, chords[index + 1]?.column)}`)
    .join('');

/** Rewrites chords that stand on a line above the lyrics as ChordPro, each before the letter under it. */
export function inlineChordLines(written: string[]): string[] {
  const lines = written.map(expandTabs);
  const readings = lines.map(readChordLine);
  const sure = readings.flatMap((reading) => (reading && !reading.isDoubtful ? reading.chords : []));
  const sureNames = [...new Set(sure.map(({ name }) => name))];
  const isSung = (index: number): boolean =>
    /^[^[{#]*\p{L}[^[{]*$/u.test(lines[index]?.slice(0, 300) ?? '') && readings[index]?.isDoubtful !== false;
  const fitsTheSong = ({ chords }: ChordLine): boolean =>
    chords.every(({ name }) => sureNames.some((other) => areRelated(name, other)));

  const inlined: string[] = [];
  for (let index = 0; index < lines.length; index++) {
    const [line = '', reading] = [lines[index], readings[index]];
    const isOverLyrics = !reading?.standsAlone && isSung(index + 1);
    if (!reading || (reading.isDoubtful && !(fitsTheSong(reading) && (isOverLyrics || reading.standsAlone))))
      inlined.push(line);
    else
      inlined.push(isOverLyrics ? placeOver(lines[++index] ?? '', reading) : bracketInPlace(line, reading));
  }
  return inlined;
}
