import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { EXPO_VARIABLES } from '../expo';
import { runStep } from '../step.js';

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export async function buildInto(folder: string): Promise<void> {
  const variables = { ...EXPO_VARIABLES, WEB_BASE_URL: '/app', NODE_ENV: 'production' };
  await runStep('Building the web app', `npx expo export --platform web --output-dir ${folder}`, variables);

  await generateSW({
    globDirectory: folder,
    swDest: path.join(folder, 'sw.js'),
    // The QR decoder is left out: scanning needs the server anyway.
    globPatterns: ['**/*.{html,js,css,ttf,ico,wav}'],
    // Expo keeps fonts under assets/node_modules, which Workbox ignores by default.
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: 'index.html',
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });

  const names = await readdir(folder, { recursive: true });
  const compressible = names.filter((name) => /\.(html|js|css|ttf|wasm|ico)$/.test(name));
  await Promise.all(compressible.map((name) => precompress(path.join(folder, name))));
}
