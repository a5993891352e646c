import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { printedPage } from '../support/handouts';
import { control, goOffline, press, see, seeNo, storedText, type } from '../support/pages';
import { readQrCodes } from '../support/qr';
import { createCamp, createFamily, inDays, register, registeredFamily } from '../support/scenes';

const codeOnScreen = async (page, name) =>
  (await readQrCodes(await control(page, `QR code of ${name}`, 'img').screenshot()))[0]?.text;

// Chrome on Android returns from print() and fires both events before the system's dialog reads the page.
const ANDROID_PRINTING = `window.print = () => {
  for (const name of ['beforeprint', 'afterprint']) dispatchEvent(new Event(name));
  top.isPrintDialogOpen = true;
};`;

// WebKit grants a page's first wake lock only with a user's activation, and later ones freely.
const SAFARI_WAKE_LOCK = `window.locks = { refused: 0, held: 0 };
  let wasGranted = false;
  navigator.wakeLock.request = async () => {
    wasGranted ||= window.event?.type === 'click';
    if (!wasGranted) throw new DOMException('Permission was denied ' + ++locks.refused, 'NotAllowedError');
    locks.held++;
    return { release: async () => void locks.held-- };
  };`;

const UNTRUSTED_CERTIFICATE = `navigator.serviceWorker.register = () => Promise.reject(new DOMException('', 'SecurityError'));`;

