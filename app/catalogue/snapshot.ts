import { catalogueReplySchema, mergeChanges } from '@waterspot/core/spots/catalogue';
import { toRow } from '@waterspot/core/spots/rows';
import type { Crowd } from '@waterspot/core/spots/crowd';
import { applyPatch } from '@waterspot/core/spots/crowdPatch';
import type { Spot } from '@waterspot/core/spots/spot';
import { z } from 'zod';

import { isCrowdList, readRows } from './rows';

export const cursorSchema = z.object({ epoch: z.string(), revision: z.number().int().nonnegative() });
export type Cursor = z.infer<typeof cursorSchema>;

/** The catalogue as the server last described it. */
export interface Snapshot {
  /** Null when `spots` is not a whole revision with all that this release reads, so the next sync asks for everything. */
  cursor: Cursor | null;
  spots: readonly Spot[];
  /** True when part of the saved copy was damaged, so that `spots` lacks some. */
  incomplete: boolean;
  crowdTag: string | null;
  crowds: ReadonlyMap<string, Crowd>;
  syncedAt: number | null;
}

export const NOTHING_SYNCED: Snapshot = {
  cursor: null,
  spots: [],
  incomplete: false,
  crowdTag: null,
  crowds: new Map(),
  syncedAt: null,
};

// The long lists are checked by hand, in `rows.ts`.
const replySchema = catalogueReplySchema.extend({
  rows: z.unknown(),
  crowds: z.custom<Crowd[]>(isCrowdList).optional(),
});

export type Reply = z.output<typeof replySchema>;
export const readReply = (body: unknown): Reply => replySchema.parse(body);

export function sameCursor(a: Cursor | null, b: Cursor | null): boolean {
  return a?.epoch === b?.epoch && a?.revision === b?.revision;
}

function keepUnchangedSpots(known: readonly Spot[], arrived: Spot[]): Spot[] {
  if (known.length === 0 || arrived.length === 0) return arrived;
  const byId = new Map(known.map((spot) => [spot.id, spot]));
  return arrived.map((spot) => {
    const old = byId.get(spot.id);
    return old && JSON.stringify(toRow(old)) === JSON.stringify(toRow(spot)) ? old : spot;
  });
}

/** `known` itself when nothing differs. With `whole`, spots that did not arrive are gone. */
export function applySpots(
  known: readonly Spot[],
  arrived: Spot[],
  removed: readonly string[],
  whole: boolean,
): readonly Spot[] {
  const changed = keepUnchangedSpots(known, arrived);
  const next = whole ? changed : mergeChanges(known, changed, removed);
  return next === known || (next.length === known.length && next.every((spot, i) => spot === known[i])) ? known : next;
}

export function applyCrowds(known: ReadonlyMap<string, Crowd>, arrived: readonly Crowd[]): ReadonlyMap<string, Crowd> {
  const next = new Map<string, Crowd>();
  let changed = arrived.length !== known.size;
  for (const crowd of arrived) {
    const old = known.get(crowd[0]);
    const same = old !== undefined && old.every((value, i) => value === crowd[i]);
    next.set(crowd[0], same ? old : crowd);
    changed ||= !same;
  }
  return changed ? next : known;
}

function nextCrowds(known: Snapshot, { crowds, crowdPatch, crowdTag }: Reply): Pick<Snapshot, 'crowds' | 'crowdTag'> {
  const arrived = crowds ?? (crowdPatch && applyPatch(known.crowds.values(), crowdPatch));
  if (arrived) return { crowds: applyCrowds(known.crowds, arrived), crowdTag };
  // After a patch that does not fit, having no tag brings the whole list.
  return { crowds: known.crowds, crowdTag: crowdPatch ? null : known.crowdTag };
}

/** Throws on a reply that is malformed or does not follow from `known`. Whatever is unchanged keeps its identity. */
export function applyReply(known: Snapshot, reply: Reply, now: number): Snapshot {
  const { epoch, revision, full, rows, removed } = reply;
  const arrived = readRows(rows);
  if (arrived === null) throw new TypeError('The catalogue reply has a malformed row');
  if (!full && (known.cursor?.epoch !== epoch || revision < known.cursor.revision)) {
    throw new RangeError('The catalogue changes do not follow from the saved revision');
  }
  return {
    cursor: { epoch, revision },
    spots: applySpots(known.spots, arrived.spots, [...removed, ...arrived.unknown], full),
    incomplete: false,
    ...nextCrowds(known, reply),
    syncedAt: now,
  };
}
