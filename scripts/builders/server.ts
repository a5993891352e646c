import { build } from 'esbuild';

export async function buildInto(folder: string): Promise<void> {
  await build({
    entryPoints: {
      main: 'backend/main.ts',
      darkroom: 'backend/photos/darkroom.ts',
      sheetReader: 'backend/sheets/sheetReader.ts',
      workbook: 'backend/services/roster/workbookProgram.ts',
      snapshot: 'backend/services/operations/snapshotProgram.ts',
    },
    outdir: folder,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    banner: { js: '#!/usr/bin/env node' },
  });
}
