import path from 'node:path';

// This file and the server's bundle in dist/server both lie two folders below the package's root.
const PACKAGE_ROOT = path.resolve(import.meta.dirname, '../..');
export const WEB_BUILD = path.join(PACKAGE_ROOT, 'dist/web');
export const TOWNS_FILE = path.join(PACKAGE_ROOT, 'dist/towns/towns.sqlite');
export const DARKROOM_PROGRAM = path.join(PACKAGE_ROOT, 'dist/server/darkroom.js');
export const SAMPLE_MEDIA = path.join(PACKAGE_ROOT, 'assets/sample');

export const mediaFolder = ({ dataDir }: { dataDir: string }): string => path.join(dataDir, 'media');

/** Holds files only while they are being received. */
export const uploadsFolder = ({ dataDir }: { dataDir: string }): string =>
  path.join(dataDir, 'camp-uploads.tmp');
