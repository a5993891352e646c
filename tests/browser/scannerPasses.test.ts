import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { times } from '../support/client';
import { control, holdUp, press, see, seeNo, seeVerdict, storedText, type } from '../support/pages';
import { readQrCodes } from '../support/qr';
import { createRide } from '../support/rides';
import { campUnderWay, chooseMode, enter, showTo } from '../support/scanning';
import { inDays, registeredFamily } from '../support/scenes';

inBrowser('gate passes', (server, open) => {
  async function pair(page) {
    await type(page, 'Your first name', 'Tiago');
    await press(page, 'Start scanning');
    await see(page, 'Ready. Hold a ticket');
    return page;
  }

  const holderAt = async ({ organizer, path }, group) =>
    pair(await open({ at: (await organizer.post(`${path}/gate-link`, { group })).url, camera: true }));

  test('from the organizer’s QR code to a green takes one tap, and revoking ends it at once', async () => {
    const { camp, organizer, ticketsOf } = await campUnderWay(server);
    const [, child] = await ticketsOf('Ana Lima', 'Bia Lima');
    await organizer.patch(`/registrations/${child.id}`, { notes: 'Carries an inhaler' });
    const desk = await open({ as: organizer, at: `camps/${camp.id}/console` });
    await press(desk, 'Gate passes');
    await press(desk, 'Show a pairing code');
    const qr = control(desk, 'QR code of the link', 'img');
    const [{ text: link }] = await readQrCodes(await qr.screenshot({ animations: 'disabled' }));

    const countTaps = (page) =>
      page.addInitScript(`window.taps = 0; addEventListener('pointerdown', () => taps++, true)`);
    const page = await pair(await open({ at: link, camera: true, before: countTaps }));
    await showTo(page, child.code);
    await seeVerdict(page, 'green', 'Bia Lima');
    expect(await page.evaluate(() => window.taps)).toBe(1);
    await see(page, 'Has a note for the organizers');
    expect(await page.locator('body').textContent()).not.toContain('inhaler');
    await see(desk, 'Joined:');
    await press(page, 'Ana Lima, Here');
    await see(page, '2 of 2 arrived');
    await press(page, 'Undo for Bia Lima');
    await seeVerdict(page, 'none', 'Check-in undone');

    await page.reload();
    await see(page, '1 of 2 arrived');
    expect(page.url()).toBe(`${server.url}/app/gate`);

    await press(desk, 'Close');
    await press(desk, /Tiago.*Last contact.*scans/);
    await press(desk, 'Revoke this pass');
    await see(desk, 'Tiago stops scanning at once');
    await press(desk, 'Revoke this pass');
    await see(page, 'This pass was revoked');
    await expect.poll(() => storedText(page)).not.toMatch(/gate-pass|Lakeside|Lima|Tiago/);

    await page.goto(link);
    await see(page, 'Give your first name');
    await type(page, 'Your first name', 'Tiago');
    await press(page, 'Start scanning');
    await see(page, 'This link no longer works');
  });

  test('a typed code pairs beside the volunteer’s own account, and neither wipes the other', async () => {
    const { camp, organizer, path } = await campUnderWay(server);
    const { shortCode } = await organizer.post(`${path}/gate-link`);
    const page = await open({
      as: await registeredFamily(server, camp, 'Tiago Reis'),
      at: 'settings',
      camera: true,
    });
    await press(page, 'Use a gate pass');
    await type(page, 'Pairing code', 'ZZZZ-ZZZZ');
    await type(page, 'Your first name', 'Tiago');
    await press(page, 'Start scanning');
    await see(page, 'This link or code is not known');
    await type(page, 'Pairing code', shortCode.toLowerCase());
    await pair(page);

    await page.goBack();
    await press(page, 'Tickets', 'tab');
    await control(page, 'QR code of Tiago Reis', 'img').waitFor();
    await press(page, 'Settings', 'tab');
    await press(page, 'Sign out');
    await control(page, 'No, go back').waitFor();
    await press(page, 'Sign out');
    await control(page, 'Sign in').waitFor();
    await press(page, 'Use a gate pass');
    await see(page, '0 of 1 arrived');
  });

  test('an expired pass says so, keeps nothing, and leaves the account signed in', async () => {
    const { camp, organizer, path } = await campUnderWay(server, { endDate: inDays(1) });
    const volunteer = await registeredFamily(server, camp, 'Tiago Reis');
    const { url } = await organizer.post(`${path}/gate-link`);
    const page = await pair(await open({ as: volunteer, at: url, camera: true }));
    server.setClock(`${inDays(4)}T12:00:00Z`);
    await page.reload();
    await see(page, 'This pass has expired');
    await expect.poll(() => storedText(page)).not.toContain('gate-pass');
    await press(page, 'Back to the app');
    await control(page, 'Tickets', 'tab').waitFor();
  });

  test('a pass finds ten people at a time by name, and checks one in', async () => {
    const scene = await campUnderWay(server);
    await scene.ticketsOf('Hélène Silva', ...times(11).map((index) => `Child ${index} Silva`));
    const [stranger] = await scene.ticketsOf('Paul Roy');
    const page = await holderAt(scene);
    await press(page, 'Find by name');
    await showTo(page, stranger.code);
    await type(page, 'Name or ticket number', 'silva');
    await see(page, 'There are more');
    await holdUp(page);
    await type(page, 'Name or ticket number', 'helene');
    await seeNo(page, 'There are more');
    await press(page, /^Hélène Silva/);
    await press(page, 'Check in Hélène Silva');
    await seeVerdict(page, 'green', 'Hélène Silva');
    expect(await scene.organizer.items(`${scene.path}/scans`)).toMatchObject([
      { personName: 'Hélène Silva', byName: 'Tiago' },
    ]);
  });

  test('a pass boards a car, and stays at that car after a reload', async () => {
    const scene = await campUnderWay(server);
    const { ticket } = await (await createRide(server, { scene })).passenger('Paul Roy');
    const page = await holderAt(scene);
    await chooseMode(page, 'Dora Driver');
    await page.reload();
    await see(page, '0 of 1 aboard');
    await enter(page, ticket.code);
    await seeVerdict(page, 'green', 'Boarded');
    await see(page, '1 of 1 aboard');
  });

  test('a group’s leader ticks their own names, while the organizer watches with whom to phone', async () => {
    const scene = await campUnderWay(server);
    const { camp, organizer, path } = scene;
    const people = [
      { name: 'Bia Lima', isChild: true, group: 'Eagles' },
      { name: 'Caio Lima', isChild: true, group: 'Eagles' },
      { name: 'Davi Lima', isChild: true, group: 'Lions' },
      { name: 'Ana Lima', isChild: false, group: 'Eagles' },
    ];
    await organizer.post(`${path}/households`, { people, phone: '5550-1234', checkIn: true });
    const leader = await holderAt(scene, 'Eagles');
    const desk = await open({ as: organizer, at: `camps/${camp.id}/console` });
    await press(desk, 'Roll calls');
    await press(desk, 'Start a roll call');
    await type(desk, 'Title', 'Lights out');
    await press(desk, 'Children only', 'radio');
    await press(desk, 'Start');
    await see(desk, '0 of 3 seen');

    await leader.getByTestId('mode-checkin').waitFor();
    await press(leader, /Lights out/);
    await press(leader, /Bia Lima/, 'checkbox');
    await press(leader, /Caio Lima/, 'checkbox');
    await see(leader, '2 of 2 seen');
    expect(await leader.locator('body').textContent()).not.toMatch(/Davi|5550/);
    await see(desk, 'Eagles · 2/2');
    await seeNo(desk, 'Caio Lima');

    await press(leader, /Caio Lima/, 'checkbox');
    await press(desk, 'Phone about Caio Lima');
    await control(desk, /Call Ana Lima.*5550-1234/).waitFor();
    await press(desk, 'Close');
    await press(leader, 'Scan tickets');
    await see(leader, '1 of 2 seen · Lights out');

    await press(desk, 'End or delete');
    await press(desk, 'End the roll call');
    await see(desk, '2 people are still unseen');
    await press(desk, 'End the roll call');
    await see(leader, 'Ended · Lights out');
  });
});
