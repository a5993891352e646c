import { array, double, noBias, sample, shuffledSubarray, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { en } from '@/locales/en';
import { inBrowser } from '../support/browser';
import { signIn } from '../support/client';
import { control, see } from '../support/pages';
import { createUser } from '../support/scenes';
import { tourOfDemo, untilAtRest } from '../support/tour';

const HEIGHTS = [
  [320, 568],
  [390, 844],
  [412, 915],
];
const QUIET_MS = 500;
const STEPPERS = [en.songs.raise, en.songs.lower, en.common.next, en.common.previous];

/** Runs in the page, so that a busy machine cannot stretch the gap between two taps. */
async function tapAt({ x, y, count }) {
  for (let tap = 0; tap < count; tap++) {
    document
      .elementFromPoint(x, y)
      .dispatchEvent(new MouseEvent('click', { bubbles: true, cancelable: true, clientX: x, clientY: y }));
    await new Promise((resolve) => setTimeout(resolve, 180));
  }
  await new Promise((resolve) => setTimeout(resolve, 350));
}

/** Runs in the page: a point on each control that a finger can reach. */
function reachableControls(across) {
  return [
    ...document.querySelectorAll('button, [role=button], [role=radio], [role=checkbox], [role=switch]'),
  ].flatMap((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [left + 8 + across * (width - 16), top + height / 2];
    return element.contains(document.elementFromPoint(x, y))
      ? { name: element.ariaLabel ?? element.textContent, x, y }
      : [];
  });
}

/** Gives a wait for every call's answer. A page's own `networkidle` comes once, on a busy machine before its first call. */
function watchCalls(page) {
  const underWay = new Set();
  let lastAt = Date.now();
  page.on('request', (request) => request.resourceType() === 'xhr' && underWay.add(request));
  for (const ending of ['requestfinished', 'requestfailed'])
    page.on(ending, (request) => underWay.delete(request) && (lastAt = Date.now()));
  return () => expect.poll(() => underWay.size === 0 && Date.now() - lastAt > QUIET_MS).toBe(true);
}

inBrowser(
  'a double tap',
  (server, open) => {
    /** What a row of taps asks the server to change, and where it leads. The changes are refused, so that it can be replayed. */
    async function outcomeOf({ as, at, viewport }, choices, count) {
      let untilAnswered;
      const before = (opening) => (untilAnswered = watchCalls(opening));
      const page = await open({ as, at, viewport, camera: true, before });
      async function untilLoaded() {
        await untilAtRest(page);
        await untilAnswered();
        await untilAtRest(page);
      }
      const trail = [];
      await page.route('**', (route) => {
        const [method, { pathname }] = [route.request().method(), new URL(route.request().url())];
        if (method === 'GET' || /preview$|socket.io/.test(pathname)) return route.fallback();
        trail.push(`${method} ${pathname}`);
        return route.fulfill({ status: 409, json: { reason: 'bad_request' } });
      });
      await untilLoaded();
      trail.length = 0;
      for (const [which, across] of choices) {
        const controls = (await page.evaluate(reachableControls, across)).filter(
          ({ name }) => !STEPPERS.includes(name),
        );
        const { name, ...point } = controls[Math.floor(which * controls.length)] ?? {};
        if (name === undefined) break;
        await page.evaluate(tapAt, { ...point, count });
        await untilLoaded();
        trail.push(
          name.replace(/\d/g, ''),
          page.url(),
          await page.locator('[aria-modal], [aria-checked=true]').count(),
        );
      }
      await page.context().close();
      return trail;
    }

    test.each(HEIGHTS)(
      'changes nothing that one tap would not, at %i by %i',
      async (width, height) => {
        const stops = [];
        for (const account of ['parent', 'driver', 'organizer']) {
          const as = await signIn(server, account);
          stops.push(
            ...(await tourOfDemo(server, en))[account].map(([at]) => ({
              as,
              at,
              viewport: { width, height },
            })),
          );
        }
        // Each height takes a third of the screens.
        const [shuffled] = sample(shuffledSubarray(stops, { minLength: stops.length }), 1);
        const share = shuffled.filter((_stop, index) => HEIGHTS[index % 3][1] === height);
        const fraction = noBias(double({ min: 1, max: 2, maxExcluded: true, noNaN: true })).map(
          (value) => value - 1,
        );
        const walks = sample(array(tuple(fraction, fraction), { minLength: 3, maxLength: 3 }), share.length);
        for (const [index, stop] of share.entries()) {
          const [single, doubled] = await Promise.all(
            [1, 2].map((count) => outcomeOf(stop, walks[index], count)),
          );
          expect(doubled, stop.at).toEqual(single);
        }
      },
      600_000,
    );

    test.each(HEIGHTS)('on Delete account only asks, at %i by %i', async (width, height) => {
      const user = await createUser(server, 'Ana Lima');
      const page = await open({ as: user, at: 'settings', viewport: { width, height } });
      await control(page, 'Delete account').scrollIntoViewIfNeeded();
      const { x, y } = await control(page, 'Delete account').boundingBox();
      await page.evaluate(tapAt, { x: x + 150, y: y + 30, count: 2 });
      await see(page, en.settings.deleteQuestion);
      expect(await user.outcome('get', '/me')).toBe('200');
    });
  },
  { sampleData: true },
);
