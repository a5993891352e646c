import { afterEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getItemAsync } from 'expo-secure-store';
import { get, post, remove } from '@/api/http';
import { navigationRef } from '@/app/root-navigator';
import { closeGatePass, useGatePass } from '@/stores/gatePass';
import { launch, signInAs } from './support/app';

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
const type = async (label, words) => fireEvent.changeText(await screen.findByLabelText(label), words);
const enter = async (text) =>
  fireEvent(await screen.findByLabelText('Code or ticket number'), 'submitEditing', {
    nativeEvent: { text },
  });
const seeVerdict = (signal, words) =>
  waitFor(() => expect(screen.getByTestId(`verdict-${signal}`)).toHaveTextContent(words));

/** Signs in as an organizer, and adds a parent and a child in a group of their own. */
async function addFamily(surname, checkIn) {
  const camp = await signInAs('organizer');
  const people = [
    { name: `Vera ${surname}`, isChild: false, group: surname },
    { name: `Ivo ${surname}`, isChild: true, group: surname },
  ];
  const { items } = await post(`/camps/${camp.id}/households`, { people, phone: '5550 1234', checkIn });
  return { campId: camp.id, parent: items[0], child: items[1] };
}

afterEach(() => closeGatePass());

test('a verdict sounds under the silent switch, though no song has been played', async () => {
  // As in expo-audio's iOS source, where only a mode with `playsInSilentMode` picks a category that the switch spares.
  const heard = [];
  createAudioPlayer().play.mockImplementation(() =>
    heard.push(setAudioModeAsync.mock.lastCall?.[0].playsInSilentMode === true),
  );
  await launch('Scanner', { campId: (await signInAs('organizer')).id });
  await enter('https://example.org/menu');
  await waitFor(() => expect(heard).toEqual([true]));
});

test('a short code makes a pass, which outlives a restart and is wiped when revoked, all beside the account', async () => {
  const { campId, parent, child } = await addFamily('Passos');
  await launch('GatePasses', { campId });
  await press('Show a pairing code');
  const shortCode = (await screen.findByText(/^\w{3,5}(-\w{3,5})+$/)).props.children;
  await act(async () => navigationRef.navigate('Tabs', { screen: 'Settings' }));
  await press(/Use a gate pass/);
  await type('Your first name', 'Tiago');
  await type('Pairing code', shortCode);
  await press('Start scanning');
  await screen.findByText('Gate pass · Tiago');

  screen.unmount();
  useGatePass.setState({ isOpen: false, pass: null });
  await launch();
  await enter(parent.id);
  await press('Check in Vera Passos');
  await seeVerdict('green', /Vera Passos/);
  expect((await get(`/camps/${campId}/scans`)).items[0]).toMatchObject({ byName: 'Tiago', byPass: true });

  await remove(`/gate-passes/${useGatePass.getState().pass.id}`);
  await enter(child.id);
  await screen.findByText('This pass was revoked');
  await waitFor(async () => expect(await getItemAsync('gate-pass-token')).toBeNull());
  await press('Back to the app');
  expect(await screen.findByText('Family')).toBeOnTheScreen();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('gate-pass'))).toEqual([]);
});

test('a child is ticked at a roll call, a parent is scanned for it, and they leave together', async () => {
  const { campId, parent, child } = await addFamily('Zanetti', true);
  await launch('RollCalls', { campId });
  await press('Start a roll call');
  await type('Title', 'Fire drill');
  await press('Start');
  await screen.findByText(/^0 of \d+ seen$/);
  if (screen.queryByLabelText('Find by name')) await type('Find by name', 'zanetti');
  await press(/^Ivo Zanetti/, 'checkbox');
  await screen.findByText(/^1 of \d+ seen$/);
  await press('Scan tickets');
  await enter(parent.id);
  await press('Count Vera Zanetti');
  await seeVerdict('green', /Counted/);

  await press(/Change mode$/);
  await press(/Leaving/, 'radio');
  await enter(child.id);
  await press('Check out Ivo Zanetti');
  fireEvent.press(await screen.findByLabelText('Vera Zanetti'));
  await seeVerdict('green', /with Vera Zanetti/);
  await press('Vera Zanetti, Leaves');
  expect(await screen.findByLabelText('Undo for Vera Zanetti')).toBeOnTheScreen();
});
