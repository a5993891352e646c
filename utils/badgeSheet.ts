import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import type { Language } from '@/types/accounts';
import type { Badge } from '@/types/tickets';
import { type Paper, printedPage } from './printedPage';
import { formatTicketNumber } from './ticketCode';
import { qrSvg } from './ticketSheet';

// In millimetres. Two columns of four fit both papers, clear of the edge that a printer cannot reach.
const [WIDTH, HEIGHT, MARK] = [90, 58, 4];
const [COLUMNS, ROWS] = [2, 4];
const PER_SHEET = COLUMNS * ROWS;

const styleFor = (paper: Paper): string => `
  @page { size: ${paper}; margin: 0 }
  * { box-sizing: border-box; margin: 0 }
  body { font-family: sans-serif; color: #000; background: #fff; -webkit-text-size-adjust: none }
  section { padding: 22mm 0 ${MARK}mm; break-inside: avoid }
  section + section { break-before: page }
  .grid { position: relative; display: grid; width: ${COLUMNS * WIDTH}mm; margin: auto;
    grid-template: repeat(${ROWS}, ${HEIGHT}mm) / repeat(${COLUMNS}, ${WIDTH}mm) }
  .marks { position: absolute; width: 100%; height: 100%; overflow: visible; stroke: #000; stroke-width: 0.15 }
  article { display: flex; align-items: center; padding: 4mm 2mm 4mm 5mm }
  .words { display: flex; flex-direction: column; justify-content: space-between; width: 43mm; height: 100%;
    line-height: 1.2; overflow-wrap: anywhere }
  .code { width: 40mm; font-size: 10pt; font-weight: bold; text-align: center }
  .code svg { display: block }`;

const cuts = (count: number, step: number): number[] =>
  Array.from({ length: count + 1 }, (_, index) => index * step);
const CROSSES = cuts(COLUMNS, WIDTH).flatMap((x) =>
  cuts(ROWS, HEIGHT).map((y) => `M${x - MARK} ${y}h${2 * MARK}M${x} ${y - MARK}v${2 * MARK}`),
);
const CUT_MARKS = `<svg class="marks" viewBox="0 0 ${COLUMNS * WIDTH} ${ROWS * HEIGHT}"><path d="${CROSSES.join('')}"/></svg>`;

// In letters of 1 pt: a line's length, and each text's share of the badge.
const LINE_ROOM = 165;
const TEXTS = {
  title: { tag: 'p', largest: 9, room: 2800 },
  name: { tag: 'h1', largest: 19, room: 5000 },
  group: { tag: 'p', largest: 11, room: 2600 },
};

/** Long text is set smaller, so that words stay whole and every letter has room. */
function fitted(text: string, { tag, largest, room }: typeof TEXTS.name): string {
  const longestWord = Math.max(...text.split(/[\s-]/).map(({ length }) => length + 1));
  const points = Math.min(largest, Math.max(8, LINE_ROOM / longestWord), Math.sqrt(room / text.length));
  return `<${tag} dir="auto" style="font-size: ${points.toFixed(1)}pt">${escapeHtml(text)}</${tag}>`;
}

export interface BadgeOrder {
  campTitle: string;
  paper: Paper;
  badges: Badge[];
}

export async function badgeSheets(
  t: TFunction,
  language: Language,
  { campTitle, paper, badges }: BadgeOrder,
): Promise<string> {
  async function draw({ id, personName, group, code }: Badge): Promise<string> {
    const words =
      fitted(campTitle, TEXTS.title) + fitted(personName, TEXTS.name) + fitted(group, TEXTS.group);
    const number = t('tickets.number', { number: formatTicketNumber(id) });
    return `<article><div class="words">${words}</div><div class="code">${await qrSvg(code)}${number}</div></article>`;
  }

  let body = '';
  for (let first = 0; first < badges.length; first += PER_SHEET) {
    const drawn = await Promise.all(badges.slice(first, first + PER_SHEET).map(draw));
    body += `<section><div class="grid">${CUT_MARKS}${drawn.join('')}</div></section>`;
    // Hundreds of codes take seconds, during which the screen must still answer.
    await new Promise((resume) => setTimeout(resume));
  }
  return printedPage({ title: `${t('badges.title')} ${campTitle}`, language, style: styleFor(paper), body });
}
