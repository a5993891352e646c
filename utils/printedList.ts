import escapeHtml from 'escape-html';
import type { Language } from '@/types/accounts';
import { printedPage } from './printedPage';

export interface PrintedSection {
  title: string;
  summary: string;
  /** The first cell is a name. */
  rows: string[][];
}

interface PrintedList {
  title: string;
  language: Language;
  /** `share` is a percentage of the page's width. */
  columns: { heading: string; share: number }[];
  sections: PrintedSection[];
}

const STYLE = `
  @page { margin: 12mm }
  body { margin: 0; font: 9pt sans-serif; color: #000; background: #fff }
  section + section { break-before: page }
  h1 { margin: 0; font-size: 15pt; overflow-wrap: anywhere }
  p { margin: 1mm 0 3mm }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  tr { break-inside: avoid }
  th, td { padding: 1.4mm 1.2mm; border-bottom: 0.2mm solid #999; text-align: start; vertical-align: top }
  th { border-bottom: 0.4mm solid #000 }
  td { white-space: pre-line; overflow-wrap: anywhere }
  td:first-child { position: relative; padding-left: 6mm; font-weight: bold }
  td:first-child::before { content: ''; position: absolute; left: 0.5mm; width: 3mm; height: 3mm; border: 0.25mm solid }`;

/** Tables of names with a box to tick beside each. A section starts a new sheet, so that it can be handed out. */
export function printedList({ title, language, columns, sections }: PrintedList): string {
  const headings = columns.map(
    ({ heading, share }) => `<th style="width: ${share}%">${escapeHtml(heading)}</th>`,
  );
  const line = (cells: string[]): string =>
    `<tr>${cells.map((cell) => `<td>${escapeHtml(cell)}</td>`).join('')}</tr>`;
  const tables = sections.map(
    (section) =>
      `<section><h1>${escapeHtml(section.title)}</h1><p>${escapeHtml(section.summary)}</p>` +
      `<table><thead><tr>${headings.join('')}</tr></thead><tbody>${section.rows.map(line).join('')}</tbody></table></section>`,
  );
  return printedPage({ title, language, style: STYLE, body: tables.join('') });
}
