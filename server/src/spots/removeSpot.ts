import { eraseContent } from '../content/erase';
import type { Events } from '../events';
import { releaseMedia } from '../media/attach';
import type { SpotWriter } from './writeSpots';

/** A spot's reviews can be reached only through it, so they and their files go with its own. */
export async function removeSpot(events: Events, writer: SpotWriter, spotId: string): Promise<void> {
  const { trx, update } = writer;
  await update(spotId, { mediaIds: [], removed: true });
  await releaseMedia(trx, { type: 'spot', id: spotId });
  const reviews = await trx.selectFrom('reviews').select('id').where('spotId', '=', spotId).execute();
  for (const { id } of reviews) await eraseContent(trx, { type: 'review', id });
  await events.require('spotRemoved', { writer, spotId });
}
