import { chmodSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './build-tools.js';

const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const outfile = join(ROOT, 'dist/cli.js');
const decoderDir = join(ROOT, 'dist/decoder');

/** @type {import('esbuild').BuildOptions} */
const shared = {
  absWorkingDir: ROOT,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
};

await build({ ...shared, entryPoints: ['server/src/cli/main.ts'], outfile, banner: { js: '#!/usr/bin/env node' } });
chmodSync(outfile, 0o755);

// In parts, so that it loads only the library that an upload needs.
rmSync(decoderDir, { recursive: true, force: true });
await build({ ...shared, entryPoints: ['server/src/media/decoderProcess.ts'], outdir: decoderDir, splitting: true });
