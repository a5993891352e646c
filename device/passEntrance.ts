import AsyncStorage from '@react-native-async-storage/async-storage';

/** Which of the two apps is in front: the gate pass's or the account's. */
export interface Entrance {
  isOpen: boolean;
  /** From the link that was followed. */
  code?: string;
}

const KEY = 'gate-pass-open';

export const readEntrance = async (): Promise<Entrance> => ({
  isOpen: (await AsyncStorage.getItem(KEY)) !== null,
});

/** Survives a restart, and forgets the link's code. */
export const writeEntrance = (isOpen: boolean): Promise<void> =>
  isOpen ? AsyncStorage.setItem(KEY, 'yes') : AsyncStorage.removeItem(KEY);

/** On a phone, nothing but the app itself changes it. */
export function watchEntrance(_onChange: (entrance: Entrance) => void): void {}
