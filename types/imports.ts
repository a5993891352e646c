import type { Problem } from './refusals';

export const IMPORT_LIMITS = { people: 10_000, columns: 100, megabytes: 5, unpackedMegabytes: 50 } as const;

export const IMPORT_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'birthDate',
  'childOrAdult',
  'household',
  'phone',
  'email',
  'group',
  'notes',
  'ticketNumber',
  'status',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];
export type ColumnUse = ImportField | 'ignored';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What Excel's CSV types for Windows, Macintosh and MS-DOS write where our three languages are spoken. */
export const OLD_ENCODINGS = ['Windows-1252', 'MacRoman', 'cp850'] as const;
export type OldEncoding = (typeof OLD_ENCODINGS)[number];

/** What the organizer says about a file. */
export interface ImportChoices {
  dateOrder?: DateOrder;
  encoding?: OldEncoding;
  /** The use of each column, in place of what its heading suggests. */
  columns?: ColumnUse[];
  /** Which of the rows with no age are children. */
  childRows?: number[];
}

export interface ImportColumn {
  /** Empty in a list with no header. */
  heading: string;
  /** Its first value. */
  sample: string;
  use: ColumnUse;
}

export interface RowProblem extends Problem {
  row: number;
  field: ImportField;
  value: string;
}

export interface ImportedPerson {
  /** As the spreadsheet counts. */
  row: number;
  personName: string;
  birthDate: string | null;
  /** Null where the file tells neither this nor a birth date. */
  isChild: boolean | null;
  phone: string | null;
  group: string;
  notes: string;
  /** The first row of the person's household. */
  householdRow: number;
  householdName: string;
  outcome: 'new' | 'known';
}

export interface ImportReport {
  /** Of the saved import, if it added anyone. */
  id?: string;
  columns: ImportColumn[];
  people: ImportedPerson[];
  problems: RowProblem[];
  /** The workbook's other sheets that hold something, and were not read. */
  otherSheets: string[];
  /** Set for a file that is not Unicode. In a short list it is a guess, which the organizer can correct. */
  encoding?: OldEncoding;
}

/** An import that was saved. */
export interface RosterImport {
  id: string;
  campId: string;
  at: string;
  count: number;
}

export type ImportRefusal =
  | 'unreadable_sheet'
  | 'sheet_too_large'
  | 'too_many_rows'
  | 'empty_sheet'
  | 'unclosed_quote'
  | 'no_name_column'
  | 'ambiguous_date';
