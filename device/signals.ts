import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import amber from '@/assets/sounds/amber.wav';
import counted from '@/assets/sounds/counted.wav';
import green from '@/assets/sounds/green.wav';
import leaving from '@/assets/sounds/leaving.wav';
import red from '@/assets/sounds/red.wav';
import { playSound, readySpeaker } from './speaker';

/** A green sounds different in each mode, so that a scanner left in the wrong one is heard. */
const CUES = {
  green: { sound: green, vibration: NotificationFeedbackType.Success },
  leaving: { sound: leaving, vibration: NotificationFeedbackType.Success },
  counted: { sound: counted, vibration: NotificationFeedbackType.Success },
  red: { sound: red, vibration: NotificationFeedbackType.Error },
  amber: { sound: amber, vibration: NotificationFeedbackType.Warning },
};

export type Cue = keyof typeof CUES;

export const readySignals = (): (() => void) | undefined =>
  readySpeaker(Object.values(CUES).map(({ sound }) => sound));

/** Gives a verdict to the senses other than sight. A device that lacks one of them still shows it. */
export function giveSignal(cue: Cue, words: string, muted: boolean): void {
  const { sound, vibration } = CUES[cue];
  AccessibilityInfo.announceForAccessibility(words);
  void Promise.allSettled([notificationAsync(vibration), muted || playSound(sound)]);
}
