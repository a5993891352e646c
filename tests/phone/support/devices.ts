// Stand-ins for what only a phone has. Everything else, the server included, is real.
import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => ({ io: () => jest.requireActual('./emitter').liveEmitter }));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Europe/Paris' }],
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-camera', () => {
  const permission = jest.fn(async () => ({ granted: true }));
  return {
    CameraView: 'CameraView',
    Camera: { requestCameraPermissionsAsync: permission, getCameraPermissionsAsync: permission },
  };
});

jest.mock('expo-audio', () => {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    replace: jest.fn(),
    addListener: () => ({ remove() {} }),
  };
  return {
    createAudioPlayer: () => player,
    useAudioPlayer: () => player,
    useAudioPlayerStatus: () => ({ currentTime: 0, duration: 0 }),
    setAudioModeAsync: jest.fn(),
  };
});

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-brightness', () => {
  let level = 0.3;
  return {
    getBrightnessAsync: async () => level,
    setBrightnessAsync: async (to) => void (level = to),
    restoreSystemBrightnessAsync: async () => void (level = 0.3),
  };
});

jest.mock('expo-notifications', () => jest.requireActual('./notifications'));
jest.mock('expo-file-system', () => jest.requireActual('./files'));
jest.mock('expo-image', () => ({ Image: Object.assign(() => null, { clearDiskCache: jest.fn() }) }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: async (options) => ({ uri: jest.requireActual('./files').tempFile(options) }),
}));
jest.mock('react-native-view-shot', () => ({
  async captureRef({ current }) {
    const uri = jest.requireActual('./files').tempFile(new TextEncoder().encode(current && 'picture'));
    return jest.requireActual('react-native').Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
  },
  releaseCapture() {},
}));
