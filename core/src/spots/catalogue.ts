import type { Crowd } from './crowd';
import { activitiesFromBits, activityBits, PARKING_ANSWERS, SPOT_TYPES, WATER_QUALITIES, type Spot } from './spot';

/**
 * A spot as it travels and as phones store it. Enums are indexes into their lists in `spot.ts` (-1 for an unknown water
 * quality) and unknown text is empty. Phones keep these rows across releases, so columns are only ever appended.
 */
export type SpotRow = readonly [
  id: string,
  name: string,
  lat: number,
  lng: number,
  address: string,
  type: number,
  activities: number,
  source: string,
  depthM: number | null,
  hasParking: number,
  hazards: string,
  description: string,
  parking: string,
  waterQuality: number,
  verified: 0 | 1,
  ratingAvg: number,
  ratingCount: number,
  mediaIds: readonly string[],
];

/** The reply to `GET /catalogue?epoch=&since=&crowdTag=`. */
export interface CatalogueReply {
  /** Names one history of revisions. It changes when a database is replaced or restored. */
  epoch: string;
  revision: number;
  /** True when `rows` is the whole catalogue rather than the changes after `since`. */
  full: boolean;
  rows: SpotRow[];
  removed: string[];
  crowdTag: string;
  /** Every spot with a recent report or a reservation this hour. Left out while `crowdTag` is the one asked with. */
  crowds?: Crowd[];
}

export function toRow(spot: Spot): SpotRow {
  return [
    spot.id,
    spot.name,
    spot.lat,
    spot.lng,
    spot.address ?? '',
    SPOT_TYPES.indexOf(spot.type),
    activityBits(spot.activities),
    spot.source ?? '',
    spot.depthM,
    PARKING_ANSWERS.indexOf(spot.hasParking),
    spot.hazards ?? '',
    spot.description ?? '',
    spot.parking ?? '',
    spot.waterQuality === null ? -1 : WATER_QUALITIES.indexOf(spot.waterQuality),
    spot.verified ? 1 : 0,
    spot.ratingAvg,
    spot.ratingCount,
    spot.mediaIds,
  ];
}

export function fromRow(row: SpotRow): Spot {
  const type = SPOT_TYPES[row[5]];
  if (
    type === undefined ||
    typeof row[0] !== 'string' ||
    typeof row[1] !== 'string' ||
    !Number.isFinite(row[2] + row[3])
  ) {
    throw new TypeError('Not a catalogue row');
  }
  return {
    id: row[0],
    name: row[1],
    lat: row[2],
    lng: row[3],
    address: row[4] || null,
    type,
    activities: activitiesFromBits(row[6]),
    source: row[7] || null,
    depthM: row[8],
    hasParking: PARKING_ANSWERS[row[9]] ?? 'unknown',
    hazards: row[10] || null,
    description: row[11] || null,
    parking: row[12] || null,
    waterQuality: WATER_QUALITIES[row[13]] ?? null,
    verified: row[14] === 1,
    ratingAvg: row[15],
    ratingCount: row[16],
    mediaIds: row[17],
  };
}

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
