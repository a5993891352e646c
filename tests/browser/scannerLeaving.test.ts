import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { OUT_OF_VIEW_MS } from '@/utils/sightings';
import { inBrowser } from '../support/browser';
import { control, holdUp, press, see, seeVerdict, type } from '../support/pages';
import { boardingTicket, childOf, createRide } from '../support/rides';
import { campUnderWay, chooseMode, enter, openGate } from '../support/scanning';
import { inDays, registeredFamily } from '../support/scenes';

inBrowser('leaving and coming back', (server, open) => {
  test('in French at 320 wide, a child arrives, leaves, returns, is counted and goes home with an aunt', async () => {
    const { page, camp, organizer, path, presence, show } = await openGate(server, open, {
      locale: 'fr-FR',
      viewport: { width: 320, height: 568 },
    });
    const family = await registeredFamily(server, camp, 'Hélène Roy', 'Zoé Roy');
    const [, child] = family.tickets;
    await family.patch(`/registrations/${child.id}`, { collectors: ['Hélène Roy', 'Tante Odile'] });
    async function scanUnder(mode) {
      await holdUp(page);
      await Promise.all([chooseMode(page, mode, 'fr'), pause(OUT_OF_VIEW_MS + 500)]);
      await show(child.code);
    }

    await show(child.code);
    await seeVerdict(page, 'green', 'Entrée validée');

    await scanUnder('Sortie');
    await seeVerdict(page, 'amber', 'Qui l’emmène');
    expect(await presence()).toMatchObject({ 'Zoé Roy': 'onSite' });
    await press(page, 'Hélène Roy');
    await seeVerdict(page, 'green', 'Sortie validée');
    expect(await presence()).toMatchObject({ 'Zoé Roy': 'away with Hélène Roy' });

    await scanUnder('Entrée');
    await seeVerdict(page, 'green', 'Bon retour');

    await organizer.post(`${path}/roll-calls`, { title: 'Coucher du samedi' });
    await scanUnder('Coucher du samedi');
    await seeVerdict(page, 'green', 'Présence notée');
    await see(page, '1 sur 1');

    await scanUnder('Sortie');
    await press(page, 'Tante Odile');
    await seeVerdict(page, 'green', 'avec Tante Odile');
    await press(page, 'Départ définitif', 'radio');
    await seeVerdict(page, 'green', 'Départ définitif');
    expect(await presence()).toMatchObject({ 'Zoé Roy': 'gone with Tante Odile' });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });

  test('a household leaves and returns with one scan each way, and the mode outlasts a reload', async () => {
    const { page, scan, ticketsOf, presence } = await openGate(server, open);
    const tickets = await ticketsOf('Ana Lima', 'Bia Lima', 'Caio Lima');
    for (const { code } of tickets) await scan(code);
    await chooseMode(page, 'Leaving');
    await page.reload();
    await see(page, '3 on site');
    await enter(page, tickets[0].code);
    await press(page, 'All 2 are leaving');
    await see(page, '0 on site');
    await press(page, 'Gone home', 'radio');
    await seeVerdict(page, 'green', 'Gone home');
    expect(await presence()).toEqual({
      'Ana Lima': 'gone',
      'Bia Lima': 'gone with Ana Lima',
      'Caio Lima': 'gone with Ana Lima',
    });
    await press(page, 'Coming back', 'radio');
    await seeVerdict(page, 'green', 'Checked out');

    await chooseMode(page, 'Arriving');
    await enter(page, tickets[0].code);
    await seeVerdict(page, 'green', 'Welcome back');
    await press(page, 'All 2 are here');
    await expect.poll(async () => Object.values(await presence())).toEqual(['onSite', 'onSite', 'onSite']);
  });

  test('an organizer releases a child to someone else with a name and a reason, and can undo it', async () => {
    const { page, organizer, path, ticketsOf, presence } = await openGate(server, open);
    const [, child] = await ticketsOf('Ana Lima', 'Bia Lima');
    await chooseMode(page, 'Leaving');
    await press(page, 'Gone home', 'radio');
    await enter(page, child.code);
    await press(page, 'Someone else');
    await type(page, 'The adult’s full name', 'Rita Alves');
    await press(page, 'Release the child');
    await see(page, 'This is required');
    await type(page, 'Reason', 'Her mother phoned');
    await press(page, 'Release the child');
    await seeVerdict(page, 'green', 'with Rita Alves · arrival was never scanned');
    expect((await organizer.items(`${path}/scans`))[0]).toMatchObject({
      comment: 'Her mother phoned',
      presence: 'gone',
    });
    await press(page, 'Undo for Bia Lima');
    await seeVerdict(page, 'none', 'Leaving undone');
    expect(await presence()).toMatchObject({ 'Bia Lima': 'expected' });
  });

  test('a child whom only an organizer may release stops a driver, and stops an organizer in a household', async () => {
    const scene = await campUnderWay(server);
    const { camp, organizer, scan, presence } = scene;
    const family = await registeredFamily(server, camp, 'Ana Lima', 'Bia Lima');
    const [parent, child] = family.tickets;
    for (const { code } of family.tickets) await scan(code);
    await family.patch(`/registrations/${child.id}`, {
      organizerOnly: true,
      notes: 'Father may not collect',
    });
    const { driver, ride, seatsPath } = await createRide(server, {
      scene,
      direction: 'fromCamp',
      departAt: `${inDays(14)}T17:00:00Z`,
    });
    await driver.post(`/seats/${(await family.post(seatsPath, childOf(family))).id}/accept`);
    const { code } = await boardingTicket(family);
    const atTheCar = `camps/${camp.id}/rides/${ride.id}/boarding`;

    const car = await open({ as: driver, at: atTheCar, camera: true });
    await enter(car, code);
    await seeVerdict(car, 'red', 'Only an organizer may release this child');
    await see(car, 'Keep the child with you');
    expect(await car.locator('body').textContent()).not.toMatch(/Father|Release/);

    const page = await open({ as: organizer, at: `camps/${camp.id}/scanner`, camera: true });
    await chooseMode(page, 'Leaving');
    await enter(page, parent.code);
    await press(page, 'Bia Lima, Leaves');
    await press(page, 'Bia Lima, Open');
    await control(page, 'Ana Lima').waitFor();
    expect(await presence()).toMatchObject({ 'Bia Lima': 'onSite' });

    await page.goto(atTheCar);
    await enter(page, code);
    await see(page, 'Father may not collect');
    await press(page, 'Release as an organizer');
    await type(page, 'Reason', 'Her mother asked for this ride');
    await press(page, 'Release the child');
    await seeVerdict(page, 'green', 'Boarded');
    expect(await presence()).toMatchObject({ 'Bia Lima': 'gone with Dora Driver' });
  });
});
