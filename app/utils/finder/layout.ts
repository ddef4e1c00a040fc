import { LEAST_ROOM, type Insets, type Size } from '@waterspot/core/map/camera';
import type { Rect } from '@waterspot/core/map/rects';
import type { Language } from '@waterspot/core/places/locality';
import { SIZE, SPACE } from '@/constants/tokens';

/** Where the list sheet can rest, lowest first. */
export const SHEET_STOPS = ['folded', 'half', 'full'] as const;
export type SheetStop = (typeof SHEET_STOPS)[number];
export type SheetHeights = Record<SheetStop, number>;

export const FOLDED_HEIGHT = SIZE.target + SPACE.md;
/** The search field and the chips, from the top of the safe area. */
export const BAR_HEIGHT = SPACE.sm + SIZE.field + SIZE.target;
/** The map's scale and credits lie between the sheet and the buttons. */
export const CREDITS_HEIGHT = SPACE.xl + SPACE.xs;

/** A card with two rows of tags. In English it has two names. */
const CARD_HEIGHT: Record<Language, number> = { ko: 116, en: 134 };
const BUTTONS_IN_COLUMN = 4;
const HALF_SHARE = 0.42;
/** What SOS and the map buttons take of the map's sides, with their margins. */
const BUTTON_WIDTH = { left: 88, right: SPACE.md + SIZE.target };
/** The least height at which a column of map buttons fits between the chips and the half-open sheet. */
const COLUMN_NEEDS = 640;
/** From a pin's place to the edge of its disc, and to the end of the name under it. */
const PIN_REACH = { side: SPACE.xl + SPACE.xs, above: SPACE.xxl, below: SPACE.xxl + SPACE.xs };

export interface FinderLayout {
  /** Whether the search field and the list sit in a side panel instead of over the map. */
  panel: boolean;
  /** Whether the screen is too short for a column of map buttons, which then make a row. */
  short: boolean;
  mapSize: Size;
  sheet: SheetHeights;
  safeTop: number;
}

interface Circumstances {
  safeTop: number;
  hasMap: boolean;
  /** Without a place to measure from, a banner stands above the first card. */
  hasOrigin: boolean;
  language: Language;
}

export function finderLayout(screen: Size, { safeTop, hasMap, hasOrigin, language }: Circumstances): FinderLayout {
  const panel = !hasMap || screen.width >= SIZE.wide;
  // Even the full sheet leaves a strip for SOS.
  const full = Math.max(3 * FOLDED_HEIGHT, screen.height - safeTop - BAR_HEIGHT - SIZE.row);
  const oneCard = FOLDED_HEIGHT + (hasOrigin ? 1 : 2) * SIZE.target + CARD_HEIGHT[language];
  const half = Math.min(Math.max(oneCard, Math.round(screen.height * HALF_SHARE)), full - FOLDED_HEIGHT);
  return {
    panel,
    short: !panel && screen.height - safeTop < COLUMN_NEEDS,
    // The map ends at the folded sheet, which always covers that much.
    mapSize: panel
      ? { width: Math.max(SIZE.panel, screen.width - SIZE.panel), height: screen.height }
      : { width: screen.width, height: screen.height - FOLDED_HEIGHT },
    sheet: { folded: FOLDED_HEIGHT, half, full },
    safeTop,
  };
}

/** The part of the map that the bar and the sheet leave visible. */
export interface MapWindow {
  covered: { top: number; bottom: number };
  /** At least one way to keep pins and their names clear of the edges and the buttons too. */
  clearings: Insets[];
  /** The credits' strip, SOS and the map buttons, from the map's top left corner. */
  controls: Rect[];
}

function controlsOver({ width, height }: Size, short: boolean, coveredBottom: number): Rect[] {
  const bottom = height - coveredBottom;
  const base = bottom - CREDITS_HEIGHT;
  const run = BUTTONS_IN_COLUMN * (SIZE.target + SPACE.sm) - SPACE.sm;
  // A short screen has its buttons in a row, and only one while the list is open.
  const [wide, high] = short ? [coveredBottom > 0 ? SIZE.target : run, SIZE.target] : [SIZE.target, run];
  return [
    { left: 0, right: width, top: base + SPACE.sm, bottom },
    { left: 0, right: BUTTON_WIDTH.left, top: base - SIZE.target, bottom },
    { left: width - SPACE.md - wide, right: width, top: base - high, bottom },
  ];
}

/** `notesHeight` is that of whatever stands under the chips. The full sheet leaves nothing to frame, so counts as half. */
export function mapWindow(
  { panel, short, mapSize, sheet, safeTop }: FinderLayout,
  stop: SheetStop,
  notesHeight: number,
): MapWindow {
  const top = panel ? 0 : safeTop + BAR_HEIGHT + notesHeight;
  const bottom = panel || stop === 'folded' ? 0 : sheet.half - FOLDED_HEIGHT;
  // The flag of a chosen place is taller than a pin.
  const above = top + PIN_REACH.above + (short ? 0 : SPACE.md);
  const clearing = (left: number, right: number, buttonRows: number): Insets => ({
    top: above,
    left: left + PIN_REACH.side,
    right: right + PIN_REACH.side,
    bottom: bottom + PIN_REACH.below + buttonRows * (SIZE.target + SPACE.sm) + (buttonRows > 0 ? SPACE.md : 0),
  });
  const betweenButtons = clearing(BUTTON_WIDTH.left, BUTTON_WIDTH.right, 0);
  const others = short ? [clearing(0, 0, 1)] : [clearing(0, 0, BUTTONS_IN_COLUMN), clearing(0, BUTTON_WIDTH.right, 1)];
  const roomy = others.filter((insets) => mapSize.height - insets.top - insets.bottom >= LEAST_ROOM);
  // Over a short screen's open list only SOS and Add stand, and the strip above them is thin.
  const usesGap = (short && bottom > 0) || roomy.length === 0;
  return {
    covered: { top, bottom },
    clearings: usesGap ? [...roomy, betweenButtons] : roomy,
    controls: controlsOver(mapSize, short, bottom),
  };
}

/** The height between the chips and the SOS button, which nothing may cover. */
export function roomUnderChips({ mapSize, sheet, safeTop }: FinderLayout, stop: SheetStop): number {
  const coveredBySheet = sheet[stop] - FOLDED_HEIGHT;
  return mapSize.height - coveredBySheet - safeTop - BAR_HEIGHT - CREDITS_HEIGHT - SIZE.row;
}
