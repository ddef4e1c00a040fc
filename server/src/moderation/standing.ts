import type { Target } from '@waterspot/core/content/authored';
import { CONTENT_TABLES, eraseContent, type Content } from '../content/erase';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { notFound } from '../errors';
import { removeSpot } from '../spots/removeSpot';
import { writeSpots, type SpotWriter } from '../spots/writeSpots';

/** For a member, `hidden` means muted. */
export type Standing = 'shown' | 'hidden' | 'removed';

/** A target that no other transaction can change until this one ends. */
export interface HeldTarget {
  trx: Db;
  standing: Standing;
  /** A member cannot be removed, so for them `removed` means muted too. */
  set: (standing: Standing) => Promise<void>;
}

const standingOf = (row: { hidden: number; removed: number }): Standing =>
  row.removed ? 'removed' : row.hidden ? 'hidden' : 'shown';

// Each `hold` of a row starts with an update that changes nothing: that is a lock on both databases.

async function holdUser(trx: Db, id: string): Promise<HeldTarget> {
  const member = trx.updateTable('users').where('id', '=', id);
  const row = await member
    .set((eb) => ({ muted: eb.ref('muted') }))
    .returning(['muted as hidden', 'deleted as removed'])
    .executeTakeFirst();
  if (row === undefined) throw notFound('user');
  const set = async (standing: Standing): Promise<void> => {
    await member.set({ muted: standing === 'shown' ? 0 : 1 }).execute();
  };
  return { trx, standing: standingOf(row), set };
}

async function holdContent(trx: Db, target: Content): Promise<HeldTarget> {
  const item = trx.updateTable(CONTENT_TABLES[target.type]).where('id', '=', target.id);
  const row = await item
    .set((eb) => ({ hidden: eb.ref('hidden') }))
    .returning(['hidden', 'removed'])
    .executeTakeFirst();
  if (row === undefined) throw notFound(target.type);
  const set = async (standing: Standing): Promise<void> => {
    if (standing === 'removed') await eraseContent(trx, target);
    else await item.set({ hidden: standing === 'hidden' ? 1 : 0 }).execute();
  };
  return { trx, standing: standingOf(row), set };
}

async function holdReview({ events }: Context, writer: SpotWriter, id: string): Promise<HeldTarget> {
  const held = await holdContent(writer.trx, { type: 'review', id });
  const set = async (standing: Standing): Promise<void> => {
    await held.set(standing);
    const review = await writer.trx
      .selectFrom('reviews')
      .select('spotId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await events.require('reviewsModerated', { writer, spotId: review.spotId });
  };
  return { ...held, set };
}

async function holdSpot({ events }: Context, writer: SpotWriter, id: string): Promise<HeldTarget> {
  const { trx, update } = writer;
  const row = await trx.selectFrom('spots').select(['hidden', 'removed']).where('id', '=', id).executeTakeFirst();
  if (row === undefined) throw notFound('spot');
  const set = (standing: Standing): Promise<void> =>
    standing === 'removed' ? removeSpot(events, writer, id) : update(id, { hidden: standing === 'hidden' });
  return { trx, standing: standingOf(row), set };
}

function hold<T>(context: Context, { type, id }: Target, work: (held: HeldTarget) => Promise<T>): Promise<T> {
  if (type === 'spot') return writeSpots(context, async (writer) => work(await holdSpot(context, writer, id)));
  if (type === 'review') return writeSpots(context, async (writer) => work(await holdReview(context, writer, id)));
  return context.db
    .transaction()
    .execute(async (trx) => work(await (type === 'user' ? holdUser(trx, id) : holdContent(trx, { type, id }))));
}

/** Reports and decisions on one target take turns here. A change of standing is announced once it has committed. */
export async function withTarget<T>(
  context: Context,
  target: Target,
  work: (held: HeldTarget) => Promise<T>,
): Promise<T> {
  const changes: Standing[] = [];
  const result = await hold(context, target, (held) =>
    work({
      ...held,
      set: async (standing) => {
        await held.set(standing);
        changes.push(standing);
      },
    }),
  );
  for (const standing of changes) {
    if (target.type !== 'user') await context.events.tell('standingChanged', { target });
    else await context.events.tell('muteChanged', { userId: target.id, muted: standing !== 'shown' });
  }
  return result;
}
