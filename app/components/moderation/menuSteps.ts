import type { Target } from '@waterspot/core/content/authored';

/** The steps that ask one question and then write. */
export type Question = 'delete' | 'withdraw' | 'block' | 'remove' | 'suspend';
export type MenuStep = 'choose' | 'report' | 'reportAuthor' | Question;

export interface MenuItem {
  target: Target;
  /** Null for a spot, and once the author has left. */
  authorId: string | null;
  nickname?: string | null;
  onEdit?: () => void;
  /** Run as a write, after the member has confirmed. */
  onDelete?: () => Promise<unknown>;
}
