import type { Language } from '@/types/accounts';

// These concern the web page. A phone has no need of them.

export function keepAppOffline(): void {}

export function declareLanguage(_language: Language): void {}

export const onStrayTyping = (_focusField: () => void): (() => void) | undefined => undefined;

export const LINK_BASE = '';
