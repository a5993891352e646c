import { existsSync, mkdirSync } from 'node:fs';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const filesIn = async (folder: string): Promise<string[]> =>
  existsSync(folder) ? readdir(folder) : [];

export const makePrivateFolder = (folder: string): unknown =>
  mkdirSync(folder, { recursive: true, mode: 0o700 });

/** After a crash the file is either whole or as it was. */
export async function writeWhole(file: string, content: string): Promise<void> {
  await writeFile(`${file}.tmp`, content, { flush: true, mode: 0o600 });
  await rename(`${file}.tmp`, file);
}

export async function removeFrom(folder: string, names: string[]): Promise<void> {
  for (const name of names) await rm(path.join(folder, name), { recursive: true, force: true });
}
