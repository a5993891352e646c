import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { brighten, keepAwake } from '@/device/display';

function watchAppState(onChange: () => void): () => void {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

/** This screen is in front, and so is the app. */
export function useIsShowing(): boolean {
  const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
  return useIsFocused() && appState !== 'background' && appState !== 'inactive';
}

export function useAwakeScreen({ bright }: { bright: boolean }): void {
  const isShowing = useIsShowing();
  const reason = useId();
  useEffect(() => (isShowing ? keepAwake(reason) : undefined), [isShowing, reason]);
  useEffect(() => (isShowing && bright ? brighten() : undefined), [isShowing, bright]);
}
