import { constantFrom, sample, tuple } from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LIMITS } from '@/utils/limits';
import { caller, inParallel, signIn, tally, times } from '../support/client';
import { startProcess } from '../support/process';
import { RIGHTS, sceneForRoute } from '../support/routeTable';
import { createCamp, registeredFamily } from '../support/scenes';
import { onBothDatabases, tempFolder } from '../support/server';

describe('on a server with 128 MB of heap', () => {
  let server;
  beforeAll(
    async () =>
      void (server = await startProcess({
        DATA_DIR: tempFolder(),
        NODE_OPTIONS: '--max-old-space-size=128',
      })),
  );
  afterAll(() => server.stop());

  test('bodies past the limits of size, length and nesting are refused, 16 at a time', async () => {
    const { organizer, path } = await createCamp(server);
    const bodies = [
      [`{"people":"${'a'.repeat(300_000)}"}`, 413],
      [`{"people":[${'{},'.repeat(80_000)}{}]}`, 400],
      [`{"people":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 400],
      [`{"people":[${'{"notes":'.repeat(20_000)}1${'}'.repeat(20_000)}]}`, 400],
      ['{"people":', 400],
    ];
    const headers = { ...organizer.headers, 'content-type': 'application/json' };
    for (const [body, status] of bodies) {
      const send = async () =>
        (
          await fetch(`${server.url}${path}/registrations`, {
            method: 'POST',
            headers,
            body,
            signal: AbortSignal.timeout(15_000),
          })
        ).status;
      expect(tally(await Promise.all(times(16).map(send)))).toEqual({ [status]: 16 });
    }
  });

  test('600 people behind one address, and one busy scanner, meet no rate limit', async () => {
    const { camp, path, scan } = await createCamp(server);
    const verdicts = await inParallel(32, times(600), async () => {
      const member = await registeredFamily(server, camp);
      await member.post(`${path}/messages`, { text: 'Here!' });
      return (await scan(member.tickets[0].code)).result;
    });
    expect(tally(verdicts)).toEqual({ ok: 600 });
  });

  test('error reports are capped in size and rate, and logged with nothing about their sender', async () => {
    const user = await signIn(server);
    expect(await caller(server.url).outcome('post', '/diagnostics', { message: 'a'.repeat(501) })).toBe(
      '400 too_long',
    );
    const outcomes = await inParallel(1, times(LIMITS.errorReportsPerMinute), () =>
      user.outcome('post', '/diagnostics', { message: 'Kaboom', userId: user.id }),
    );
    expect(outcomes.slice(-2)).toEqual(['200', '429 rate_limited']);
    const reports = (await server.stop()).output.split('\n').filter((line) => line.includes('Kaboom'));
    expect(reports).toHaveLength(LIMITS.errorReportsPerMinute - 1);
    expect(JSON.parse(reports[0])).toEqual({
      level: 40,
      time: expect.any(Number),
      msg: expect.any(String),
      report: { message: 'Kaboom' },
    });
  });
});

const ODD_VALUES = [
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  '',
  ' ',
  'a\0b',
  '\ud800',
  '1e999',
  '9'.repeat(400),
  '0000-00-00',
  '9999-12-31T23:59:59Z',
  [],
  [null],
  ['\0'],
  {},
  { toString: 1 },
];
const OPTIONAL_FIELDS =
  'attemptId campId rideId name phone church language lat priceNote closesAt state userId familyMemberId winnerTeamId method'.split(
    ' ',
  );
const QUERY_FIELDS = ['q', 'cursor', 'status', 'updatedSince', 'language', 'pass'];

onBothDatabases((server) => {
  test.each(Object.keys(RIGHTS))('%s never answers 500 to odd input', async (route) => {
    const { method, path, scene } = await sceneForRoute(server, route);
    const createRoute = `post /camps/:id/${route.split('/')[1]}`;
    const bodyFor =
      RIGHTS[route][1] ??
      (method === 'patch' ? (RIGHTS[createRoute] ?? RIGHTS[`post /${route.split('/')[1]}`])?.[1] : undefined);

    for (const user of [scene.organizer, scene.driver, scene.owner]) {
      const valid = { ...(await bodyFor?.(scene, user)) };
      const changes = [
        ...Object.keys(valid).flatMap((field) => ODD_VALUES.map((value) => [field, value])),
        ...sample(tuple(constantFrom(...OPTIONAL_FIELDS), constantFrom(...ODD_VALUES)), 25),
      ];
      const nested = ODD_VALUES.map((value) => [
        'people',
        [{ personType: 'family', familyMemberId: value, notes: value }],
      ]);
      const calls = [
        ...['%00', '%ff', 'x'.repeat(3000)].map((id) => [
          route.split(' ')[1].replace(/:\w+/g, id),
          method === 'get' ? undefined : valid,
        ]),
        ...(method === 'get'
          ? QUERY_FIELDS.flatMap((field) =>
              ['%00', '%ff', '1e999', `a&${field}=b`].map((value) => [`${path}?${field}=${value}`]),
            )
          : [
              ...changes,
              ...OPTIONAL_FIELDS.map((field) => [field, '\0']),
              ...(valid.people ? nested : []),
            ].map(([field, value]) => [path, { ...valid, [field]: value }])),
      ];
      const statuses = await inParallel(4, calls, async (call) => (await user.call(method, ...call)).status);
      expect(calls.filter((_, index) => statuses[index] >= 500)).toEqual([]);
      // One caller who gets past the guard is enough.
      if (statuses.slice(3).some((status) => status === 200 || status === 409)) break;
    }
  });
});
