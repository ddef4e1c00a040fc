import type { Context } from '../context';
import type { Db } from '../db/tables';
import { applyChanges, planImport } from '../import/importSpots';
import { roomOnMap, writeSpots } from '../spots/writeSpots';
import { firstList, readEarlierList, readList, readRetirements, shippedFiles, type ListFiles } from './list';
import { retireSpot } from './retire';

async function wasLoaded(db: Db, files: ListFiles): Promise<boolean> {
  const found = db
    .selectFrom('starterLists')
    .select('number')
    .where((eb) => eb.and(files));
  return (await found.executeTakeFirst()) !== undefined;
}

/**
 * Brings the database from the list that it last loaded, if any, to this one, in one transaction. No list is loaded
 * twice, so a server with an older one cannot undo a newer.
 */
export async function loadStarterSpots(context: Context, given?: ListFiles): Promise<void> {
  const files = given ?? (await shippedFiles());
  if (await wasLoaded(context.db, files)) return;
  const list = await readList(files.spots);
  const retirements = await readRetirements(files.retired, list);

  await writeSpots(context, async (writer) => {
    const { trx } = writer;
    // Another server may have started at the same time.
    if (await wasLoaded(trx, files)) return;
    const last = await trx.selectFrom('starterLists').selectAll().orderBy('number', 'desc').limit(1).executeTakeFirst();
    const shipped = await readEarlierList(last?.spots ?? (await firstList()));

    const { fresh, differing } = await planImport(trx, list, shipped);
    const fitting = fresh.slice(0, await roomOnMap(trx));
    if (fitting.length < fresh.length) {
      context.log.warn(`The map is full, so ${fresh.length - fitting.length} new starter spots were left out.`);
    }
    if (fitting.length > 0) await writer.add(fitting);
    await applyChanges(context, writer, differing);
    for (const retirement of retirements) await retireSpot(context, writer, retirement, shipped);

    await trx
      .insertInto('starterLists')
      .values({ ...files, number: (last?.number ?? 0) + 1 })
      .execute();
  });
}
