import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Builder, By, Key, until } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { onTestFinished } from 'vitest';
import { webKitDriverPath } from './programs';
import { tempFolder } from './server';

const PATIENCE_MS = 30_000;

/** WebKitGTK, which is Safari's engine, on a display of its own until the test ends. */
export async function launchWebKit() {
  const screen = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  onTestFinished(() => void screen.kill());
  const DISPLAY = `:${await once(screen.stdout, 'data')}`.trim();

  const port = await findFreePort('127.0.0.1');
  const env = {
    PATH: process.env.PATH,
    HOME: tempFolder(),
    DISPLAY,
    LANG: 'en_GB.UTF-8',
    WEBKIT_DISABLE_COMPOSITING_MODE: '1',
  };
  const service = spawn(webKitDriverPath, [`--port=${port}`], { stdio: 'ignore', env });
  onTestFinished(() => void service.kill());
  const url = `http://127.0.0.1:${port}`;
  await waitForServer(url, PATIENCE_MS);
  const driver = await new Builder()
    .disableEnvironmentOverrides()
    .usingServer(url)
    .forBrowser('MiniBrowser')
    .build();
  onTestFinished(() => driver.quit());

  const find = (locator) => driver.wait(until.elementLocated(locator), PATIENCE_MS);
  const labelled = (label) => find(By.css(`[aria-label="${label}"]`));
  const see = (words) => find(By.xpath(`//body//*[contains(text(), "${words}")]`));

  async function signIn(server, { idToken }) {
    await driver.get(`${server.url}/app/`);
    await labelled('Demo account').sendKeys(Key.END, Key.BACK_SPACE.repeat('parent'.length), idToken);
    await labelled('Sign in').click();
    await see('Settings');
  }

  return { driver, labelled, see, signIn };
}
