import { array, assert, boolean, constantFrom, property, record } from 'fast-check';
import { expect, test } from 'vitest';
import { PRESENCES } from '@/types/registrations';
import { passingTogether } from '@/utils/gateModes';

const households = array(
  record({
    presence: constantFrom(...PRESENCES),
    isHeld: boolean(),
    didNotBoard: boolean(),
    organizerOnly: boolean(),
  }).map((member) => ({
    ...member,
    status: member.isHeld ? 'pending' : member.presence === 'expected' ? 'confirmed' : 'checkedIn',
  })),
  { maxLength: 12 },
);

test('one tap lets in those of a family who are expected or away, and never the held, the left behind or a club', () =>
  assert(
    property(households, (others) => {
      const awaited = others.filter(
        ({ presence, isHeld, didNotBoard }) =>
          ['expected', 'away'].includes(presence) && !isHeld && !didNotBoard,
      );
      expect(passingTogether('checkin', others)).toEqual(others.length + 1 > 8 ? [] : awaited);
    }),
  ));

test('one tap lets out nobody who is not on site, and no child whom only an organizer may release', () =>
  assert(
    property(households, (others) => {
      const free = others.filter(({ presence, organizerOnly }) => presence === 'onSite' && !organizerOnly);
      expect(passingTogether('checkout', others)).toEqual(others.length + 1 > 8 ? [] : free);
    }),
  ));
