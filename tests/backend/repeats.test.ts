import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { mediaFolder } from '@/backend/config/paths';
import { purgeAttempts } from '@/backend/services/shared/attempts';
import { times } from '../support/client';
import { add, formWith, PHOTO } from '../support/content';
import { CALLERS, createRouteScene, pathIn, withEveryCaller } from '../support/routeScenes';
import { RIGHTS } from '../support/routeTable';
import { createCamp, createUser, inDays } from '../support/scenes';

// These make no record, but a session or the token for one.
const SIGN_INS = /auth\/(session|local\/token|local\/reset|provider)/;
const posts = Object.entries(RIGHTS).filter(([route]) => route.startsWith('post') && !SIGN_INS.test(route));
const CHILD = { name: 'Zephyrine', birthDate: '2019-01-01', relation: 'child', attemptId: 'first' };

function withAttempt(body) {
  if (!(body instanceof FormData)) return { ...body, attemptId: 'first' };
  body.set('attemptId', 'first');
  return body;
}

async function countEverything({ db, settings }) {
  const counts = { files: readdirSync(mediaFolder(settings)).length };
  for (const { name } of await db.introspection.getTables())
    counts[name] = (await db.selectFrom(name).select(db.fn.countAll().as('rows')).executeTakeFirst()).rows;
  return counts;
}

withEveryCaller((server) => {
  test.each(posts)(
    '%s, repeated, answers the same and stores nothing more',
    async (route, [allowed, bodyFor]) => {
      const scene = await createRouteScene(server);
      const user = await CALLERS[allowed.at(-1)](scene);
      const request = [await pathIn(scene, route), withAttempt(await bodyFor?.(scene, user))];
      const { idToken, serverTime, syncedAt, ...record } = await user.post(...request);
      const stored = await countEverything(server.backend);
      expect(await user.post(...request)).toMatchObject(record);
      expect(await countEverything(server.backend)).toEqual(stored);
    },
  );

  test('repeats that race make one record, whatever the order of their fields', async () => {
    const parent = await createUser(server, 'Ana');
    const reversed = Object.fromEntries(Object.entries(CHILD).reverse());
    const answers = await Promise.all(
      times(12).map((index) => parent.post('/family', index % 2 ? CHILD : reversed)),
    );
    expect(answers).toEqual(Array(12).fill(answers[0]));
    expect(await parent.items('/family')).toEqual([answers[0]]);
  });

  test('an attempt is its caller’s alone, is not used up by a refusal, and stores no readable name', async () => {
    const [ana, rui] = [await createUser(server, 'Ana'), await createUser(server, 'Rui')];
    expect(await ana.outcome('post', '/family', { ...CHILD, birthDate: inDays(9) })).toBe(
      '400 birth_date_in_future',
    );
    expect([(await ana.post('/family', CHILD)).ownerId, (await rui.post('/family', CHILD)).ownerId]).toEqual([
      ana.id,
      rui.id,
    ]);
    const stored = () => server.backend.db.selectFrom('attempts').select('outcome').execute();
    expect((await stored()).map(({ outcome }) => outcome + atob(outcome)).join()).not.toContain(CHILD.name);
    server.setClock(inDays(32));
    await purgeAttempts(server.backend);
    expect(await stored()).toEqual([]);
  });

  test('another body or file under the same attempt is told what was saved', async () => {
    const scene = await createCamp(server);
    const { organizer, path } = scene;
    const points = `/teams/${(await add(scene, 'teams')).id}/points`;
    await organizer.post(points, withAttempt({ delta: '1.000' }));
    expect(await organizer.call('post', points, withAttempt({ delta: -10 }))).toMatchObject({
      status: 409,
      body: { reason: 'attempt_changed', saved: { delta: 1000 } },
    });
    expect(await organizer.items(`${path}/teams`)).toMatchObject([{ points: 1000 }]);

    const photos = `/albums/${(await add(scene, 'albums')).id}/photos`;
    await organizer.post(photos, withAttempt(formWith(PHOTO)));
    const other = withAttempt(formWith(Buffer.concat([PHOTO, Buffer.alloc(1)])));
    expect(await organizer.outcome('post', photos, other)).toBe('409 attempt_changed');
  });
});
