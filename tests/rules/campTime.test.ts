import { assert, constantFrom, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { ageOn, clockInZone, dayInZone, instantInZone } from '@/utils/campTime';

test('a day and time in a zone lead back to the same day and time', () => {
  const zones = constantFrom(
    'America/Sao_Paulo',
    'Europe/Paris',
    'America/St_Johns',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Africa/Casablanca',
  );
  assert(
    property(zones, integer({ min: 28_000_000, max: 36_000_000 }), (zone, minutes) => {
      const wall = (instant) => [dayInZone(instant, zone), clockInZone(instant, zone)];
      expect(wall(instantInZone(...wall(minutes * 60_000), zone))).toEqual(wall(minutes * 60_000));
    }),
    { numRuns: 2000 },
  );
});

test('a skipped time comes an hour later, and a repeated one is the first', () => {
  expect(instantInZone('2030-03-31', '02:30', 'Europe/Paris')).toBe('2030-03-31T01:30:00.000Z');
  expect(instantInZone('2030-10-27', '02:30', 'Europe/Paris')).toBe('2030-10-27T00:30:00.000Z');
});

test('an age rises on the birthday', () => {
  expect(['2030-06-14', '2030-06-15'].map((day) => ageOn(day, '2020-06-15'))).toEqual([9, 10]);
});
