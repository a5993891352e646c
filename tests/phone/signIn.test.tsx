import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Share } from 'react-native';
import { http } from '@/api/http';
import { obtainIdToken } from '@/device/providerSignIn';
import { signOut } from '@/hooks/account';
import { runServer, startProcess } from '../support/process';
import { launch } from './support/app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `churchcamp://${path}` }));
jest.mock('expo-auth-session/build/PKCE', () => ({
  generateRandom: () => 'state',
  buildCodeAsync: async () => ({ codeVerifier: 'verifier', codeChallenge: 'challenge' }),
}));

const variables = { DATA_DIR: mkdtempSync(`${tmpdir()}/camp-test-`), BACKUP_DIR: 'off' };
let camp;

beforeAll(async () => {
  camp = await startProcess(variables, { args: ['camp'] });
  http.defaults.baseURL = camp.url;
});

afterAll(async () => {
  await camp.stop();
  rmSync(variables.DATA_DIR, { recursive: true });
});

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name) => fireEvent.press(await screen.findByText(name));

test('a pasted link makes an account, which shares the join link and signs in again', async () => {
  const { output } = await runServer(variables, { args: ['camp', 'invite'] }).ended;
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launch();
  await press('I have a code or a link');
  await type('Code or link', output.trim().split('\n').at(-1));
  await press('Continue');
  await type('E-mail address', 'paula@example.org');
  await type('Password', 'loaves and fishes');
  await press('Create account');
  await type('Full name', 'Paula Pastor');
  await press('Continue');

  await press('Settings');
  await press('Join link');
  await press('Share');
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('/app/join#') }));

  await signOut();
  await type('E-mail address', 'paula@example.org');
  await type('Password', 'loaves and fishes');
  await press('Sign in');
  expect(await screen.findByText('Settings')).toBeOnTheScreen();
});

test('a provider with a secret returns through the server, which is asked to trade the code', async () => {
  const request = jest.spyOn(http, 'request').mockResolvedValue({ data: { idToken: 'traded' } });
  const provider = {
    clientId: 'app',
    authorizationEndpoint: 'https://id.example/authorize',
    exchangesOnServer: true,
  };
  const comeBackWith = (query) =>
    openAuthSessionAsync.mockResolvedValue({ type: 'success', url: `churchcamp://sign-in?${query}` });

  comeBackWith('code=4%2Fabc&state=state');
  expect(await obtainIdToken(provider)).toBe('traded');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    expect.stringContaining('%2Fauth%2Fprovider%2Freturn'),
    'churchcamp://sign-in',
  );
  expect(request.mock.calls).toMatchObject([
    [{ url: '/auth/provider/token', data: { code: '4/abc', verifier: 'verifier' } }],
  ]);

  comeBackWith('code=planted&state=another');
  await expect(obtainIdToken(provider)).rejects.toThrow('refused');
});
