import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import multer, { MulterError } from 'multer';
import { MEGABYTE } from '@/utils/limits';
import { mediaFolder, uploadsFolder } from '../config/paths';
import { isStorageFault } from '../config/storageFaults';
import { badInput, Refusal } from '../refusal';
import type { Call } from './call';

/** Receives the request's one file into a folder of its own, which is gone afterwards whatever happens. */
export async function withUpload<Result>(
  { backend, request, response }: Call,
  megabytes: number,
  keep: (file: string) => Promise<Result>,
): Promise<Result> {
  const tooLarge = new Refusal(413, { reason: 'file_too_large', field: 'file', limit: megabytes });
  if (Number(request.headers['content-length']) > (megabytes + 1) * MEGABYTE) throw tooLarge;
  const dest = await mkdtemp(uploadsFolder(backend.settings) + path.sep);
  try {
    const receive = multer({
      dest,
      limits: { fileSize: megabytes * MEGABYTE + 1, files: 1, fields: 5, fieldSize: 1000 },
    }).single('file');
    const error = await new Promise<unknown>((done) => receive(request, response, done));
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw tooLarge;
    if (isStorageFault(error)) throw error;
    if (error || !request.file) throw badInput('required', 'file');
    return await keep(request.file.path);
  } finally {
    await rm(dest, { recursive: true, force: true });
  }
}

/** Answers Range requests too. A media file never changes under its name. */
export const sendMedia = ({ backend, response }: Call, name: string): Promise<void> =>
  new Promise((resolve, reject) => {
    const options = {
      root: mediaFolder(backend.settings),
      headers: { 'Cache-Control': 'private, max-age=86400', Vary: 'Authorization' },
    };
    // A player hangs up whenever it seeks, which is no failure.
    response.sendFile(name, options, (error) =>
      error && !response.headersSent && !response.destroyed ? reject(error) : resolve(),
    );
  });
