import { readCrowd } from '@waterspot/core/spots/crowd';
import { fieldsOf, type SpotReply } from '@waterspot/core/spots/schemas';
import type { Context } from '../context';
import { readCrowds } from './crowds';
import type { StoredSpot } from './storedSpot';

/** Gives the function that turns a stored spot into its public form, with the crowd as it is now. */
export async function spotPresenter(context: Context): Promise<(spot: StoredSpot) => SpotReply> {
  const { bySpot } = await readCrowds(context);
  const time = context.now();
  return (spot) =>
    Object.assign(fieldsOf(spot), readCrowd(bySpot.get(spot.id), time), {
      hidden: spot.hidden,
      createdAt: new Date(spot.createdAt).toISOString(),
      updatedAt: new Date(spot.updatedAt).toISOString(),
    });
}
