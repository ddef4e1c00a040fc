import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { constants, createBrotliCompress, createGzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';

// On a busy day the catalogue changes between most downloads, so packing it must be quick rather than tight.
const PACKERS = {
  br: () => createBrotliCompress({ params: { [constants.BROTLI_PARAM_QUALITY]: 4 } }),
  gzip: () => createGzip(),
};

type Encoding = keyof typeof PACKERS;

function chooseEncoding(header = ''): Encoding | undefined {
  const accepted = header
    .split(',')
    .filter((offer) => !/;\s*q=0(\.0*)?\s*$/.test(offer))
    .map((offer) => offer.split(';')[0]?.trim());
  return (['br', 'gzip'] as const).find((encoding) => accepted.includes(encoding));
}

export type PackedJson = (reply: FastifyReply) => Promise<Buffer>;

/** A large body that many clients ask for, in parts that bodies can share. It is packed once for each encoding. */
export function packJson(...parts: Buffer[]): PackedJson {
  const packed: Partial<Record<Encoding, Promise<Buffer>>> = {};
  return async (reply) => {
    const encoding = chooseEncoding(reply.request.headers['accept-encoding']);
    reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
    if (encoding === undefined) return Buffer.concat(parts);
    const bytes = await (packed[encoding] ??= buffer(Readable.from(parts).pipe(PACKERS[encoding]())));
    reply.header('content-encoding', encoding);
    return bytes;
  };
}
