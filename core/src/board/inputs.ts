import { z } from 'zod';
import { MEDIA_RULES, mediaIdSchema, mediaIdsSchema } from '../media/rules';
import { nameText } from '../names';
import { idSchema, pageQuerySchema } from '../paging';
import { text } from '../text';

export const POST_CATEGORIES = ['free', 'question', 'review'] as const;
export const BOARD_LIMITS = { titleMax: 80, bodyMax: 5000, commentMax: 1000 } as const;

export type PostCategory = (typeof POST_CATEGORIES)[number];

/** What the composer holds apart from its files, which have no ids until they are uploaded. */
export const postFormSchema = z.object({
  category: z.enum(POST_CATEGORIES),
  title: nameText(1, BOARD_LIMITS.titleMax),
  body: text(1, BOARD_LIMITS.bodyMax),
  spotId: idSchema.nullish(),
});

export const newPostSchema = postFormSchema.extend({ mediaIds: mediaIdsSchema(MEDIA_RULES.post) });

// A new post's list defaults to empty, which in an edit would take the files off.
const changedFilesSchema = z
  .array(mediaIdSchema)
  .refine((ids) => newPostSchema.shape.mediaIds.safeParse(ids).success, 'Too many files, or the same file twice');

/** A field that is left out stays as it is. A null `spotId` takes the tag off. */
export const postChangesSchema = postFormSchema.extend({ mediaIds: changedFilesSchema }).partial();

export const postQuerySchema = pageQuerySchema.extend({
  category: z.enum(POST_CATEGORIES).optional(),
  spotId: idSchema.optional(),
  mine: z.stringbool().optional(),
});

export const commentFormSchema = z.object({ body: text(1, BOARD_LIMITS.commentMax) });
export const newCommentSchema = commentFormSchema.extend({ postId: idSchema });

export const commentQuerySchema = pageQuerySchema.extend({
  postId: idSchema,
  /** The last comment given, then the one that the first page pinned as BEST, if any. */
  cursor: z
    .string()
    .regex(/^[0-9a-z]{1,40}(-[0-9a-z]{1,40})?$/, 'Not a cursor')
    .optional(),
});

export const likeTargetSchema = z.object({ targetType: z.enum(['post', 'comment']), targetId: idSchema });

export type NewPost = z.output<typeof newPostSchema>;
export type PostChanges = z.output<typeof postChangesSchema>;
export type PostQuery = z.output<typeof postQuerySchema>;
export type PostFilter = Pick<PostQuery, 'category' | 'spotId' | 'mine'>;
export type NewComment = z.output<typeof newCommentSchema>;
export type CommentQuery = z.output<typeof commentQuerySchema>;
export type LikeTarget = z.output<typeof likeTargetSchema>;
