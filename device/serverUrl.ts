import Constants from 'expo-constants';

const demoPort = process.env.EXPO_PUBLIC_DEMO_PORT;

/** Under `npm run phone`, the demo server is on the computer that served this bundle. */
export const SERVER_URL: string = demoPort
  ? `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')}:${demoPort}`
  : (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/$/, '');
