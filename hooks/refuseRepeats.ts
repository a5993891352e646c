import { CallFailure } from '@/api/failure';
import { withoutAccents } from '@/utils/searchText';

/** Stops a save, and marks the field, when two of these texts would read as one. */
export function refuseRepeats(field: string, texts: string[]): void {
  const plain = texts.map((text) => withoutAccents(text).replace(/\s/g, '')).filter(Boolean);
  if (new Set(plain).size < plain.length) throw new CallFailure({ reason: 'repeated', field });
}
