import { configReplySchema } from '@waterspot/core/config';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import { Refusal } from '../errors';
import type { Api } from '../http/api';

const tags = ['system'];

export function systemRoutes(api: Api, { db, settings, log }: Context): void {
  api.get(
    '/health',
    { schema: { summary: 'Whether the database answers', tags, response: { 200: z.object({ status: z.string() }) } } },
    async () => {
      try {
        await sql`select 1`.execute(db);
      } catch (error) {
        log.error({ err: error }, 'Health check failed');
        throw new Refusal(503, 'database_unavailable', 'The database does not answer');
      }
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
