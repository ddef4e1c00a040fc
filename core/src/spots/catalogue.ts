import { z } from 'zod';
import { crowdSchema } from './crowd';
import { crowdPatchSchema } from './crowdPatch';
import { rowSchema } from './rows';
import type { Spot } from './spot';

/** The reply to `GET /catalogue`. */
export const catalogueReplySchema = z.object({
  epoch: z.string().describe('Names the database. Pass it back'),
  revision: z.int().min(0).describe('Pass it as `since` next time. Revisions go up by uneven steps'),
  full: z.boolean().describe('Whether `rows` is every spot, not the changes'),
  rows: z.array(rowSchema).describe('Later releases may append columns and codes'),
  removed: z.array(z.string()),
  crowdTag: z.string(),
  crowds: z
    .array(crowdSchema)
    .optional()
    .describe('Every spot with a recent report or a reservation this hour. Left out while `crowdTag` is as asked'),
  crowdPatch: crowdPatchSchema.optional().describe('May stand in for `crowds`, when asked with `crowdPatch=yes`'),
  zonesTag: z.string().optional().describe('Changes when `GET /zones` does'),
});
export type CatalogueReply = z.output<typeof catalogueReplySchema>;

/**
 * Changed spots keep their place and new ones go last, which keeps the map's clusters still. Without a change the same
 * array comes back, so nothing computed from it is redone.
 */
export function mergeChanges<T extends Spot>(
  spots: readonly T[],
  changed: readonly T[],
  removed: readonly string[],
): readonly T[] {
  if (changed.length === 0 && removed.length === 0) return spots;
  const byId = new Map(spots.map((spot) => [spot.id, spot]));
  for (const spot of changed) byId.set(spot.id, spot);
  for (const id of removed) byId.delete(id);
  return [...byId.values()];
}
