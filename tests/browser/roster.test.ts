import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { times } from '../support/client';
import { control, press, see, seeNo, seeVerdict, type } from '../support/pages';
import { createCamp, registeredFamily } from '../support/scenes';

inBrowser('the roster', (server, open) => {
  async function atTheDesk(families, options) {
    const scene = await createCamp(server);
    for (const names of families) await registeredFamily(server, scene.camp, ...names);
    return {
      ...scene,
      page: await open({ as: scene.organizer, at: `camps/${scene.camp.id}/roster`, ...options }),
    };
  }

  test('finds Hélène without accents, and tells namesakes apart by age and household', async () => {
    const { page } = await atTheDesk([['Hélène Roy'], ['Paul Roy', 'Hélène Roy']]);
    await type(page, 'Name or ticket number', 'roy helene');
    await seeNo(page, /^Paul Roy$/);
    await see(page, '9 years old · Household: Paul Roy');
    await see(page, 'Household: Hélène Roy');
    expect(await page.getByText('Possible duplicate').count()).toBe(2);
  });

  test('checks in by name, undoes, holds and filters; the log shows the steps', async () => {
    const { page, camp } = await atTheDesk([['Ana Lima', 'Bia Lima']]);
    await press(page, /^Bia Lima/);
    await press(page, 'Check in Bia Lima');
    await seeVerdict(page, 'green', 'Bia Lima');
    await press(page, 'Close');
    await see(page, '1 of 2 arrived');
    await press(page, /^Bia Lima.*Checked in at/);
    await press(page, 'Undo check-in');
    await see(page, '0 of 2 arrived');
    await press(page, /^Bia Lima/);
    await press(page, 'Put on hold');
    await press(page, 'On hold', 'radio');
    await seeNo(page, /^Ana Lima$/);
    await page.goto(`camps/${camp.id}/scans`);
    await see(page, 'Check-in undone');
    expect(await page.getByText('by Olga Gate').count()).toBe(2);
  });

  test('a stray touch while scrolling checks nobody in, and scrolling reaches the second page', async () => {
    const names = (family) => times(60).map((index) => `${family} ${String(index).padStart(2, '0')}`);
    const { page, organizer, path } = await atTheDesk([names('Abel'), names('Zara')], { hasTouch: true });
    await control(page, /^Abel 03/).tap();
    await press(page, 'Close');
    await page.mouse.move(200, 600);
    await expect.poll(() => page.mouse.wheel(0, 1500).then(() => page.getByText('Zara 59').count())).toBe(1);
    expect(await organizer.get(`${path}/arrivals`)).toEqual({ expected: 120, arrived: 0 });
  });

  test('exports a CSV in the user’s language', async () => {
    const { page } = await atTheDesk([['Hélène Roy']], { locale: 'fr-FR' });
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Exporter en CSV')]);
    expect(readFileSync(await download.path(), 'utf8')).toMatch(
      /^\uFEFFNom;Numéro de billet;.*\r\nHélène Roy;/,
    );
  });
});
