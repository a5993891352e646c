import { readFileSync } from 'node:fs';
import axe from 'axe-core';
import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { linkedHousehold, printedPage } from '../support/handouts';
import { goOffline, press, see, seeNo, storedText, type } from '../support/pages';
import { readQrCodes } from '../support/qr';
import { createCamp, createUser, inDays } from '../support/scenes';

const codesIn = async (png) => (await readQrCodes(png)).map(({ text }) => text);

inBrowser('a ticket link', (server, open) => {
  async function opened(options) {
    const scene = await createCamp(server);
    const household = await linkedHousehold(scene);
    const page = await open({ at: household.url, ...options });
    await see(page, 'Rosa Melo');
    return { ...scene, ...household, page };
  }

  test('shows one code at a time, follows a check-in, and opens again with no network', async () => {
    const { page, tickets, scan } = await opened({ viewport: { width: 320, height: 568 } });
    const bytes = await page.evaluate(() =>
      performance.getEntries().reduce((sum, entry) => sum + (entry.transferSize ?? 0), 0),
    );
    expect(bytes).toBeLessThan(100_000);
    expect(await codesIn(await page.screenshot())).toEqual([tickets[0].code]);
    expect(
      await page.evaluate(
        `${axe.source}; axe.run().then(({ violations }) => violations.map(({ id }) => id))`,
      ),
    ).toEqual([]);

    await press(page, 'Next');
    await see(page, 'Note: No <b>nuts</b>');
    await scan(tickets[1].code);
    await see(page, 'Checked in at');
    expect(await codesIn(await page.screenshot())).toEqual([tickets[1].code]);

    await goOffline(page);
    await page.reload();
    await see(page, 'Offline: showing the saved tickets');
    expect(await codesIn(await page.screenshot())).toEqual([tickets[0].code]);
  });

  test('speaks the phone’s language or a chosen one, and gives pictures and paper', async () => {
    const { page, tickets } = await opened({ locale: 'pt-BR' });
    await page.getByLabel('Idioma').selectOption('fr');
    const saving = page.waitForEvent('download');
    await page.getByText('Enregistrer l’image').first().click();
    expect(await codesIn(readFileSync(await (await saving).path()))).toEqual([tickets[0].code]);
    await page.getByText('Imprimer ou partager').first().click();
    expect(await (await printedPage(page)).locator('h1').allTextContents()).toEqual([
      'Rosa Melo',
      'Ivo Melo',
      'Lia Melo',
    ]);
  });

  test('once replaced it says so and keeps nothing, and the new one opens in the same tab', async () => {
    const { page, id, organizer } = await opened();
    const { url } = await organizer.post(`/households/${id}/link`);
    await see(page, 'This link was replaced');
    expect(await storedText(page)).not.toContain('Melo');
    await page.goto(url);
    await see(page, 'Rosa Melo');
    await page.goto(url.slice(0, -3));
    await see(page, 'This link is incomplete');
  });

  test('leads through sign-in into the account, while a relative’s phone keeps its codes', async () => {
    const { page, url, tickets } = await opened();
    const relative = await open({ at: url });
    await createUser(server, 'Rosa Melo', 'rosa');
    await page.getByText('Add to my account').first().click();
    await type(page, 'Demo account', 'rosa');
    await press(page, 'Sign in');
    await see(page, 'Which one is you?');
    await press(page, 'Add to my account');
    await see(page, 'Enter a birth date for Lia Melo.');
    await type(page, 'Birth date of Lia Melo', inDays(-2000));
    await press(page, 'Add to my account');
    await see(page, 'The tickets are in your account.');
    await seeNo(page, 'Which one is you?');
    await see(relative, 'These tickets were added to an account');
    for (const phone of [page, relative])
      expect(await codesIn(await phone.screenshot())).toEqual([tickets[0].code]);
  });

  test('the desk makes one from the roster, and is warned before replacing it', async () => {
    const { organizer, camp, path } = await createCamp(server);
    await organizer.post(`${path}/households`, { people: [{ name: 'Rosa Melo', isChild: false }] });
    const page = await open({
      as: organizer,
      at: `camps/${camp.id}/roster`,
      before: (opening) =>
        opening.addInitScript('navigator.share = async ({ url }) => void (window.shared = url)'),
    });
    await press(page, /Rosa Melo/);
    await press(page, /Ticket link/);
    await press(page, 'Make the link');
    await press(page, /^Share/);
    await see(
      await open({ at: await (await page.waitForFunction(() => window.shared)).jsonValue() }),
      'Rosa Melo',
    );

    await press(page, 'Close');
    await press(page, /Ticket link/);
    await see(page, 'The earlier link will stop working');
  });
});
