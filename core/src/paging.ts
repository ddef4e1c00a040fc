import { z } from 'zod';

export const PAGE_LIMITS = { usual: 20, most: 100 } as const;

/** Ids are lower-case letters and digits, so nothing else needs to reach a query. */
export const idSchema = z.string().regex(/^[0-9a-z]{1,40}$/, 'Not an id');

export const pageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(PAGE_LIMITS.most).default(PAGE_LIMITS.usual),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

/** One page of a list that grows. Pass `nextCursor` as `cursor` for the next; it is null on the last. */
export interface Paged<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T>(item: z.ZodType<T, T>): z.ZodType<Paged<T>, Paged<T>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
