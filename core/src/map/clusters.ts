import { boxAround, metresBetween, type Box, type Position } from '../geo/position';
import { cameraFitting, MAX_ZOOM, type Camera, type Insets, type Size } from './camera';
import { groupSpots, LEAST_SPACING, type Grouping } from './grouping';

/** Spots too close to draw apart. One marker stands for them, on the anchor, which is a real spot and their key. */
export interface Cluster<T extends Position> {
  anchor: T;
  members: T[];
}

/** Larger windows space their clusters further, which keeps a crowded view to about 150 markers. */
const CLUSTERS_PER_VIEW = 120;

/** How far apart clusters stand. Pins stand closer. */
export function markerSpacing({ width, height }: Size): number {
  return Math.max(LEAST_SPACING, Math.round(Math.sqrt((width * height) / CLUSTERS_PER_VIEW)));
}

/** Clusters change every half zoom. The margin absorbs the rounding with which native maps report one zoom. */
export function clusterLevel(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.floor(zoom * 2 + 0.1) / 2);
}

/** The clusters cut down to their members inside the box, so that the markers add up to the spots in view. */
export function clustersInBox<T extends Position>(grouping: Grouping<T>, box: Box): Cluster<T>[] {
  const { spots, anchors, nextMember, reach } = grouping;
  const { west, south, east, north } = box;
  const shown: Cluster<T>[] = [];
  for (let i = 0; i < anchors.length; i++) {
    const first = anchors[i]!;
    const anchor = spots[first]!;
    const { lat, lng } = anchor;
    if (lat < south - reach || lat > north + reach || lng < west - reach || lng > east + reach) continue;
    const members: T[] = [];
    let index = first;
    do {
      // Written out, because a call of `isInBox` for each member doubles the time on Hermes.
      const spot = spots[index]!;
      if (spot.lat >= south && spot.lat <= north && spot.lng >= west && spot.lng <= east) members.push(spot);
      index = nextMember[index]!;
    } while (index !== first);
    if (members.length > 0) shown.push({ anchor, members });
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
  const partable =
    clusterLevel(zoom) < MAX_ZOOM && groupSpots(members, MAX_ZOOM, markerSpacing(size)).anchors.length > 1;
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
