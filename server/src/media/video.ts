import { fork } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { Refusal } from '../errors';
import { PACKAGE_ROOT, REMUX_PROGRAM } from '../paths';
import { tooComplex } from './refusals';
import type { VideoFacts } from './remux';
import type { RemuxReply } from './remuxProcess';

const HEAP_MB = 48;
const TIMEOUT_MS = 30_000;
const LOADER = REMUX_PROGRAM.endsWith('.ts') ? ['--import', 'tsx'] : [];

/**
 * Repackages a video in a process of its own. A small file can describe millions of frames, and only a process can be
 * held to a limit of memory and time while it reads them.
 */
export async function cleanVideo(source: string, target: string): Promise<VideoFacts> {
  const child = fork(REMUX_PROGRAM, [source, target], {
    cwd: PACKAGE_ROOT,
    env: { PATH: process.env.PATH },
    execArgv: [...LOADER, `--max-old-space-size=${HEAP_MB}`, '--max-semi-space-size=2'],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  let reply: RemuxReply | undefined;
  child.once('message', (message) => (reply = message as RemuxReply));
  const [complaint] = await Promise.all([text(child.stderr!), once(child, 'close')]);

  if (reply === undefined) {
    if (child.killed || complaint.includes('out of memory')) throw tooComplex();
    throw new Error(`The video process ended with ${child.signalCode ?? child.exitCode}: ${complaint.slice(0, 500)}`);
  }
  if ('facts' in reply) return reply.facts;
  if ('fault' in reply) throw new Error(reply.fault);
  throw new Refusal(reply.refusal.status, reply.refusal.code, reply.refusal.message);
}
