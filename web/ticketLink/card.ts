import type { TFunction } from 'i18next';
import { saveTicketPicture } from '@/device/ticketPicture.web';
import { colors } from '@/theme/tokens';
import type { Language } from '@/types/accounts';
import type { Ticket } from '@/types/tickets';
import { qrSvg } from '@/utils/ticketSheet';
import { BAND_TONES, STATUS_TONES, ticketWords } from '@/utils/ticketWords';
import { type Child, element } from './element';

/** A ticket as My tickets shows it, and the button that saves it. */
export async function ticketCard(t: TFunction, language: Language, ticket: Ticket): Promise<Child[]> {
  const words = ticketWords(t, language, ticket);
  const { code } = ticket;
  const bandColor = colors[BAND_TONES[ticket.kind]];
  const tone = STATUS_TONES[ticket.status];
  const pill = `color: var(--${tone}); background: var(--${tone}Tint, var(--tint))`;
  const ariaLabel = t('tickets.qrOf', { name: words.name });
  return [
    element(
      'article',
      {},
      element('p', { className: 'band', style: `background: ${bandColor}` }, words.kind),
      code
        ? element('div', { className: 'code', role: 'img', ariaLabel, innerHTML: await qrSvg(code) })
        : element('p', { className: 'message' }, words.whyNoCode),
      element('h2', { dir: 'auto' }, words.name),
      element(
        'p',
        { className: 'number' },
        words.number,
        element('span', { className: 'status', style: pill }, words.status),
      ),
      element('p', { className: 'small' }, words.lines.join('\n')),
      ...words.remarks.map((remark) => element('p', { className: 'remark' }, remark)),
    ),
    code &&
      element(
        'button',
        { className: 'filled', onclick: () => saveTicketPicture({ ...words, code, bandColor }) },
        t('tickets.savePicture'),
      ),
  ];
}
