import escapeHtml from 'escape-html';
import type { Language } from '@/types/accounts';

/** In points. The names are those of CSS's `@page { size }`. */
export const PAPERS = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } } as const;
export type Paper = keyof typeof PAPERS;

interface PrintedPage {
  title: string;
  language: Language;
  style: string;
  /** HTML, in which the caller has escaped users' text. */
  body: string;
}

export function printedPage({ title, language, style, body }: PrintedPage): string {
  const head = `<meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${style}</style>`;
  return `<!doctype html><html lang="${language}"><head>${head}</head><body>${body}</body></html>`;
}
