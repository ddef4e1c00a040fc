import { nearestTo, type Position } from '../geo/position';
import { MEDIA_RULES, mediaIdsSchema } from '../media/rules';
import { pageOf } from '../paging';
import { IN_KOREA } from './inKorea';
import { spotFactsSchema, spotReplySchema } from './schemas';

export const DUPLICATE_RADIUS_M = 50;

/** The Add Spot form, which keeps its photo apart. */
export const newSpotFormSchema = spotFactsSchema.check(IN_KOREA);

export const newSpotSchema = spotFactsSchema.extend({ mediaIds: mediaIdsSchema(MEDIA_RULES.spot) }).check(IN_KOREA);

export const ownSpotsSchema = pageOf(spotReplySchema);

/** The nearest spot that is close enough to be the same place. */
export function likelyDuplicate<T extends Position>(
  position: Position,
  spots: Iterable<T>,
): { place: T; metres: number } | null {
  const nearest = nearestTo(position, spots);
  return nearest !== null && nearest.metres <= DUPLICATE_RADIUS_M ? nearest : null;
}
