import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import multer, { MulterError } from 'multer';
import { MEGABYTE } from '@/utils/limits';
import { mediaFolder, uploadsFolder } from '../config/paths';
import { isStorageFault } from '../config/storageFaults';
import { badInput, Refusal } from '../refusal';
import type { Call } from './call';

async function digestOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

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
      limits: { fileSize: megabytes * MEGABYTE + 1, files: 1, fields: 8, fieldSize: 100_000 },
    }).single('file');
    const error = await new Promise<unknown>((done) => receive(request, response, done));
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw tooLarge;
    if (isStorageFault(error)) throw error;
    if (error || !request.file) throw badInput('required', 'file');
    // As part of the body, it tells a repeated upload from another file under the same attempt id.
    request.body.file = await digestOf(request.file.path);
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
