import { createHmac, timingSafeEqual } from 'node:crypto';
import { open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { mediaFolder } from '../../config/paths';
import type { Backend, Reader, Work } from '../../context';
import { readMeta } from '../../models/meta';
import { found } from '../../refusal';

const LINK_LIFETIME_MS = 2 * 3_600_000;

export async function flushToDisk(file: string): Promise<void> {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

export async function removeMedia({ settings }: Backend, names: (string | null)[]): Promise<void> {
  for (const name of names) if (name) await rm(path.join(mediaFolder(settings), name), { force: true });
}

/**
 * Moves finished files into the media folder, by new name, and records them. Once `record` has run they stay, even
 * if the write fails: a commit whose answer was lost may still have happened.
 */
export async function keepMedia<Result>(
  backend: Backend,
  files: Record<string, string>,
  record: (work: Work) => Promise<Result>,
): Promise<Result> {
  let isRecorded = false;
  try {
    for (const [name, source] of Object.entries(files)) {
      // On disk before any record names it.
      await flushToDisk(source);
      await rename(source, path.join(mediaFolder(backend.settings), name));
    }
    return await backend.write(async (work) => {
      const result = await record(work);
      isRecorded = true;
      return result;
    });
  } finally {
    if (!isRecorded) await removeMedia(backend, Object.keys(files));
  }
}

const signatureOf = async ({ db }: Reader, mediaPath: string, expires: string): Promise<string> =>
  createHmac('sha256', found(await readMeta(db, 'linkSecret')))
    .update(`${mediaPath} ${expires}`)
    .digest('hex');

/** For an audio player, which cannot send the session's header from a browser. */
export async function signLink(reader: Reader, mediaPath: string): Promise<string> {
  const expires = String(Date.parse(reader.now()) + LINK_LIFETIME_MS);
  return `${mediaPath}?pass=${expires}.${await signatureOf(reader, mediaPath, expires)}`;
}

export async function isValidPass(reader: Reader, mediaPath: string, pass: unknown): Promise<boolean> {
  const [, expires, signature] = /^(\d+)\.([0-9a-f]{64})$/.exec(String(pass)) ?? [];
  if (!expires || !signature || Number(expires) < Date.parse(reader.now())) return false;
  return timingSafeEqual(Buffer.from(signature), Buffer.from(await signatureOf(reader, mediaPath, expires)));
}
