import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';

// On a busy day the catalogue changes between most downloads, so packing it must be quick rather than tight.
const PACKERS = {
  br: (bytes: Buffer) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } }),
  gzip: (bytes: Buffer) => promisify(gzip)(bytes),
};

type Encoding = keyof typeof PACKERS;

function chooseEncoding(header = ''): Encoding | undefined {
  const accepted = header
    .split(',')
    .filter((offer) => !/;\s*q=0(\.0*)?\s*$/.test(offer))
    .map((offer) => offer.split(';')[0]?.trim());
  return (['br', 'gzip'] as const).find((encoding) => accepted.includes(encoding));
}

/** A large body that many clients ask for: serialised once, and compressed once for each encoding. */
export function packJson(body: unknown): (reply: FastifyReply) => Promise<Buffer> {
  const plain = Buffer.from(JSON.stringify(body));
  const packed: Partial<Record<Encoding, Promise<Buffer>>> = {};
  return async (reply) => {
    const encoding = chooseEncoding(reply.request.headers['accept-encoding']);
    const bytes = encoding ? await (packed[encoding] ??= PACKERS[encoding](plain)) : plain;
    reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
    if (encoding) reply.header('content-encoding', encoding);
    return bytes;
  };
}
