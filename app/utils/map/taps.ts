import { metresBetween, type Position } from '@waterspot/core/geo/position';
import { holds, pointAt, pointsApart, type Point } from '@waterspot/core/map/rects';
import type { DangerZone } from '@waterspot/core/zones/zones';
import { SIZE } from '@/constants/tokens';
import type { Scene } from './scene';

function withinThumb<T extends { at: Point }>(drawn: readonly T[], tap: Point): T | undefined {
  return drawn
    .filter(({ at }) => pointsApart(at, tap) <= SIZE.target / 2)
    .sort((a, b) => pointsApart(a.at, tap) - pointsApart(b.at, tap))[0];
}

/**
 * What a tap that hit no marker's own face was meant for. Faces are smaller than a thumb so that they can stand close,
 * and this gives each its full reach. A spot always comes before a zone.
 */
export function tapTarget(scene: Scene, position: Position): { markerId?: string; zone?: DangerZone } {
  const tap = pointAt(position, scene.zoom);
  const marker = withinThumb(scene.markers, tap) ?? scene.names.find(({ rect }) => holds(rect, tap));
  if (marker) return { markerId: marker.look.id };
  const circled = (zone: DangerZone): boolean => metresBetween(zone, position) < (zone.radiusM ?? 0);
  return { zone: withinThumb(scene.signs, tap)?.zone ?? scene.zones.find(circled) };
}
