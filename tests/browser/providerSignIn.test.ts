import { expect, test } from 'vitest';
import { getJoinLink } from '@/backend/services/links/accountLinks';
import { inBrowser } from '../support/browser';
import { control, press, see, text, type } from '../support/pages';
import { serverWithProvider } from '../support/provider';
import { google, serverWithStandIn } from '../support/standInProviders';

inBrowser('sign-in through a provider', (_demo, open) => {
  const scene = serverWithProvider();

  async function goToProvider() {
    const page = await open({ on: scene.server, allowedOrigin: scene.issuer });
    await press(page, 'Sign in');
    return page;
  }

  test('the code flow with PKCE leads to Profile setup, then to the app', async () => {
    const page = await goToProvider();
    await page.locator('[name=login]').fill('pastor');
    await page.locator('[name=password]').fill('any');
    await press(page, 'Sign-in');
    await press(page, 'Continue');
    expect(await page.getByLabel('Full name').inputValue()).toBe('Name of pastor');
    await press(page, 'Continue');
    await press(page, 'Camps', 'tab');
    await control(page, 'New camp').waitFor();
    expect(await text(page, 'Demo').count()).toBe(0);
    expect(page.url()).not.toContain('code=');
  });

  test('cancelling at the provider returns to Sign-in with a message', async () => {
    const page = await goToProvider();
    await page.getByText('Cancel').click();
    await see(page, 'That did not work');
    expect(await control(page, 'Sign in').isEnabled()).toBe(true);
  });
});

inBrowser('a provider that demands a secret, beside passwords', (_demo, open) => {
  const scene = serverWithStandIn(google);

  async function signInAt(at, login) {
    const page = await open({ on: scene.server, at, allowedOrigin: scene.origin });
    await press(page, /Continue with/);
    await page.locator('[name=login]').fill(login);
    await press(page, 'Next');
    return page;
  }

  test('the join link outlasts the trip to the provider', async () => {
    const page = await signInAt((await getJoinLink(scene.server.backend)).url, 'ruth');
    await press(page, 'Accept');
    expect(await page.getByLabel('Full name').inputValue()).toBe('Name of ruth');
    await page.reload();
    await see(page, 'Your profile');
  });

  test('someone who comes without it is asked for its code', async () => {
    const page = await signInAt('', 'sam');
    await type(page, 'Code or link', (await getJoinLink(scene.server.backend)).shortCode);
    await press(page, 'Continue');
    expect(await page.getByLabel('Full name').inputValue()).toBe('Name of sam');
  });
});
