import { afterEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { assert, constantFrom, oneof, property, string } from 'fast-check';
import { PaperProvider } from 'react-native-paper';
import { get, post } from '@/api/http';
import { SongView } from '@/components/songs/SongView';
import { drawPaperIcon } from '@/components/ui/Icon';
import { cache } from '@/stores/cache';
import { launch, setAirplaneMode, signInAs } from './support/app';
import { disk } from './support/files';

const ANDROID_VALUE_LIMIT = 2_000_000;

const storedValues = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value).join();

async function restartOffline(...screenToOpen) {
  screen.unmount();
  cache.clear();
  setAirplaneMode(true);
  await launch(...screenToOpen);
}

afterEach(() => void Object.assign(disk, { isFull: false, breaksDownloads: false }));

test('a failed song write never costs a ticket', async () => {
  await signInAs('parent');
  disk.isFull = true;
  await launch();
  await waitFor(async () => expect(await storedValues()).toContain('Davi Ribeiro'));
  await restartOffline('Tabs', { screen: 'Tickets' });
  expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
});

test('a broken download never counts as downloaded, and a whole one does', async () => {
  const camp = await signInAs('parent');
  await launch('Song', { campId: camp.id, id: (await get('/songs')).items[0].id });
  disk.breaksDownloads = true;
  fireEvent.press(await screen.findByLabelText('Download audio'));
  await screen.findByText('That did not work. Please try again.');
  expect([...disk.files.keys()].filter((uri) => uri.includes('/audio/'))).toEqual([]);
  disk.breaksDownloads = false;
  fireEvent.press(await screen.findByLabelText('Download audio'));
  expect(await screen.findByText('Downloaded')).toBeOnTheScreen();
});

test('3 MB of songs open offline, unopened before, and stay out of Android’s small store', async () => {
  const camp = await signInAs('organizer');
  for (let number = 100; number < 260; number++) {
    await post(`/camps/${camp.id}/songs`, {
      number,
      title: `Hymn ${number}`,
      language: 'en',
      lyricsChordPro: 'la '.repeat(6600),
    });
  }
  await signInAs('parent');
  await launch();
  await waitFor(() => expect([...disk.files.values()].join().length).toBeGreaterThan(3_000_000));
  expect((await storedValues()).length).toBeLessThan(ANDROID_VALUE_LIMIT);
  await restartOffline('Songbook', { campId: camp.id });
  fireEvent.changeText(await screen.findByLabelText('Number, title or words'), '259');
  expect(await screen.findByText('Hymn 259')).toBeOnTheScreen();
});

test('no text crashes the song view', () => {
  const pieces = constantFrom(
    '[',
    ']',
    '{',
    '}',
    '\n',
    '[C]',
    '[B#/Cb]',
    '{sot}',
    '{chorus}',
    '{capo: x}',
    'la',
    ' ',
  );
  assert(
    property(
      oneof(string({ unit: 'binary' }), string({ unit: pieces, maxLength: 30 })),
      string(),
      (lyrics, key) => {
        render(
          <PaperProvider settings={{ icon: drawPaperIcon }}>
            <SongView song={{ key, lyricsChordPro: `First line\n${lyrics}` }} />
          </PaperProvider>,
        );
        for (const button of screen.queryAllByLabelText('Transpose up')) fireEvent.press(button);
        expect(screen.getByText('First line')).toBeOnTheScreen();
      },
    ),
    { seed: 1844, numRuns: 60 },
  );
});
