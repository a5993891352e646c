import { addEventListener, configure } from '@react-native-community/netinfo';

// By default NetInfo probes an outside address. Only our own server matters.
configure({ reachabilityShouldRun: () => false });

/** Calls back when the device gains, loses or swaps its network. */
export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  let before: string | undefined;
  return addEventListener(({ isConnected, type }) => {
    const hasNetwork = isConnected !== false;
    const now = `${hasNetwork} ${type}`;
    if (before === undefined ? !hasNetwork : before !== now) onChange(hasNetwork);
    before = now;
  });
}
