import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { metresBetween } from '@waterspot/core/geo/position';
import type { ImportedFacts } from '@waterspot/core/spots/spot';
import { identityOf } from '../import/importSpots';
import { parseSpotFile } from '../import/readSpotFile';
import { readPosition, type FileSpot } from '../import/rows';
import { parseSheet } from '../import/sheet';
import { FIELDS } from '../import/spotSheet';
import { PACKAGE_ROOT } from '../paths';

/** The text of the two files that make a starter list. */
export interface ListFiles {
  spots: string;
  retired: string;
}

export interface Retirement {
  importKey: string;
  /** The listed spot that it was a double of. */
  twin: FileSpot | undefined;
}

const AS_SHIPPED = { encoding: 'utf8' };
const RETIRED_SHEET = {
  headers: { name: [/^name$/], lat: [/^lat$/], lng: [/^lng$/], sameAs: [/^sameas$/] },
  essential: ['name', 'lat', 'lng', 'sameAs'] as const,
  needs: 'name, lat, lng and sameAs',
};

const dataFile = (name: string) => readFile(join(PACKAGE_ROOT, 'data', name), 'utf8');

export async function shippedFiles(): Promise<ListFiles> {
  return { spots: await dataFile('starter-spots.csv'), retired: await dataFile('retired-spots.csv') };
}

/** Release 0.1.0 kept no record of the list that it loaded. */
export const firstList = (): Promise<string> => dataFile('starter-spots-0.1.0.csv');

/** A list speaks of every field, so what an earlier one said and this one does not becomes unknown. */
export async function readList(text: string): Promise<FileSpot[]> {
  const { spots, problems } = await parseSpotFile(Buffer.from(text), AS_SHIPPED);
  const [problem] = problems;
  if (problem) throw new Error(`The starter spots are damaged at line ${problem.line}: ${problem.cause}`);
  return spots.map((spot) => ({ ...spot, stated: FIELDS }));
}

/** A row that today's rules refuse is left out, and its spot then stays as it is. */
export async function readEarlierList(text: string): Promise<Map<string, ImportedFacts>> {
  const { spots } = await parseSpotFile(Buffer.from(text), AS_SHIPPED);
  return new Map(spots.map(({ facts }) => [identityOf(facts), facts]));
}

export async function readRetirements(text: string, list: readonly FileSpot[]): Promise<Retirement[]> {
  const { rows, columns } = await parseSheet(Buffer.from(text), RETIRED_SHEET, AS_SHIPPED);
  return rows.map(({ line, cells }) => {
    const cell = (field: keyof typeof columns) => cells[columns[field][0]!] ?? '';
    const position = readPosition(cell('lat'), cell('lng'));
    // Several places can share a name.
    const [twin] = list
      .filter(({ facts }) => facts.name === cell('sameAs'))
      .sort((a, b) => metresBetween(position, a.facts) - metresBetween(position, b.facts));
    if (cell('sameAs') !== '' && !twin) throw new Error(`The retired spots name an unlisted twin at line ${line}`);
    return { importKey: identityOf({ name: cell('name'), ...position }), twin };
  });
}
