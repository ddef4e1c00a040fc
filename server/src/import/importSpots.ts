import type { ImportedFacts, SpotFacts } from '@waterspot/core/spots/spot';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { toStoredSpot, type StoredSpot } from '../spots/storedSpot';
import { checkRoomFor, writeSpots, type NewSpot, type SpotStore, type SpotWriter } from '../spots/writeSpots';
import { differenceOf, type Difference } from './changes';
import type { FileSpot } from './rows';
import { fold } from './words';

export type ImportStore = SpotStore & Pick<Context, 'events'>;

export interface DifferingRow extends Difference {
  line: number;
  spot: StoredSpot;
}

export interface ImportPlan {
  fresh: NewSpot[];
  /** Rows with the name and position of an earlier row of the same file. */
  repeats: number;
  /** Rows for a spot that the database has, or had before it was edited or removed. */
  known: number;
  /** Those of the known rows that say something else of an imported spot. */
  differing: DifferingRow[];
}

/** The same name within about a metre is the same spot. */
export function identityOf({ name, lat, lng }: Pick<SpotFacts, 'name' | 'lat' | 'lng'>): string {
  return `${fold(name)}@${lat.toFixed(5)},${lng.toFixed(5)}`;
}

/**
 * What a file would add and change. With `shipped`, an earlier list by identity, only that list's spots can change.
 * A member's own spot and a removed one never do.
 */
export async function planImport(
  db: Db,
  rows: readonly FileSpot[],
  shipped?: ReadonlyMap<string, ImportedFacts>,
): Promise<ImportPlan> {
  const existing = await db.selectFrom('spots').selectAll().execute();
  // The name and position that a spot arrived with come last, so that they win over another spot's present ones.
  const byIdentity = new Map(existing.map((row) => [identityOf(row), row]));
  for (const row of existing) if (row.importKey !== null) byIdentity.set(row.importKey, row);

  const plan: ImportPlan = { fresh: [], repeats: 0, known: 0, differing: [] };
  const seen = new Set<string>();
  for (const row of rows) {
    const importKey = identityOf(row.facts);
    const stored = byIdentity.get(importKey);
    if (seen.has(importKey)) plan.repeats++;
    else if (stored === undefined) plan.fresh.push({ ...row.facts, importKey });
    else {
      plan.known++;
      const isOurs = stored.importKey !== null && (shipped?.has(stored.importKey) ?? true);
      if (isOurs && !stored.removed) {
        const spot = toStoredSpot(stored);
        const { changes, kept } = differenceOf(spot, row, shipped?.get(stored.importKey!));
        if (Object.keys(changes).length + kept.length > 0) plan.differing.push({ line: row.line, spot, changes, kept });
      }
    }
    seen.add(importKey);
  }
  return plan;
}

export const hasChanges = ({ changes }: Difference): boolean => Object.keys(changes).length > 0;

export async function applyChanges(
  store: ImportStore,
  writer: SpotWriter,
  rows: readonly DifferingRow[],
): Promise<void> {
  for (const { spot, changes } of rows.filter(hasChanges)) {
    await writer.update(spot.id, { ...changes, updatedAt: store.now() });
    if (changes.type) await store.events.require('spotRetyped', { writer, spotId: spot.id, type: changes.type });
  }
}

/** What `importSpots` would do, without writing. */
export async function previewImport(db: Db, rows: readonly FileSpot[]): Promise<ImportPlan> {
  const plan = await planImport(db, rows);
  await checkRoomFor(db, plan.fresh.length);
  return plan;
}

export function importSpots(
  store: ImportStore,
  rows: readonly FileSpot[],
  { update = false } = {},
): Promise<ImportPlan> {
  return writeSpots(store, async (writer) => {
    const plan = await planImport(writer.trx, rows);
    await writer.add(plan.fresh);
    if (update) await applyChanges(store, writer, plan.differing);
    return plan;
  });
}
