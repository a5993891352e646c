/** A stand-in for expo-file-system. As on Android, a broken download leaves its first part behind. */
export const disk = { files: new Map(), isFull: false, breaksDownloads: false };

export const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };

/** Where a native module leaves what it made. */
export function tempFile(content) {
  const uri = `file:///tmp/${disk.files.size}`;
  disk.files.set(uri, content);
  return uri;
}

export class Directory {
  constructor(parent, name) {
    this.uri = name === undefined ? parent : `${parent.uri}/${name}`;
  }
  get exists() {
    return [...disk.files.keys()].some((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  create() {}
  delete() {
    for (const uri of disk.files.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) disk.files.delete(uri);
  }
}

export class File extends Directory {
  static async downloadFileAsync(_url, file) {
    file.write('sound');
    if (disk.breaksDownloads) throw new Error('The connection broke');
  }
  get size() {
    return disk.files.get(this.uri).length;
  }
  async text() {
    return disk.files.get(this.uri);
  }
  async arrayBuffer() {
    return disk.files.get(this.uri).buffer;
  }
  write(content) {
    if (disk.isFull) throw new Error('The disk is full');
    disk.files.set(this.uri, content);
  }
  async move({ uri }) {
    disk.files.set(uri, disk.files.get(this.uri));
    disk.files.delete(this.uri);
    this.uri = uri;
  }
}
