import { source as axeSource } from 'axe-core';
import { expect, test } from 'vitest';
import { i18n } from '@/locales';
import { inBrowser } from '../support/browser';
import { tourOfDemo, walk } from '../support/tour';

/** Runs in the page. */
async function findFaults() {
  const inFront = document.querySelector('[aria-modal]') ?? document;
  const { violations } = await window.axe.run(inFront, { resultTypes: ['violations'] });
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  const shown = (selector) =>
    [...inFront.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const small = shown(
    'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]',
  ).filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44);
  const clipped = shown('div[dir=auto]').filter(
    (text) => text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight * 1.25,
  );
  return [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...small.map((element) => `too small: ${element.ariaLabel ?? element.textContent}`),
    ...clipped.map((element) => `clipped: ${element.textContent}`),
  ];
}

inBrowser(
  'every screen of the demo',
  (server, open) => {
    test.each([
      ['en', 390, 844],
      ['pt', 320, 568],
      ['fr', 320, 568],
    ])(
      'in %s at %i wide has nothing serious for axe, no small target and no clipped text',
      async (locale, width, height) => {
        const tour = await tourOfDemo(server, i18n.getResourceBundle(locale, 'translation'));
        const faults = [];
        await walk(server, open, tour, { locale, viewport: { width, height } }, async (page, stop) => {
          await page.evaluate(axeSource);
          faults.push(...(await page.evaluate(findFaults)).map((fault) => `${stop}: ${fault}`));
        });
        expect(faults).toEqual([]);
      },
      600_000,
    );
  },
  { sampleData: true },
);
