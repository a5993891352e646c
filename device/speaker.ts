import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const players = new Map<number, AudioPlayer>();

function playerOf(sound: number): AudioPlayer {
  const player = players.get(sound) ?? createAudioPlayer(sound);
  players.set(sound, player);
  return player;
}

/** Loads short sounds ahead of their use. What it returns ends that use, which takes nothing on a phone. */
export function readySpeaker(sounds: number[]): (() => void) | undefined {
  sounds.forEach(playerOf);
  return undefined;
}

export async function playSound(sound: number): Promise<void> {
  const player = playerOf(sound);
  // Until a mode is set, iOS lets the silent switch mute an app. The Scanner has a mute button of its own.
  await Promise.all([
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
    player.seekTo(0),
  ]);
  player.play();
}
