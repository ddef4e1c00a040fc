import type { Spot } from '@waterspot/core/spots/spot';
import { weatherReportSchema, type WeatherReport } from '@waterspot/core/weather/report';
import { z } from 'zod';
import { ANYONE } from '../accounts/access';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { requireVisibleSpot } from '../spots/lookup';
import { forgetPastCalls } from './allowance';
import { FeedCache, type Progress, type ReadFeed } from './feedCache';
import { isoTime } from './issues';
import { landWeather } from './landWeather';
import { seaWeather } from './seaWeather';

/** Without a cache, every block is empty. */
async function reportFor(spot: Spot, cache: FeedCache | undefined, clock: () => number): Promise<WeatherReport> {
  const progress: Progress = { fetchedAt: null, pending: false, retryAt: null };
  const read: ReadFeed = cache?.reader(progress) ?? (async () => undefined);
  const now = clock();
  const [land, marine] = await Promise.all([
    landWeather(read, spot, now),
    spot.type === 'sea' ? seaWeather(read, spot, now) : null,
  ]);
  const { fetchedAt, pending, retryAt } = progress;
  return {
    spotId: spot.id,
    fetchedAt: fetchedAt === null ? null : isoTime(fetchedAt),
    pending,
    retryAfterS: retryAt === null ? null : Math.max(1, Math.ceil((retryAt - clock()) / 1000)),
    ...land,
    marine,
  };
}

export function weatherRoutes(api: Api, context: Context): void {
  const key = context.settings.DATA_GO_KR_KEY;
  const cache = key === undefined ? undefined : new FeedCache(context, key);
  if (cache) {
    context.chores.add('old weather', () => Promise.all([cache.forgetOld(), forgetPastCalls(context)]));
    api.addHook('onClose', () => cache.close());
  }

  api.get(
    '/spots/:id/weather',
    {
      config: ANYONE,
      schema: {
        summary: "A spot's current weather, seven days and, at sea, waves, tides and water temperature",
        tags: ['weather'],
        params: z.object({ id: z.string() }),
        response: { 200: weatherReportSchema },
      },
    },
    async ({ params, viewer }) => {
      const spot = await requireVisibleSpot(context, viewer, params.id);
      return reportFor(spot, cache, context.now);
    },
  );
}
