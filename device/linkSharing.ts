import { Share } from 'react-native';

/** Opens the share sheet. Undefined in a browser that has none. */
export const shareLink: ((url: string) => Promise<unknown>) | undefined = (url) =>
  // Android shares only `message`.
  Share.share({ message: url });
