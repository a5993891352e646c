import { chroma, distance, simplify, transpose } from '@tonaljs/note';

const QUALITY = '(?:maj|min|dim|aug|sus|add|alt|[mM\\d#b+\\-°ºøΔ(),]|/(?=[#b]?\\d))*';
const chordShape = (name: string): RegExp =>
  new RegExp(`^(\\(?)(${name})([#b]?)(${QUALITY})(?:/(${name})([#b]?)(\\)?))?$`);

const LETTERS = [...'CDEFGAB'];
const SYLLABLES = ['Do', 'Ré', 'Mi', 'Fa', 'Sol', 'La', 'Si'];

// French songbooks name chords by syllable.
const NOTATIONS = [
  { names: LETTERS, shape: chordShape('[A-G]') },
  { names: SYLLABLES, shape: chordShape('Do|R[eé]|Mi|Fa|Sol|La|Si') },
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
      `${LETTERS[names.indexOf(name.replace('Re', 'Ré'))]}${sign}`;
    const toName = (note: string): string => `${names[LETTERS.indexOf(note.charAt(0))]}${note.slice(1)}`;
    return {
      root: toNote(root, rootSign),
      isMinor: /^m(?!aj)/.test(quality),
      respell: (change) =>
        `${open}${toName(change(toNote(root, rootSign)))}${quality}${bass ? `/${toName(change(toNote(bass, bassSign)))}${close}` : ''}`,
    };
  }
  return undefined;
}

/** Moves a chord of a song in `key` by the interval to the new key, so that it is spelled as that key spells it. */
export function transposeChord(text: string, key: string, semitones: number): string {
  const [chord, tonic] = [readChord(text), readChord(key)];
  if (!chord || !tonic || semitones % 12 === 0) return text;
  const newTonic =
    (tonic.isMinor ? MINOR_KEYS : MAJOR_KEYS).at((chroma(tonic.root) + semitones) % 12) ?? tonic.root;
  return chord.respell((note) => {
    const moved = transpose(note, distance(tonic.root, newTonic));
    return /##|bb/.test(moved) ? simplify(moved) : moved;
  });
}
