import { formWith } from '../../content';
import { inDays } from '../../scenes';
import { having, isLive, twoPeople } from './choices';

export const deskSteps = {
  addHousehold: ({ organizer, path, either }) =>
    organizer.call('post', `${path}/households`, {
      people: [{ name: 'Dino Melo', birthDate: inDays(-9 * 366), notes: 'Peanuts' }],
      checkIn: either(true, false, false),
    }),
  addToHousehold: ({ organizer, pick, people }) =>
    organizer.call('post', `/households/${pick(people).householdId}/people`, {
      people: [{ name: 'Tia Lu', birthDate: '1980-01-02' }],
    }),
  correctHousehold: ({ organizer, pick, people }) =>
    organizer.call('patch', `/households/${pick(people, having('userId', null)).householdId}`, {
      phone: '555 0199',
    }),
  changeSeveral: (step) =>
    step.organizer.call(
      'post',
      `${step.path}/registrations/${step.either('hold', 'release', 'release', 'group')}`,
      {
        ids: twoPeople(step),
        wholeHouseholds: step.among([true, false, false]),
        group: 'Eagles',
      },
    ),
  async importList({ organizer, path, either, world }) {
    const list = `Name,Birth date,Phone\n${either('Caio Lima', 'Ivo Prado')},${inDays(-8 * 366)},555 0177\n`;
    const answer = await organizer.call('post', `${path}/roster/import`, formWith(list, 'list.csv'));
    world.importId = answer.body.id ?? world.importId;
    return answer;
  },
  takeImportBack: ({ organizer, importId }) => organizer.call('delete', `/imports/${importId}`),
  async adopt({ organizer, pick, people, family }) {
    const { householdId } = pick(people, (row) => !row.userId && isLive(row));
    const link = await organizer.call('post', `/households/${householdId}/link`);
    return link.body.url
      ? family.call('post', '/ticket-links/add', { code: link.body.url.split('#')[1] })
      : link;
  },
};
