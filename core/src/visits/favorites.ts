import { z } from 'zod';

/** Newest first. It is not paged, because the map's filter needs all of it. */
export const favoritesSchema = z.object({ spotIds: z.array(z.string()) });

export type Favorites = z.infer<typeof favoritesSchema>;
