import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { signIn } from '../support/client';
import { add } from '../support/content';
import { control, goOffline, press, see, storedText } from '../support/pages';
import { createRide } from '../support/rides';
import { createCamp, registeredFamily } from '../support/scenes';

inBrowser('an account on a device', (server, open) => {
  async function familyOnDevice() {
    const family = await registeredFamily(server, (await createCamp(server)).camp, 'Ana Lima', 'Bia Lima');
    const page = await open({ as: family, at: 'family' });
    await expect.poll(() => storedText(page)).toContain(family.tickets[1].code);
    await see(page, 'Bia Lima');
    return { family, page };
  }

  test('signing out wipes at once while the server hangs, and the session ends when the call gets through', async () => {
    const { family, page } = await familyOnDevice();
    const held = new Promise((resolve) => page.route('**/auth/session', resolve));
    await press(page, 'Settings', 'tab');
    await press(page, 'Sign out');
    await press(page, 'Sign out');
    await control(page, 'Sign in').waitFor();
    await expect.poll(() => storedText(page)).not.toMatch(/Lima|session-token/);
    expect(await family.outcome('get', '/me')).toBe('200');
    await (await held).continue();
    await expect.poll(() => family.outcome('get', '/me')).toBe('401 no_session');
  });

  test.each([
    ['online', false],
    ['offline', true],
  ])('deleting the account elsewhere wipes a device that is %s then', async (_state, isOffline) => {
    const { family, page } = await familyOnDevice();
    if (isOffline) await goOffline(page);
    await (await signIn(server, family.idToken)).delete('/me');
    await page.context().setOffline(false);
    await control(page, 'Sign in').waitFor();
    await expect.poll(() => storedText(page)).not.toContain('Lima');
  });

  test('a session that merely ended keeps what the device stored', async () => {
    const { family, page } = await familyOnDevice();
    await Promise.all([page.waitForResponse('**/auth/accounts/*'), family.delete('/auth/session')]);
    await control(page, 'Sign in').waitFor();
    expect(await storedText(page)).toContain('Bia Lima');
  });

  test('after a reload, the back arrow leads through a screen’s parents to its tab', async () => {
    const scene = await createRide(server);
    const [camp, ride] = [`camps/${scene.camp.id}`, `rides/${scene.ride.id}`];
    const ways = [
      [`${camp}/songs/${(await add(scene, 'songs')).id}`, `${camp}/songs`, camp, 'camps'],
      [`${camp}/${ride}/boarding`, `${camp}/${ride}`, `${camp}/travel`, camp],
      [`${camp}/badges?ids=${scene.driver.tickets.map(({ id }) => id)}`, `${camp}/console`, camp],
      ['accounts', 'settings'],
    ];
    const page = await open({ as: scene.organizer });
    for (const [start, ...parents] of ways) {
      await page.goto(start);
      for (const parent of parents) {
        await press(page, 'Back');
        await expect.poll(() => page.url()).toBe(`${server.url}/app/${parent}`);
      }
    }

    await page.goto(camp);
    await press(page, 'Organizer console');
    await press(page, 'Organizers');
    await page.reload();
    await press(page, 'Back');
    await control(page, 'Scanner').waitFor();
    await expect.poll(() => page.url()).toBe(`${server.url}/app/${camp}/console`);
  });
});
