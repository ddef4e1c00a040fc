import { accountsOf } from '../accounts/returning';
import { zeroAtFirst } from '../db/columns';
import type { Db } from '../db/tables';
import { takeRevision } from '../spots/revisions';
import { ratingOf } from './rating';

/** A migration. Release 0.1.0 gave a person who rejoined another vote at each spot. Their last review keeps it. */
export async function supersedeRepeatedReviews(db: Db): Promise<void> {
  await db.schema.alterTable('reviews').addColumn('superseded', 'integer', zeroAtFirst).execute();
  const spotIds = new Set<string>();
  const returned = db.selectFrom('departures').select('userId').where('returnedAs', 'is not', null);
  for (const { userId } of await returned.execute()) {
    const later = db
      .selectFrom('reviews as later')
      .select('later.id')
      .where('later.authorId', 'in', await accountsOf(db, userId))
      .where('later.removed', '=', 0);
    const repeats = await db
      .updateTable('reviews')
      .set({ superseded: 1 })
      .where((eb) => eb.and({ authorId: userId, removed: 0 }))
      .where((eb) =>
        eb.exists(
          later.where('later.spotId', '=', eb.ref('reviews.spotId')).where('later.id', '>', eb.ref('reviews.id')),
        ),
      )
      .returning('spotId')
      .execute();
    for (const { spotId } of repeats) spotIds.add(spotId);
  }
  for (const id of spotIds) {
    const changes = { ...(await ratingOf(db, id)), revision: await takeRevision(db) };
    await db.updateTable('spots').set(changes).where('id', '=', id).execute();
  }
}
