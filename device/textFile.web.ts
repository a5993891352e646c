import type { PickedFile } from './pickers';

export function asTextFile<Result>(
  text: string,
  send: (file: PickedFile) => Promise<Result>,
): Promise<Result> {
  const part = new Blob([text]);
  return send({ name: '', uri: '', size: part.size, part });
}
