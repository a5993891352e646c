import { expect, test } from 'vitest';
import { routes } from '@/backend/routes';
import { CALLERS, createRouteScene, pathIn, withEveryCaller } from '../support/routeScenes';
import { ANYONE, PASSES, RIGHTS } from '../support/routeTable';

test('the table holds every route and every caller', () => {
  expect(Object.keys(RIGHTS).sort()).toEqual(routes.map(({ method, path }) => `${method} ${path}`).sort());
  expect(Object.keys(CALLERS).sort()).toEqual(ANYONE.toSorted());
});

const guarded = Object.entries(RIGHTS).filter(([, [allowed]]) => allowed !== ANYONE);
const open = Object.keys(RIGHTS).filter((route) => RIGHTS[route][0] === ANYONE);
const methodOf = (route) => route.split(' ')[0];

function refusalsFor(name) {
  if (['nobody', 'revokedPass', 'expiredPass'].includes(name)) return [401];
  return PASSES.includes(name) ? [401, 403] : [403, 404];
}

withEveryCaller((server) => {
  // A refused call changes nothing, so all of them share one scene.
  let shared;
  async function sharedScene() {
    if (shared) return shared;
    shared = { ...(await createRouteScene(server)), callers: {} };
    for (const name of ANYONE) shared.callers[name] = await CALLERS[name](shared);
    return shared;
  }

  test.each(open)('%s asks for no right', async (route) => {
    const scene = await sharedScene();
    const path = await pathIn(scene, route);
    for (const [name, user] of Object.entries(scene.callers))
      expect([200, 400, 404], `as ${name}`).toContain((await user.call(methodOf(route), path)).status);
  });

  test.each(guarded)('%s refuses all others', async (route, [allowed, bodyFor]) => {
    const scene = await sharedScene();
    const path = await pathIn(scene, route);
    for (const name of ANYONE.filter((other) => !allowed.includes(other))) {
      const user = scene.callers[name];
      const { status } = await user.call(methodOf(route), path, await bodyFor?.(scene, user));
      expect(refusalsFor(name), `as ${name}`).toContain(status);
    }
  });

  test.each(guarded)('%s admits its own', async (route, [allowed, bodyFor]) => {
    const usesUpItsRecord = /^delete .*:id/.test(route);
    let scene;
    for (const name of allowed) {
      if (!scene || usesUpItsRecord) scene = await createRouteScene(server);
      const user = await CALLERS[name](scene);
      const { status, body } = await user.call(
        methodOf(route),
        await pathIn(scene, route),
        await bodyFor?.(scene, user),
      );
      // A 409 is a rule's answer, which only someone with the right gets to hear.
      expect([200, 409], `as ${name}: ${body.reason} ${body.field}`).toContain(status);
    }
  });
});
