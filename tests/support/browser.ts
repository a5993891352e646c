import { afterAll, afterEach, beforeAll, describe, expect } from 'vitest';
import { launchBrowser, openPage } from './pages';
import { chromiumPath } from './programs';
import { serverForTests } from './server';

/** Browser tests against a real server. Each fails on a page error or a request to an outside host. */
export function inBrowser(title, define, serverOverrides) {
  describe.skipIf(!chromiumPath)(title, () => {
    const server = serverForTests(serverOverrides);
    const pages = [];
    let shared;
    beforeAll(async () => void (shared = await launchBrowser()));
    afterAll(() => shared.close());
    afterEach(async () => {
      const faults = pages.flatMap((page) => page.faults);
      await Promise.allSettled(pages.splice(0).map((page) => page.context().close()));
      expect(faults).toEqual([]);
    });

    define(server, async ({ browser = shared, on = server, ...options } = {}) => {
      const page = await openPage(browser, on, options);
      pages.push(page);
      return page;
    });
  });
}
