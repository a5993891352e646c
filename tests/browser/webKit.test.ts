import { Key } from 'selenium-webdriver';
import { describe, expect, test } from 'vitest';
import { formatTicketNumber } from '@/utils/ticketCode';
import { linkedHousehold } from '../support/handouts';
import { webKitDriverPath } from '../support/programs';
import { readQrCodes } from '../support/qr';
import { createCamp, createUser, inDays, register, registeredFamily } from '../support/scenes';
import { serverForTests, startTestServer } from '../support/server';
import { launchWebKit } from '../support/webKit';

const codesOnScreen = async (driver) =>
  (await readQrCodes(Buffer.from(await driver.takeScreenshot(), 'base64'))).map(({ text }) => text);

describe.skipIf(!webKitDriverPath)('in WebKit', () => {
  const server = serverForTests();

  test('My tickets and a ticket link show a code that reads, and again once the server is gone', async () => {
    const doomed = await startTestServer();
    const scene = await createCamp(doomed);
    const family = await createUser(doomed, 'Ana Lima', 'ana');
    const [[own], linked] = [
      await register(family, scene.camp, [{ personType: 'self' }]),
      await linkedHousehold(scene),
    ];
    const { driver, see, signIn } = await launchWebKit();
    await signIn(doomed, family);

    const pages = [
      { url: `${doomed.url}/app/tickets`, scope: '/app/', code: own.code },
      { url: linked.url, scope: '/app/t/', code: linked.tickets[0].code },
    ];
    for (const { url, scope, code } of pages) {
      await driver.get(url);
      await expect.poll(() => codesOnScreen(driver)).toEqual([code]);
      await expect
        .poll(() => driver.executeScript('return navigator.serviceWorker.controller?.scriptURL'))
        .toBe(`${doomed.url}${scope}sw.js`);
    }
    await doomed.close();
    for (const { url, code } of pages) {
      await driver.get(url);
      await see('Offline');
      await expect.poll(() => codesOnScreen(driver)).toEqual([code]);
    }
  });

  test('a typed code is green and then red, and a typed number finds its person', async () => {
    const { camp, organizer } = await createCamp(server, { startDate: inDays(-1) });
    const ticketOf = async (name) => (await registeredFamily(server, camp, name)).tickets[0];
    const [ana, paul] = [await ticketOf('Ana Lima'), await ticketOf('Paul Roy')];
    const { driver, labelled, see, signIn } = await launchWebKit();
    await signIn(server, organizer);
    await driver.get(`${server.url}/app/camps/${camp.id}/scanner`);
    await see('Type the ticket number');
    const enter = (words) => labelled('Code or ticket number').sendKeys(words, Key.ENTER);

    await enter(ana.code);
    await see('1 of 2 arrived');
    await enter(`No. ${formatTicketNumber(paul.id)}`);
    await labelled('Check in Paul Roy').sendKeys(Key.ENTER);
    await see('2 of 2 arrived');
    await enter(ana.code);
    await see('Already checked in');
  });
});
