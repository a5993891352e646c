import { expect, test, vi } from 'vitest';
import * as field from '@/backend/controllers/fields';

test.each([
  ['1.000', 1000],
  ['1,000', 1000],
  [' 12\u202f500 ', 12_500],
  ['-1 000', -1000],
  ['+5', 5],
  ['1.5', undefined],
  ['1,00', undefined],
  ['1.000,000', undefined],
])('the whole number %j reads as %s', (typed, number) => {
  const { error, value } = field.wholeNumber(-1e6, 1e6).validate(typed);
  expect(error ? undefined : value).toBe(number);
});

test.each([60_000, 9000])(
  'a letter under %i pairs of accents is refused before it is normalised',
  (pairs) => {
    const normalize = vi.spyOn(String.prototype, 'normalize');
    const { error } = field.text(20_000).validate(`a${'\u0301\u0316'.repeat(pairs)}`);
    expect([Boolean(error), normalize.mock.calls]).toEqual([true, []]);
    normalize.mockRestore();
  },
);
