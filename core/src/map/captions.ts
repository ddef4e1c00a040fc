import type { Size } from './camera';
import { overlap, type Rect } from './rects';

/** In order of preference. */
const SIDES = ['below', 'right', 'left', 'above'] as const;
export type Side = (typeof SIDES)[number];

export interface CaptionWish {
  /** The marker that it names. */
  beside: Rect;
  size: Size;
  /** Shown below its marker even where no side is free. */
  insists: boolean;
}

export interface CaptionRoom {
  side: Side;
  rect: Rect;
}

function roomOn(side: Side, { beside, size: { width, height } }: CaptionWish): Rect {
  const centred = { left: (beside.left + beside.right - width) / 2, top: (beside.top + beside.bottom - height) / 2 };
  const left = side === 'right' ? beside.right : side === 'left' ? beside.left - width : centred.left;
  const top = side === 'below' ? beside.bottom : side === 'above' ? beside.top - height : centred.top;
  return { left, top, right: left + width, bottom: top + height };
}

/** Rounding must not make a caption overlap the marker that it touches. */
const SLACK = 0.01;

/** Gives each wish in turn the first side that is clear of `taken` and of the captions before it, or null. */
export function placeCaptions(wishes: readonly CaptionWish[], taken: readonly Rect[]): (CaptionRoom | null)[] {
  const occupied = [...taken];
  const isFree = ({ left, top, right, bottom }: Rect): boolean => {
    const inner = { left: left + SLACK, top: top + SLACK, right: right - SLACK, bottom: bottom - SLACK };
    return !occupied.some((other) => overlap(inner, other));
  };
  return wishes.map((wish) => {
    const side = SIDES.find((tried) => isFree(roomOn(tried, wish))) ?? (wish.insists ? SIDES[0] : null);
    if (side === null) return null;
    const rect = roomOn(side, wish);
    occupied.push(rect);
    return { side, rect };
  });
}
