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
  const linesOf = (node, { index, 0: word }) => {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return new Set([...range.getClientRects()].map(({ top }) => top)).size;
  };
  // Addresses and links have no spaces, and may break anywhere.
  const broken = shown('[dir=auto]')
    .flatMap((text) => [...text.childNodes].filter(({ data }) => data && !/@|:\/\//.test(data)))
    .flatMap((node) => [...node.data.matchAll(/\p{L}+/gu)].filter((word) => linesOf(node, word) > 1));
  return [
    ...broken.map((word) => `broken: ${word}`),
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...small.map((element) => `too small: ${element.ariaLabel ?? element.textContent}`),
    ...clipped.map((element) => `clipped: ${element.textContent}`),
  ];
}

inBrowser(
  'every screen of the demo',
  (server, open) => {
    test.each([
      ['en', 390, 844, '100%'],
      ['pt', 320, 568, '150%'],
      ['fr', 320, 568, '100%'],
      ['fr', 320, 568, '150%'],
    ])(
      'in %s at %i by %i with text at %s has nothing serious for axe, no small target and no clipped or broken word',
      async (locale, width, height, textSize) => {
        const tour = await tourOfDemo(server, i18n.getResourceBundle(locale, 'translation'));
        const faults = [];
        const before = (page) =>
          page.addInitScript(`onload = () => (document.documentElement.style.fontSize = '${textSize}')`);
        await walk(
          server,
          open,
          tour,
          { locale, viewport: { width, height }, before },
          async (page, stop) => {
            await page.evaluate(axeSource);
            faults.push(...(await page.evaluate(findFaults)).map((fault) => `${stop}: ${fault}`));
          },
        );
        expect(faults).toEqual([]);
      },
      600_000,
    );
  },
  { sampleData: true },
);
