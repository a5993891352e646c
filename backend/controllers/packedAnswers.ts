import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Response } from 'express';

const MOST_KEPT = 8;
const packed = new Map<string, { version: string; bytes: Promise<Buffer> }>();

/** For a large answer that every phone asks for: it is built and compressed once per version. */
export async function sendPacked(
  response: Response,
  name: string,
  version: string,
  build: () => Promise<unknown>,
): Promise<void> {
  let answer = packed.get(name);
  if (answer?.version !== version) {
    if (packed.size >= MOST_KEPT) packed.clear();
    answer = { version, bytes: build().then((body) => promisify(gzip)(JSON.stringify(body))) };
    answer.bytes.catch(() => packed.delete(name));
    packed.set(name, answer);
  }
  const bytes = await answer.bytes;
  response.type('json').set('Content-Encoding', 'gzip').send(bytes);
}
