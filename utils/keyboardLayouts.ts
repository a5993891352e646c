/**
 * A USB or Bluetooth reader sends key positions, so a code arrives garbled when the reader and the device
 * disagree on the layout. What the code's two colons turned into tells which pair of layouts it was.
 */
interface Mismatch {
  colons: string;
  typed: string;
  meant: string;
}

const MISMATCHES: Mismatch[] = [
  // A US reader on a French or Belgian keyboard, PC or Apple.
  { colons: 'M', typed: `&É"'(-§È_!ÇÀQAWZ?,`, meant: '123456678890AQZWMM' },
  // A US reader on a Swiss French keyboard.
  { colons: 'ÖÉ', typed: 'YZ', meant: 'ZY' },
  // A US reader on a Portuguese or Brazilian keyboard, and the reverse: only the colon moves.
  { colons: 'Ç>?', typed: '', meant: '' },
];

// A French reader on a US keyboard. It never yields a digit, unlike a person who separates with dots.
const FRENCH_READER: Mismatch = { colons: '.', typed: '!@#$%^&*()QAWZ:', meant: '1234567890AQZWM' };

const CODE_SHAPE = /^(\S{8})(\S)(\S{8})\2(\S{32})$/;

/** The code that the reader meant, or undefined when the text shows no known mismatch. */
export function undoKeyboardLayout(text: string): string | undefined {
  const [, scope, colon, ticket, token] = CODE_SHAPE.exec(text.toUpperCase()) ?? [];
  if (!colon) return undefined;
  const known = /\d/.test(text) ? MISMATCHES : [...MISMATCHES, FRENCH_READER];
  const mismatch = known.find(({ colons }) => colons.includes(colon));
  if (!mismatch) return undefined;
  return [...`${scope}${ticket}${token}`]
    .map((key) => mismatch.meant[mismatch.typed.indexOf(key)] ?? key)
    .join('');
}

/** About as long as a code, with the symbols of a number row where digits should be, and no web address. */
export const looksLikeWrongLayout = (text: string): boolean =>
  /^\S{46,52}$/.test(text) && !/:\/\/|[{};=]/.test(text) && /[éèçà&"'(§_]/i.test(text);
