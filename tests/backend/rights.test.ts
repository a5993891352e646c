import { expect, test } from 'vitest';
import { routes } from '@/backend/routes';
import { caller, signIn } from '../support/client';
import { CALLERS, RIGHTS, sceneForRoute } from '../support/routeTable';
import { coOrganizer, createCamp, createUser, registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

test('the table holds every route', () => {
  expect(Object.keys(RIGHTS).sort()).toEqual(routes.map(({ method, path }) => `${method} ${path}`).sort());
});

onBothDatabases((server) => {
  test.each(Object.entries(RIGHTS))('%s', async (route, [allowed, bodyFor]) => {
    const { method, path, scene } = await sceneForRoute(server, route);
    const users = {
      nobody: caller(server.url),
      stranger: await createUser(server, 'Stranger'),
      otherOrganizer: await coOrganizer(server, await createCamp(server)),
      member: await registeredFamily(server, scene.camp),
      organizer: await signIn(server, 'organizer'),
    };

    for (const name of CALLERS) {
      const { status } = await users[name].call(method, path, await bodyFor?.(scene, users[name]));
      // A 409 is a rule's answer, which only someone with the right gets to hear.
      const expected = allowed.includes(name) ? [200, 409] : name === 'nobody' ? [401] : [403, 404];
      expect(expected, `as ${name}`).toContain(status);
    }
  });
});
