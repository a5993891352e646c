import { styleText } from 'node:util';
import { renderUnicodeCompact } from 'uqr';

/** Ends with the address alone on its line, for a script or a double click. */
export function showLink(heading: string, url: string): string[] {
  const rows = renderUnicodeCompact(url, { border: 2 }).split('\n');
  // The colours are fixed, since a terminal with a light ground would show the code inverted.
  const code = process.stdout.isTTY ? rows.map((row) => styleText(['whiteBright', 'bgBlack'], row)) : rows;
  return ['', heading, ...code, url];
}
