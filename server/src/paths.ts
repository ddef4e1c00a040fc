import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const STARTER_SPOTS = 'data/starter-spots.csv';

// This module runs from server/src in tests, and from dist once bundled.
const here = dirname(fileURLToPath(import.meta.url));
const isBundled = existsSync(join(here, '..', STARTER_SPOTS));
export const PACKAGE_ROOT = join(here, isBundled ? '..' : '../..');

export const WEB_DIR = join(PACKAGE_ROOT, 'dist/web');
export const DECODER_PROGRAM = join(here, isBundled ? 'decoder/decoderProcess.js' : 'media/decoderProcess.ts');