inBrowser('tickets', (server, open) => {
  test('a ticket issued while another screen is open shows after a cold start with no network', async () => {
    const { camp } = await createCamp(server);
    const family = await createFamily(server, 'Ana Lima');
    const page = await open({ as: family, at: 'settings' });
    await see(page, 'Language');
    const [ticket] = await register(family, camp);
    await expect.poll(() => storedText(page)).toContain(ticket.code);

    await goOffline(page);
    await page.goto('tickets');
    await see(page, 'Offline');
    expect(await codeOnScreen(page, 'Ana Lima')).toBe(ticket.code);
    await page.context().setOffline(false);
    await seeNo(page, 'Offline');
  });

  test('a held or cancelled ticket says so, live, and shows no code', async () => {
    const { camp, organizer } = await createCamp(server);
    const family = await registeredFamily(server, camp, 'Ana Lima');
    const page = await open({ as: family, at: 'tickets' });
    await see(page, 'Confirmed');
    for (const [action, words] of [
      ['hold', 'On hold'],
      ['cancel', 'Cancelled'],
    ]) {
      await organizer.post(`/registrations/${family.tickets[0].id}/${action}`);
      await see(page, words);
      expect(await readQrCodes(await page.screenshot())).toEqual([]);
    }
  });

  test('the owner reissues a ticket, and the old code reads as replaced', async () => {
    const { camp, scan } = await createCamp(server);
    const family = await registeredFamily(server, camp, 'Ana Lima');
    const page = await open({ as: family, at: 'tickets' });
    await press(page, 'Ticket options');
    await press(page, 'Reissue ticket');
    await press(page, 'Reissue ticket');
    await see(page, 'The ticket has a new code');
    expect(await scan(family.tickets[0].code)).toMatchObject({ reason: 'replaced' });
    expect(await scan(await codeOnScreen(page, 'Ana Lima'))).toMatchObject({ result: 'ok' });
  });

  test('the printed page outlasts Android’s early afterprint; every QR on it decodes, and names stay text', async () => {
    const { camp } = await createCamp(server);
    const family = await registeredFamily(server, camp, 'Ana Lima', 'Léo <b>Lima</b>', 'Bia & Cia');
    const page = await open({
      as: family,
      at: 'tickets',
      before: (opening) => opening.addInitScript(ANDROID_PRINTING),
    });
    await press(page, 'Print or share tickets');
    await page.waitForFunction(() => window.isPrintDialogOpen);
    const paper = await printedPage(page);
    const codes = (await readQrCodes(await paper.screenshot({ fullPage: true }))).map(({ text }) => text);
    expect(codes.sort()).toEqual(family.tickets.map(({ code }) => code).sort());
    expect(await paper.locator('h1').allTextContents()).toEqual(['Ana Lima', 'Léo <b>Lima</b>', 'Bia & Cia']);
  });

  async function myTickets(script = '', ...children) {
    const scene = await createCamp(server, { startDate: inDays(-1) });
    const family = await registeredFamily(server, scene.camp, 'Ana Lima', ...children);
    const page = await open({
      as: family,
      at: 'tickets',
      before: (opening) => opening.addInitScript(script),
    });
    await see(page, 'Confirmed');
    return { ...scene, ...family, page };
  }

  test('with two camps and long names, in French on a small phone, the whole code shows, offline too', async () => {
    const family = await createFamily(server, 'Marie-Thérèse de La Rochefoucauld-Montmorency');
    const titled = async (region) =>
      (await createCamp(server, { title: `Grand rassemblement des familles de la Fédération ${region}` }))
        .camp;
    const tickets = [
      ...(await register(family, await titled('Nord'))),
      ...(await register(family, await titled('Sud'))),
    ];
    const page = await open({
      as: family,
      at: 'tickets',
      locale: 'fr-FR',
      viewport: { width: 360, height: 568 },
    });
    await see(page, 'Confirmé');
    await goOffline(page, 'Hors ligne');
    for (const [index, camp] of [/Nord$/, /Sud$/].entries()) {
      await press(page, camp, 'radio');
      await expect
        .poll(async () => (await readQrCodes(await page.screenshot()))[0]?.text)
        .toBe(tickets[index].code);
    }
  });

  test('where the page cannot open offline it says so, and a ticket is saved as a picture', async () => {
    const { page, tickets } = await myTickets(UNTRUSTED_CERTIFICATE);
    await see(page, 'This page will not open without a connection');
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Save as picture')]);
    expect(download.suggestedFilename()).toMatch(/^Ana Lima No\. \w{4}-\w{4}\.png$/);
    expect(await readQrCodes(readFileSync(await download.path()))).toMatchObject([{ text: tickets[0].code }]);
  });

  test('the app can be installed, and asks the browser to keep its tickets', async () => {
    const { page } = await myTickets('navigator.storage.persist = async () => (window.isKept = true)');
    await page.waitForFunction(() => window.isKept);
    const tools = await page.context().newCDPSession(page);
    const { errors, data, url } = await tools.send('Page.getAppManifest');
    const { display, icons } = JSON.parse(data);
    expect([errors, display]).toEqual([[], 'standalone']);
    for (const { src, sizes } of icons) {
      const { width, height } = await sharp(await (await fetch(new URL(src, url))).arrayBuffer()).metadata();
      expect(`${width}x${height}`).toBe(sizes);
    }
  });

  test('a wake lock that Safari refused is taken at the next tap, and given back on leaving', async () => {
    const { page } = await myTickets(SAFARI_WAKE_LOCK);
    const locks = () => expect.poll(() => page.evaluate('locks'));
    await locks().toEqual({ refused: 1, held: 0 });
    await page.getByText('Camp ticket').click();
    await locks().toEqual({ refused: 1, held: 1 });
    await page.getByText('Settings').click();
    await locks().toEqual({ refused: 1, held: 0 });
  });

  test('a hold shows its reason, and printing says whom it leaves out', async () => {
    const { page, organizer, tickets } = await myTickets('', 'Bia Lima');
    await organizer.post(`/registrations/${tickets[0].id}/hold`, { reason: 'Fee not paid' });
    await see(page, 'Reason: Fee not paid');
    await press(page, 'Print or share tickets');
    await see(page, 'so it is not printed: Ana Lima.');
    await press(page, 'Print the others');
    expect(await (await printedPage(page)).locator('h1').allTextContents()).toEqual(['Bia Lima']);
  });

  test('a child’s ticket shows the note that the family edits, and when the child left and with whom', async () => {
    const { page, organizer, scan, tickets } = await myTickets('', 'Bia Lima');
    await press(page, 'Next');
    await press(page, 'Ticket options');
    await press(page, /Note and pickup/);
    await see(page, 'Who may collect this child');
    await type(page, 'Note', 'Peanuts');
    await press(page, 'Save');
    await see(page, 'Note: Peanuts');
    await scan(tickets[1].code);
    await organizer.post('/checkout', { code: tickets[1].code, collectedBy: 'Ana Lima' });
    await see(page, /^Left .*\d\d:\d\d, with Ana Lima$/);
  });

  test('an ended session returns to Sign-in and keeps the cache, until someone else signs in', async () => {
    const family = await registeredFamily(server, (await createCamp(server)).camp, 'Ana Lima');
    const page = await open({ as: family, at: 'tickets' });
    await see(page, 'Confirmed');
    await family.delete('/auth/session');
    await type(page, 'Demo account', 'someone else');
    expect(await storedText(page)).toContain(family.tickets[0].code);
    await press(page, 'Sign in');
    await see(page, 'Your profile');
    expect(await storedText(page)).not.toContain('Ana Lima');
  });

  test('signing out ends the session and wipes the device', async () => {
    const family = await registeredFamily(server, (await createCamp(server)).camp, 'Ana Lima');
    const page = await open({ as: family, at: 'settings' });
    await expect.poll(() => storedText(page)).toContain(family.tickets[0].code);
    await press(page, 'Sign out');
    await press(page, 'Sign out');
    await see(page, 'Demo account');
    await expect.poll(() => storedText(page)).not.toMatch(/Ana Lima|session-token/);
    expect(await family.outcome('get', '/me')).toBe('401 no_session');
  });
});
