import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { getBrightnessAsync } from 'expo-brightness';
import { Camera } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Linking } from 'react-native';
import { get } from '@/api/http';
import { navigationRef } from '@/app/root-navigator';
import { launch, signInAs } from './support/app';
import { liveEmitter } from './support/emitter';

const camera = () => screen.UNSAFE_getByType('CameraView');

test('a ticket keeps the screen awake and bright, and leaving puts both back', async () => {
  await signInAs('parent');
  await launch('Tabs', { screen: 'Tickets' });
  fireEvent(await screen.findByTestId('pager'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 640 } },
  });
  expect(await screen.findByLabelText('QR code of Ana Ribeiro')).toBeOnTheScreen();
  await waitFor(async () => expect(await getBrightnessAsync()).toBe(1));
  await act(async () => navigationRef.navigate('Tabs', { screen: 'Settings' }));
  await waitFor(async () => expect(await getBrightnessAsync()).toBe(0.3));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

test('30 readings are one scan, whose verdict sounds, vibrates and is spoken; muting stops only the sound', async () => {
  await signInAs('parent');
  const ticket = (await get('/tickets')).items.find(({ personName }) => personName === 'Davi Ribeiro');
  const camp = await signInAs('organizer');
  await launch('Scanner', { campId: camp.id });
  fireEvent.press(await screen.findByLabelText('Turn the torch on'));
  expect(camera().props.enableTorch).toBe(true);

  for (let count = 0; count < 30; count++) fireEvent(camera(), 'barcodeScanned', { data: ticket.code });
  await screen.findByTestId('verdict-green');
  expect(
    (await get(`/camps/${camp.id}/scans`)).items.filter(({ registrationId }) => registrationId === ticket.id),
  ).toHaveLength(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Checked in. Davi Ribeiro. 7 years old. Allergic to peanuts',
  );

  fireEvent.press(screen.getByLabelText('Mute sounds'));
  fireEvent(camera(), 'barcodeScanned', { data: 'not a ticket' });
  await waitFor(() => expect(notificationAsync.mock.calls).toEqual([['success'], ['error']]));
  expect(createAudioPlayer().play).toHaveBeenCalledTimes(1);

  await act(async () => liveEmitter.emit('gate.count', { campId: camp.id, arrived: 312, expected: 600 }));
  expect(await screen.findByText('312 of 600 arrived')).toBeOnTheScreen();
});

test('a denied camera puts manual entry first, with a way to Settings', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  jest.spyOn(Linking, 'openSettings');
  await launch('Scanner', { campId: (await signInAs('organizer')).id });
  fireEvent.press(await screen.findByText('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Code or ticket number').props.autoFocus).toBe(true);
});
