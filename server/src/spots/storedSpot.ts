import { activitiesFromBits, CAUTION_SET, type Spot } from '@waterspot/core/spots/spot';
import type { Selectable } from 'kysely';
import type { SpotsTable } from './tables';

/** A spot with what only the server knows. Never send one as it is: `spotPresenter` picks what is public. */
export interface StoredSpot extends Spot {
  hidden: boolean;
  removed: boolean;
  sameAs: string | null;
  createdBy: string | null;
  createdAt: number;
  updatedAt: number;
  revision: number;
}

export function toStoredSpot(row: Selectable<SpotsTable>): StoredSpot {
  return {
    ...row,
    activities: activitiesFromBits(row.activities),
    mediaIds: JSON.parse(row.mediaIds) as string[],
    cautions: CAUTION_SET.read(row.cautions),
    corrected: JSON.parse(row.corrected) as string[],
    verified: row.verified === 1,
    hidden: row.hidden === 1,
    removed: row.removed === 1,
  };
}

export function isListed(spot: StoredSpot): boolean {
  return !spot.hidden && !spot.removed;
}
