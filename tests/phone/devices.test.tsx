import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Linking, Modal, Platform, Share } from 'react-native';
import { get, post } from '@/api/http';
import { navigationRef } from '@/app/root-navigator';
import { signOut } from '@/hooks/account';
import { launch, signInAs } from './support/app';
import { disk } from './support/files';

const layOut = async (testId, width, height) =>
  fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent: { layout: { width, height } } });
const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name }))[0]);

beforeEach(() => void shareAsync.mockClear());

/** What the share sheet was handed last. */
async function sharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  shareAsync.mockClear();
  return { name: uri.split('/').at(-1), mimeType, content: disk.files.get(uri) };
}

async function addToCamp(...names) {
  const { id: campId } = await signInAs('organizer');
  const people = names.map((name) => ({ name, isChild: false }));
  const { id: householdId } = await post(`/camps/${campId}/households`, {
    people,
    phone: '+33 (0)6 39 98 12 34',
  });
  return { campId, householdId };
}

test('the camera reads nothing out of view, and neither of two codes in the frame', async () => {
  const { campId, householdId } = await addToCamp('Hidden', 'Left', 'Right');
  const [hidden, left, right] = (await post(`/camps/${campId}/badges`, { householdId })).items;
  await launch('Scanner', { campId });
  await layOut('camera', 390, 200);
  const report = ({ code }, x, y) =>
    fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', {
      data: code,
      cornerPoints: [-35, 35].flatMap((across) => [-35, 35].map((down) => ({ x: x + across, y: y + down }))),
    });

  const holding = setInterval(() => report(hidden, 195, 290), 50);
  report(left, 155, 100);
  report(right, 235, 100);
  await screen.findByText('One ticket at a time');
  await waitFor(() => expect(screen.queryByText('One ticket at a time') === null).toBe(true));
  clearInterval(holding);
  report(right, 195, 100);
  await screen.findByTestId('verdict-green');
  const scanned = (await get(`/camps/${campId}/scans`)).items.map(({ personName }) => personName);
  expect(scanned.filter((name) => ['Hidden', 'Left', 'Right'].includes(name))).toEqual(['Right']);
});

test('tickets reach the share sheet as a picture and as a PDF, which signing out deletes', async () => {
  await signInAs('parent');
  await launch('Tabs', { screen: 'Tickets' });
  await layOut('pager', 390, 640);
  await press('Save as picture');
  const picture = await sharedFile();
  expect(picture).toMatchObject({
    name: expect.stringMatching(/^Ana Ribeiro No\. .{9}\.png$/),
    mimeType: 'image/png',
  });
  expect(String.fromCharCode(...picture.content)).toBe('picture');

  await press('Print or share tickets');
  expect(await sharedFile()).toEqual({
    name: 'My tickets.pdf',
    mimeType: 'application/pdf',
    content: { html: expect.stringContaining('Davi Ribeiro'), width: 595, height: 842 },
  });
  await act(signOut);
  expect([...disk.files.keys()].filter((uri) => uri.includes('outbox'))).toEqual([]);
});

test('badges are shared on the paper that was chosen', async () => {
  await launch('Badges', { campId: (await signInAs('organizer')).id });
  fireEvent.press(await screen.findByText('Letter'));
  await press(/^Print \d+ badges$/);
  expect(await sharedFile()).toMatchObject({ name: 'Badges.pdf', content: { width: 612, height: 792 } });
});

test('the roster dials a household, and shares its ticket link', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launch('Roster', { campId: (await addToCamp('Abel Aubry')).campId });
  await press('Abel Aubry');
  fireEvent.press(await screen.findByText('Call Abel Aubry'));
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:+33639981234'));

  fireEvent.press(screen.getByText('Ticket link'));
  await press('Make the link');
  await press(/^Share/);
  await waitFor(() => expect(Share.share).toHaveBeenCalled());
  const { items } = await post('/ticket-links/open', { code: Share.share.mock.lastCall[0].message });
  expect(items).toMatchObject([{ personName: 'Abel Aubry' }]);
});

if (Platform.OS === 'android') {
  /** Android gives Back to an open dialog, and to the app only when there is none. */
  const pressBack = () =>
    act(async () => {
      const dialog = screen.UNSAFE_queryAllByType(Modal).at(-1);
      if (dialog) dialog.props.onRequestClose();
      else DeviceEventEmitter.emit('hardwareBackPress', {});
    });

  test('Back closes a sheet, then leaves the screen, and asks before it loses typed text', async () => {
    await launch('Roster', { campId: (await addToCamp('Aaron Back')).campId });
    await press('Aaron Back');
    fireEvent.press(await screen.findByText('Note and pickup'));
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Asthma');
    await pressBack();
    await press('Discard');
    await screen.findByText('Call Aaron Back');
    await pressBack();
    expect([screen.queryByText('Call Aaron Back'), navigationRef.getCurrentRoute().name]).toEqual([
      null,
      'Roster',
    ]);
    await pressBack();
    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });
}
