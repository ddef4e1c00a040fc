import { fork } from 'node:child_process';
import type { Socket } from 'node:net';
import { Refusal } from '../errors';
import { DECODER_PROGRAM, PACKAGE_ROOT } from '../paths';
import type { DecoderReply, FileFacts, Job } from './job';
import { tooComplex } from './refusals';
import { takingTurns } from './turns';

/** The program watches its own memory, but cannot while its JavaScript is busy filling the heap. */
const HEAP_LIMITS = ['--max-old-space-size=64', '--max-semi-space-size=4'];
const LOADER = DECODER_PROGRAM.endsWith('.ts') ? ['--import', 'tsx'] : [];
const TIMEOUT_MS = 30_000;
const IDLE_MS = 60_000;

type Outcome = DecoderReply | { exceeded: 'memory' | 'time' };

/** A small file can ask a decoder for gigabytes. Only a process can be stopped at a limit, and gives all of it back. */
class DecoderProcess {
  private readonly child = fork(DECODER_PROGRAM, {
    cwd: PACKAGE_ROOT,
    execArgv: [...LOADER, ...HEAP_LIMITS],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  private complaint = '';
  private timer: NodeJS.Timeout | undefined;
  private settle: (outcome: Outcome) => void = () => undefined;
  isAlive = true;

  constructor() {
    const { child } = this;
    child.stderr?.on('data', (text) => (this.complaint += String(text)));
    child.on('message', (reply) => this.settle(reply as DecoderReply));
    child.on('error', ({ message }) => this.end({ fault: message }));
    child.on('close', (code, signal) => {
      const fault = `The decoder ended with ${signal ?? code}: ${this.complaint.slice(-500)}`;
      this.end(this.complaint.includes('out of memory') ? { exceeded: 'memory' } : { fault });
    });
    // It keeps the server from ending only through the timer of a job.
    for (const handle of [child, child.channel, child.stderr as Socket | null]) handle?.unref();
  }

  private end(outcome: Outcome): void {
    this.isAlive = false;
    this.child.kill('SIGKILL');
    this.settle(outcome);
  }

  private endAfter(ms: number): NodeJS.Timeout {
    clearTimeout(this.timer);
    return (this.timer = setTimeout(() => this.end({ exceeded: 'time' }), ms));
  }

  run(job: Job): Promise<Outcome> {
    this.complaint = '';
    this.endAfter(TIMEOUT_MS);
    const outcome = new Promise<Outcome>((resolve) => (this.settle = resolve));
    this.child.send(job);
    return outcome.finally(() => this.endAfter(IDLE_MS).unref());
  }
}

let running: DecoderProcess | undefined;

async function outcomeOf(job: Job): Promise<Outcome> {
  if (running?.isAlive) {
    const outcome = await running.run(job);
    // What earlier files left behind is not this one's fault, so it gets a new process.
    if (running.isAlive || ('exceeded' in outcome && outcome.exceeded === 'time')) return outcome;
  }
  return (running = new DecoderProcess()).run(job);
}

const inTurn = takingTurns();

/** Cleans an upload. The others wait on disk meanwhile, and their members take turns. */
export async function decode(ownerId: string, job: Job): Promise<FileFacts> {
  const outcome = await inTurn(ownerId, () => outcomeOf(job));
  if ('facts' in outcome) return outcome.facts;
  if ('exceeded' in outcome) throw tooComplex();
  if ('fault' in outcome) throw new Error(outcome.fault);
  throw new Refusal(outcome.refusal.status, outcome.refusal.code, outcome.refusal.message);
}
