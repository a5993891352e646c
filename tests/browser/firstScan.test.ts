import { writeFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { control, launchBrowser, press, see, seeNo, seeVerdict, type } from '../support/pages';
import { asVideo, readQrCodes } from '../support/qr';
import { createCamp, createUser, inDays, registeredFamily } from '../support/scenes';
import { tempFolder } from '../support/server';

inBrowser('from sign-in to a green scan', (server, open) => {
  test('a new parent is refused three places of two, and gets two QR codes for two', async () => {
    const { camp } = await createCamp(server, { title: 'Três Rios', capacity: 3 });
    await registeredFamily(server, camp);
    const page = await open();
    await type(page, 'Demo account', 'marta');
    await press(page, 'Sign in');
    await type(page, 'Full name', 'Marta Reis');
    await press(page, 'Continue');
    await press(page, 'Camps', 'tab');
    await type(page, 'Search camps', 'TRES');
    await press(page, /Três Rios/);
    await press(page, 'Register');
    await press(page, /Marta Reis/, 'checkbox');
    for (const name of ['Rui Reis', 'Eva Reis']) {
      await press(page, 'Add a family member');
      await type(page, 'Full name', name);
      await type(page, 'Birth date', '2018-03-01');
      await press(page, 'Save');
      await type(page, `Note for ${name} (optional)`, `${name} is vegetarian`);
    }
    await type(page, 'Your phone', '+55 11 5550 5678');
    await press(page, 'Submit');
    await see(page, 'Camp full');
    expect(await page.getByLabel('Note for Rui Reis').inputValue()).toBe('Rui Reis is vegetarian');

    await press(page, /Eva Reis/, 'checkbox');
    await press(page, 'Submit');
    await see(page, '1 of 2');
    const [first] = await readQrCodes(await control(page, 'QR code of Marta Reis', 'img').screenshot());
    await press(page, 'Next');
    await see(page, '2 of 2');
    const [second] = await readQrCodes(await control(page, 'QR code of Rui Reis', 'img').screenshot());
    for (const { text } of [first, second]) expect(text).toMatch(new RegExp(`^${camp.id}:\\w{8}:\\w{32}$`));
    expect(first.text).not.toBe(second.text);
    expect(first).toMatchObject({ ecLevel: 'Q', version: '4' });
  });

  test('the QR on a parent’s screen scans green once, then says when, in the camp’s zone', async () => {
    server.setClock(`${inDays(0)}T17:05:00Z`);
    const { camp, organizer, path } = await createCamp(server, {
      title: 'Gate Camp',
      startDate: inDays(-1),
      timeZone: 'America/Sao_Paulo',
    });
    const parent = await open({ as: await registeredFamily(server, camp, 'Hélène Roy'), at: 'tickets' });
    const video = `${tempFolder()}/ticket.y4m`;
    writeFileSync(video, await asVideo(await control(parent, 'QR code of Hélène Roy', 'img').screenshot()));

    const browser = await launchBrowser([
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
    ]);
    onTestFinished(() => browser.close());
    const gate = await open({ browser, as: organizer, at: 'camps' });
    await press(gate, /Gate Camp/);
    await press(gate, 'Organizer console');
    server.setClock(`${inDays(0)}T17:05:00Z`);
    await press(gate, 'Scanner');
    await seeVerdict(gate, 'green', 'Hélène Roy');
    await see(gate, '1 of 1 arrived');
    await see(parent, 'Checked in at 14:05');
    expect(await organizer.items(`${path}/roster`)).toMatchObject([{ status: 'checkedIn' }]);

    await press(gate, 'Back');
    await press(gate, 'Scanner');
    await seeVerdict(gate, 'red', 'Already checked in at 14:05');
    await seeVerdict(gate, 'red', 'by Olga Gate');
  });

  test('choosing Portuguese switches every label at once, and lasts', async () => {
    const page = await open({ as: await createUser(server, 'Lia'), at: 'family' });
    await see(page, 'Add a family member');
    await press(page, 'Settings', 'tab');
    await press(page, 'Português', 'radio');
    await see(page, 'Excluir conta');
    expect(await page.locator('#root').textContent()).not.toMatch(
      /Settings|Language|Sign out|Tickets|family/,
    );
    await press(page, 'Família', 'tab');
    await page.reload();
    await see(page, 'Adicionar familiar');
    expect(await page.locator('html').getAttribute('lang')).toBe('pt');
  });

  test('a refused camp form marks its fields and keeps the text; a draft is listed under Mine alone', async () => {
    const page = await open({ as: await createUser(server, 'Olga Gate', 'organizer'), at: 'camps' });
    await press(page, 'New camp');
    await type(page, 'Title', 'Hidden Valley');
    await type(page, 'Organized by', 'North Church');
    await type(page, 'Place', 'The valley');
    await type(page, 'Capacity', 'lots');
    await type(page, 'First day', inDays(30));
    await press(page, 'Draft', 'radio');
    await press(page, 'Save');
    await see(page, 'Enter a whole number');
    await press(page, 'Close');
    await press(page, 'No, go back');
    await type(page, 'Capacity', '40');
    await type(page, 'Time zone', 'são paulo');
    await press(page, 'America/Sao_Paulo', 'radio');
    await press(page, 'Save');
    await see(page, 'Organizer console');

    await page.reload();
    await see(page, 'The valley');
    await page.goBack();
    await control(page, 'All', 'radio').waitFor();
    await seeNo(page, 'Hidden Valley');
    await press(page, 'Mine', 'radio');
    await see(page, 'Hidden Valley');
  });

  test('a birth date entered in Paris is the same day in São Paulo', async () => {
    const parent = await createUser(server, 'Paul Petit');
    const paris = await open({ as: parent, at: 'family' });
    await press(paris, 'Add a family member');
    await type(paris, 'Full name', 'Zoé Petit');
    await type(paris, 'Birth date', '2016-01-01');
    await press(paris, 'Save');
    await see(paris, 'Child · 1 Jan 2016');
    await see(
      await open({ as: parent, at: 'family', timezoneId: 'America/Sao_Paulo' }),
      'Child · 1 Jan 2016',
    );
    expect(await parent.items('/family')).toMatchObject([{ birthDate: '2016-01-01' }]);
  });
});
