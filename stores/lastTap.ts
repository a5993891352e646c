import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Longer than the gap within a double tap, and shorter than it takes to read and decide. */
export const MOMENT_MS = 400;

/** Where a finger has just pressed. */
export const useLastTap = create<{ point?: { x: number; y: number } }>(() => ({}));

/** A press by keyboard or screen reader has no place. */
export function noteTap(event?: GestureResponderEvent): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x && y) useLastTap.setState({ point: { x, y } });
}
