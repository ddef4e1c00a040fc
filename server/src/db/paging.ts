import type { Paged, PageQuery } from '@waterspot/core/paging';
import { sql, type SelectQueryBuilder } from 'kysely';

/** One page of a query by `idColumn`, which holds `orderedId`s and is selected as `id`. Its cost does not grow with the table. */
export async function readPage<DB, Table extends keyof DB, Row extends { id: string }, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  idColumn: string,
  { cursor, limit }: PageQuery,
  present: (row: Row) => Item,
  direction: 'desc' | 'asc' = 'desc',
): Promise<Paged<Item>> {
  const column = sql.ref(idColumn);
  const rest = cursor === undefined ? query : query.where(column, direction === 'desc' ? '<' : '>', cursor);
  const rows = (await rest
    .orderBy(column, direction)
    .limit(limit + 1)
    .execute()) as Row[];
  const page = rows.slice(0, limit);
  return { items: page.map(present), nextCursor: rows.length > limit ? page.at(-1)!.id : null };
}
