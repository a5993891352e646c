import type { Language } from '@/types/accounts';

export const LINK_BASE = 'app';

export function keepAppOffline(): void {
  // Browsers offer service workers only over HTTPS and on loopback. Without one the app works online.
  navigator.serviceWorker?.register(`/${LINK_BASE}/sw.js`).catch(() => undefined);
}

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}

/** In a browser every button takes the focus, and a reader's next code would then be typed into nothing. */
export function onStrayTyping(focusField: () => void): () => void {
  const watching = new AbortController();
  const isTyping = ({ key, ctrlKey, metaKey }: KeyboardEvent): boolean =>
    /^\S$/.test(key) && !ctrlKey && !metaKey;
  document.addEventListener('keydown', (event) => isTyping(event) && focusField(), {
    capture: true,
    signal: watching.signal,
  });
  return () => watching.abort();
}
