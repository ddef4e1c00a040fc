import { boxAround, isInBox, metresBetween, type Box, type Position } from '../geo/position';
import { cameraFitting, MAX_ZOOM, worldWidth, worldX, worldY, type Camera, type Insets, type Size } from './camera';

/** Spots too close to draw apart. One marker stands for them, on the anchor, which is a real spot and their key. */
export interface Cluster<T extends Position> {
  anchor: T;
  members: T[];
}

/** A little more than a thumb, so that no two markers overlap. */
const LEAST_SPACING = 48;
/** Larger windows space their markers further, which keeps a crowded view under 150 of them. */
const MARKERS_PER_VIEW = 120;

export function markerSpacing({ width, height }: Size): number {
  return Math.max(LEAST_SPACING, Math.round(Math.sqrt((width * height) / MARKERS_PER_VIEW)));
}

/** Clusters change every half zoom. The margin absorbs the rounding with which native maps report one zoom. */
export function clusterLevel(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.floor(zoom * 2 + 0.1) / 2);
}

interface Seat<T extends Position> extends Cluster<T> {
  x: number;
  y: number;
  /** The next anchor in the same grid cell. */
  next: Seat<T> | undefined;
}

// Cells of one grid column have consecutive keys. Korea is under 2^15 cells tall at every zoom.
const COLUMN = 1 << 15;

/**
 * Each spot in turn joins the nearest anchor within `spacing` points, or becomes an anchor. The whole country is
 * clustered at the one level asked for, so the result does not depend on the camera and panning moves no marker.
 */
export function clusterSpots<T extends Position>(spots: readonly T[], level: number, spacing: number): Cluster<T>[] {
  // A cell is two spacings wide, so every anchor within reach of a spot is in one of four cells.
  const cellsAcross = worldWidth(level) / (2 * spacing);
  const reachSquared = 0.25;
  const cells = new Map<number, Seat<T>>();
  const clusters: Seat<T>[] = [];
  // Counting cells from the first spot's keeps the keys small integers, which hash fastest.
  const first = spots[0];
  if (first === undefined) return clusters;
  const originX = Math.floor(worldX(first.lng) * cellsAcross);
  const originY = Math.floor(worldY(first.lat) * cellsAcross);

  for (let i = 0; i < spots.length; i++) {
    const spot = spots[i]!;
    const x = worldX(spot.lng) * cellsAcross - originX;
    const y = worldY(spot.lat) * cellsAcross - originY;
    const corner = Math.floor(x - 0.5) * COLUMN + Math.floor(y - 0.5);
    let nearest: Seat<T> | undefined;
    let least = reachSquared;
    for (let cell = 0; cell < 4; cell++) {
      for (let seat = cells.get(corner + (cell >> 1) * COLUMN + (cell & 1)); seat !== undefined; seat = seat.next) {
        const squared = (seat.x - x) * (seat.x - x) + (seat.y - y) * (seat.y - y);
        if (squared < least) {
          least = squared;
          nearest = seat;
        }
      }
    }
    if (nearest !== undefined) nearest.members.push(spot);
    else {
      const key = Math.floor(x) * COLUMN + Math.floor(y);
      const seat: Seat<T> = { anchor: spot, members: [spot], x, y, next: cells.get(key) };
      cells.set(key, seat);
      clusters.push(seat);
    }
  }
  return clusters;
}

/** The clusters cut down to their members inside the box, so that the markers add up to the spots in view. */
export function clustersInBox<T extends Position>(clusters: readonly Cluster<T>[], box: Box): Cluster<T>[] {
  const shown: Cluster<T>[] = [];
  for (let i = 0; i < clusters.length; i++) {
    const { anchor, members } = clusters[i]!;
    let inside: T[] | undefined;
    for (let j = 0; j < members.length; j++) {
      if (isInBox(box, members[j]!)) (inside ??= []).push(members[j]!);
    }
    if (inside !== undefined) shown.push({ anchor, members: inside });
  }
  return shown;
}

/** A place where zooming cannot part the spots. It names no spot, so it outlives any change to them. */
export interface Stack extends Position {
  radiusM: number;
}

const LEAST_STACK_RADIUS_M = 25;

export function isInStack(stack: Stack, spot: Position): boolean {
  return metresBetween(stack, spot) <= stack.radiusM;
}

/** What a tap on a cluster does: move the camera to its members, or list them where no zoom would part them. */
export function openCluster(
  { anchor, members }: Cluster<Position>,
  zoom: number,
  size: Size,
  insets: Insets,
): { camera: Camera } | { stack: Stack } {
  const box = boxAround(members);
  const partable = clusterLevel(zoom) < MAX_ZOOM && clusterSpots(members, MAX_ZOOM, markerSpacing(size)).length > 1;
  if (box !== null && partable) {
    const fitting = cameraFitting(box, size, insets);
    return { camera: { ...fitting, zoom: Math.max(fitting.zoom, clusterLevel(zoom) + 0.5) } };
  }
  const { lat, lng } = members[0] ?? anchor;
  const radiusM = members.reduce(
    (most, member) => Math.max(most, metresBetween({ lat, lng }, member)),
    LEAST_STACK_RADIUS_M,
  );
  return { stack: { lat, lng, radiusM } };
}
