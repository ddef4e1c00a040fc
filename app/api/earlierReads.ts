import { hashKey, type InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { Paged } from '@waterspot/core/paging';
import { SPOT_FIELDS } from '@waterspot/core/spots/fields';
import { OWN_SPOTS_KEY } from './memberSpots';

/** Each field that it lacks is read as in a catalogue row without that column. */
function withEveryField(spot: object): object {
  const lacking = Object.entries(SPOT_FIELDS).filter(([name]) => !(name in spot));
  return { ...spot, ...Object.fromEntries(lacking.map(([name, { cell }]) => [name, cell.read(undefined)])) };
}

/** A screen paints its saved read before it asks the server, so what an earlier release saved needs today's shape. */
export function fillEarlierReads(saved: PersistedClient): PersistedClient {
  const ownSpots = saved.clientState.queries.find(({ queryHash }) => queryHash === hashKey(OWN_SPOTS_KEY));
  const pages = (ownSpots?.state.data as InfiniteData<Paged<object>> | undefined)?.pages ?? [];
  for (const page of pages) page.items = page.items.map(withEveryField);
  return saved;
}
