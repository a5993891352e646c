import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackHandler } from 'react-native';

/** Which of the two apps is in front: the gate pass's or the account's. */
export interface Entrance {
  isOpen: boolean;
  /** From the link that was followed. */
  code?: string;
}

const KEY = 'gate-pass-open';
let isOpenNow = false;

export async function readEntrance(): Promise<Entrance> {
  isOpenNow = (await AsyncStorage.getItem(KEY)) !== null;
  return { isOpen: isOpenNow };
}

/** Survives a restart, and forgets the link's code. */
export function writeEntrance(isOpen: boolean): Promise<void> {
  isOpenNow = isOpen;
  return isOpen ? AsyncStorage.setItem(KEY, 'yes') : AsyncStorage.removeItem(KEY);
}

/** Android's Back button, which comes here only once no screen or sheet has taken it. */
export function watchEntrance(onChange: (entrance: Entrance) => void): void {
  BackHandler.addEventListener('hardwareBackPress', () => {
    if (!isOpenNow) return false;
    void writeEntrance(false);
    onChange({ isOpen: false });
    return true;
  });
}
