import type { Language } from '@/types/accounts';

// These concern the web page. A phone has no need of them.

export const keepAppOffline = async (): Promise<boolean> => true;

export const keepStorage = async (): Promise<boolean> => true;

export function declareLanguage(_language: Language): void {}

export const onStrayTyping = (_focusField: () => void): (() => void) | undefined => undefined;

export const LINK_BASE = '';
