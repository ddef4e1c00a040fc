import type { Size } from '@waterspot/core/map/camera';
import { markerWidth } from '@waterspot/core/map/grouping';
import { centredFrame, type Frame } from '@waterspot/core/map/rects';
import type { MarkerLook } from './canvasProps';

// A phone's map clips whatever sticks out of a frame and takes taps on all of it, so each is as tight as its face.

export const PIN = markerWidth(1);
export const BALLOON = { head: 38, height: 46 } as const;
/** Holds a four-digit headcount above a pin. */
export const BADGE = { width: 52, rise: 12 } as const;
/** Left around a disc for its shadow. */
export const RIM = 1;

export const HERE_FRAME = centredFrame(20);
export const HALO_FRAME = centredFrame(48);
export const SIGN_FRAME = centredFrame(18);
export const FLAG_FRAME: Frame = { width: 48, height: 48, x: 24, y: 45 };

export function markerFrame({ kind, total, highlighted, headcount }: MarkerLook): Frame {
  if (kind === 'cluster') return centredFrame(markerWidth(total) + 2 * RIM);
  const body = highlighted
    ? { width: BALLOON.head + 2 * RIM, height: BALLOON.height + RIM, y: BALLOON.height + RIM }
    : centredFrame(PIN + 2 * RIM);
  const [width, rise] = headcount === null ? [body.width, 0] : [BADGE.width, BADGE.rise];
  return { width, height: body.height + rise, x: width / 2, y: body.y + rise };
}

export const NAME_TEXT = {
  plain: { fontSize: 11, lineHeight: 14, padding: 3, widest: 104 },
  highlighted: { fontSize: 13, lineHeight: 18, padding: 7, widest: 170 },
} as const;

/** In ems, on the generous side. */
function letterWidth(letter: string): number {
  if (letter > '\u2e7f' || /[mwMW@%]/.test(letter)) return 1;
  if (/[\siljtfrI.,:'()·-]/.test(letter)) return 0.38;
  return /[A-Z]/.test(letter) ? 0.74 : 0.62;
}

/** An estimate, since a phone cannot measure text before it draws it. The name is then kept within it. */
export function nameSize(name: string, highlighted: boolean): Size {
  const { fontSize, lineHeight, padding, widest } = NAME_TEXT[highlighted ? 'highlighted' : 'plain'];
  const widthOf = (text: string): number => fontSize * [...text].reduce((ems, letter) => ems + letterWidth(letter), 0);
  const whole = widthOf(name);
  if (whole <= widest) return { width: Math.ceil(whole) + 2 * padding, height: lineHeight + padding };

  const twoLines = [...name.matchAll(/ /g)].map(({ index }) =>
    Math.max(widthOf(name.slice(0, index)), widthOf(name.slice(index + 1))),
  );
  const longer = twoLines.length > 0 ? Math.min(...twoLines) : whole / 2 + fontSize;
  return { width: Math.ceil(Math.min(widest, longer)) + 2 * padding, height: 2 * lineHeight + padding };
}
