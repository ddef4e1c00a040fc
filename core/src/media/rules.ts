import { z } from 'zod';

export const MEDIA_KINDS = ['photo', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

const MEGABYTE = 1024 * 1024;

export const MEDIA_LIMITS = {
  photoEdge: 2048,
  thumbnailEdge: 480,
  photoBytes: 20 * MEGABYTE,
  photoPixels: 64_000_000,
  videoSeconds: 10,
  /** Ten seconds of a phone's 4K at 60 frames are 60 to 90 MB. */
  videoBytes: 150 * MEGABYTE,
  videoEdge: 7680,
} as const;

/** How many files of each kind an item takes, and how many in all. */
export interface MediaRule extends Record<MediaKind, number> {
  /** Whether photos and a video may go together. */
  mixed: boolean;
  required: boolean;
}

export const MEDIA_RULES = {
  spot: { photo: 1, video: 1, mixed: false, required: true },
  review: { photo: 10, video: 1, mixed: false, required: false },
  post: { photo: 10, video: 1, mixed: true, required: false },
  chat: { photo: 1, video: 0, mixed: false, required: false },
} as const satisfies Record<string, MediaRule>;

/** An id's first letter tells its kind, so that a list of ids is enough to draw a gallery. */
export const MEDIA_ID_PREFIX: Record<MediaKind, string> = { photo: 'p', video: 'v' };
export const MEDIA_ID_RANDOM_LENGTH = 25;
export const mediaIdSchema = z.string().regex(/^[pv][0-9a-z]{25}$/, 'Not the id of an upload');

/** Holds the session token for a browser's requests of hidden files. */
export const MEDIA_COOKIE = 'media_session';

export function mediaKind(id: string): MediaKind {
  return id.startsWith(MEDIA_ID_PREFIX.video) ? 'video' : 'photo';
}

/** Whether the rule has room for all of these. It says nothing of a file being required. */
export function fitsRule(rule: MediaRule, kinds: readonly MediaKind[]): boolean {
  const videos = kinds.filter((kind) => kind === 'video').length;
  const photos = kinds.length - videos;
  return photos <= rule.photo && videos <= rule.video && (rule.mixed || photos === 0 || videos === 0);
}

/** Left out, the list is empty. */
export function mediaIdsSchema(rule: MediaRule): z.ZodType<string[], string[] | undefined> {
  const allowed = `At most ${rule.photo} photo(s) ${rule.mixed ? 'and' : 'or'} ${rule.video} video(s)`;
  return z
    .array(mediaIdSchema)
    .default([])
    .refine((ids) => !rule.required || ids.length > 0, 'A photo or video is required')
    .refine((ids) => new Set(ids).size === ids.length, 'The same file is given twice')
    .refine((ids) => fitsRule(rule, ids.map(mediaKind)), allowed);
}

/** Judged in whole tenths of a second, because a camera's "10 s" file runs to 10.07. */
export function isTooLong(seconds: number): boolean {
  return Math.floor(Math.round(seconds * 1000) / 100) > MEDIA_LIMITS.videoSeconds * 10;
}

/** An upload as `POST /media` gives it. */
export const mediaReplySchema = z.object({
  id: z.string(),
  kind: z.enum(MEDIA_KINDS),
  width: z.number(),
  height: z.number(),
  durationS: z.number().nullable(),
  createdAt: z.string(),
});

export type MediaReply = z.infer<typeof mediaReplySchema>;
