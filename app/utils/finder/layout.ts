import { LEAST_ROOM, type Insets, type Size } from '@waterspot/core/map/camera';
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
const HALF_SHARE = 0.42;
/** What SOS and the map buttons take of the map's sides, with their margins. */
const BUTTON_WIDTH = { left: 92, right: SPACE.md + SIZE.target };
/** The least height at which a column of map buttons fits between the chips and the half-open sheet. */
const COLUMN_NEEDS = 640;
/** From a pin's place to the edge of its disc, and to the end of the name under it. */
const PIN_REACH = { side: SIZE.target, above: SPACE.xl, below: SPACE.xxl + SPACE.xs };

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
  /** The ways to keep pins and their names clear of the edges and the buttons too. */
  clearings: [Insets, ...Insets[]];
}

/** `notesHeight` is that of whatever stands under the chips. The full sheet leaves nothing to frame, so counts as half. */
export function mapWindow(
  { panel, short, mapSize, sheet, safeTop }: FinderLayout,
  stop: SheetStop,
  notesHeight: number,
): MapWindow {
  const top = panel ? 0 : safeTop + BAR_HEIGHT + notesHeight;
  const bottom = panel || stop === 'folded' ? 0 : sheet.half - FOLDED_HEIGHT;
  const aboveButtons = {
    top: top + PIN_REACH.above,
    right: PIN_REACH.side + (short ? 0 : BUTTON_WIDTH.right),
    bottom: bottom + CREDITS_HEIGHT + SIZE.target + (short ? SPACE.xl : PIN_REACH.below),
    left: PIN_REACH.side,
  };
  // Only SOS and Add stand over the open list on a short screen, where the strip above them is thin.
  const betweenButtons = {
    top: aboveButtons.top,
    right: BUTTON_WIDTH.right + SPACE.xl,
    bottom: bottom + PIN_REACH.below,
    left: BUTTON_WIDTH.left + SPACE.xl,
  };
  const covered = { top, bottom };
  if (mapSize.height - aboveButtons.top - aboveButtons.bottom < LEAST_ROOM)
    return { covered, clearings: [betweenButtons] };
  return { covered, clearings: short && bottom > 0 ? [aboveButtons, betweenButtons] : [aboveButtons] };
}

/** The height between the chips and the SOS button, which nothing may cover. */
export function roomUnderChips({ mapSize, sheet, safeTop }: FinderLayout, stop: SheetStop): number {
  const coveredBySheet = sheet[stop] - FOLDED_HEIGHT;
  return mapSize.height - coveredBySheet - safeTop - BAR_HEIGHT - CREDITS_HEIGHT - SIZE.row;
}
