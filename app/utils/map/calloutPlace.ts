import type { Position } from '@waterspot/core/geo/position';
import type { Camera, Size } from '@waterspot/core/map/camera';
import { pointAt } from '@waterspot/core/map/rects';
import { SIZE, SPACE } from '@/constants/tokens';
import type { SurfaceProps } from './canvasProps';
import { FLAG_FRAME } from './frames';

const WIDEST = 260;
/** Left free at the right, where every map has its buttons. */
const BUTTON_COLUMN = SPACE.lg + SIZE.target + SPACE.xs;

/** Over or under a place, on the side where more of the map shows. Over it, a pin just put there has room. */
export function calloutPlace(
  place: Position,
  camera: Camera,
  size: Size,
  covered: SurfaceProps['covered'] = { top: 0, bottom: 0 },
): { left: number; width: number; top?: number; bottom?: number } {
  const [at, middle] = [pointAt(place, camera.zoom), pointAt(camera, camera.zoom)];
  const [x, y] = [at.x - middle.x + size.width / 2, at.y - middle.y + size.height / 2];
  const width = Math.min(WIDEST, size.width - BUTTON_COLUMN - SPACE.sm);
  const left = Math.max(SPACE.sm, Math.min(size.width - BUTTON_COLUMN - width, x - width / 2));
  const moreAbove = y - covered.top > size.height - covered.bottom - y;
  return { left, width, ...(moreAbove ? { bottom: size.height - y + FLAG_FRAME.y } : { top: y + SPACE.lg }) };
}
