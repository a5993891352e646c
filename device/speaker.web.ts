import { Asset } from 'expo-asset';

// Safari lets an <audio> element start only in a tap, and a verdict comes with none. An AudioContext starts in a tap
// or while the camera runs, and then plays at any time.

declare global {
  interface Navigator {
    /** Only Safari has it. */
    audioSession?: { type: 'auto' | 'playback' };
  }
}

let context: AudioContext | undefined;
const files = new Map<number, ArrayBuffer>();

function wake(): AudioContext {
  // Or the silent switch mutes it. The Scanner has a mute button of its own.
  if (navigator.audioSession) navigator.audioSession.type = 'playback';
  context ??= new AudioContext();
  // A call or a locked screen suspends it again.
  void context.resume();
  return context;
}

async function load(sound: number): Promise<ArrayBuffer> {
  const file = files.get(sound) ?? (await (await fetch(Asset.fromModule(sound).uri)).arrayBuffer());
  files.set(sound, file);
  return file;
}

export function readySpeaker(sounds: number[]): () => void {
  void Promise.allSettled(sounds.map(load));
  const listening = new AbortController();
  for (const gesture of ['click', 'keydown'])
    document.addEventListener(gesture, wake, { capture: true, signal: listening.signal });
  return () => {
    listening.abort();
    void context?.suspend();
  };
}

export async function playSound(sound: number): Promise<void> {
  const speaker = wake();
  // Decoding empties the buffer that it is given.
  const buffer = await speaker.decodeAudioData((await load(sound)).slice(0));
  const source = new AudioBufferSourceNode(speaker, { buffer });
  source.connect(speaker.destination);
  source.start();
}
