import type { Crowd } from '@waterspot/core/spots/crowd';
import { z } from 'zod';

import { isCrowdList } from './rows';
import { cursorSchema } from './snapshot';

/** Each format has keys of its own, so a release never overwrites or cleans up what a newer one saved. */
export const CATALOGUE_FORMAT = 1;
const PREFIX = `catalogue.${CATALOGUE_FORMAT}.`;

export const CATALOGUE_KEYS = {
  manifest: `${PREFIX}manifest`,
  /** The manifest before the current one. Its chunks are kept too. */
  fallback: `${PREFIX}fallback`,
  confirmed: `${PREFIX}confirmed`,
  crowds: `${PREFIX}crowds`,
  chunkPrefix: `${PREFIX}chunk.`,
} as const;

/** When the server last said that this revision is the latest. */
export const confirmedSchema = z.object({ cursor: cursorSchema.nullable(), syncedAt: z.number().nullable() });

export const manifestSchema = confirmedSchema.extend({
  format: z.literal(CATALOGUE_FORMAT),
  /** The `ROW_FORMAT` of the release that downloaded the rows. Release 0.1.0 saved none. */
  rowFormat: z.string().optional(),
  chunks: z.array(z.object({ key: z.string(), count: z.number() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const crowdsSchema = z.object({ tag: z.string().nullable(), crowds: z.custom<Crowd[]>(isCrowdList) });
