import type { Language } from '@/types/accounts';

// These concern the web page. A phone has the app installed, and takes its language from the text.

export function keepAppOffline(): void {}

export function declareLanguage(_language: Language): void {}

export const LINK_BASE = '';
