import { assert, constantFrom, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { DIRECTIONS } from '@/types/travel';
import { addDays } from '@/utils/campTime';
import { oddityOfDay, usualDay } from '@/utils/rideDays';

const camp = { startDate: '2030-07-12', endDate: '2030-07-14' };

test.each([
  ['toCamp', '2030-07-11', undefined],
  ['toCamp', '2029-07-12', 'before'],
  ['toCamp', '2030-07-15', 'after'],
  ['fromCamp', '2030-07-11', 'before'],
  ['fromCamp', '2030-07-15', undefined],
  ['fromCamp', '2031-07-14', 'after'],
])('a ride %s on %s is odd: %s', (direction, day, oddity) => {
  expect(oddityOfDay(camp, direction, day)).toBe(oddity);
});

test('until the camp ends, the day offered has not passed and raises no question', () => {
  assert(
    property(constantFrom(...DIRECTIONS), integer({ min: -400, max: 0 }), (direction, offset) => {
      const today = addDays(camp.endDate, offset);
      const day = usualDay(camp, direction, today);
      return day >= today && !oddityOfDay(camp, direction, day);
    }),
  );
});
