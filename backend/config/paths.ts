import path from 'node:path';

// This file and the server's bundle in dist/server both lie two folders below the package's root.
const PACKAGE_ROOT = path.resolve(import.meta.dirname, '../..');
export const WEB_BUILD = path.join(PACKAGE_ROOT, 'dist/web');
export const TOWNS_FILE = path.join(PACKAGE_ROOT, 'dist/towns/towns.sqlite');
export const DARKROOM_PROGRAM = path.join(PACKAGE_ROOT, 'dist/server/darkroom.js');
export const SNAPSHOT_PROGRAM = path.join(PACKAGE_ROOT, 'dist/server/snapshot.js');
export const WORKBOOK_PROGRAM = path.join(PACKAGE_ROOT, 'dist/server/workbook.js');
export const SHEET_READER_PROGRAM = path.join(PACKAGE_ROOT, 'dist/server/sheetReader.js');
export const SAMPLE_MEDIA = path.join(PACKAGE_ROOT, 'assets/sample');

const inDataDir =
  (name: string) =>
  ({ dataDir }: { dataDir: string }): string =>
    path.join(dataDir, name);

export const sqliteFile = inDataDir('camp.sqlite');
export const mediaFolder = inDataDir('media');

/** Holds files only while they are being received. */
export const uploadsFolder = inDataDir('camp-uploads.tmp');

/** Exists from the start of a restore to its end. */
export const restoreMark = inDataDir('unfinished-restore.json');
