import { chroma, get, simplify, transposeFifths } from '@tonaljs/note';
import { withoutAccents } from './searchText';

const QUALITY = '(?:[Mm]aj|MAJ|[Mm]in|[Dd]im|[Aa]ug|[Ss]us|[Aa]dd|alt|[mM\\d#b+\\-°ºøΔ(),]|/(?=[#b]?\\d))*';
// "Ré m" is one chord, so a space may stand before the quality.
const chordShape = (name: string): RegExp =>
  new RegExp(`^(\\(?)(${name})([#b]?)( ?${QUALITY})(?:/(${name})([#b]?)(\\)?))?$`);

const LETTERS = [...'CDEFGAB'];
const SYLLABLES = ['Do', 'Ré', 'Mi', 'Fa', 'Sol', 'La', 'Si'];

// French and Portuguese songbooks name chords by syllable, each with its own accents.
const NOTATIONS = [
  { names: LETTERS, shape: chordShape('[A-G]') },
  { names: SYLLABLES, shape: chordShape('Do|R[eé]|Mi|Fa|Sol|La|Si') },
  {
    names: ['Dó', 'Ré', 'Mi', 'Fá', 'Sol', 'Lá', 'Si'],
    shape: chordShape('D[oó]|R[eé]|Mi|F[aá]|Sol|L[aá]|Si'),
  },
  {
    names: SYLLABLES.map((name) => name.toUpperCase()),
    shape: chordShape('D[OÓ]|R[EÉ]|MI|F[AÁ]|SOL|L[AÁ]|SI'),
  },
];

// How musicians usually spell each of the twelve keys.
const MAJOR_KEYS = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];
const MINOR_KEYS = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'];

interface Chord {
  root: string;
  isMinor: boolean;
  /** Writes the chord again, in its own notation, with each of its notes changed. */
  respell(change: (note: string) => string): string;
}

export function readChord(text: string): Chord | undefined {
  const plain = text.trim().replace(/♯/g, '#').replace(/♭/g, 'b');
  for (const { names, shape } of NOTATIONS) {
    const [, open, root, rootSign = '', quality = '', bass, bassSign = '', close] = shape.exec(plain) ?? [];
    if (!root) continue;
    const toNote = (name: string, sign: string): string =>
      `${LETTERS[names.map(withoutAccents).indexOf(withoutAccents(name))]}${sign}`;
    const toName = (note: string): string => `${names[LETTERS.indexOf(note.charAt(0))]}${note.slice(1)}`;
    return {
      root: toNote(root, rootSign),
      isMinor: /^ ?(m(?!aj)|Min)/.test(quality),
      respell: (change) =>
        `${open}${toName(change(toNote(root, rootSign)))}${quality}${bass ? `/${toName(change(toNote(bass, bassSign)))}${close}` : ''}`,
    };
  }
  return undefined;
}

/** The chords of "G", "Ré m" or "G D". There are none if anything else is among them. */
export function splitChords(text: string): string[] {
  const parts = readChord(text) ? [text.trim()] : text.trim().split(/[\s,-]+(?=[A-Z(])/);
  return parts.every(readChord) ? parts : [];
}

/** A note's place on the line of fifths, where C is 0, G is 1 and F is -1. */
const fifthsOf = (note: string): number => get(note).coord[0];

/** Whether two chords are usually heard in one key. */
export function areRelated(first: string, second: string): boolean {
  const [a = NaN, b = NaN] = [first, second]
    .map(readChord)
    .map((chord) => chord && fifthsOf(chord.root) - (chord.isMinor ? 3 : 0));
  return [0, 1, 11].includes(Math.abs(a - b) % 12);
}

/** The note that is to `to` as this one is to `from`. */
function moveNote(note: string, from: string, to: string): string {
  let fifths = fifthsOf(note) - fifthsOf(from);
  // People write Fm in G#, for what that key calls E#m. Twelve fifths away is the same sound.
  while (fifths < -6) fifths += 12;
  while (fifths > 8) fifths -= 12;
  const moved = transposeFifths(to, fifths);
  return /##|bb|^[CF]b/.test(moved) ? simplify(moved) : moved;
}

/** Moves a chord of a song in `key` to the same degree of the new key, so that it is spelled as that key spells it. */
export function transposeChord(text: string, key: string, semitones: number): string {
  const [chord, tonic] = [readChord(text), readChord(key)];
  if (!chord || !tonic || semitones % 12 === 0) return text;
  const newTonic =
    (tonic.isMinor ? MINOR_KEYS : MAJOR_KEYS).at((chroma(tonic.root) + semitones) % 12) ?? tonic.root;
  const root = moveNote(chord.root, tonic.root, newTonic).replace(/^[EB]#/, simplify);
  return chord.respell((note) => moveNote(note, chord.root, root));
}
