import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { deskInBrowser, SEARCH } from '../support/desk';
import { control, goOffline, press, see, seeNo, text, type } from '../support/pages';
import { createRide } from '../support/rides';
import { coOrganizer, registeredFamily } from '../support/scenes';

const isPage = ({ pathname }) => /^\/camps\/\w+\/roster$/.test(pathname);
const printed = (page) => page.frameLocator('#print-frame');

/** Runs in the page. */
const keptRosters = () =>
  new Promise((resolve) => {
    indexedDB.open('rosters').onsuccess = ({ target: { result: database } }) => {
      const reading = database.transaction('items').objectStore('items').getAll();
      reading.onsuccess = () => resolve(reading.result.join());
    };
  });

inBrowser('the roster', (server, open) => {
  test('finds Hélène without accents, tells namesakes apart, and shows that a slow search is on its way', async () => {
    const desk = await deskInBrowser(server, open);
    await registeredFamily(server, desk.camp, 'Hélène Roy');
    await registeredFamily(server, desk.camp, 'Paul Roy', 'Hélène Roy');
    const page = await desk.open();
    await type(page, SEARCH, 'zzz');
    await see(page, 'Nobody matches');

    const held = [];
    await page.route(isPage, (route) => held.push(route));
    await type(page, SEARCH, 'roy helene');
    await page.getByLabel('Loading').waitFor();
    expect(await text(page, 'Nobody matches').count()).toBe(0);
    await page.route(isPage, (route) => route.continue());
    for (const route of held) await route.continue();

    await see(page, '9 years old · Household: Paul Roy');
    await see(page, 'Household: Hélène Roy');
    expect([await text(page, 'Possible duplicate').count(), await text(page, /^Paul Roy$/).count()]).toEqual([
      2, 0,
    ]);
  });

  test('scrolls to the end of 450 while replies are slow and people keep arriving', async () => {
    const desk = await deskInBrowser(server, open);
    const crowd = await desk.addCrowd(450);
    const page = await desk.open({
      viewport: { width: 1366, height: 768 },
      before: (opened) => opened.route(isPage, (route) => pause(600).then(() => route.continue())),
    });
    await see(page, 'Person 000');
    const arrivals = setInterval(() => desk.organizer.post(`/registrations/${crowd.pop().id}/checkin`), 1500);
    try {
      await page.mouse.move(600, 600);
      const scrollOn = () =>
        page.mouse.wheel(0, 2000).then(() => control(page, /^Person 449.*On site/).count());
      await expect.poll(scrollOn, { timeout: 90_000 }).toBe(1);
    } finally {
      clearInterval(arrivals);
    }
  });

  test('a double tap on a row only opens its sheet, which follows the person out of the filter', async () => {
    const desk = await deskInBrowser(server, open);
    const crowd = await desk.addCrowd(6);
    const page = await desk.open({ hasTouch: true });
    await press(page, 'Not yet arrived', 'radio');
    for (const { personName } of crowd) {
      const row = control(page, new RegExp(`^${personName}`));
      await row.tap({ trial: true });
      const { x, y, width, height } = await row.boundingBox();
      const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
      await Promise.all([tap(), pause(180).then(tap)]);
      await see(page, `Check in ${personName}`);
      await press(page, 'Close');
    }
    expect(await desk.names({ status: 'confirmed' })).toHaveLength(6);

    await press(page, /^Person 000/);
    await desk.organizer.post(`/registrations/${crowd[0].id}/checkin`);
    await see(page, 'Undo check-in');
    expect(await text(page, 'Check in Person 000').count()).toBe(0);
  });

  test('on a laptop it is a table with phones and notes, which filters, counts, exports and prints by group', async () => {
    const desk = await deskInBrowser(server, open);
    await desk.addCrowd(20);
    await desk.add(
      [
        { name: 'Ana <b>Lima', isChild: true, group: 'Águias', notes: 'Peanuts' },
        { name: 'Rui Lima', isChild: false, group: 'Águias' },
      ],
      { phone: '555 0101' },
    );
    const page = await desk.open({ locale: 'fr-FR', viewport: { width: 1366, height: 768 } });
    await control(page, /^Ana <b>Lima Enfant Águias Rui Lima 555 0101 Peanuts/).waitFor();
    expect((await control(page, /^Person 009/).boundingBox()).y).toBeLessThan(768 - 44);

    await press(page, 'Importer, exporter, imprimer');
    await press(page, 'Imprimer une liste par groupe');
    await expect
      .poll(() => printed(page).locator('h1').allTextContents())
      .toEqual(['Águias - Lakeside Camp', 'Sans groupe - Lakeside Camp']);
    expect(await printed(page).locator('tbody tr').first().textContent()).toMatch(
      /^Ana <b>Lima.*555 0101Peanuts/s,
    );
    await press(page, 'Fermer');

    await press(page, 'Groupes et filtres');
    await press(page, 'Enfants', 'checkbox');
    await press(page, /^Águias.*0.*2/, 'radio');
    await seeNo(page, 'Person 000');
    await press(page, 'Importer, exporter, imprimer');
    const download = async (label) =>
      (await Promise.all([page.waitForEvent('download'), press(page, label)]))[0];
    expect((await download('Exporter pour Excel')).suggestedFilename()).toBe(
      'Lakeside Camp - Liste des inscrits.xlsx',
    );
    expect(readFileSync(await (await download('Exporter en CSV')).path(), 'utf8')).toMatch(
      /^\uFEFFNom;Numéro de billet;.*\r\nAna <b>Lima;.*\r\n$/,
    );
  });

  test('follows a car as it departs: who is on the way, who did not board, and the driver to call', async () => {
    const desk = await deskInBrowser(server, open);
    const { driver, ride, passenger, board } = await createRide(server, { scene: desk });
    await board((await passenger('Abe Aboard')).ticket.code);
    await passenger('Lia Late');
    const page = await desk.open();
    await see(page, 'Expected 3 · On the way 1');
    await driver.post(`/rides/${ride.id}/depart`);
    await control(page, /^Lia Late.*Did not board/).waitFor();
    await control(page, /^Dora Driver.*Driving since.*On the way/).waitFor();
    await press(page, /^Abe Aboard/);
    expect(await control(page, /^Call Dora Driver/).textContent()).toContain('+55 19 5550 1234');
  });

  test('a refused export says why', async () => {
    const page = await (await deskInBrowser(server, open)).open();
    await page.route(/roster\.csv/, (route) =>
      route.fulfill({ status: 429, json: { reason: 'too_many_exports' } }),
    );
    await press(page, 'Import, export and print');
    await press(page, 'Export as CSV');
    expect(await page.getByRole('alert').textContent()).toContain('Other exports are under way');
  });

  test('the copy stands in for a server that fails, through a new search too, until it answers again', async () => {
    const desk = await deskInBrowser(server, open);
    await desk.add(['Ana Lima', 'Rui Costa'], { name: 'Visitors' });
    const page = await desk.open();
    await see(page, 'Rui Costa');
    await expect.poll(() => page.evaluate(keptRosters)).toContain('Rui Costa');

    const held = [];
    await page.route(isPage, (route) => held.push(route));
    await page.route(isPage, (route) => route.abort(), { times: 1 });
    await type(page, SEARCH, 'ana');
    await see(page, 'This device’s copy');
    await type(page, SEARCH, 'rui');
    await see(page, 'Rui Costa');

    await page.route(isPage, (route) => route.continue());
    for (const route of held) await route.continue();
    await seeNo(page, 'This device’s copy');
  });

  test('with no server the whole roster can be read, searched and printed, until its user stops organizing', async () => {
    const desk = await deskInBrowser(server, open);
    await desk.addCrowd(110);
    const [zoe] = await desk.add([{ name: 'Zoé Roy', isChild: true, notes: 'EpiPen' }], {
      name: 'Marta',
      phone: '555 0101',
    });
    await desk.organizer.post(`/registrations/${zoe.id}/checkin`);
    const helper = await coOrganizer(server, desk);
    let copied;
    const page = await desk.open({
      as: helper,
      at: '',
      before: (opened) => void (copied = opened.waitForResponse(/roster\.json/)),
    });
    await copied;
    await expect.poll(() => page.evaluate(keptRosters)).toContain('EpiPen');

    await goOffline(page);
    await page.goto(`camps/${desk.camp.id}/roster`);
    await see(page, /This device’s copy from .*\d\d:\d\d/);
    await see(page, '1 of 111 arrived');
    await type(page, SEARCH, '0101');
    await press(page, /^Zoé Roy.*EpiPen.*On site/);
    await control(page, 'Call Marta 555 0101').waitFor();
    expect(await text(page, 'Check out').count()).toBe(0);
    await press(page, 'Close');
    await press(page, 'Import, export and print');
    await press(page, 'Print a list by name');
    await expect.poll(() => printed(page).locator('td:first-child').allTextContents()).toEqual(['Zoé Roy']);

    await desk.organizer.delete(`${desk.path}/organizers/${helper.id}`);
    await page.context().setOffline(false);
    await expect.poll(() => page.evaluate(keptRosters), { timeout: 30_000 }).toBe('');
  });
});
