import { toRow } from '@waterspot/core/spots/rows';
import type { Spot } from '@waterspot/core/spots/spot';

import { bytesAtMost } from '../utils/storage/valueStore';

/** Small enough that changing one spot rewrites little, and large enough that 20,000 spots take about 100 entries. */
export const CHUNK_BYTES = 192_000;

/** A run of spots saved under one key. A key's value never changes. */
export interface Chunk {
  key: string;
  spots: readonly Spot[];
}

export interface ChunkPlan {
  chunks: Chunk[];
  /** The entries that are not stored yet. */
  writes: [key: string, json: string][];
}

/** Splits `spots` in order, reusing each stored chunk whose spots are all still there, unchanged and together. */
export function planChunks(
  spots: readonly Spot[],
  stored: readonly Chunk[],
  keyPrefix: string,
  maxBytes: number,
): ChunkPlan {
  const plan: ChunkPlan = { chunks: [], writes: [] };
  const startingWith = new Map(stored.map((chunk) => [chunk.spots[0], chunk]));
  let rows: string[] = [];
  let bytes = 0;

  const closeBefore = (end: number): void => {
    if (rows.length === 0) return;
    const key = keyPrefix + plan.writes.length;
    plan.chunks.push({ key, spots: spots.slice(end - rows.length, end) });
    plan.writes.push([key, `[${rows.join(',')}]`]);
    rows = [];
    bytes = 0;
  };

  for (let at = 0; at < spots.length;) {
    const old = startingWith.get(spots[at]);
    // New spots join the last chunk, or each would end up with an entry of its own.
    const grows = old !== undefined && old === stored[stored.length - 1] && at + old.spots.length < spots.length;
    if (old && !grows && old.spots.every((spot, i) => spot === spots[at + i])) {
      closeBefore(at);
      plan.chunks.push(old);
      at += old.spots.length;
    } else {
      const row = JSON.stringify(toRow(spots[at]!));
      if (bytes + bytesAtMost(row) > maxBytes) closeBefore(at);
      rows.push(row);
      bytes += bytesAtMost(row);
      at++;
    }
  }
  closeBefore(spots.length);
  return plan;
}
