import type { SpotFacts } from '@waterspot/core/spots/spot';
import type { Db } from '../db/tables';
import { STARTER_SPOTS_FILE } from '../paths';
import { checkRoomFor, writeSpots, type NewSpot, type SpotStore } from '../spots/writeSpots';
import { markOnce, readMark } from '../system/marks';
import { readSpotFile } from './readSpotFile';
import { fold } from './words';

export interface ImportOutcome {
  added: number;
  /** Rows with the name and position of an earlier row of the same file. */
  repeats: number;
  /** Rows for a spot that the database has, or had before it was edited or removed. */
  known: number;
}

/** The same name within about a metre is the same spot. */
function identityOf({ name, lat, lng }: Pick<SpotFacts, 'name' | 'lat' | 'lng'>): string {
  return `${fold(name)}@${lat.toFixed(5)},${lng.toFixed(5)}`;
}

async function plan(db: Db, spots: readonly NewSpot[]): Promise<{ fresh: NewSpot[]; outcome: ImportOutcome }> {
  const existing = await db.selectFrom('spots').select(['name', 'lat', 'lng', 'importKey']).execute();
  const taken = new Set(existing.flatMap((row) => [row.importKey, identityOf(row)]));

  const distinct = new Map<string, NewSpot>();
  for (const spot of spots) {
    const importKey = identityOf(spot);
    if (!distinct.has(importKey)) distinct.set(importKey, { ...spot, importKey });
  }
  const fresh = [...distinct].filter(([key]) => !taken.has(key)).map(([, spot]) => spot);
  return {
    fresh,
    outcome: { added: fresh.length, repeats: spots.length - distinct.size, known: distinct.size - fresh.length },
  };
}

/** What `importSpots` would do, without writing. */
export async function previewImport(db: Db, spots: readonly NewSpot[]): Promise<ImportOutcome> {
  const { outcome } = await plan(db, spots);
  await checkRoomFor(db, outcome.added);
  return outcome;
}

export function importSpots(store: SpotStore, spots: readonly NewSpot[]): Promise<ImportOutcome> {
  return writeSpots(store, async ({ trx, add }) => {
    const { fresh, outcome } = await plan(trx, spots);
    await add(fresh);
    return outcome;
  });
}

const STARTER_MARK = 'starterSpots';

/** Does nothing after the first time. Cut short before its mark, it runs again and finds its spots already there. */
export async function loadStarterSpots(store: SpotStore): Promise<void> {
  if (await readMark(store.db, STARTER_MARK)) return;
  const { spots, problems } = await readSpotFile(STARTER_SPOTS_FILE, { encoding: 'utf8' });
  const [problem] = problems;
  if (problem) throw new Error(`The starter spots are damaged at line ${problem.line}: ${problem.cause}`);
  await importSpots(store, spots);
  await markOnce(store.db, STARTER_MARK, 'loaded');
}
