import { createHash } from 'node:crypto';
import type { Target } from '@waterspot/core/content/authored';
import { FACT_NAMES } from '@waterspot/core/edits/changes';
import type { Inspected, Version } from '@waterspot/core/moderation/queue';
import type { Flag } from '../db/columns';
import type { Db } from '../db/tables';
import { notFound } from '../errors';

const MESSAGES_SHOWN = 10;

/** A target of any type, in one shape. */
export interface Item extends Pick<Inspected, 'place'> {
  authorId: string | null;
  version: Version;
  /** Changes when its author, or for a spot an approved edit, changes it. A member's never does. */
  fingerprint: string;
  hidden: boolean;
  removed: boolean;
  createdAt: number;
  /** Where it is known. */
  editedAt: number | null;
}

interface Row {
  authorId: string | null;
  hidden: Flag;
  removed: Flag;
  createdAt: number;
  editedAt?: number | null;
}

function toItem(row: Row, says: Partial<Version>, editable: unknown[], place: Item['place'] = null): Item {
  const { authorId, hidden, removed, createdAt, editedAt = null } = row;
  return {
    version: { title: null, text: null, stars: null, mediaIds: [], messages: [], ...says },
    fingerprint: createHash('sha256').update(JSON.stringify(editable)).digest('hex'),
    authorId,
    hidden: hidden === 1,
    removed: removed === 1,
    createdAt,
    editedAt,
    place,
  };
}

const files = ({ mediaIds }: { mediaIds: string }): string[] => JSON.parse(mediaIds) as string[];

const READERS: Record<Target['type'], (db: Db, id: string) => Promise<Item | undefined>> = {
  async post(db, id) {
    const row = await db.selectFrom('posts').selectAll().where('id', '=', id).executeTakeFirst();
    if (row === undefined) return undefined;
    const says = { title: row.title, text: row.body, mediaIds: files(row) };
    return toItem(row, says, [says, row.category, row.spotId]);
  },
  async comment(db, id) {
    const row = await db
      .selectFrom('comments')
      .innerJoin('posts', 'posts.id', 'comments.postId')
      .selectAll('comments')
      .select('posts.title')
      .where('comments.id', '=', id)
      .executeTakeFirst();
    return row && toItem(row, { text: row.body }, [row.body], { type: 'post', id: row.postId, name: row.title });
  },
  async review(db, id) {
    const row = await db
      .selectFrom('reviews')
      .innerJoin('spots', 'spots.id', 'reviews.spotId')
      .selectAll('reviews')
      .select('spots.name')
      .where('reviews.id', '=', id)
      .executeTakeFirst();
    if (row === undefined) return undefined;
    const says = { text: row.text, stars: row.stars, mediaIds: files(row) };
    return toItem(row, { ...says, title: row.name }, [says], { type: 'spot', id: row.spotId, name: row.name });
  },
  async chat(db, id) {
    const row = await db.selectFrom('chatMessages').selectAll().where('id', '=', id).executeTakeFirst();
    if (row === undefined) return undefined;
    const says = { text: row.text, mediaIds: row.mediaId === null ? [] : [row.mediaId] };
    return toItem(row, says, [], { type: 'room', id: row.roomId, name: null });
  },
  async spot(db, id) {
    const row = await db.selectFrom('spots').selectAll().where('id', '=', id).executeTakeFirst();
    if (row === undefined) return undefined;
    const says = { title: row.name, text: row.description, mediaIds: files(row) };
    const facts = FACT_NAMES.map((name) => row[name]);
    return toItem({ ...row, authorId: row.createdBy, editedAt: row.updatedAt }, says, facts);
  },
  async user(db, id) {
    const row = await db
      .selectFrom('users')
      .select(['id as authorId', 'muted as hidden', 'deleted as removed', 'createdAt'])
      .where('id', '=', id)
      .executeTakeFirst();
    const latest = await db
      .selectFrom('chatMessages')
      .select(['id', 'roomId', 'text', 'mediaId', 'createdAt'])
      .where((eb) => eb.and({ authorId: id, removed: 0 }))
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(MESSAGES_SHOWN)
      .execute();
    const messages = latest.map((message) => ({ ...message, createdAt: new Date(message.createdAt).toISOString() }));
    return row && toItem(row, { messages }, []);
  },
};

/** Also a removed one. */
export async function readItem(db: Db, { type, id }: Target): Promise<Item> {
  const item = await READERS[type](db, id);
  if (item === undefined) throw notFound(type);
  return item;
}

export async function inspect(db: Db, target: Target): Promise<Inspected> {
  const { version, authorId, hidden, place, createdAt } = await readItem(db, target);
  const author = await db
    .selectFrom('users')
    .select(['nickname', 'suspensionId'])
    .where('id', '=', authorId)
    .executeTakeFirst();
  return {
    ...version,
    targetType: target.type,
    targetId: target.id,
    hasAuthor: authorId !== null,
    nickname: author?.nickname ?? null,
    suspended: Boolean(author?.suspensionId),
    hidden,
    place,
    createdAt: new Date(createdAt).toISOString(),
  };
}
