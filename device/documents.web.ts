import { safeFileName } from '@/utils/fileName';

const FRAME_ID = 'print-frame';

/**
 * The browser's print dialog also saves a PDF. The frame stays until the next printing or sign-out, because
 * Android's Chrome fires `afterprint` before it has read the page.
 */
export async function printOrShare(html: string): Promise<void> {
  await clearDocuments();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, inert: true });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export async function saveFile(name: string, bytes: ArrayBuffer, mimeType: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const clearDocuments = async (): Promise<void> => document.getElementById(FRAME_ID)?.remove();
