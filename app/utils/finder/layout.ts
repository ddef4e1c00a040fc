import type { Insets, Size } from '@waterspot/core/map/camera';
import { SIZE, SPACE } from '@/constants/tokens';
import { FOLDED_HEIGHT, sheetHeights, type SheetHeights } from '@/utils/finder/sheet';

export interface FinderLayout {
  /** Whether the search field and the list sit in a side panel instead of over the map. */
  panel: boolean;
  /** Whether a column of map buttons would reach the hints under the chips. */
  low: boolean;
  mapSize: Size;
  /** Where markers would be under the controls. */
  insets: Insets;
  sheet: SheetHeights;
  /** The height between the chips and the SOS button, which nothing may cover. */
  noticeRoom: number;
}

/** The search field, the chips and the line that sums them up. */
const BAR_HEIGHT = SPACE.sm + SIZE.field + SPACE.xs + 2 * SIZE.target + SPACE.lg;
const COLUMN_NEEDS = 560;
const MARGIN = SIZE.target;
const BUTTON_COLUMN = SPACE.lg + SIZE.target + SIZE.target / 2 + SPACE.sm;

export function finderLayout(screen: Size, safeTop: number, hasMap: boolean): FinderLayout {
  const panel = !hasMap || screen.width >= SIZE.wide;
  // The map ends at the folded sheet, so its credits show and "in view" means what can be seen.
  const mapSize = panel
    ? { width: Math.max(SIZE.panel, screen.width - SIZE.panel), height: screen.height }
    : { width: screen.width, height: screen.height - FOLDED_HEIGHT };
  const top = panel ? MARGIN : safeTop + BAR_HEIGHT + SIZE.target / 2;
  return {
    panel,
    low: !panel && screen.height - safeTop < COLUMN_NEEDS,
    mapSize,
    insets: { top, right: BUTTON_COLUMN, bottom: 2 * MARGIN + SPACE.lg, left: MARGIN },
    noticeRoom: mapSize.height - safeTop - BAR_HEIGHT - SIZE.row,
    sheet: sheetHeights(screen.height, safeTop + BAR_HEIGHT + SIZE.row + SPACE.sm),
  };
}
