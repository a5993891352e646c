import { finishErasures } from '@/backend/services/registrations/erasure';
import { createFamily, inDays } from '../../scenes';
import { FAMILIES } from '../world';
import { isLive } from './choices';

export const accountSteps = {
  addRelative: ({ family, either }) =>
    family.call('post', '/family', {
      name: either('Bia Lima', 'Eva Nova'),
      birthDate: inDays(-9 * 366),
      relation: 'child',
    }),
  renameRelative({ pick, relatives, ownerOf, second }) {
    const relative = pick(relatives);
    return ownerOf(relative).call('patch', `/family/${relative.id}`, { name: `Renamed ${second}` });
  },
  deleteRelative({ pick, relatives, people, ownerOf }) {
    const relative = pick(relatives, ({ id }) => people.some((row) => row.personId === id && isLive(row)));
    return ownerOf(relative).call('delete', `/family/${relative.id}`);
  },
  changeProfile: ({ family, second }) => family.call('patch', '/me', { phone: `555 01${second}` }),
  async deleteAccount({ family, families, server }) {
    const place = families.indexOf(family);
    const answer = await family.call('delete', '/me');
    if (answer.status === 200) families[place] = await createFamily(server, ...FAMILIES[place]);
    return answer;
  },
  async letTimePass({ server, later, either }) {
    server.setClock(later(either(0.2, 0.2, 0.2, 3, 25, 25, 100)));
    await finishErasures(server.backend);
    return { status: 200 };
  },
};
