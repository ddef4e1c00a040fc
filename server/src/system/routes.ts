import { configReplySchema } from '@waterspot/core/config';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import { Refusal } from '../errors';
import type { Api } from '../http/api';
import { storageCheck } from './storage';

const tags = ['system'];

export function systemRoutes(api: Api, context: Context): void {
  const { db, settings, log } = context;
  const canStore = storageCheck(context);

  api.get(
    '/health',
    {
      schema: {
        summary: 'Whether the database answers and files can be stored',
        tags,
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      try {
        await db.selectNoFrom(sql`1`.as('one')).execute();
      } catch (error) {
        log.error({ err: error }, 'Health check failed');
        throw new Refusal(503, 'database_unavailable', 'The database does not answer');
      }
      if (!(await canStore())) throw new Refusal(503, 'storage_unavailable', 'The disk is full or cannot be written');
      return { status: 'ok' };
    },
  );

  api.get(
    '/config',
    { schema: { summary: 'The settings that the app needs', tags, response: { 200: configReplySchema } } },
    async () => ({
      publicUrl: settings.PUBLIC_URL ?? null,
      tileUrl: settings.TILE_URL ?? null,
      tileAttribution: settings.TILE_ATTRIBUTION ?? null,
      supportUrl: settings.SUPPORT_URL ?? null,
      trial: settings.trial,
    }),
  );
}
