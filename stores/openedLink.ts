import { create } from 'zustand';
import { codeInAddress, putCodeInAddress, watchAddress } from '@/device/linkAddress';

/** While it holds a code, that link's screen stands in front of the app. */
export const useOpenedLink = create<{ code: string | undefined }>(() => ({ code: codeInAddress() }));

watchAddress(() => useOpenedLink.setState({ code: codeInAddress() }));

export function openLink(code: string | undefined): void {
  putCodeInAddress(code);
  useOpenedLink.setState({ code });
}

export const closeLink = (): void => openLink(undefined);
