import { Linking } from 'react-native';

/** Null where the app cannot open them, and must tell the user where to look. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();
