import { beforeAll, beforeEach } from 'vitest';
import { demoIdentity } from '@/backend/services/accounts/identity';
import { getJoinLink } from '@/backend/services/links/accountLinks';
import { codeOf, inRealCamps, signUpMember } from './church';
import { caller, signIn } from './client';
import { add, formWith, INPUTS, PHOTO, TUNE } from './content';
import { gatePass } from './passes';
import { createRide } from './rides';
import { coOrganizer, createCamp, createUser, inDays, register, registeredFamily } from './scenes';

/** A real installation on both databases, where any word signs in too, as in the demo. */
export function withEveryCaller(define) {
  inRealCamps((server) => {
    beforeAll(() => {
      const { backend } = server;
      const { verify } = backend.identity;
      backend.identity.verify = async (reader, token) =>
        token.includes('.') ? verify(reader, token) : demoIdentity(token);
      backend.settings.signIn = { ...backend.settings.signIn, organizerEmails: ['organizer@example.org'] };
    });
    beforeEach(async () => void (server.joinCode = codeOf(await getJoinLink(server.backend))));
    define(server);
  });
}

/** A camp with a ride, a family that has a seat on it, and a household with no account. */
export async function createRouteScene(server) {
  const scene = await createRide(server);
  const owner = await scene.passenger('Owner', 'Child');
  const household = await scene.organizer.post(`${scene.path}/households`, {
    people: [{ name: 'Hugo', birthDate: '1950-01-01' }],
  });
  return { ...scene, server, owner, household };
}

const familyAfter =
  (action) =>
  async ({ server, camp, organizer }) => {
    const family = await registeredFamily(server, camp);
    await organizer.post(`/registrations/${family.tickets[0].id}/${action}`);
    return family;
  };

export const CALLERS = {
  nobody: ({ server }) => caller(server.url),
  unjoined: ({ server }) => signIn(server),
  stranger: ({ server }) => createUser(server, 'Stranger'),
  held: familyAfter('hold'),
  cancelled: familyAfter('cancel'),
  member: ({ server, camp }) => registeredFamily(server, camp),
  owner: ({ owner }) => owner,
  driver: ({ driver }) => driver,
  otherOrganizer: async ({ server }) => coOrganizer(server, await createCamp(server)),
  coOrganizer: (scene) => coOrganizer(scene.server, scene),
  creator: ({ server }) => signIn(server, 'organizer'),
  pass: (scene) => gatePass(scene.server, scene),
  otherPass: async ({ server }) => gatePass(server, await createCamp(server)),
  async revokedPass(scene) {
    const pass = await gatePass(scene.server, scene);
    await scene.organizer.delete(`/gate-passes/${pass.id}`);
    return pass;
  },
  async expiredPass(scene) {
    const pass = await gatePass(scene.server, scene);
    return {
      call(...request) {
        scene.server.setClock(inDays(17));
        return pass.call(...request).finally(() => scene.server.setClock());
      },
    };
  },
};

/** The record that a route's `:id` names, by the first part of its path. */
const RECORDS = {
  auth: ({ owner }) => owner,
  camps: ({ camp }) => camp,
  family: ({ owner }) => owner.children[0],
  registrations: ({ owner }) => owner.tickets[0],
  households: ({ household }) => household,
  vehicles: ({ vehicle }) => vehicle,
  rides: ({ ride }) => ride,
  seats: ({ owner }) => owner.seat,
  messages: ({ owner, path }) => owner.post(`${path}/messages`, INPUTS.messages),
  imports: ({ organizer, path }) => organizer.post(`${path}/roster/import`, formWith('Name\nIrma')),
  'gate-passes': CALLERS.pass,
  'roll-calls': ({ organizer, path }) => organizer.post(`${path}/roll-calls`, { title: 'Lights out' }),
  songs: async (scene) =>
    scene.organizer.post(`/songs/${(await add(scene, 'songs')).id}/audio`, formWith(TUNE)),
  photos: async (scene) =>
    scene.organizer.post(`/albums/${(await add(scene, 'albums')).id}/photos`, formWith(PHOTO)),
  async users({ server, camp }) {
    const withPassword = await signUpMember(server);
    await register(withPassword, camp, [{ personType: 'self' }]);
    return withPassword;
  },
};

/** The route's path for a real record of the scene. */
export async function pathIn(scene, route) {
  const [, pattern] = route.split(' ');
  const kind = pattern.split('/')[1];
  if (!pattern.includes(':id')) return pattern;
  const record = await (RECORDS[kind]?.(scene) ?? add(scene, kind));
  if (pattern.endsWith(':file')) return record.audioUrl;
  const second = pattern.endsWith(':idOrEmail') ? await CALLERS.coOrganizer(scene) : scene.owner.tickets[0];
  return `${pattern.replace(':id', record.id).replace(/:\w+$/, second.id)}?q=owner`;
}
