import type { ConfigReply } from '@waterspot/core/config';
import { sql } from 'kysely';
import type { Context } from '../context';
import { Refusal } from '../errors';
import type { Api } from '../http/api';

export function systemRoutes(api: Api, { db, settings, log }: Context): void {
  api.get('/health', async () => {
    try {
      await sql`select 1`.execute(db);
    } catch (error) {
      log.error({ err: error }, 'Health check failed');
      throw new Refusal(503, 'database_unavailable', 'The database does not answer');
    }
    return { status: 'ok' };
  });

  api.get('/config', async (): Promise<ConfigReply> => ({
    publicUrl: settings.PUBLIC_URL ?? null,
    tileUrl: settings.TILE_URL ?? null,
    tileAttribution: settings.TILE_ATTRIBUTION ?? null,
    supportUrl: settings.SUPPORT_URL ?? null,
    trial: settings.trial,
  }));
}
