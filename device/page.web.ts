import type { Language } from '@/types/accounts';

export const LINK_BASE = 'app';

/** Says whether the page will open with no network. That takes loopback or a certificate that the browser trusts. */
export async function keepOffline(folder: string): Promise<boolean> {
  return Boolean(await navigator.serviceWorker?.register(`${folder}sw.js`).catch(() => undefined));
}

export const keepAppOffline = (): Promise<boolean> => keepOffline(`/${LINK_BASE}/`);

/** Asks the browser not to clear the site's storage by itself. Safari agrees only for an installed app. */
export const keepStorage = async (): Promise<boolean> =>
  Boolean(await navigator.storage?.persist?.().catch(() => false));

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}

/** In a browser every button takes the focus, and a reader's next code would then be typed into nothing. */
export function onStrayTyping(focusField: () => void): () => void {
  const watching = new AbortController();
  const isTyping = ({ key, ctrlKey, metaKey, target }: KeyboardEvent): boolean =>
    /^\S$/.test(key) && !ctrlKey && !metaKey && !(target as Element).closest('input, textarea, [aria-modal]');
  document.addEventListener('keydown', (event) => isTyping(event) && focusField(), {
    capture: true,
    signal: watching.signal,
  });
  return () => watching.abort();
}
