import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import sharp from 'sharp';
import { generateSW, type GenerateSWOptions } from 'workbox-build';
import { runStep } from '../step.js';

const EXPO_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  WEB_BASE_URL: '/app',
  NODE_ENV: 'production',
};
const ICON_SIZES = [180, 192, 512];

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** What `web/` holds runs outside the Expo app, and so is bundled without it. */
async function bundleWebParts(folder: string): Promise<void> {
  await build({
    entryPoints: {
      'qr-worker': 'web/qrWorker.ts',
      't/page': 'web/ticketLink/page.ts',
      't/index': 'web/ticketLink/index.html',
    },
    outdir: folder,
    bundle: true,
    minify: true,
    charset: 'utf8',
    target: 'es2019',
    logLevel: 'error',
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    loader: { '.html': 'copy' },
  });
}

async function addServiceWorker(folder: string, options: Partial<GenerateSWOptions> = {}): Promise<void> {
  await generateSW({
    ...options,
    globDirectory: folder,
    swDest: path.join(folder, 'sw.js'),
    navigateFallback: 'index.html',
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
}

export async function buildInto(folder: string): Promise<void> {
  await runStep(
    'Building the web app',
    `npx expo export --platform web --output-dir ${folder}`,
    EXPO_VARIABLES,
  );
  await bundleWebParts(folder);
  for (const size of ICON_SIZES)
    await sharp('assets/icon.png').resize(size).toFile(`${folder}/icon-${size}.png`);

  await addServiceWorker(path.join(folder, 't'));
  await addServiceWorker(folder, {
    // The QR decoder is left out: scanning needs the server anyway.
    globPatterns: ['**/*.{html,js,css,ttf,ico,wav}'],
    // In place of Workbox's default, which would leave out the fonts under assets/node_modules.
    globIgnores: ['t/**'],
    navigateFallbackDenylist: [/^\/app\/t\//],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 10_000_000,
  });

  const names = await readdir(folder, { recursive: true });
  const compressible = names.filter((name) => /\.(html|js|css|ttf|wasm|ico)$/.test(name));
  await Promise.all(compressible.map((name) => precompress(path.join(folder, name))));
}
