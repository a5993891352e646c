import { LINK_BASE } from './page';

const LINK_PAGE = new RegExp(`^/${LINK_BASE}/(join|reset)/?$`);
const KEPT = 'link-code';

/** The code of the join, invitation or reset link that this page shows. */
export const codeInAddress = (): string | undefined =>
  (LINK_PAGE.test(location.pathname) && location.hash.slice(1)) || sessionStorage.getItem(KEPT) || undefined;

/** A trip to the sign-in provider loses the address. */
export const keepCodeForReturn = (): void => sessionStorage.setItem(KEPT, codeInAddress() ?? '');

export function putCodeInAddress(code: string | undefined): void {
  sessionStorage.removeItem(KEPT);
  history.replaceState(null, '', code ? `/${LINK_BASE}/join#${code}` : `/${LINK_BASE}/`);
}

/** A second link that is opened over the first does not load the page again. */
export const watchAddress = (onChange: () => void): void => addEventListener('hashchange', onChange);
