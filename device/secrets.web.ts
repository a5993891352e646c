// A browser has no keychain. The page's content policy keeps other scripts away from this storage.
export { default as secrets } from '@react-native-async-storage/async-storage';
