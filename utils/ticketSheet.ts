import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { toString as drawQr } from 'qrcode';
import type { Language } from '@/types/accounts';
import type { Ticket } from '@/types/tickets';
import { printedPage } from './printedPage';
import { type TicketFace, ticketWords } from './ticketWords';

/** How every ticket's code is drawn. Without the margin, a dark background defeats a scanner. */
export const QR_STYLE = { errorCorrectionLevel: 'Q', margin: 4 } as const;

export const qrSvg = (code: string): Promise<string> => drawQr(code, { type: 'svg', ...QR_STYLE });

// A sheet per ticket, so that nobody has to cut them apart before the gate.
const STYLE = `
  body { margin: 0; font-family: sans-serif; color: #000; background: #fff; text-align: center }
  section { max-width: 110mm; margin: 10mm auto; padding: 8mm; border: 1px solid #000; border-radius: 4mm }
  section + section { break-before: page }
  h1, p { margin: 2mm 0; overflow-wrap: anywhere }
  svg { width: 70mm; height: 70mm }`;

async function section(code: string, { kind, name, number, lines }: TicketFace): Promise<string> {
  const paragraph = (text: string): string => `<p dir="auto">${escapeHtml(text)}</p>`;
  return `<section>${paragraph(kind)}<h1 dir="auto">${escapeHtml(name)}</h1>${lines.map(paragraph).join('')}${await qrSvg(code)}${paragraph(number)}</section>`;
}

/** A printable page of the tickets that have a code. */
export async function ticketSheet(t: TFunction, language: Language, tickets: Ticket[]): Promise<string> {
  const sections = await Promise.all(
    tickets.map((ticket) => ticket.code && section(ticket.code, ticketWords(t, language, ticket))),
  );
  return printedPage({ title: t('tickets.title'), language, style: STYLE, body: sections.join('') });
}
