import { type CellObject, read, SSF } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import { decode } from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { IMPORT_LIMITS, OLD_ENCODINGS, type OldEncoding } from '@/types/imports';
import { MEGABYTE } from '@/utils/limits';
import { badInput, Refusal } from '../refusal';
import { findHeader } from './headings';
import { dayOfSerial } from './dates';

export interface Table {
  name: string;
  /** Each cell as text, a date cell as `YYYY-MM-DD`. Blank rows stay, so that rows keep their numbers. */
  rows: string[][];
  encoding?: OldEncoding;
}

const ENCODINGS = ['ascii', 'utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', ...OLD_ENCODINGS];

export const tooLarge = (reason: 'sheet_too_large' | 'too_many_rows', limit: number): Refusal =>
  new Refusal(413, { reason, field: 'file', limit });

function readText(bytes: Buffer, chosen: OldEncoding | undefined): Table {
  const encoding = chosen ?? detect(bytes, { detectEncodings: ENCODINGS }).encoding ?? '';
  const text = decode(bytes, encoding.replace('-SIG', '')).replace(/\r\n?/g, '\n');
  // Blank lines would mislead the guess.
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const parsed = Papa.parse<string[]>(text, { delimiter });
  // Under a single heading, as when one column is pasted, a comma is part of a name.
  const isOneColumn = findHeader(parsed.data).uses.length === 1;
  const { data, errors } = isOneColumn ? Papa.parse<string[]>(text, { delimiter: '\t' }) : parsed;
  const swallowed = errors.find(({ code }) => code === 'MissingQuotes');
  if (swallowed) throw badInput('unclosed_quote', 'file', (swallowed.row ?? 0) + 1);
  return { name: '', rows: data, encoding: OLD_ENCODINGS.find((name) => name === encoding) };
}

/** Unpacks no more than each part declares, and hands on that very content. */
function repackWithinLimit(bytes: Buffer): Uint8Array {
  let size = 0;
  function filter({ originalSize }: { originalSize: number }): boolean {
    size += originalSize;
    if (size > IMPORT_LIMITS.unpackedMegabytes * MEGABYTE)
      throw tooLarge('sheet_too_large', IMPORT_LIMITS.unpackedMegabytes);
    return true;
  }
  return zipSync(unzipSync(bytes, { filter }), { level: 0 });
}

function textOf(cell: CellObject | undefined, date1904: boolean): string {
  if (typeof cell?.v !== 'number' || cell.t === 'e') return cell?.w ?? String(cell?.v ?? '');
  const format = String(cell.z);
  if (SSF.is_date(format)) return dayOfSerial(cell.v, date1904);
  // A format can hold a phone's leading zero, but the general and the scientific one drop digits.
  return /General|E\+/.test(format) ? String(cell.v) : (cell.w ?? String(cell.v));
}

function readWorkbook(bytes: Uint8Array): Table[] {
  const book = read(bytes, { dense: true, cellNF: true, cellFormula: false, cellHTML: false });
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  return book.SheetNames.filter((_name, index) => !book.Workbook?.Sheets?.[index]?.Hidden).map((name) => ({
    name,
    rows: Array.from(book.Sheets[name]?.['!data'] ?? [], (cells) =>
      Array.from(cells?.slice(0, IMPORT_LIMITS.columns) ?? [], (cell) => textOf(cell, date1904)),
    ),
  }));
}

/** The sheets of a workbook, or the one table of a CSV file or of pasted cells. */
export async function readTables(bytes: Buffer, encoding?: OldEncoding): Promise<Table[]> {
  const kind = (await fileTypeFromBuffer(bytes))?.ext ?? '';
  if (['xlsx', 'xlsm', 'ods', 'zip'].includes(kind)) return readWorkbook(repackWithinLimit(bytes));
  return kind === 'cfb' ? readWorkbook(bytes) : [readText(bytes, encoding)];
}
