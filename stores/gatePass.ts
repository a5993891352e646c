import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { type Entrance, readEntrance, watchEntrance, writeEntrance } from '@/device/passEntrance';
import { secrets } from '@/device/secrets';
import type { OwnPass, PairedPass, PassEnd } from '@/types/passes';
import { wipeScannerMemory } from './scannerMemory';

interface GatePassState extends Entrance {
  pass: PairedPass | null;
  /** Why the last pass stopped working. */
  end?: PassEnd;
}

const TOKEN_KEY = 'gate-pass-token';
const PASS_KEY = 'gate-pass';

/** A pass has storage keys of its own, so that it and the volunteer's account never wipe each other. */
export const useGatePass = create<GatePassState>(() => ({ isOpen: false, pass: null }));

watchEntrance(useGatePass.setState);

export async function restoreGatePass(): Promise<void> {
  const [entrance, stored] = await Promise.all([readEntrance(), AsyncStorage.getItem(PASS_KEY)]);
  const token = stored && (await secrets.getItem(TOKEN_KEY).catch(() => null));
  useGatePass.setState({ ...entrance, pass: token ? { ...(JSON.parse(stored) as OwnPass), token } : null });
}

function setOpen(isOpen: boolean): void {
  void writeEntrance(isOpen);
  useGatePass.setState({ isOpen, code: undefined, end: undefined });
}

export const openGatePass = (): void => setOpen(true);
export const closeGatePass = (): void => setOpen(false);

export async function keepGatePass({ token, ...pass }: PairedPass): Promise<void> {
  await secrets.setItem(TOKEN_KEY, token);
  await AsyncStorage.setItem(PASS_KEY, JSON.stringify(pass));
  wipeScannerMemory('pass');
  useGatePass.setState({ pass: { ...pass, token } });
  openGatePass();
}

export async function dropGatePass(end?: PassEnd): Promise<void> {
  useGatePass.setState({ pass: null, end });
  wipeScannerMemory('pass');
  await Promise.all([secrets.removeItem(TOKEN_KEY), AsyncStorage.removeItem(PASS_KEY)]);
}
