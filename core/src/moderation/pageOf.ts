import { z } from 'zod';
import type { Paged } from '../paging';

export function pageOf<T>(item: z.ZodType<T, T>): z.ZodType<Paged<T>, Paged<T>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
