import { SPOT_LIMITS } from '@waterspot/core/spots/fields';
import { NOTHING_IMPORTED } from '@waterspot/core/spots/schemas';
import { activityBits, CAUTION_SET, type ImportedFacts, type SpotFacts } from '@waterspot/core/spots/spot';
import type { Insertable, Updateable } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../errors';
import { randomId } from '../ids';
import { takeRevision } from './revisions';
import type { StoredSpot } from './storedSpot';
import type { SpotsTable } from './tables';

const ID_LENGTH = 8;
/** Keeps one statement under both databases' limits on parameters. */
const INSERT_BATCH = 500;

export interface NewSpot extends SpotFacts, Partial<Omit<ImportedFacts, keyof SpotFacts>> {
  mediaIds?: readonly string[];
  createdBy?: string;
  importKey?: string;
}

export type SpotChanges = Partial<Omit<StoredSpot, 'id' | 'createdAt' | 'revision'>>;

export interface SpotWriter {
  /** For whatever must commit together with the spots. */
  trx: Db;
  /** Takes facts that passed `spotFactsSchema`, and gives the new ids in the same order. */
  add: (spots: readonly NewSpot[]) => Promise<string[]>;
  /** Also hides, restores and removes. `updatedAt` moves only when given, since a new rating is not an edit. */
  update: (id: string, changes: SpotChanges) => Promise<void>;
}

export type SpotStore = Pick<Context, 'db' | 'now' | 'catalogue'>;

/** How many more spots fit. */
export async function roomOnMap(db: Db): Promise<number> {
  const { count } = await db
    .selectFrom('spots')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('removed', '=', 0)
    .where('hidden', '=', 0)
    .executeTakeFirstOrThrow();
  return Math.max(0, SPOT_LIMITS.catalogueMax - count);
}

export async function checkRoomFor(db: Db, added: number): Promise<void> {
  const room = await roomOnMap(db);
  if (added > room) {
    const message = `The map holds at most ${SPOT_LIMITS.catalogueMax} spots. It has room for ${room}, so ${added} more do not fit.`;
    throw new Refusal(409, 'catalogue_full', message);
  }
}

async function addSpots(trx: Db, spots: readonly NewSpot[], revision: number, time: number): Promise<string[]> {
  await checkRoomFor(trx, spots.length);
  const last = await trx.selectFrom('spots').select('seq').orderBy('seq', 'desc').limit(1).executeTakeFirst();
  const rows = spots.map((spot, index): Insertable<SpotsTable> => ({
    ...NOTHING_IMPORTED,
    ...spot,
    id: randomId(ID_LENGTH),
    seq: (last?.seq ?? 0) + index + 1,
    activities: activityBits(spot.activities),
    cautions: CAUTION_SET.write(spot.cautions ?? []),
    mediaIds: JSON.stringify(spot.mediaIds ?? []),
    corrected: '[]',
    createdAt: time,
    updatedAt: time,
    revision,
  }));
  for (let start = 0; start < rows.length; start += INSERT_BATCH) {
    await insertWithFreeIds(trx, rows.slice(start, start + INSERT_BATCH));
  }
  return rows.map(({ id }) => id);
}

/** Ids are short enough to clash once in a great while. A row whose id was taken gets another. */
async function insertWithFreeIds(trx: Db, rows: Insertable<SpotsTable>[]): Promise<void> {
  const inserted = await trx
    .insertInto('spots')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('seq')
    .execute();
  if (inserted.length === rows.length) return;
  const done = new Set(inserted.map(({ seq }) => seq));
  const clashed = rows.filter(({ seq }) => !done.has(seq));
  for (const row of clashed) row.id = randomId(ID_LENGTH);
  await insertWithFreeIds(trx, clashed);
}

function toColumns(changes: SpotChanges): Updateable<SpotsTable> {
  const { activities, cautions, corrected, mediaIds, verified, hidden, removed, ...rest } = changes;
  const flag = (value?: boolean) => (value === undefined ? undefined : value ? 1 : 0);
  return {
    ...rest,
    activities: activities && activityBits(activities),
    cautions: cautions && CAUTION_SET.write(cautions),
    corrected: corrected && JSON.stringify(corrected),
    mediaIds: mediaIds && JSON.stringify(mediaIds),
    verified: flag(verified),
    hidden: flag(hidden),
    removed: flag(removed),
  };
}

async function updateSpot(trx: Db, id: string, changes: SpotChanges, revision: number): Promise<void> {
  const { numUpdatedRows } = await trx
    .updateTable('spots')
    .set({ ...toColumns(changes), revision })
    .where('id', '=', id)
    .where('removed', '=', 0)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw notFound('spot');
}

/**
 * Every change to a spot goes through here, as one transaction. Its first statement takes the next revision, which
 * locks that row until the commit: writers take turns, and no phone can sync past a revision that is still open.
 */
export async function writeSpots<T>(store: SpotStore, work: (writer: SpotWriter) => Promise<T>): Promise<T> {
  const result = await store.db.transaction().execute(async (trx) => {
    const revision = await takeRevision(trx);
    return work({
      trx,
      add: (spots) => addSpots(trx, spots, revision, store.now()),
      update: (id, changes) => updateSpot(trx, id, changes, revision),
    });
  });
  store.catalogue.invalidate();
  return result;
}
