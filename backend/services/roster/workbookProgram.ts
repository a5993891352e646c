import { constants, setPriority } from 'node:os';
import { json } from 'node:stream/consumers';
import writeExcelFile, { type Cell as SheetCell } from 'write-excel-file/node';
import type { Language } from '@/types/accounts';
import { type Cell, type CellKind, COLUMNS, headingsIn } from './exportColumns';
import { EXPORT_WORDS } from './exportWords';

// Reads rows as JSON and writes a workbook. That is seconds of work at a stretch, hence a process of its own.
setPriority(constants.priority.PRIORITY_LOW);

// A spreadsheet's dates have no zone, and the library writes them as UTC.
const CELLS: Record<CellKind, (cell: Cell) => SheetCell> = {
  text: (cell) => ({ type: String, value: String(cell), format: '@' }),
  number: (cell) => ({ type: Number, value: Number(cell) }),
  day: (cell) => ({ type: Date, value: new Date(String(cell)), format: 'yyyy-mm-dd' }),
  moment: (cell) => ({
    type: Date,
    value: new Date(`${String(cell).replace(' ', 'T')}Z`),
    format: 'yyyy-mm-dd hh:mm',
  }),
};

const toSheetCell = (kind: CellKind, cell: Cell): SheetCell => (cell === '' ? null : CELLS[kind](cell));

const words = EXPORT_WORDS[process.argv[2] as Language];
const { items } = (await json(process.stdin)) as { items: Cell[][] };
const rows: SheetCell[][] = [
  headingsIn(words).map((value) => ({ value, fontWeight: 'bold' })),
  ...items.map((cells) => COLUMNS.map(({ kind }, index) => toSheetCell(kind, cells[index] ?? ''))),
];
const columns = COLUMNS.map(({ width }) => ({ width }));
process.stdout.write(
  await writeExcelFile(rows, { sheet: words.title, columns, stickyRowsCount: 1 }).toBuffer(),
);
