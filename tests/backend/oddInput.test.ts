import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { inParallel } from '../support/client';
import { CALLERS, createRouteScene, pathIn, withEveryCaller } from '../support/routeScenes';
import { RIGHTS } from '../support/routeTable';

const ODD_NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53, 1e308];
const ODD_TEXTS = ['', ' ', 'a\0b', '\ud800', '1e999', '9'.repeat(400), '0000-00-00', '9999-12-31T23:59:59Z'];
const ODD_VALUES = [...ODD_NUMBERS, ...ODD_TEXTS, null, true, [], [null], ['\0'], {}, { toString: 1 }];
const ODD_PARAMETERS = ['%00', '%ff', '1e999', 'x'.repeat(3000)];

const QUERY_FIELDS = 'q cursor status updatedSince language pass group only counts campId rideId'.split(' ');
const PERSON_FIELDS = 'familyMemberId notes name birthDate isChild group phone'.split(' ');
const CONTROLLER_WORDS = readdirSync('backend/controllers').flatMap(
  (file) => readFileSync(`backend/controllers/${file}`, 'utf8').match(/\w+(?=[:,]| })/g) ?? [],
);

/** A refusal names every field at fault, so a route itself tells which ones it reads. */
async function fieldsReadBy(call) {
  const { body } = await call(Object.fromEntries(CONTROLLER_WORDS.map((word) => [word, [[]]])));
  return new Set([body, ...(body.others ?? [])].flatMap(({ field }) => field?.split('.')[0] ?? []));
}

async function oddBodies(call, valid) {
  const changes = [...(await fieldsReadBy(call))].flatMap((field) =>
    ODD_VALUES.map((value) => ({ [field]: value })),
  );
  const nested = (valid.people ? PERSON_FIELDS : []).flatMap((field) =>
    ODD_VALUES.map((value) => ({ people: [{ ...valid.people[0], [field]: value }] })),
  );
  return [...changes, ...nested].map((change) => ({ ...valid, ...change }));
}

withEveryCaller((server) => {
  test.each(Object.entries(RIGHTS))(
    '%s never answers 500 to odd input',
    async (route, [allowed, bodyFor]) => {
      const [method, pattern] = route.split(' ');
      const scene = await createRouteScene(server);
      const user = await CALLERS[allowed.at(-1)](scene);
      const path = await pathIn(scene, route);
      const valid = method === 'get' ? undefined : { ...(await bodyFor?.(scene, user)) };

      const calls = ODD_PARAMETERS.map((id) => [pattern.replace(/:\w+/g, id), valid]);
      if (valid) {
        const bodies = await oddBodies((body) => user.call(method, path, body), valid);
        calls.push(...bodies.map((body) => [path, body]));
      } else {
        for (const field of QUERY_FIELDS) {
          const start = `${path.split('?')[0]}?${field === 'q' ? '' : 'q=owner&'}${field}=`;
          calls.push(...[...ODD_PARAMETERS, `a&${field}=b`].map((value) => [start + value]));
        }
      }
      const statuses = await inParallel(4, calls, async (call) => (await user.call(method, ...call)).status);
      expect(calls.filter((_, index) => statuses[index] >= 500)).toEqual([]);
    },
  );
});
