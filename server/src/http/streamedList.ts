import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

const BATCH = 100;

function* pieces<T>(key: string, items: readonly T[], present: (item: T) => unknown): Generator<string> {
  yield `{${JSON.stringify(key)}:[`;
  for (let start = 0; start < items.length; start += BATCH) {
    const batch = JSON.stringify(items.slice(start, start + BATCH).map(present));
    yield (start > 0 ? ',' : '') + batch.slice(1, -1);
  }
  yield ']}';
}

/** Sends `{key: [...]}`. A long list is written a batch at a time, so that it never sits in memory as one string. */
export function sendList<T>(
  reply: FastifyReply,
  key: string,
  items: readonly T[],
  present: (item: T) => unknown,
): FastifyReply {
  if (items.length <= BATCH) return reply.send({ [key]: items.map(present) });
  return reply
    .type('application/json; charset=utf-8')
    .send(Readable.from(pieces(key, items, present), { objectMode: false }));
}
