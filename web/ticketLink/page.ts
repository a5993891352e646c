import './page.css';
import { keepAwake } from '@/device/display.web';
import { printOrShare } from '@/device/documents.web';
import { handLinkToApp } from '@/device/handedLink.web';
import { declareLanguage, keepOffline, keepStorage } from '@/device/page.web';
import { colors } from '@/theme/tokens';
import { type Language, LANGUAGES } from '@/types/accounts';
import { inSingleFile } from '@/utils/singleFile';
import { ticketsByCamp } from '@/utils/ticketOrder';
import { ticketSheet } from '@/utils/ticketSheet';
import { ticketCard } from './card';
import { element } from './element';
import { showPages } from './pager';
import { linkCode, type PageState, refreshTickets, store } from './state';
import { i18n } from './words';

const REFRESH_MS = 4000;

function languagePicker(chosen: Language, ariaLabel: string): HTMLElement {
  const options = LANGUAGES.map((value) =>
    element(
      'option',
      { value, selected: value === chosen },
      new Intl.DisplayNames(value, { type: 'language' }).of(value),
    ),
  );
  const picker = element('select', { ariaLabel }, ...options);
  picker.onchange = () => store.setState({ language: picker.value as Language });
  return picker;
}

async function draw({ language, tickets, problem, isOnlineOnly }: PageState): Promise<void> {
  const t = i18n.getFixedT(language);
  const print = async (): Promise<void> => printOrShare(await ticketSheet(t, language, tickets));
  const [inOrder = []] = ticketsByCamp(tickets, Date.now()).values();
  const pages = await Promise.all(
    inOrder.map(async (ticket) =>
      element(
        'section',
        { tabIndex: 0 },
        ...(await ticketCard(t, language, ticket)),
        ticket.code && element('button', { onclick: print }, t('tickets.print')),
        !problem &&
          element('a', { href: '../tickets', onclick: () => handLinkToApp(linkCode) }, t('ticketLink.add')),
        element(
          'p',
          { className: isOnlineOnly ? 'warning' : 'small' },
          t(isOnlineOnly ? 'tickets.onlineOnly' : 'tickets.keepHint'),
        ),
      ),
    ),
  );

  const hasTickets = pages.length > 0;
  const news = problem
    ? t(`ticketLink.problems.${hasTickets && problem === 'no_answer' ? 'offline' : problem}`)
    : !hasTickets && t('common.loading');
  const main = element(
    'main',
    {},
    news && element('p', { role: 'status', className: hasTickets ? 'warning' : 'message' }, news),
  );
  const header = element(
    'header',
    {},
    element('h1', {}, t('tickets.title')),
    languagePicker(language, t('ticketLink.language')),
  );
  document.title = t('tickets.title');
  declareLanguage(language);
  document.getElementById('root')?.replaceChildren(header, main);
  if (hasTickets) showPages(t, main, pages);
}

async function followServer(): Promise<void> {
  while (await refreshTickets()) {
    await new Promise((resume) => setTimeout(resume, REFRESH_MS));
    // A hidden page gets no frames, and so asks nothing.
    await new Promise(requestAnimationFrame);
  }
}

for (const [name, color] of Object.entries(colors)) document.body.style.setProperty(`--${name}`, color);
const inTurn = inSingleFile();
void inTurn(() => draw(store.getState()));
store.subscribe(
  (state, before) => JSON.stringify(state) !== JSON.stringify(before) && inTurn(() => draw(state)),
);
void followServer();

void keepStorage();
void keepOffline('./').then((isKept) => store.setState({ isOnlineOnly: !isKept }));
keepAwake();
document.addEventListener('visibilitychange', () => document.hidden || keepAwake());
// Another link opened in the same tab differs only in its fragment.
window.addEventListener('hashchange', () => location.reload());
