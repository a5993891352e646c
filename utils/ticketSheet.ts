import escapeHtml from 'escape-html';
import { toString as drawQr } from 'qrcode';
import type { Language } from '@/types/accounts';

/** How every ticket's code is drawn. Without the margin, a dark background defeats a scanner. */
export const QR_STYLE = { errorCorrectionLevel: 'Q', margin: 4 } as const;

export interface TicketWords {
  kind: string;
  name: string;
  number: string;
  lines: string[];
}

// A sheet per ticket: a camera held over one sheet with several codes would admit someone who is not there.
const STYLE = `
  body { margin: 0; font-family: sans-serif; color: #000; background: #fff; text-align: center }
  section { max-width: 110mm; margin: 10mm auto; padding: 8mm; border: 1px solid #000; border-radius: 4mm }
  section + section { break-before: page }
  h1, p { margin: 2mm 0; overflow-wrap: anywhere }
  svg { width: 70mm; height: 70mm }`;

async function section({ code, kind, name, number, lines }: TicketWords & { code: string }): Promise<string> {
  const paragraph = (text: string): string => `<p dir="auto">${escapeHtml(text)}</p>`;
  const picture = await drawQr(code, { type: 'svg', ...QR_STYLE });
  return `<section>${paragraph(kind)}<h1 dir="auto">${escapeHtml(name)}</h1>${lines.map(paragraph).join('')}${picture}${paragraph(number)}</section>`;
}

/** A printable page of tickets. */
export async function ticketSheet(
  title: string,
  language: Language,
  tickets: (TicketWords & { code: string })[],
): Promise<string> {
  const sections = await Promise.all(tickets.map(section));
  const head = `<meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE}</style>`;
  return `<!doctype html><html lang="${language}"><head>${head}</head><body>${sections.join('')}</body></html>`;
}
