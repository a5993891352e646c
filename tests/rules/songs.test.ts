import { chroma } from '@tonaljs/note';
import { array, assert, constantFrom, integer, oneof, property, string, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { readSong, writtenKey } from '@/utils/chordPro';
import { readChord, transposeChord } from '@/utils/chords';
import { searchSongs } from '@/utils/songSearch';

function view(source, semitones = 0, statedKey = '') {
  const sheet = readSong(source);
  const parts = sheet.lines.flatMap((line) => line.words?.flat() ?? [{ chord: '', text: line.text ?? '' }]);
  const chords = parts
    .filter(({ chord }) => chord)
    .map(({ chord }) => transposeChord(chord, writtenKey(sheet, statedKey) ?? '', semitones));
  return { chords: chords.join(' '), text: parts.map(({ text }) => text).join('') };
}

test.each([
  ['[Asus]', 7, 'Esus'],
  ['[D/F#] [C#7/E#]', -2, 'C/E B7/D#'],
  ['[C] [Bb]', 2, 'D C'],
  ['[C] [Bb]', 0, 'C Bb'],
  ['[C] [F] [G7] [Am]', 3, 'Eb Ab Bb7 Cm'],
  ['[Am] [E7]', 1, 'Bbm F7'],
  ['[G6/9] [(D/F♯)] [N.C.] [Cmaj7(#11)]', 2, 'A6/9 (E/G#) N.C. Dmaj7(#11)'],
  ['[Do] [Rem7] [Sol/Si]', 2, 'Ré Mim7 La/Do#'],
  ['{key: Bb}\n{capo: 3}\n[G] [Em/B]', 3, 'Bb Gm/D'],
  ['{key: G#}\n[G#] [Fm] [Cm] [Eb/G]', -1, 'G Em Bm D/F#'],
  ['[Ré m] [Dó] [CMaj7] [G D] [Sol7-DO]', 2, 'Mi m Ré DMaj7 A E La7 RÉ'],
  ['[Dó] [Sol/Si] [Fá]', 4, 'Mi Si/Ré# Lá'],
  ['[Intro] D G\n[D]Vem', 2, 'E A E'],
  ['Intro: | Am / F | (2x)', 2, 'Bm G'],
])('%s moved by %i gives %s', (source, semitones, chords) => {
  expect(view(source, semitones).chords).toBe(chords);
});

test('CRLF, LF and CR give the same view', () => {
  const lines = ['\uFEFF{title: Dawn}', '', '', '{soc}', '[C]Rise\u00a0a[G]gain ', '{eoc}', ''];
  for (const end of ['\r\n', '\r']) expect(readSong(lines.join(end))).toEqual(readSong(lines.join('\n')));
  expect(readSong(lines.join('\r')).lines).toEqual([
    {
      kind: 'lyrics',
      isChorus: true,
      words: [
        [{ chord: 'C', text: 'Rise ' }],
        [
          { chord: '', text: 'a' },
          { chord: 'G', text: 'gain' },
        ],
      ],
    },
  ]);
});

test('a tab block, an unknown directive and a stray bracket lose no lyric', () => {
  const { text, chords } = view(
    '{sot}\ne|--5\\3--[x]|\n{eot}\n{sing softly}\nOver [the [C]hills\n[Chorus] {far\n#2 voice',
  );
  expect([text, chords]).toEqual(['e|--5\\3--[x]|sing softlyOver [the hills[Chorus] {far#2 voice', 'C']);
});

test('transposing moves every chord by that much, and never changes the lyrics', () => {
  const chords = tuple(
    constantFrom(...'ABCDEFG'),
    constantFrom('', '#', 'b'),
    constantFrom('', 'm', '7', 'sus4', 'm7b5', '/G'),
  ).map((parts) => parts.join(''));
  const syllables = string({ unit: constantFrom(...'Ab#m é’-,'), maxLength: 8 });
  assert(
    property(
      array(tuple(chords, syllables), { minLength: 1 }),
      integer({ min: -11, max: 11 }),
      (pairs, semitones) => {
        const moved = view(`${pairs.map(([chord, words]) => `[${chord}]${words}`).join('')}.`, semitones);
        expect(moved.text).toBe(`${pairs.map(([, words]) => words).join('')}.`);
        const pitchOf = (chord) => chroma(readChord(chord).root);
        expect(moved.chords.split(' ').map(pitchOf)).toEqual(
          pairs.map(([chord]) => (pitchOf(chord) + semitones + 12) % 12),
        );
      },
    ),
    { numRuns: 500 },
  );
});

test('any text reads as a song whose words survive transposing', () => {
  const pieces = constantFrom(
    '[',
    ']',
    '{',
    '}',
    ':',
    '\n',
    '\r',
    '#',
    'C',
    'b',
    '/',
    'sot',
    'eot',
    'key',
    'constructor',
    '__proto__',
    ' ',
  );
  assert(
    property(
      oneof(string({ unit: 'binary' }), string({ unit: pieces, maxLength: 60 })),
      string(),
      (source, key) => {
        expect(view(source, 5, key).text).toBe(view(source).text);
      },
    ),
    { numRuns: 2000 },
  );
});

test('search finds by number, then title, then words, across chords and accents', () => {
  const songs = [
    { id: 'a', number: 120, title: 'Manhã', lyricsChordPro: 'Meu co[G]ração' },
    { id: 'b', number: 12, title: 'Lac', lyricsChordPro: 'L’étoile' },
    { id: 'c', number: 300, title: 'Coração', lyricsChordPro: '' },
  ];
  const found = (query) =>
    searchSongs(songs, query)
      .map(({ id }) => id)
      .join('');
  expect(['012', 'CORACAO', "l'etoile", ''].map(found)).toEqual(['ba', 'ca', 'b', 'bac']);
});

const asChordPro = (source) =>
  readSong(source)
    .lines.map(
      ({ words, text = '' }) =>
        words
          ?.flat()
          .map(({ chord, text }) => (chord && `[${chord}]`) + text)
          .join('') ?? text,
    )
    .join('\n');

test.each([
  ['C7M      G\nSobre o lago', '[C7M]Sobre o l[G]ago'],
  ['   D\tA7       G\n   Cai a tarde', '[D]Cai a[A7] tarde[G]'],
  ['C    G\nVem a luz\nE a\nnoite vai\nA\nseu lugar', '[C]Vem a[G] luz\nE a\nnoite vai\nA\nseu lugar'],
  ['D    G\nA\nA\nPaz chegou', '[D]A[G]\n[A]Paz chegou'],
  ['A\nnoite vem\nLa La La\nEm\npaz', 'A\nnoite vem\nLa La La\nEm\npaz'],
  ['G  D\nEm  C\nFim', '[G]  [D]\n[Em]Fim[C]'],
  ['[G]A\n[C]E', '[G]A\n[C]E'],
  ['{sot}\nG   C\ne|--3--0\n{eot}', 'G   C\ne|--3--0'],
  ['{language: fr}\n{themes: paix}\n{start_of_verse: label="Verse 1"}\n[G]Au[ ]bord', 'Verse 1\n[G]Au bord'],
  ['{Refrão: 2x}\n{chorus: Last time}', 'Refrão: 2x\nLast time'],
])('%j reads as %j', (source, chordPro) => {
  expect(asChordPro(source)).toBe(chordPro);
});

test('chords above the lyrics land on the letters under them', () => {
  const word = string({ unit: constantFrom(...'luzãé'), minLength: 7, maxLength: 9 });
  assert(
    property(array(tuple(constantFrom('C7M', 'F#m', 'G/B', 'D4'), word), { minLength: 1 }), (pairs) => {
      const above = pairs.map(([chord, sung]) => chord.padEnd(sung.length)).join(' ');
      const below = pairs.map(([, sung]) => sung).join(' ');
      expect(asChordPro(`${above}\n${below}`)).toBe(
        pairs.map(([chord, sung]) => `[${chord}]${sung}`).join(' '),
      );
    }),
  );
});

test('the song with that number, or that very line, comes first', () => {
  const songs = [
    { id: 'loose', number: 5, title: 'Lake of the light', lyricsChordPro: 'On and on, 530 miles' },
    { id: 'line', number: 530, title: 'Cœur', lyricsChordPro: '{key: Am}\nThe [G]light, on the [Am]la[F]ke' },
    { id: 'longer', number: 5301, title: 'Dawn', lyricsChordPro: '' },
  ];
  const found = (query) => searchSongs(songs, query).map(({ id }) => id);
  for (const query of ['no. 530', 'N° 530', 'nº530', '#530', 'hino 0530'])
    expect(found(query)).toEqual(['line', 'longer', 'loose']);
  expect(['the light on the lake', 'coeur', 'am'].map(found)).toEqual([['line', 'loose'], ['line'], []]);
});
