import { looksLikeWrongLayout, undoKeyboardLayout } from './keyboardLayouts';

/** Crockford base32: no I, L, O or U, and all of it fits a QR code's compact alphanumeric mode. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ID_LENGTH = 8;
export const TOKEN_LENGTH = 32;

export interface TicketCode {
  /** The camp of a camp ticket, or the ride of a boarding ticket. */
  scopeId: string;
  ticketId: string;
  token: string;
}

export type CodeReading =
  | { type: 'code'; code: TicketCode }
  | { type: 'number'; ticketId: string }
  | { type: 'unreadable'; reason: 'not_a_ticket' | 'keyboard_layout' };

const ONLY_ALPHABET = new RegExp(`^[${CODE_ALPHABET}]+$`);

/** "No.", "N°" or "Nº" as a ticket prints it before its number, and as people type that. */
const NUMBER_LABEL = /^(?:n\.?\s?[°º˚]\.?|n\.o|no?\.|no\s|[#№])/i;

export const formatCode = ({ scopeId, ticketId, token }: TicketCode): string =>
  `${scopeId}:${ticketId}:${token}`;

export const formatTicketNumber = (id: string): string => `${id.slice(0, 4)}-${id.slice(4)}`;

const symbolsOf = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[\s:\p{Pd}\p{Cf}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

function readPlain(text: string): CodeReading | undefined {
  const symbols = symbolsOf(text);
  if (!ONLY_ALPHABET.test(symbols)) return undefined;
  if (symbols.length === ID_LENGTH) return { type: 'number', ticketId: symbols };
  if (symbols.length !== 2 * ID_LENGTH + TOKEN_LENGTH) return undefined;
  const code = {
    scopeId: symbols.slice(0, ID_LENGTH),
    ticketId: symbols.slice(ID_LENGTH, 2 * ID_LENGTH),
    token: symbols.slice(2 * ID_LENGTH),
  };
  return { type: 'code', code };
}

/** Reads whatever a camera, a person or a keyboard-style reader hands over. */
export function readCode(input: string): CodeReading {
  const text = input.normalize('NFC').trim();
  const retyped = undoKeyboardLayout(text);
  const reading =
    (retyped === undefined ? undefined : readPlain(retyped)) ??
    readPlain(text) ??
    readPlain(text.replace(NUMBER_LABEL, ''));
  return (
    reading ?? { type: 'unreadable', reason: looksLikeWrongLayout(text) ? 'keyboard_layout' : 'not_a_ticket' }
  );
}

/** A ticket number, or a slip of the finger away from one. */
export const looksLikeNumber = (text: string): boolean =>
  /^\w{6,9}$/.test(symbolsOf(text.trim().replace(NUMBER_LABEL, '')));
