import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { MEDIA_LIMITS, type MediaKind } from '@waterspot/core/media/rules';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../errors';
import { tooLarge } from './refusals';

/** An upload that brings less than this in this long has stalled. The weakest usable signal carries far more. */
export const STALLED = { bytes: 16 * 1024, ms: 20_000 } as const;

/** The rest of the body will not be read, so the connection cannot be used again. */
const HANG_UP = { connection: 'close' };

const oneFileNeeded = (): Refusal => new Refusal(400, 'invalid', 'Send one file as multipart/form-data');

function blameRequest(error: unknown): never {
  throw error instanceof Refusal || (error instanceof Error && 'syscall' in error) ? error : oneFileNeeded();
}

async function writePart(request: FastifyRequest, path: string, signal: AbortSignal): Promise<MediaKind> {
  const part = await request.file();
  if (part === undefined) throw oneFileNeeded();
  const kind = part.mimetype.startsWith('video/') ? 'video' : 'photo';
  const limit = kind === 'video' ? MEDIA_LIMITS.videoBytes : MEDIA_LIMITS.photoBytes;
  async function* withinLimit(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let bytes = 0;
    // What is past the limit is read and dropped, since a client that is still sending would not see the refusal.
    for await (const chunk of chunks) if ((bytes += chunk.length) <= limit) yield chunk;
  }
  await pipeline(part.file, withinLimit, createWriteStream(path), { signal });
  if (part.file.truncated || part.file.bytesRead > limit) throw tooLarge();
  return kind;
}

/** Streams the file to disk. Its declared type only picks the decoder, which then judges the bytes. */
export function receive(request: FastifyRequest, path: string): Promise<MediaKind> {
  const { socket } = request.raw;
  const stop = new AbortController();
  let watch: NodeJS.Timeout;
  const stalled = new Promise<never>((_, reject) => {
    let counted = socket.bytesRead;
    watch = setInterval(() => {
      if (socket.bytesRead - counted < STALLED.bytes) {
        reject(new Refusal(408, 'timeout', 'The upload stalled. Send it again.', HANG_UP));
        stop.abort();
      }
      counted = socket.bytesRead;
    }, STALLED.ms);
  });
  return Promise.race([writePart(request, path, stop.signal).catch(blameRequest), stalled]).finally(() =>
    clearInterval(watch),
  );
}
