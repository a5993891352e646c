import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { type Options, stringify } from 'csv-stringify/sync';
import type { Language } from '@/types/accounts';
import type { RosterEntry } from '@/types/roster';
import { clockInZone, dayInZone } from '@/utils/campTime';
import { formatTicketNumber } from '@/utils/ticketCode';
import type { Reader } from '../../context';
import { camps } from '../../models/camps';
import { listRoster } from '../../models/roster';
import { found } from '../../refusal';
import { toRosterEntry } from './roster';
import { CSV_WORDS } from './rosterCsvWords';

// Small, so that a scan never waits long behind an export.
const ROWS_PER_CHUNK = 50;
const BUSY_TURN_MS = 0.5;
const PAUSE_MS = 25;

/** An export runs flat out on an idle server, and steps back when other calls are waiting. */
async function giveWay(): Promise<void> {
  const yieldedAt = performance.now();
  await nextTurn();
  if (performance.now() - yieldedAt > BUSY_TURN_MS) await pause(PAUSE_MS);
}

/** Excel reads a phone such as 0612345678 as a number, and a note such as 1/2 as a date. */
const keptAsText = (text: string): string => (/^\d[\d\s.,/:e%-]*$/i.test(text) ? `'${text}` : text);

function toCells(entry: RosterEntry, timeZone: string, language: Language): (string | number | null)[] {
  const { statuses, yes } = CSV_WORDS[language];
  const { checkedInAt } = entry;
  return [
    keptAsText(entry.personName),
    formatTicketNumber(entry.id),
    statuses[entry.status],
    checkedInAt && `${dayInZone(checkedInAt, timeZone)} ${clockInZone(checkedInAt, timeZone)}`,
    entry.age,
    entry.birthDate,
    keptAsText(entry.householdName),
    keptAsText(entry.phone ?? ''),
    keptAsText(entry.notes),
    entry.likelyDuplicate ? yes : '',
  ];
}

export async function* rosterCsv(
  { db, now }: Reader,
  campId: string,
  language: Language,
): AsyncGenerator<string> {
  const { timeZone } = found(await camps.find(db, campId));
  const today = dayInZone(now(), timeZone);
  const { delimiter, headings } = CSV_WORDS[language];
  const format: Options = {
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[,;\t\n]/,
  };
  // Without the byte-order mark Excel misreads accents.
  yield stringify([headings], { ...format, bom: true });

  let afterId: string | undefined;
  do {
    const rows = await listRoster(db, campId, {}, afterId, ROWS_PER_CHUNK);
    yield stringify(
      rows.map((row) => toCells(toRosterEntry(row, today), timeZone, language)),
      format,
    );
    afterId = rows[ROWS_PER_CHUNK - 1]?.id;
    await giveWay();
  } while (afterId);
}
