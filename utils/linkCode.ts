import { ID_LENGTH } from './ticketCode';

export const SHORT_CODE_LENGTH = ID_LENGTH;

/** The code of a pasted link, or of a short code as people type it. */
export const readLinkCode = (typed: string): string =>
  typed
    .slice(typed.lastIndexOf('#') + 1)
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
