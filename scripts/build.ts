import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SHARED = ['types', 'utils', 'scripts', 'package-lock.json'];
const APP = [
  'app',
  'components',
  'hooks',
  'contexts',
  'stores',
  'api',
  'device',
  'theme',
  'locales',
  'assets',
  'public',
  'web',
];
const APP_CONFIG = [
  'index.ts',
  'app.json',
  'app.config.ts',
  'babel.config.cjs',
  'metro.config.cjs',
  'tailwind.config.ts',
];

const filesUnder = (entry: string): string[] =>
  statSync(entry).isDirectory()
    ? readdirSync(entry).flatMap((name) => filesUnder(path.join(entry, name)))
    : [entry];

// With no arguments, every part is built.
const wanted = process.argv.slice(2);

/** Builders load lazily, so that a start with nothing to build stays quick. */
async function buildIfStale(
  name: string,
  sources: string[],
  loadBuilder: () => Promise<{ buildInto(folder: string): Promise<void> }>,
): Promise<void> {
  if (wanted.length > 0 && !wanted.includes(name)) return;
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  const folder = `dist/${name}`;
  const stamp = `${folder}/.built-${hash.digest('hex').slice(0, 16)}`;
  if (existsSync(stamp)) return;
  process.stderr.write(`Building ${folder}\n`);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  await (await loadBuilder()).buildInto(folder);
  writeFileSync(stamp, '');
}

await buildIfStale('server', ['backend', ...SHARED], () => import('./builders/server'));
await buildIfStale(
  'towns',
  ['scripts/builders', 'utils/searchText.ts', 'package-lock.json'],
  () => import('./builders/towns'),
);
await buildIfStale('web', [...APP, ...APP_CONFIG, ...SHARED], () => import('./builders/web'));
