import type { PickedFile } from '@/device/pickers';
import { MEGABYTE } from '@/utils/limits';
import { CallFailure } from './failure';
import { http } from './http';

const UPLOAD_TIMEOUT_MS = 600_000;

export interface Sending {
  /** The form's other fields. */
  fields?: Record<string, string>;
  onProgress?(share: number): void;
}

export async function upload<Answer>(
  path: string,
  megabytes: number,
  picked: PickedFile,
  { fields = {}, onProgress }: Sending = {},
): Promise<Answer> {
  if (picked.size > megabytes * MEGABYTE)
    throw new CallFailure({ reason: 'file_too_large', limit: megabytes });
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', picked.part);
  const { data } = await http.post<Answer>(path, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return data;
}
