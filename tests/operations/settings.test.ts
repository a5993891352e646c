import { expect, test } from 'vitest';
import { lanAddresses } from '@/backend/config/address';
import { readSettings } from '@/backend/config/settings';

const PROVIDER = { OIDC_ISSUER: 'https://id.example.org', OIDC_CLIENT_ID: 'app' };
const [DEMO, CAMP, LAN] = [{}, { real: true }, { real: true, lan: true }];

test.each([
  [{ HOST: '0.0.0.0' }, DEMO, 'OIDC_ISSUER is missing'],
  [{ OIDC_CLIENT_ID: 'app' }, DEMO, 'OIDC_ISSUER is missing'],
  [{ OIDC_CLIENT_SECRET: 'word' }, CAMP, 'OIDC_ISSUER is missing'],
  [{ ORGANIZER_EMAILS: 'a@example.org' }, DEMO, 'OIDC_ISSUER is missing'],
  [{ OIDC_ISSUER: PROVIDER.OIDC_ISSUER }, DEMO, 'OIDC_CLIENT_ID is missing'],
  [{ ...PROVIDER, OIDC_ISSUER: 'http://id.example.org' }, DEMO, 'OIDC_ISSUER must use https'],
  [{ ...PROVIDER, ORGANIZER_EMAILS: 'pastor' }, DEMO, 'ORGANIZER_EMAILS'],
  [{ HOST: '0.0.0.0' }, CAMP, 'plain HTTP'],
  [{ HOST: '192.168.1.5', PUBLIC_URL: 'http://localhost' }, CAMP, 'plain HTTP'],
  [{ PUBLIC_URL: 'http://camp.example.org' }, CAMP, 'PUBLIC_URL must use https'],
  [{ PUBLIC_URL: 'camp.example.org' }, CAMP, 'PUBLIC_URL must use https'],
  [{ PUBLIC_URL: 'http://localhost:4600' }, LAN, 'PUBLIC_URL must use https'],
  [{ PUBLIC_URL: 'https://example.org/camp' }, CAMP, 'as in https://example.org.'],
])('%o with %o is refused: %s', (variables, switches, words) => {
  expect(() => readSettings(variables, switches)).toThrow(words);
});

test('a real camp stays on loopback unless it has HTTPS, and backs up beside its data', () => {
  const DATA_DIR = '/srv/camp/';
  expect(readSettings({ DATA_DIR }, CAMP)).toMatchObject({
    host: '127.0.0.1',
    backupDir: '/srv/camp-backups',
    sampleData: false,
  });
  expect(readSettings({}, LAN).host).toBe('0.0.0.0');
  expect(readSettings({ HOST: '0.0.0.0', PUBLIC_URL: ' HTTPS://Camp.example.org/ ' }, CAMP).publicUrl).toBe(
    'https://camp.example.org',
  );
  expect(readSettings(PROVIDER).signIn).toMatchObject({ mode: 'real', builtIn: false });
  expect([readSettings({}).backupDir, readSettings({ BACKUP_DIR: 'off' }, CAMP).backupDir]).toEqual([
    undefined,
    undefined,
  ]);
});

test('the address for phones is the Wi-Fi’s, ahead of a container’s or a VPN’s', () => {
  const at = (address, more) => ({ address, family: 'IPv4', internal: false, ...more });
  const adapters = {
    lo: [at('127.0.0.1', { internal: true })],
    docker0: [at('172.17.0.1')],
    'vEthernet (WSL)': [at('172.29.0.1')],
    Ethernet: [at('169.254.7.7')],
    'Wi-Fi': [at('fe80::1', { family: 'IPv6' }), at('192.168.1.23')],
  };
  expect(lanAddresses(adapters)).toEqual(['192.168.1.23', '172.17.0.1', '172.29.0.1', '169.254.7.7']);
});
