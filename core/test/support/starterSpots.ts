import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { importedFactsSchema } from '../../src/spots/schemas';
import type { Spot } from '../../src/spots/spot';

// Relative to the repository's root, where tests and benchmarks run, so that it also holds inside a bundle.
const table = Papa.parse<Record<string, string>>(readFileSync('data/starter-spots.csv', 'utf8'), {
  header: true,
  skipEmptyLines: true,
});

export const starterSpots: Spot[] = table.data.map((row, index) => ({
  ...importedFactsSchema.parse({
    ...row,
    activities: row.activities?.split('|'),
    lat: Number(row.lat),
    lng: Number(row.lng),
    depthM: row.depthM ? Number(row.depthM) : null,
    hasParking: row.hasParking || undefined,
  }),
  id: `starter-${index}`,
  corrected: [],
  mediaIds: [],
  verified: false,
  ratingAvg: 0,
  ratingCount: 0,
}));
