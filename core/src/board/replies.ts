import { z } from 'zod';
import { authoredSchema } from '../content/authored';
import { pageOf } from '../paging';
import { likeTargetSchema, POST_CATEGORIES } from './inputs';

const likesSchema = z.object({
  likeCount: z.number(),
  /** By whoever is asking. */
  liked: z.boolean(),
});

const entrySchema = authoredSchema.extend({ ...likesSchema.shape, body: z.string() });

export const postSchema = entrySchema.extend({
  category: z.enum(POST_CATEGORIES),
  title: z.string(),
  /** Null, like `spotName`, while the tagged spot is hidden or removed. */
  spotId: z.string().nullable(),
  spotName: z.string().nullable(),
  mediaIds: z.array(z.string()),
  /** Of the comments that count for whoever is asking. */
  commentCount: z.number(),
  editedAt: z.string().nullable(),
});

export const commentSchema = entrySchema.extend({ postId: z.string(), best: z.boolean() });
export const likeSchema = likeTargetSchema.extend(likesSchema.shape);

export const postPageSchema = pageOf(postSchema);
export const commentPageSchema = pageOf(commentSchema);

export type Post = z.infer<typeof postSchema>;
export type PostComment = z.infer<typeof commentSchema>;
export type Like = z.infer<typeof likeSchema>;
