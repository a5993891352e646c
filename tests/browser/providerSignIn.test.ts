import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { control, press, see, text } from '../support/pages';
import { serverWithProvider } from '../support/provider';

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
