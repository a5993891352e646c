import { File, Paths } from 'expo-file-system';
import { type PickedFile, toPicked } from './pickers';

/** Lends text to `send` as a file, which is the only thing that a phone can upload. */
export async function asTextFile<Result>(
  text: string,
  send: (file: PickedFile) => Promise<Result>,
): Promise<Result> {
  const file = new File(Paths.cache, `${Date.now()}.txt`);
  file.write(text);
  return send(toPicked(file.name, file.size, { uri: file.uri, mimeType: 'text/plain' })).finally(() =>
    file.delete(),
  );
}
