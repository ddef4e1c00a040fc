import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { onTestFinished } from 'vitest';
import { PACKAGE_ROOT } from '../../src/paths';
import { freshDatabase } from './database';
import { scratchFolder } from './scratch';

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
const MAIN = join(PACKAGE_ROOT, 'server/src/cli/main.ts');

/** The command line, run from source against a data folder and database that last for the current test. */
export async function installation(cwd = PACKAGE_ROOT) {
  const dataDir = await scratchFolder();
  const database = await freshDatabase();
  onTestFinished(database.drop);
  const env = { DATA_DIR: dataDir, DATABASE_URL: database.url, PORT: '0' };

  function launch(args: string[], extraEnv: Record<string, string> = {}) {
    const child = spawn(process.execPath, ['--import', TSX, MAIN, ...args], {
      cwd,
      env: { PATH: process.env.PATH, ...env, ...extraEnv },
    });
    const output = { stdout: '', stderr: '' };
    child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
    child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
    const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, ...output }));
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
    onTestFinished(async () => void (await stop('SIGKILL')));
    return { child, output, ended, stop };
  }

  return {
    dataDir,
    env,
    run: (args: string[], extraEnv?: Record<string, string>) => launch(args, extraEnv).ended,
    /** Runs `try` or `serve` until it prints its address. */
    async start(args: string[], extraEnv?: Record<string, string>) {
      const { child, output, ended, stop } = launch(args, extraEnv);
      const url = await new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
          const address = /running at (\S+)/.exec(output.stdout)?.[1];
          if (address) resolve(address);
        });
        void ended.then(({ stderr }) => reject(new Error(stderr)));
      });
      const get = async (path: string): Promise<any> => (await fetch(url + path)).json();
      return { url, get, stop };
    },
  };
}
