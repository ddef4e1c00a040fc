/** What every review, post, comment and chat message says about who wrote it. */
export interface Authored {
  id: string;
  /** Null, like `nickname`, once the author has deleted their account. */
  authorId: string | null;
  nickname: string | null;
  /** Only its author and operators are ever given a hidden item. */
  hidden: boolean;
  createdAt: string;
}

export const TARGET_TYPES = ['post', 'comment', 'review', 'chat', 'user', 'spot'] as const;

/** Anything that can be reported. */
export interface Target {
  type: (typeof TARGET_TYPES)[number];
  id: string;
}
