import { readFile } from 'node:fs/promises';
import { badInput, Refusal } from '../refusal';
import { answerTheServer } from '../sideProcess';
import { readPeople } from './people';
import type { SheetAnswer, SheetQuestion } from './readSheet';
import { readTables } from './tables';

answerTheServer(async ({ upload, choices, today }: SheetQuestion): Promise<SheetAnswer> => {
  try {
    return readPeople(await readTables(await readFile(upload), choices.encoding), choices, today);
  } catch (error) {
    const { status, body } = error instanceof Refusal ? error : badInput('unreadable_sheet', 'file');
    return { status, body };
  }
});
