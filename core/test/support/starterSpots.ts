import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { SPOT_FIELDS, type FieldName } from '../../src/spots/fields';
import { importedFactsSchema } from '../../src/spots/schemas';
import type { Spot } from '../../src/spots/spot';

// Relative to the repository's root, where tests and benchmarks run, so that it also holds inside a bundle.
const table = Papa.parse<Record<string, unknown>>(readFileSync('data/starter-spots.csv', 'utf8'), {
  header: true,
  skipEmptyLines: true,
  transform(cell, column) {
    if (cell === '') return undefined;
    const { value } = SPOT_FIELDS[column as FieldName].cell;
    return [cell, Number(cell), cell.split('|')].find((reading) => value.safeParse(reading).success) ?? cell;
  },
});

export const starterSpots: Spot[] = table.data.map((row, index) => ({
  ...importedFactsSchema.parse(row),
  id: `starter-${index}`,
  corrected: [],
  mediaIds: [],
  verified: false,
  ratingAvg: 0,
  ratingCount: 0,
}));
