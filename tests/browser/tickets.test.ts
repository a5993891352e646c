import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { control, goOffline, press, see, seeNo, storedText, type } from '../support/pages';
import { readQrCodes } from '../support/qr';
import { createCamp, createFamily, register, registeredFamily } from '../support/scenes';

const codeOnScreen = async (page, name) =>
  (await readQrCodes(await control(page, `QR code of ${name}`, 'img').screenshot()))[0]?.text;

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

  test('every QR on the printed page decodes, and names stay text', async () => {
    const { camp } = await createCamp(server);
    const family = await registeredFamily(server, camp, 'Ana Lima', 'Léo <b>Lima</b>', 'Bia & Cia');
    // A headless browser ends printing at once, which removes the frame.
    const page = await open({
      as: family,
      at: 'tickets',
      before: (opening) => opening.addInitScript('window.print = () => {}'),
    });
    await press(page, 'Print or share tickets');
    const html = await page.locator('#print-frame').getAttribute('srcdoc');
    const paper = await page.context().newPage();
    await paper.emulateMedia({ media: 'print' });
    await paper.setContent(html);
    const codes = (await readQrCodes(await paper.screenshot({ fullPage: true }))).map(({ text }) => text);
    expect(codes.sort()).toEqual(family.tickets.map(({ code }) => code).sort());
    expect(await paper.locator('h1').allTextContents()).toEqual(['Ana Lima', 'Léo <b>Lima</b>', 'Bia & Cia']);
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
