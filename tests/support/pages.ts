import { chromium } from 'playwright-core';
import { stagedCamera } from './camera';
import { chromiumPath } from './programs';

export { holdUp } from './camera';

export const launchBrowser = (args = []) => chromium.launch({ executablePath: chromiumPath, args });

function storedSession(server, { token, user }) {
  const entries = { 'session-token': token, account: JSON.stringify({ user, isDemo: true }) };
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}

/** The app at a phone's size, in a browser profile of its own. `page.faults` collects errors and outside requests. */
export async function openPage(
  browser,
  server,
  { as, at = '', camera, before, allowedOrigin, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    storageState: as && storedSession(server, as),
    baseURL: `${server.url}/app/`,
    ...options,
  });
  if (camera) await context.addInitScript(stagedCamera(camera));
  const page = Object.assign(await context.newPage(), { faults: [] });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && ![server.url, allowedOrigin].includes(origin))
      page.faults.push(`Asked ${origin}`);
  });
  page.on('pageerror', (error) => page.faults.push(error.message));
  page.on('console', (message) => {
    // The browser itself logs every refused or failed request.
    const isOurs =
      !/^(Failed to load resource|WebSocket connection to|Blocked call to navigator.vibrate|An SSL certificate error|Not allowed to launch 'tel:)/.test(
        message.text(),
      );
    if (isOurs && ['error', 'warning'].includes(message.type())) page.faults.push(message.text());
  });
  await before?.(page);
  await page.goto(at);
  return page;
}

const visible = (locator) => locator.filter({ visible: true });

export const text = (page, words) => visible(page.getByText(words));
export const see = (page, words) => text(page, words).first().waitFor();
export const seeNo = (page, words) => text(page, words).first().waitFor({ state: 'detached' });

/** The last match, since a sheet comes after the screen that it covers. */
export const control = (page, name, role = 'button') =>
  visible(page.getByRole(role, { name, exact: true })).last();
export const press = (page, name, role) => control(page, name, role).click();
export const type = (page, label, words) =>
  visible(page.getByLabel(label, { exact: true }))
    .last()
    .fill(words);

const VERDICT_COLOURS = {
  green: 'rgb(21, 128, 61)',
  red: 'rgb(185, 28, 28)',
  amber: 'rgb(254, 243, 199)',
  none: 'rgb(239, 246, 255)',
};

export async function seeVerdict(page, signal, words) {
  const panel = page.getByTestId(`verdict-${signal}`).filter({ hasText: words });
  const colour = await panel.evaluate((element) => getComputedStyle(element).backgroundColor);
  if (colour !== VERDICT_COLOURS[signal]) throw new Error(`A ${signal} verdict is painted ${colour}`);
}

export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** Cuts the network, once the app itself is stored for offline use. */
export async function goOffline(page, notice = 'Offline') {
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.context().setOffline(true);
  await see(page, notice);
}

export async function chooseFiles(page, button, contentByName, mimeType) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(Object.entries(contentByName).map(([name, buffer]) => ({ name, mimeType, buffer })));
}
