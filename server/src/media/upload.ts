import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { MEDIA_ID_PREFIX, MEDIA_ID_RANDOM_LENGTH, type MediaReply } from '@waterspot/core/media/rules';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { randomId } from '../ids';
import { countUpload } from './allowance';
import { decode } from './decoder';
import { keepFiles, thumbnailKey, withWorkDir } from './folder';
import { receive } from './receive';

/** The files are on disk before the row is written, so a row never points at nothing. */
export function storeUpload(context: Context, ownerId: string, request: FastifyRequest): Promise<MediaReply> {
  return withWorkDir(context.settings, async (dir) => {
    const [sent, full, thumbnail] = [join(dir, 'sent'), join(dir, 'full'), join(dir, 'thumbnail')];
    const kind = await receive(request, sent);
    const facts = await decode(ownerId, { kind, sent, full, thumbnail });

    const id = MEDIA_ID_PREFIX[kind] + randomId(MEDIA_ID_RANDOM_LENGTH);
    const storageKey = `${id}.${kind === 'video' ? 'mp4' : 'jpg'}`;
    const { size: bytes } = await stat(full);
    await countUpload(context, ownerId, bytes);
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
