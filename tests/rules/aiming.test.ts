import { array, assert, constantFrom, integer, property, tuple, uniqueArray } from 'fast-check';
import { expect, test } from 'vitest';
import { createAim, REMEMBERED_MS, STEADY_MS } from '@/utils/aiming';

const VIEW = { width: 390, height: 200 };
const code = (text, x, y = 100, side = 70) => ({
  text,
  box: { x: x - side / 2, y: y - side / 2, width: side, height: side },
});

/** What is chosen for each `[time, ...codes]` in turn. */
function choices(...frames) {
  const aim = createAim();
  return frames.map(([now, ...codes]) => aim(codes, VIEW, now)).map(({ type, text }) => text ?? type);
}

test.each([
  ['the one in the frame, at once', [code('A', 195)], 'A'],
  ['the one in the frame, beside another', [code('B', 50), code('A', 195)], 'A'],
  [
    'the one in the frame, over two that are out of view',
    [code('B', 195, 300), code('C', 195, -90), code('A', 195)],
    'A',
  ],
  ['one held so close that it overflows the view', [code('A', 195, 100, 260)], 'A'],
  ['one that was also found as a failed reading', [code('', 200), code('A', 195)], 'A'],
  ['neither of two in the frame', [code('A', 155), code('B', 235)], 'several'],
  ['none beside an unreadable one in the frame', [code('A', 155), code('', 235)], 'several'],
  ['none from a sheet', [code('B', 50), code('A', 195), code('C', 340)], 'several'],
])('reads %s', (_name, codes, expected) => {
  expect(choices([0, ...codes])).toEqual([expected]);
});

test('a lone code beside the frame, or far away, is read once it has stayed', () => {
  for (const lone of [code('A', 50), code('A', 195, 100, 40)])
    expect(choices([0, lone], [STEADY_MS, lone])).toEqual(['nothing', 'A']);
});

test('a rival that the decoder misses for a moment still counts, but the next ticket in the same place does not wait', () => {
  const [a, b] = [code('A', 155), code('B', 235)];
  expect(choices([0, a, b], [30, a], [REMEMBERED_MS, a])).toEqual(['several', 'several', 'A']);
  expect(choices([0, a], [30, code('C', 160)], [60])).toEqual(['A', 'C', 'nothing']);
});

test('whatever is read is in this very frame with its centre in view, in whichever order codes are reported', () => {
  const anyCode = tuple(
    constantFrom(...'ABCD'),
    integer({ min: -100, max: 490 }),
    integer({ min: -200, max: 400 }),
  ).map((place) => code(...place));
  const anyFrame = uniqueArray(anyCode, { selector: ({ text }) => text, maxLength: 3 });
  assert(
    property(array(anyFrame), (frames) => {
      const chosen = choices(...frames.map((codes, index) => [index * 200, ...codes]));
      expect(choices(...frames.map((codes, index) => [index * 200, ...codes.toReversed()]))).toEqual(chosen);
      for (const [index, choice] of chosen.entries()) {
        const shown = frames[index].filter(
          ({ box: { x, y } }) => x >= -35 && x <= 355 && y >= -35 && y <= 165,
        );
        expect(['nothing', 'several', ...shown.map(({ text }) => text)]).toContain(choice);
      }
    }),
  );
});
