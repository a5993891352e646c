import { expect } from 'vitest';
import { CAPACITY } from '../world';
import { onPerson } from './calls';
import { having, isLive } from './choices';

export const registrationSteps = {
  async register({ family, relatives, pick, people, path, second, isAlone }) {
    const isPlaced = ({ id }) =>
      people.some((row) => row.personId === id && (isLive(row) || row.mergedIntoId));
    const chosen = pick(
      [family, ...relatives.filter(having('ownerId', family.id))],
      (one) => !isPlaced(one),
      second,
    );
    const person =
      chosen === family ? { personType: 'self' } : { personType: 'family', familyMemberId: chosen.id };
    const answer = await family.call('post', `${path}/registrations`, {
      people: [{ ...person, notes: 'Asthma' }],
    });
    const isFull = people.filter(isLive).length === CAPACITY;
    if (isAlone && answer.body.reason !== 'camp_not_open')
      expect(answer.body.reason).toBe(
        isPlaced(chosen) ? 'already_registered' : isFull ? 'camp_full' : undefined,
      );
    return answer;
  },
  cancel({ pick, people, either, ownerOf, organizer }) {
    const person = pick(people, (row) => isLive(row) || row.mergedIntoId);
    return onPerson(either(ownerOf(person), organizer), person, 'cancel');
  },
  hold: ({ pick, people, organizer }) =>
    onPerson(organizer, pick(people, having('status', 'confirmed')), 'hold', { reason: 'Fee' }),
  release: ({ pick, people, organizer }) =>
    onPerson(organizer, pick(people, having('status', 'pending')), 'release'),
  reissue: ({ pick, people, ownerOf }) => onPerson(ownerOf(pick(people)), pick(people), 'reissue'),
  editCare({ pick, people, ownerOf, either, second }) {
    const person = pick(people, ({ birthDate }) => birthDate);
    const care = either({ notes: `EpiPen ${second}` }, { collectors: ['Tia Lu'] }, { organizerOnly: true });
    return ownerOf(person).call('patch', `/registrations/${person.id}`, care);
  },
  merge({ pick, people, organizer, second }) {
    const twinsOf = (one) => (other) => other !== one && other.nameKey === one.nameKey && isLive(other);
    const twin = pick(people, (row) => isLive(row) && people.some(twinsOf(row)));
    return onPerson(organizer, twin, 'merge', { intoId: pick(people, twinsOf(twin), second).id });
  },
  notDuplicate: ({ pick, people, organizer }) => onPerson(organizer, pick(people), 'not-duplicate'),
};
