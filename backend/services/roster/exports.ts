import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { type Options, stringify } from 'csv-stringify/sync';
import type { Language } from '@/types/accounts';
import type { ExportFormat, RosterEntry, RosterFilter } from '@/types/roster';
import { rosterFileName } from '@/utils/roster';
import { WORKBOOK_PROGRAM } from '../../config/paths';
import type { Reader } from '../../context';
import { listRosterIds } from '../../models/roster';
import { Refusal } from '../../refusal';
import { entryChunks } from './entries';
import { type Cell, COLUMNS, headingsIn, toCells } from './exportColumns';
import { EXPORT_WORDS } from './exportWords';
import { findRosterCamp, type RosterCamp } from './roster';

const MOST_AT_ONCE = 3;

/** The people of one export. Who they are is settled first, so that a rename meanwhile drops or repeats nobody. */
interface Snapshot {
  camp: RosterCamp;
  syncedAt: string;
  chunks: AsyncIterable<RosterEntry[]>;
}

export interface Download {
  name: string;
  content: AsyncIterable<string> | Buffer[];
}

type Send = (download: Download) => Promise<void>;

async function takeSnapshot(reader: Reader, campId: string, filter: RosterFilter): Promise<Snapshot> {
  const { db, now } = reader;
  const camp = await findRosterCamp(reader, campId);
  const ids = await listRosterIds(db, camp, filter);
  return { camp, syncedAt: now(), chunks: entryChunks(db, camp, ids) };
}

async function* asJson(
  { syncedAt, chunks }: Snapshot,
  toItem: (entry: RosterEntry) => unknown,
): AsyncGenerator<string> {
  yield `{"syncedAt":"${syncedAt}","items":[`;
  let written = 0;
  for await (const entries of chunks)
    yield entries.map((entry) => (written++ > 0 ? ',' : '') + JSON.stringify(toItem(entry))).join('');
  yield ']}';
}

/** Excel reads a phone such as 0612345678 as a number, and a note such as 1/2 as a date. */
function keptAsText(cell: Cell, index: number): Cell {
  const { kind, name } = COLUMNS[index] ?? {};
  return kind === 'text' && name !== 'ticketNumber' && /^\d[\d\s.,/:e%-]*$/i.test(String(cell))
    ? `'${cell}`
    : cell;
}

async function* asCsv({ camp, chunks }: Snapshot, language: Language): AsyncGenerator<string> {
  const words = EXPORT_WORDS[language];
  const format: Options = {
    delimiter: words.delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[,;\t\n]/,
  };
  // Without the byte-order mark Excel misreads accents.
  yield stringify([headingsIn(words)], { ...format, bom: true });
  const toRow = (entry: RosterEntry): Cell[] => toCells(entry, words, camp.timeZone).map(keptAsText);
  for await (const entries of chunks) yield stringify(entries.map(toRow), format);
}

async function asWorkbook(snapshot: Snapshot, language: Language): Promise<Buffer> {
  const rows = asJson(snapshot, (entry) => toCells(entry, EXPORT_WORDS[language], snapshot.camp.timeZone));
  const writer = spawn(process.execPath, [WORKBOOK_PROGRAM, language], { stdio: ['pipe', 'pipe', 'ignore'] });
  const [workbook, [code, signal]] = await Promise.all([
    buffer(writer.stdout),
    once(writer, 'close'),
    pipeline(rows, writer.stdin),
  ]);
  if (code !== 0) throw new Error(`The workbook's writer ended with ${code ?? signal}`);
  return workbook;
}

/** Runs a few jobs at once, and refuses the next rather than let it wait. */
function fewAtOnce(): (job: () => Promise<void>) => Promise<void> {
  let running = 0;
  return async (job) => {
    if (running >= MOST_AT_ONCE) throw new Refusal(429, { reason: 'too_many_exports', limit: MOST_AT_ONCE });
    running++;
    await job().finally(() => running--);
  };
}

// Counted apart, so that devices which renew their copies never keep an organizer from a file.
const amongFiles = fewAtOnce();
const amongCopies = fewAtOnce();

interface FileRequest {
  filter: RosterFilter;
  format: ExportFormat;
  language: Language;
}

export const exportRoster = (
  reader: Reader,
  campId: string,
  request: FileRequest,
  send: Send,
): Promise<void> =>
  amongFiles(async () => {
    const { filter, format, language } = request;
    const snapshot = await takeSnapshot(reader, campId, filter);
    await send({
      name: rosterFileName(snapshot.camp.title, EXPORT_WORDS[language].title, format),
      content: format === 'csv' ? asCsv(snapshot, language) : [await asWorkbook(snapshot, language)],
    });
  });

/** The roster in one answer, to print or to keep on a device. */
export const copyRoster = (reader: Reader, campId: string, filter: RosterFilter, send: Send): Promise<void> =>
  amongCopies(async () => {
    const snapshot = await takeSnapshot(reader, campId, filter);
    await send({ name: 'roster.json', content: asJson(snapshot, (entry) => entry) });
  });
