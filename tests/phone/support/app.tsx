import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { afterAll, beforeAll, beforeEach } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { get, http } from '@/api/http';
import { App } from '@/app/index';
import { navigationRef } from '@/app/root-navigator';
import { signIn, signOut } from '@/hooks/account';
import { cache } from '@/stores/cache';
import { startProcess } from '../../support/process';

configure({ asyncUtilTimeout: 20_000 });
// A real server answers when it will, so these tests wait for the screen and not for act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
// The cache's clean-up timers must not keep the test run alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (...args) => setTimeout(...args).unref(),
  setInterval: (...args) => setInterval(...args).unref(),
  clearTimeout,
  clearInterval,
});

const folder = mkdtempSync(`${tmpdir()}/camp-test-`);
export const server = {};

beforeAll(async () => {
  Object.assign(server, await startProcess({ DATA_DIR: folder, DATABASE_URL: ':memory:' }));
  Object.assign(http.defaults, { baseURL: server.url, adapter: 'http', proxy: false });
});

afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

export function setAirplaneMode(isOn) {
  http.defaults.adapter = isOn ? () => Promise.reject(new Error('No network')) : 'http';
}

/** Signs in to the demo on a clean phone, and gives the camp under way. */
export async function signInAs(account) {
  setAirplaneMode(false);
  await signOut();
  await signIn(account, true);
  return (await get('/camps')).items.find(({ featured }) => featured);
}

export const untilSynced = () =>
  waitFor(() => {
    if (cache.isFetching() > 0) throw new Error('Still fetching');
  });

export async function launch(name, params) {
  render(<App />);
  await screen.findAllByRole('heading');
  if (name) await act(async () => navigationRef.navigate(name, params));
  await untilSynced();
}
