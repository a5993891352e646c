import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import type { Language } from '@/types/accounts';
import type { SharedLink } from '@/types/links';
import { printedPage } from './printedPage';
import { qrSvg } from './ticketSheet';

const STYLE = `
  body { margin: 12mm; font: 18pt sans-serif; color: #000; background: #fff; text-align: center; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 34pt }
  svg { width: 120mm; height: 120mm }
  strong { font: bold 40pt monospace; letter-spacing: 0.1em }`;

export async function joinPoster(
  t: TFunction,
  language: Language,
  { url, shortCode }: SharedLink,
): Promise<string> {
  const address = url.slice(0, url.indexOf('/app/'));
  const body = `
    <h1>${escapeHtml(t('joinLink.poster.title'))}</h1>
    <p>${escapeHtml(t('joinLink.poster.scan'))}</p>
    ${await qrSvg(url)}
    <p>${escapeHtml(t('joinLink.poster.type', { address }))}</p>
    <strong>${escapeHtml(shortCode)}</strong>`;
  return printedPage({ title: t('joinLink.title'), language, style: STYLE, body });
}
