import type { TFunction } from 'i18next';
import { element } from './element';

// Outlives a redrawing, so that a check-in does not turn back to the first ticket.
let shown = 0;

/** Shows one page at a time in `parent`, since a camera must never see two codes. */
export function showPages(t: TFunction, parent: HTMLElement, pages: HTMLElement[]): void {
  const strip = element('div', { className: 'pages', tabIndex: 0 }, ...pages);
  const previous = element(
    'button',
    { ariaLabel: t('common.previous'), onclick: () => turnTo(shown - 1) },
    '‹',
  );
  const next = element('button', { ariaLabel: t('common.next'), onclick: () => turnTo(shown + 1) }, '›');
  const position = element('span', { ariaLive: 'polite' });

  function follow(): void {
    shown = Math.round(strip.scrollLeft / strip.clientWidth) || 0;
    previous.disabled = shown === 0;
    next.disabled = shown === pages.length - 1;
    position.textContent = t('common.position', { position: shown + 1, total: pages.length });
    for (const [index, page] of pages.entries()) page.inert = index !== shown;
  }

  function turnTo(index: number): void {
    strip.scrollLeft = index * strip.clientWidth;
    follow();
  }

  strip.onscroll = follow;
  parent.append(strip, pages.length > 1 ? element('nav', {}, previous, position, next) : '');
  turnTo(shown);
}
