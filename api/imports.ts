import type { PickedFile } from '@/device/pickers';
import { IMPORT_LIMITS, type ImportChoices, type ImportReport, type RosterImport } from '@/types/imports';
import type { List } from '@/types/lists';
import { get, remove } from './http';
import { upload } from './upload';

export function sendList(
  campId: string,
  file: PickedFile,
  choices: ImportChoices & ({ preview: true } | { attemptId: string }),
): Promise<ImportReport> {
  const fields = Object.fromEntries(
    Object.entries(choices).map(([name, value]) => [name, String(value ?? '')]),
  );
  return upload(`/camps/${campId}/roster/import`, IMPORT_LIMITS.megabytes, file, { fields });
}

export const fetchImports = (campId: string): Promise<List<RosterImport>> => get(`/camps/${campId}/imports`);
export const takeImportBack = (id: string): Promise<unknown> => remove(`/imports/${id}`);
