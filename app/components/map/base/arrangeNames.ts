import { isInBox, type Box } from '@waterspot/core/geo/position';
import { overlap, pointAt, type Rect } from '@waterspot/core/map/rects';
import type { Language } from '@waterspot/core/places/locality';
import type { MapInks } from './inks';
import { placeNames, type NameKind, type PlaceName } from './placeNames';

export interface ArrangedName {
  name: PlaceName;
  text: string;
  room: Rect;
}

export const NAME_LINE = 16;

export const NAME_LOOKS = {
  province: { fontSize: 13, fontWeight: '700', ink: 'name' },
  town: { fontSize: 12, fontWeight: '500', ink: 'name' },
  township: { fontSize: 11, fontWeight: '400', ink: 'quietName' },
  water: { fontSize: 11, fontWeight: '400', ink: 'waterName' },
} as const satisfies Record<NameKind, { fontSize: number; fontWeight: string; ink: keyof MapInks }>;

/** To clear a marker or another name, a name steps this far down, and across by this share of its width, or is left out. */
type Step = [down: number, across: number];
const SHORT_STEPS = [0, 0.5, -0.5].flatMap((across) => [0, 10, -10].map((down): Step => [down, across]));
const LONG_STEPS = [0, 10, -10, 20, -20, 30].map((down): Step => [down, 0]);
/** Further out, a long step would put a name in the next province. */
const LONG_STEPS_FROM_ZOOM = 7.75;
const SHIFT = { above: -11, below: 11 };
/** Names keep further from each other than from markers, so that a crowded county stays calm. */
const ELBOW = { across: 10, down: 6 };

/** No less than the text takes in any system font. A phone cannot measure text before it is drawn. */
function widthOf(text: string, fontSize: number): number {
  let ems = 0.4;
  for (let i = 0; i < text.length; i++) ems += text.charCodeAt(i) > 0x7f ? 1 : 0.66;
  return Math.ceil(ems * fontSize);
}

/** The names within a box, most important first, clear of each other and of the `taken` rooms. */
export function arrangeNames(box: Box, zoom: number, language: Language, taken: readonly Rect[]): ArrangedName[] {
  const steps = zoom < LONG_STEPS_FROM_ZOOM ? SHORT_STEPS : LONG_STEPS;
  const rooms = [...taken];
  const arranged: ArrangedName[] = [];
  for (const name of placeNames()) {
    if (zoom < name.fromZoom || zoom >= name.untilZoom || !isInBox(box, name)) continue;
    const text = name.text(language);
    const width = widthOf(text, NAME_LOOKS[name.kind].fontSize);
    const { x, y } = pointAt(name, zoom);
    const home = y - NAME_LINE / 2 + (name.side ? SHIFT[name.side] : 0);
    for (const step of steps) {
      const [left, top] = [x + width * (step[1] - 0.5), home + step[0]];
      const room = { left, right: left + width, top, bottom: top + NAME_LINE };
      if (rooms.some((other) => overlap(room, other))) continue;
      const { across, down } = name.kind === 'province' ? { across: 0, down: 0 } : ELBOW;
      rooms.push({ left: left - across, right: room.right + across, top: room.top - down, bottom: room.bottom + down });
      arranged.push({ name, text, room });
      break;
    }
  }
  return arranged;
}
