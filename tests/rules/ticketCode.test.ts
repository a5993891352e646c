import { array, assert, constantFrom, nat, oneof, property, record, string } from 'fast-check';
import { expect, test } from 'vitest';
import { createSightings, OUT_OF_VIEW_MS } from '@/utils/sightings';
import { CODE_ALPHABET, formatCode, formatTicketNumber, looksLikeNumber, readCode } from '@/utils/ticketCode';
import { onAzerty } from '../support/keyboards';

const symbols = (length) =>
  string({ unit: constantFrom(...CODE_ALPHABET), minLength: length, maxLength: length });
const codes = record({ scopeId: symbols(8), ticketId: symbols(8), token: symbols(32) });
const gaps = array(constantFrom('', '', ' ', '-', '–', '\u00a0', '\n'), { minLength: 50, maxLength: 50 });

const sloppily = (text, separators) =>
  [...text.toLowerCase()]
    .map((key, index) => ({ 0: 'o', 1: index % 2 ? 'I' : 'l' })[key] ?? key)
    .map((key, index) => key + separators[index])
    .join('');

test('any text is read as a well-formed code, a number, or nothing', () =>
  assert(
    property(
      oneof(
        string({ unit: 'binary', maxLength: 120 }),
        string({ unit: constantFrom(...'AM0é:.ß ı-'), minLength: 8, maxLength: 52 }),
      ),
      (text) => {
        const reading = readCode(text);
        const shown =
          reading.type === 'code' ? formatCode(reading.code) : (reading.ticketId ?? reading.reason);
        expect(shown).toMatch(
          /^([0-9A-HJKMNP-TV-Z]{8}(:[0-9A-HJKMNP-TV-Z]{8}:[0-9A-HJKMNP-TV-Z]{32})?|not_a_ticket|keyboard_layout)$/,
        );
      },
    ),
    { numRuns: 3000 },
  ));

test('a code or number reads the same however it is typed', () =>
  assert(
    property(codes, gaps, (code, separators) => {
      expect(readCode(sloppily(formatCode(code), separators))).toEqual({ type: 'code', code });
      expect(readCode(sloppily(formatTicketNumber(code.ticketId), separators))).toEqual({
        type: 'number',
        ticketId: code.ticketId,
      });
    }),
  ));

test('a number is read with the label that a ticket prints, and still looks like one when a character is missing', () =>
  assert(
    property(
      symbols(8),
      constantFrom('', 'No. ', 'no.', 'NO ', 'N° ', 'Nº ', 'n.º ', '#'),
      nat(7),
      (ticketId, label, lost) => {
        expect(readCode(label + formatTicketNumber(ticketId))).toEqual({ type: 'number', ticketId });
        const short = label + formatTicketNumber(ticketId.slice(0, lost) + ticketId.slice(lost + 1));
        expect([readCode(short).type, looksLikeNumber(short)]).toEqual(['unreadable', true]);
      },
    ),
  ));

test('a reader’s code is read rightly on French and Portuguese keyboards', () => {
  expect(onAzerty('2047')).toBe("éà'è");
  assert(
    property(codes, (code) => {
      for (const typed of [onAzerty(formatCode(code)), formatCode(code).replaceAll(':', 'Ç')])
        expect(readCode(typed)).toEqual({ type: 'code', code });
    }),
    { numRuns: 500 },
  );
});

test('a code that fires 30 times a second for 10 s is one showing, and a new one after it has been away', () => {
  const { isNew } = createSightings();
  const firings = Array.from({ length: 300 }, (_, index) => isNew('first', index * 33));
  expect(firings.filter(Boolean)).toHaveLength(1);
  expect([isNew('second', 9900), isNew('first', 9950), isNew('first', 9950 + OUT_OF_VIEW_MS)]).toEqual([
    true,
    false,
    true,
  ]);
});
