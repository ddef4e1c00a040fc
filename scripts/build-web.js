import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { ROOT, run } from './build-tools.js';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf)$/;

const app = join(ROOT, 'app');
const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');
// Expo exports only into its own project. Moving it afterwards also keeps the last build served until this one is whole.
const staging = join(app, 'dist/web');
const destination = join(ROOT, 'dist/web');

run(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', staging], {
  cwd: app,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
});

for (const name of readdirSync(staging, { recursive: true, encoding: 'utf8' })) {
  if (!COMPRESSIBLE.test(name)) continue;
  const file = join(staging, name);
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

rmSync(destination, { recursive: true, force: true });
mkdirSync(join(ROOT, 'dist'), { recursive: true });
renameSync(staging, destination);
