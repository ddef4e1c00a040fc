import { pickFacts, FACT_NAMES, type FactName } from '@waterspot/core/edits/changes';
import { SPOT_FIELDS } from '@waterspot/core/spots/fields';
import type { ImportedFacts } from '@waterspot/core/spots/spot';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { differenceOf } from '../import/changes';
import { applyChanges, identityOf } from '../import/importSpots';
import { toStoredSpot, type StoredSpot } from '../spots/storedSpot';
import type { SpotChanges, SpotWriter } from '../spots/writeSpots';
import type { Retirement } from './list';

/** What makes a spot the one that it is. A double's corrections to these were about the double. */
const IDENTITY: readonly string[] = ['name', 'lat', 'lng', 'type'] satisfies FactName[];
const NOTES = ['hazards', 'description', 'parking'] as const;

async function unremoved(trx: Db, importKey: string): Promise<StoredSpot | undefined> {
  const row = await trx
    .selectFrom('spots')
    .selectAll()
    .where((eb) => eb.and({ importKey, removed: 0 }))
    .executeTakeFirst();
  return row && toStoredSpot(row);
}

/** Members' corrections and the badge. Where both were corrected the twin's stands, and notes are joined if they fit. */
function inheritance(double: StoredSpot, twin: StoredSpot): SpotChanges {
  const corrected = FACT_NAMES.filter((name) => double.corrected.includes(name) && !IDENTITY.includes(name));
  const taken = corrected.filter((name) => !twin.corrected.includes(name));
  const changes: SpotChanges = pickFacts(double, taken);
  for (const name of NOTES.filter((note) => corrected.includes(note) && !taken.includes(note))) {
    const joined = [...new Set([twin[name], double[name]])].filter(Boolean).join('\n');
    changes[name] = SPOT_FIELDS[name].member.safeParse(joined).data;
  }
  return { ...changes, corrected: [...twin.corrected, ...taken], verified: twin.verified || double.verified };
}

/** Takes a spot off the map. Unlike a removal, it erases nothing. */
export async function retireSpot(
  context: Context,
  writer: SpotWriter,
  { importKey, twin: twinRow }: Retirement,
  shipped: ReadonlyMap<string, ImportedFacts>,
): Promise<void> {
  const spot = await unremoved(writer.trx, importKey);
  if (spot === undefined || !shipped.has(importKey)) return;
  const twin = twinRow && (await unremoved(writer.trx, identityOf(twinRow.facts)));

  if (twinRow && !twin) {
    // An operator who removed the twin has chosen this one of the two, so it stays and takes the twin's facts.
    const row = { ...twinRow, stated: twinRow.stated.filter((field) => !IDENTITY.includes(field)) };
    return applyChanges(context, writer, [
      { ...differenceOf(spot, row, shipped.get(importKey)), line: row.line, spot },
    ]);
  }
  await writer.update(spot.id, { removed: true, sameAs: twin?.id });
  if (!twin) return context.events.require('spotRemoved', { writer, spotId: spot.id });
  await writer.update(twin.id, inheritance(spot, twin));
  await context.events.require('spotRetired', { writer, spotId: spot.id, twin });
}
