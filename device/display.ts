import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { inSingleFile } from '@/utils/singleFile';

type Undo = () => void;

// In single file, so that a quick leave and return never takes full brightness for the user's own setting.
const queue = inSingleFile();

/** A device that refuses still shows the ticket. */
const inTurn = (step: () => Promise<unknown>): void => void queue(step).catch(() => undefined);

export function keepAwake(reason: string): Undo {
  inTurn(() => activateKeepAwakeAsync(reason));
  return () => inTurn(() => deactivateKeepAwake(reason));
}

export function brighten(): Undo {
  let before: number | undefined;
  inTurn(async () => {
    before = await getBrightnessAsync();
    await setBrightnessAsync(1);
  });
  return () =>
    inTurn(async () => {
      if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
      else if (before !== undefined) await setBrightnessAsync(before);
    });
}
