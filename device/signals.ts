import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import amberSound from '@/assets/sounds/amber.wav';
import greenSound from '@/assets/sounds/green.wav';
import redSound from '@/assets/sounds/red.wav';

const SIGNALS = {
  green: { sound: greenSound, vibration: NotificationFeedbackType.Success },
  red: { sound: redSound, vibration: NotificationFeedbackType.Error },
  amber: { sound: amberSound, vibration: NotificationFeedbackType.Warning },
};

export type Signal = keyof typeof SIGNALS;

const players: Partial<Record<Signal, AudioPlayer>> = {};

async function playSound(signal: Signal): Promise<void> {
  const player = (players[signal] ??= createAudioPlayer(SIGNALS[signal].sound));
  await player.seekTo(0);
  player.play();
}

/** Gives a verdict to the senses other than sight. A device that lacks one of them still shows it. */
export function giveSignal(signal: Signal, words: string, muted: boolean): void {
  AccessibilityInfo.announceForAccessibility(words);
  void Promise.allSettled([notificationAsync(SIGNALS[signal].vibration), muted || playSound(signal)]);
}
