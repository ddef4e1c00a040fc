import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  MEDIA_ID_PREFIX,
  MEDIA_ID_RANDOM_LENGTH,
  MEDIA_LIMITS,
  type MediaKind,
  type MediaReply,
} from '@waterspot/core/media/rules';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { randomId } from '../ids';
import { keepFiles, thumbnailKey, withWorkDir } from './folder';
import { cleanPhoto } from './photo';
import { tooLarge } from './refusals';
import { takingTurns } from './turns';
import { cleanVideo } from './video';

export const UPLOAD_LIMITS = {
  /** Decoding is what takes memory; the other uploads wait on disk. */
  decodedAtOnce: 2,
  openPerMember: 16,
  openInAll: 200,
  /** Of one member's uploads that are not attached to anything. */
  waitingFiles: 200,
  waitingBytes: 1024 ** 3,
} as const;

const inTurn = takingTurns(UPLOAD_LIMITS.decodedAtOnce);
const oneFileNeeded = (): Refusal => new Refusal(400, 'invalid', 'Send one file as multipart/form-data');

export async function checkAllowance({ db }: Context, ownerId: string): Promise<void> {
  const waiting = await db
    .selectFrom('media')
    .select('bytes')
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'waiting')
    .execute();
  const bytes = waiting.reduce((sum, file) => sum + file.bytes, 0);
  if (waiting.length >= UPLOAD_LIMITS.waitingFiles || bytes >= UPLOAD_LIMITS.waitingBytes) {
    throw new Refusal(429, 'too_many_uploads', 'Too many of your uploads are unused. They expire after a day.');
  }
}

/** Streams the file to disk. Its declared type only picks the decoder, which then judges the bytes. */
async function receive(request: FastifyRequest, path: string): Promise<MediaKind> {
  const blameRequest = (error: unknown): never => {
    throw error instanceof Error && 'syscall' in error ? error : oneFileNeeded();
  };
  const part = await request.file().catch(blameRequest);
  if (part === undefined) throw oneFileNeeded();
  const kind = part.mimetype.startsWith('video/') ? 'video' : 'photo';
  await pipeline(part.file, createWriteStream(path)).catch(blameRequest);
  const limit = kind === 'video' ? MEDIA_LIMITS.videoBytes : MEDIA_LIMITS.photoBytes;
  if (part.file.truncated || part.file.bytesRead > limit) throw tooLarge();
  return kind;
}

/** The files are on disk before the row is written, so a row never points at nothing. */
export function storeUpload(context: Context, ownerId: string, request: FastifyRequest): Promise<MediaReply> {
  return withWorkDir(context.settings, async (dir) => {
    const [sent, full, thumbnail] = [join(dir, 'sent'), join(dir, 'full'), join(dir, 'thumbnail')];
    const kind = await receive(request, sent);
    const facts = await inTurn(async () =>
      kind === 'video' ? cleanVideo(sent, full) : { ...(await cleanPhoto(sent, { full, thumbnail })), durationS: null },
    );

    const id = MEDIA_ID_PREFIX[kind] + randomId(MEDIA_ID_RANDOM_LENGTH);
    const storageKey = `${id}.${kind === 'video' ? 'mp4' : 'jpg'}`;
    const { size: bytes } = await stat(full);
    await keepFiles(context.settings, {
      [storageKey]: full,
      ...(kind === 'photo' && { [thumbnailKey(id)]: thumbnail }),
    });
    const createdAt = context.now();
    await context.db
      .insertInto('media')
      .values({ id, ownerId, kind, storageKey, bytes, status: 'waiting', createdAt, ...facts })
      .execute();
    return { id, kind, ...facts, createdAt: new Date(createdAt).toISOString() };
  });
}
