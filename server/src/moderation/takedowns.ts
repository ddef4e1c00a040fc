import { sql } from 'kysely';
import { ITEM_TABLES, ITEM_TYPES, type ItemType } from '../content/erase';
import type { Flag } from '../db/columns';
import type { Db } from '../db/tables';
import type { Events } from '../events';
import type { SpotWriter } from '../spots/writeSpots';

/** The items of one type whose standing the suspension decides: reports keep hidden what they had hidden before. */
const movedBy = (trx: Db, suspensionId: string, targetType: ItemType) =>
  trx
    .selectFrom('takedowns')
    .select('targetId')
    .where((eb) => eb.and({ suspensionId, targetType, wasHidden: 0 }));

async function setHidden(events: Events, writer: SpotWriter, suspensionId: string, hidden: Flag): Promise<void> {
  const { trx, update } = writer;
  const moved = (type: ItemType) => movedBy(trx, suspensionId, type);
  for (const type of ITEM_TYPES) {
    if (type === 'spot') continue;
    await trx.updateTable(ITEM_TABLES[type]).set({ hidden }).where('id', 'in', moved(type)).execute();
  }
  const spots = trx.selectFrom('spots').select('id').where('id', 'in', moved('spot')).where('removed', '=', 0);
  for (const { id } of await spots.execute()) await update(id, { hidden: hidden === 1 });
  const reviewed = trx.selectFrom('reviews').select('spotId').distinct().where('id', 'in', moved('review'));
  for (const { spotId } of await reviewed.execute()) await events.require('reviewsModerated', { writer, spotId });
}

/** Hides every item of these accounts, and notes each so that `putBack` can undo it. Nothing is erased. */
export async function takeDown(
  events: Events,
  writer: SpotWriter,
  suspensionId: string,
  authorIds: string[],
): Promise<void> {
  for (const type of ITEM_TYPES) {
    const table = sql.table(ITEM_TABLES[type]);
    const theirs = sql`${sql.ref(type === 'spot' ? 'createdBy' : 'authorId')} in (${sql.join(authorIds)})
      and "removed" = 0`;
    // An update that changes nothing is a lock, so no report or verdict comes between noting an item and hiding it.
    await sql`update ${table} set "hidden" = "hidden" where ${theirs}`.execute(writer.trx);
    await sql`insert into "takedowns" ("targetType", "targetId", "suspensionId", "wasHidden")
      select ${sql.lit(type)}, "id", ${suspensionId}, "hidden" from ${table} where ${theirs}`.execute(writer.trx);
  }
  await setHidden(events, writer, suspensionId, 1);
}

export async function putBack(events: Events, writer: SpotWriter, suspensionId: string): Promise<void> {
  await setHidden(events, writer, suspensionId, 0);
  await writer.trx.deleteFrom('takedowns').where('suspensionId', '=', suspensionId).execute();
}
