import { z } from 'zod';
import { KOREA, metresBetween, type Position } from '../geo/position';
import type { SpotType } from '../spots/spot';
import { text } from '../text';

/** Gravest first. */
export const ZONE_KINDS = ['noEntry', 'fatal', 'frequent', 'danger', 'risk'] as const;
export const ZONE_GROUNDS = ['breakwater', 'harbour', 'rocks', 'mudflat', 'beach', 'river', 'island'] as const;
export type ZoneKind = (typeof ZONE_KINDS)[number];

/** With these, the whole list fits one entry of a phone's storage. */
export const ZONE_LIMITS = { count: 4000, nameMax: 60, sourceMax: 20, radiusMax: 20_000 } as const;
export const NEAR_ZONE_M = 500;

export const zoneSchema = z.object({
  name: text(1, ZONE_LIMITS.nameMax),
  kind: z.enum(ZONE_KINDS),
  ground: z.enum(ZONE_GROUNDS).nullable(),
  lat: z.number().min(KOREA.south).max(KOREA.north),
  lng: z.number().min(KOREA.west).max(KOREA.east),
  /** The circle around the official outline, which it overstates. Null where the list gives only a point. */
  radiusM: z.number().min(0).max(ZONE_LIMITS.radiusMax).nullable(),
  depthM: z.number().min(0).nullable(),
  year: z.int().min(1990).max(2200),
  /** The publisher, such as `KCG` or `MOIS`. */
  source: text(1, ZONE_LIMITS.sourceMax),
});

/** An official danger zone. It is no spot: nobody counts, filters, reports or hides one. */
export type DangerZone = z.output<typeof zoneSchema>;

export const zoneListSchema = z.object({
  zones: z.array(zoneSchema).readonly(),
  tag: z.string().describe('Changes with the list. `GET /catalogue` gives it as `zonesTag`'),
});
export type ZoneList = z.output<typeof zoneListSchema>;

export interface ZoneNear extends DangerZone {
  /** To the zone's edge, and 0 within its circle. */
  distanceM: number;
}

/** Whether a spot near such a zone is marked in lists. */
export function isGrave(kind: ZoneKind): boolean {
  return kind !== 'risk';
}

/** A little less than a degree of latitude anywhere, so that the quick test below passes over no near zone. */
const METRES_PER_DEGREE = 110_000;

/** The zones whose edge is within `NEAR_ZONE_M`, gravest and then nearest first. An indoor pool has none. */
export function zonesNear(place: Position & { type?: SpotType }, zones: readonly DangerZone[]): ZoneNear[] {
  if (place.type === 'pool') return [];
  const near: ZoneNear[] = [];
  for (let i = 0; i < zones.length; i++) {
    const zone = zones[i]!;
    const radiusM = zone.radiusM ?? 0;
    const northwardM = (zone.lat - place.lat) * METRES_PER_DEGREE;
    if (northwardM > radiusM + NEAR_ZONE_M || -northwardM > radiusM + NEAR_ZONE_M) continue;
    const distanceM = Math.max(0, Math.round(metresBetween(place, zone) - radiusM));
    if (distanceM <= NEAR_ZONE_M) near.push({ ...zone, distanceM });
  }
  return near.sort((a, b) => ZONE_KINDS.indexOf(a.kind) - ZONE_KINDS.indexOf(b.kind) || a.distanceM - b.distanceM);
}
