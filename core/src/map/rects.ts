import type { Position } from '../geo/position';
import { worldWidth, worldX, worldY, type Camera, type Size } from './camera';

/** In points from the world's north-west corner at some zoom, so that a pan changes none of them. */
export interface Point {
  x: number;
  y: number;
}

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The box that something is drawn in. Its place on the map lies at `x` and `y` within it. */
export interface Frame extends Size, Point {}

export function pointAt({ lat, lng }: Position, zoom: number): Point {
  return { x: worldX(lng) * worldWidth(zoom), y: worldY(lat) * worldWidth(zoom) };
}

export const pointsApart = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** To the eye, and within the rounding with which maps report a camera. */
export function isSameView(a: Camera, b: Camera): boolean {
  return Math.abs(a.zoom - b.zoom) < 0.05 && pointsApart(pointAt(a, b.zoom), pointAt(b, b.zoom)) < 4;
}

export const centredFrame = (side: number): Frame => ({ width: side, height: side, x: side / 2, y: side / 2 });

export function rectOf({ width, height, x, y }: Frame, at: Point): Rect {
  return { left: at.x - x, top: at.y - y, right: at.x - x + width, bottom: at.y - y + height };
}

/** Rectangles that only touch do not overlap. */
export function overlap(a: Rect, b: Rect): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function holds({ left, top, right, bottom }: Rect, { x, y }: Point): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}
