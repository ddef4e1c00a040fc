// The program that cleans uploads for `decoder.ts`, one at a time.
import { Refusal } from '../errors';
import type { DecoderReply, FileFacts, Job } from './job';

/** A progressive JPEG of 50 megapixels takes about 250 MB, this program included. */
const MOST_MEMORY_BYTES = 270 * 1024 * 1024;
const WATCH_EVERY_MS = 5;

/** An ordinary exit would wait for the decoder's threads. */
const die = (): void => void process.kill(process.pid, 'SIGKILL');

function watchMemory(): void {
  if (process.memoryUsage.rss() < MOST_MEMORY_BYTES) return;
  console.error('Ran out of memory');
  die();
}

async function clean(job: Job): Promise<FileFacts> {
  return job.kind === 'video' ? (await import('./video')).cleanVideo(job) : (await import('./photo')).cleanPhoto(job);
}

function failure(error: Error): DecoderReply {
  if (!(error instanceof Refusal)) return { fault: error.message };
  return { refusal: { status: error.status, code: error.code, message: error.message } };
}

async function answer(job: Job): Promise<void> {
  const watch = setInterval(watchMemory, WATCH_EVERY_MS);
  const reply = await clean(job).then((facts): DecoderReply => ({ facts }), failure);
  clearInterval(watch);
  process.send?.(reply);
}

process.on('message', (job: Job) => void answer(job)).on('disconnect', die);
// A terminal or a service manager signals every process, but the server may still be finishing an upload. This one
// ends when the server does.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
