import { readCrowd } from '@waterspot/core/spots/crowd';
import type { SpotReply } from '@waterspot/core/spots/schemas';
import type { Context } from '../context';
import { readCrowds } from './crowds';
import type { StoredSpot } from './storedSpot';

/** Gives the function that turns a stored spot into its public form, with the crowd as it is now. */
export async function spotPresenter(context: Context): Promise<(spot: StoredSpot) => SpotReply> {
  const { bySpot } = await readCrowds(context);
  const time = context.now();
  return (spot) => ({
    id: spot.id,
    name: spot.name,
    type: spot.type,
    activities: spot.activities,
    lat: spot.lat,
    lng: spot.lng,
    address: spot.address,
    description: spot.description,
    depthM: spot.depthM,
    waterQuality: spot.waterQuality,
    hasParking: spot.hasParking,
    parking: spot.parking,
    hazards: spot.hazards,
    source: spot.source,
    mediaIds: spot.mediaIds,
    verified: spot.verified,
    ratingAvg: spot.ratingAvg,
    ratingCount: spot.ratingCount,
    hidden: spot.hidden,
    createdAt: new Date(spot.createdAt).toISOString(),
    updatedAt: new Date(spot.updatedAt).toISOString(),
    ...readCrowd(bySpot.get(spot.id), time),
  });
}
