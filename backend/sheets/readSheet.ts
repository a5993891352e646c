import type { ImportChoices } from '@/types/imports';
import { SHEET_READER_PROGRAM } from '../config/paths';
import { badInput, Refusal } from '../refusal';
import { sideProcess } from '../sideProcess';
import type { SheetReading } from './people';

export interface SheetQuestion {
  upload: string;
  choices: ImportChoices;
  /** In the camp's zone. */
  today: string;
}

export type SheetAnswer = SheetReading | Pick<Refusal, 'status' | 'body'>;

const askReader = sideProcess<SheetQuestion, SheetAnswer>(SHEET_READER_PROGRAM);

export async function readSheet(question: SheetQuestion): Promise<SheetReading> {
  const answer = await askReader(question);
  if (!answer) throw badInput('unreadable_sheet', 'file');
  if ('status' in answer) throw new Refusal(answer.status, answer.body);
  return answer;
}
