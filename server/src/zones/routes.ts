import { zoneListSchema, type ZoneList } from '@waterspot/core/zones/zones';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { packJson } from '../http/packedJson';
import { oncePer } from '../spots/catalogue';
import { currentZones } from './lists';

const packed = oncePer((list: ZoneList) => packJson(Buffer.from(JSON.stringify(list))));

export function zoneRoutes(api: Api, context: Context): void {
  api.get(
    '/zones',
    { schema: { summary: 'Every official danger zone', tags: ['spots'], uncheckedResponse: { 200: zoneListSchema } } },
    async (_request, reply) => packed(await currentZones(context))(reply),
  );
}
