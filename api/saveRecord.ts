import { CallFailure } from './failure';
import { patch, post } from './http';

/** What a form knows beside its values. */
export interface Submission<Values> {
  attemptId: string;
  /** The fields that the user changed. */
  changes: Partial<Values>;
}

/** Creates a record at `listPath`, or with an `id` sends its changes to `recordsPath/id`. */
export async function saveRecord<Saved, Input extends object>(
  [listPath, recordsPath = listPath]: [string, string?],
  id: string | undefined,
  values: Input,
  { attemptId, changes }: Submission<Input>,
): Promise<Saved> {
  if (id) return patch(`${recordsPath}/${id}`, changes);
  try {
    return await post<Saved>(listPath, { ...values, attemptId });
  } catch (error) {
    // The first try was saved after all, so what was typed since corrects that record.
    const saved = error instanceof CallFailure && (error.body.saved as { id: string } | undefined);
    if (!saved) throw error;
    return patch(`${recordsPath}/${saved.id}`, values);
  }
}
