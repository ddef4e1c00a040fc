import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { MEDIA_LIMITS, mediaReplySchema } from '@waterspot/core/media/rules';
import { idSchema } from '@waterspot/core/paging';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { memberOf, MEMBERS } from '../accounts/access';
import type { Context } from '../context';
import { notFound } from '../errors';
import type { Api } from '../http/api';
import { checkAllowance, uploadPlaces } from './allowance';
import { audienceOf, isIn } from './audience';
import { cleanUpMedia } from './cleanUp';
import { mediaDir, thumbnailKey } from './folder';
import { tooLarge } from './refusals';
import { storeUpload } from './upload';

const tags = ['media'];
const params = z.object({ id: idSchema });
const MULTIPART_WRAPPING_BYTES = 16 * 1024;

const fileOf = (...types: string[]) => ({
  description: 'The bytes of the file',
  content: Object.fromEntries(types.map((type) => [type, { schema: z.file() }])),
});

async function uploadRoute(api: Api, context: Context): Promise<void> {
  await api.register(multipart, {
    limits: { files: 1, fields: 4, fieldSize: 1024, fileSize: MEDIA_LIMITS.videoBytes },
    throwFileSizeLimit: false,
  });
  const inPlace = uploadPlaces();

  api.post(
    '/media',
    {
      config: MEMBERS,
      schema: {
        summary: 'Upload one photo or video as the multipart part `file`',
        tags,
        response: { 201: mediaReplySchema },
      },
    },
    async (request, reply) => {
      const { id: ownerId } = memberOf(request);
      if (Number(request.headers['content-length']) > MEDIA_LIMITS.videoBytes + MULTIPART_WRAPPING_BYTES) {
        throw tooLarge();
      }
      await checkAllowance(context, ownerId);
      const media = await inPlace(ownerId, () => storeUpload(context, ownerId, request));
      return reply.code(201).send(media);
    },
  );
}

async function downloadRoutes(api: Api, context: Context): Promise<void> {
  const { db, settings } = context;
  await api.register(fastifyStatic, { serve: false, cacheControl: false });

  async function send(reply: FastifyReply, id: string, size: 'full' | 'thumbnail'): Promise<FastifyReply> {
    // A refusal must not be kept either, or it would outlast a Restore.
    reply.header('cache-control', 'no-store');
    const file = await db
      .selectFrom('media')
      .select(['id', 'kind', 'storageKey', 'ownerId', 'status'])
      .where('id', '=', id)
      .where('status', '!=', 'released')
      .executeTakeFirst();
    if (file === undefined || (size === 'thumbnail' && file.kind === 'video')) throw notFound('file');
    const audience = file.status === 'attached' ? await audienceOf(db, file) : 'everyone';
    if (!(await isIn(context, reply.request, audience))) throw notFound('file');
    // Every use is checked with the server, so that a file stops at once. An unchanged one costs a 304.
    if (audience === 'everyone') reply.header('cache-control', 'private, no-cache');
    return reply.sendFile(size === 'full' ? file.storageKey : thumbnailKey(id), mediaDir(settings));
  }

  api.get(
    '/media/:id',
    {
      compress: false,
      schema: {
        summary: 'A photo as JPEG, or a video as MP4 with range requests',
        tags,
        params,
        uncheckedResponse: { 200: fileOf('image/jpeg', 'video/mp4'), 206: fileOf('video/mp4') },
      },
    },
    (request, reply) => send(reply, request.params.id, 'full'),
  );
  api.get(
    '/media/:id/thumbnail',
    {
      compress: false,
      schema: { summary: "A photo's thumbnail", tags, params, uncheckedResponse: { 200: fileOf('image/jpeg') } },
    },
    (request, reply) => send(reply, request.params.id, 'thumbnail'),
  );
}

export function mediaRoutes(api: Api, context: Context): void {
  cleanUpMedia(api, context);
  // Scopes of their own: no other route takes multipart bodies, and the web app has another `sendFile`.
  api.register((scope: Api) => uploadRoute(scope, context));
  api.register((scope: Api) => downloadRoutes(scope, context));
}
