import { SPOT_TYPES, type Spot } from '@waterspot/core/spots/spot';
import type { MarkerLook } from './canvasProps';

/** A bare pin, without words. */
export function pinLook({ id, lat, lng, type }: Pick<Spot, 'id' | 'lat' | 'lng' | 'type'>): MarkerLook {
  return {
    id,
    lat,
    lng,
    type,
    kind: 'pin',
    standing: 'match',
    highlighted: false,
    total: 1,
    secondType: null,
    thirdType: null,
    name: null,
    headcount: null,
    label: '',
  };
}

export function typesHeld(members: readonly Spot[]): Pick<MarkerLook, 'type' | 'secondType' | 'thirdType'> {
  const counts = { valley: 0, sea: 0, pool: 0 };
  for (let i = 0; i < members.length; i++) counts[members[i]!.type]++;
  const [type, secondType = null, thirdType = null] = SPOT_TYPES.filter((held) => counts[held] > 0).sort(
    (a, b) => counts[b] - counts[a],
  );
  return { type: type!, secondType, thirdType };
}
