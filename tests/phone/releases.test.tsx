import { readdirSync, readFileSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { cache } from '@/stores/cache';
import { launch, setAirplaneMode } from './support/app';
import { disk, Paths } from './support/files';
import { system } from './support/notifications';

const RELEASES = 'tests/fixtures/releases';

test.each(readdirSync(RELEASES))('what %s stored on a phone opens with no network', async (release) => {
  const read = (name) => JSON.parse(readFileSync(`${RELEASES}/${release}/${name}`, 'utf8'));
  const { keychain, asyncStorage, documents } = read('phone.json');
  for (const entry of Object.entries(keychain)) await setItemAsync(...entry);
  await AsyncStorage.multiSet(Object.entries(asyncStorage));
  for (const [name, content] of Object.entries(documents))
    disk.files.set(`${Paths.document.uri}/${name}`, content);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(read('server/backup.json').madeAt));
  setAirplaneMode(true);

  // Each path presses its words in turn, and ends on something that was stored.
  const paths = [
    ['Tickets', '1 of 4'],
    ['Family Camp Meeting', 'Schedule', 'Morning worship'],
    ['Family Camp Meeting', 'Songbook', 'Behind the Pines', 'Downloaded'],
    ['Family Camp Meeting', 'Community', 'Polls', 'Your vote is waiting to be sent.'],
  ];
  for (const path of paths) {
    cache.clear();
    await launch();
    for (const words of path.slice(0, -1)) fireEvent.press(await screen.findByText(words));
    expect(await screen.findByText(path.at(-1))).toBeOnTheScreen();
    await waitFor(() =>
      expect([...system.scheduled.values()]).toMatchObject([{ content: { title: 'Lunch' } }]),
    );
    screen.unmount();
  }
});
