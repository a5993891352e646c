import type { Language } from '@/types/accounts';

export const LINK_BASE = 'app';

export function keepAppOffline(): void {
  // Browsers offer service workers only over HTTPS and on loopback. Without one the app works online.
  navigator.serviceWorker?.register(`/${LINK_BASE}/sw.js`).catch(() => undefined);
}

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
