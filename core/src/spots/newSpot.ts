import { nearestTo, type Position } from '../geo/position';
import { MEDIA_RULES, mediaIdsSchema } from '../media/rules';
import { pageOf } from '../paging';
import { spotFactsSchema, spotReplySchema } from './schemas';

export const DUPLICATE_RADIUS_M = 50;

export const newSpotSchema = spotFactsSchema.extend({ mediaIds: mediaIdsSchema(MEDIA_RULES.spot) });

export const ownSpotsSchema = pageOf(spotReplySchema);

/** The nearest spot that is close enough to be the same place. */
export function likelyDuplicate<T extends Position>(
  position: Position,
  spots: Iterable<T>,
): { place: T; metres: number } | null {
  const nearest = nearestTo(position, spots);
  return nearest !== null && nearest.metres <= DUPLICATE_RADIUS_M ? nearest : null;
}
