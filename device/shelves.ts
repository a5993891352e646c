import { Directory, File, Paths } from 'expo-file-system';

/** A place for things too large for AsyncStorage, which on Android holds 2 MB a value and 6 MB in all. */
export interface Shelf {
  getItem(key: string): Promise<string | undefined>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Gives the size in bytes. Nothing is kept unless all of it arrived. */
  download(key: string, url: string): Promise<number>;
  /** An address that a player can open, if the download is there. */
  locate(key: string): Promise<string | undefined>;
  clear(): Promise<void>;
}

export function openShelf(name: string): Shelf {
  const folder = new Directory(Paths.document, name);
  const fileFor = (key: string): File => new File(folder, key.replace(/[^\w.]/g, '_'));
  const discard = (entry: File | Directory): void => void (entry.exists && entry.delete());

  async function keepWhole(key: string, fill: (part: File) => unknown): Promise<number> {
    folder.create({ idempotent: true });
    const part = (): File => fileFor(`${key}.part`);
    try {
      await fill(part());
      await part().move(fileFor(key), { overwrite: true });
      return fileFor(key).size;
    } finally {
      discard(part());
    }
  }

  return {
    getItem: async (key) => (fileFor(key).exists ? fileFor(key).text() : undefined),
    setItem: async (key, text) => void (await keepWhole(key, (part) => part.write(text))),
    removeItem: async (key) => discard(fileFor(key)),
    download: (key, url) => keepWhole(key, (part) => File.downloadFileAsync(url, part, { idempotent: true })),
    locate: async (key) => (fileFor(key).exists ? fileFor(key).uri : undefined),
    clear: async () => discard(folder),
  };
}

export const readPickedText = (uri: string): Promise<string> => new File(uri).text();
