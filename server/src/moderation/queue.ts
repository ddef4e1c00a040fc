import type { Target } from '@waterspot/core/content/authored';
import type { QueueEntry } from '@waterspot/core/moderation/queue';
import type { Paged, PageQuery } from '@waterspot/core/paging';
import { sql, type RawBuilder } from 'kysely';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import { openOn } from './reports';

interface Waiting {
  id: string;
  targetType: Target['type'];
  targetId: string;
  authorId: string | null;
  title: string | null;
  text: string | null;
  stars: number | null;
  mediaIds: string | null;
  createdAt: number;
}

const hidden = sql`"hidden" = 1 and "removed" = 0`;
const noStars = sql`cast(null as integer)`;

/**
 * The queue is read from the items themselves, so one that its author deletes leaves it, and nothing hidden can be
 * missing from it. A member who was kept muted stays at its end, where an operator can unmute them later.
 */
const waiting: RawBuilder<Waiting> = sql`(
  select '0' || "id" as "id", 'post' as "targetType", "id" as "targetId", "authorId", "title", "body" as "text",
    ${noStars} as "stars", "mediaIds", "createdAt"
  from "posts" where ${hidden}
  union all
  select '0' || "id", 'comment', "id", "authorId", null, "body", ${noStars}, null, "createdAt"
  from "comments" where ${hidden}
  union all
  select '0' || "id", 'review', "id", "authorId", (select "name" from "spots" where "spots"."id" = "reviews"."spotId"),
    "text", "stars", "mediaIds", "createdAt"
  from "reviews" where ${hidden}
  union all
  select '0' || "id", 'chat', "id", "authorId", null, "text", ${noStars}, '["' || "mediaId" || '"]', "createdAt"
  from "chatMessages" where ${hidden}
  union all
  select '1' || "id", 'spot', "id", null, "name", "description", ${noStars}, "mediaIds", "createdAt"
  from "spots" where ${hidden}
  union all
  select case when exists (select 1 from "reports" where ${openOn('user', sql.ref('users.id'))}) then '2' else '3' end || "id",
    'user', "id", "id", null, null, ${noStars}, null, "createdAt"
  from "users" where "muted" = 1 and "deleted" = 0
)`;

async function withReasons(db: Db, entry: Omit<QueueEntry, 'reasons'>): Promise<QueueEntry> {
  const reasons = await db
    .selectFrom('reports')
    .select((eb) => ['reason', eb.fn.countAll<number>().as('count')])
    .where(openOn(entry.targetType, entry.targetId))
    .groupBy('reason')
    .orderBy('count', 'desc')
    .orderBy('reason')
    .execute();
  return { ...entry, reasons };
}

/** Hidden items, oldest first, then hidden spots, then muted members. */
export async function readQueue(db: Db, page: PageQuery): Promise<Paged<QueueEntry>> {
  const query = db
    .selectFrom(waiting.as('waiting'))
    .leftJoin('users', 'users.id', 'waiting.authorId')
    .selectAll('waiting')
    .select('users.nickname');
  const { items, nextCursor } = await readPage(
    query,
    'waiting.id',
    page,
    (row) => ({
      ...row,
      mediaIds: JSON.parse(row.mediaIds ?? '[]') as string[],
      createdAt: new Date(row.createdAt).toISOString(),
    }),
    'asc',
  );
  return { items: await Promise.all(items.map((entry) => withReasons(db, entry))), nextCursor };
}
