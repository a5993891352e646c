import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

test('the iOS project adopts scenes, and may save a ticket to the photos', async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  expect(Object.keys(JSON.parse(stdout).ios.infoPlist)).toEqual(
    expect.arrayContaining(['UIApplicationSceneManifest', 'NSPhotoLibraryAddUsageDescription']),
  );
});
