import path from 'node:path';

// This file and the server's bundle in dist/server both lie two folders below the package's root.
export const PACKAGE_ROOT = path.resolve(import.meta.dirname, '../..');
export const WEB_BUILD = path.join(PACKAGE_ROOT, 'dist/web');
export const TOWNS_FILE = path.join(PACKAGE_ROOT, 'dist/towns/towns.sqlite');
