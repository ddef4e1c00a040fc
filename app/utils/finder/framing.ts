import { boxAround, metresBetween, nearestTo, type Box, type Position } from '@waterspot/core/geo/position';
import { cameraFitting, type Camera, type Size } from '@waterspot/core/map/camera';
import { SIZE, SPACE } from '@/constants/tokens';
import { CREDITS_HEIGHT, type MapWindow } from './layout';

export const SPOT_ZOOM = 12;
export const TOWNSHIP_ZOOM = 11.5;
export const TOWN_ZOOM = 10.5;

/** What the map is asked to keep in sight, wherever the sheet rests. */
export interface Subject {
  box: Box;
  maxZoom: number;
  minZoom?: number;
}

export function cameraShowing(
  { box, maxZoom, minZoom = 0 }: Subject,
  size: Size,
  { covered, clearings }: MapWindow,
): Camera {
  // One place needs no margins, and belongs in the very middle.
  const isPoint = box.west === box.east && box.south === box.north;
  const fitting = (isPoint ? [{ ...covered, left: 0, right: 0 }] : clearings)
    .map((insets) => cameraFitting(box, size, insets, maxZoom))
    .reduce((closest, camera) => (camera.zoom > closest.zoom ? camera : closest));
  return fitting.zoom < minZoom ? { ...fitting, zoom: minZoom } : fitting;
}

/** The mainland and Jeju. The far islands would halve their size, so those are a pan away. */
const MAINLAND: Box = { west: 125.9, south: 33.15, east: 129.7, north: 38.6 };

export function wholeCountry(size: Size, { top, bottom }: MapWindow['covered']): Camera {
  return cameraFitting(MAINLAND, size, {
    top: top + SPACE.sm,
    right: SPACE.sm,
    bottom: Math.max(bottom + SPACE.md, CREDITS_HEIGHT + SIZE.row),
    left: SPACE.sm,
  });
}

export function onePlace({ lat, lng }: Position, zoom: number): Subject {
  return { box: { west: lng, east: lng, south: lat, north: lat }, maxZoom: zoom };
}

export function allOf(places: readonly Position[], maxZoom = SPOT_ZOOM + 1): Subject | null {
  const box = boxAround(places);
  return box && { box, maxZoom };
}

const NEAREST_SHOWN = 4;
/** A runner-up shows only if it is not much further than the nearest, so that one far away does not shrink the rest. */
const RUNNER_UP = { times: 2, plusM: 8000 };

/** A place together with the nearest few of `among`. */
export function withNearest(place: Position, among: readonly Position[], maxZoom: number): Subject {
  const reach = (nearestTo(place, among)?.metres ?? 0) * RUNNER_UP.times + RUNNER_UP.plusM;
  const nearest = among
    .map((other) => ({ other, metres: metresBetween(place, other) }))
    .filter(({ metres }) => metres <= reach)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, NEAREST_SHOWN);
  return allOf([place, ...nearest.map(({ other }) => other)], maxZoom)!;
}

/** A place in the middle, from far enough out that the nearest of `among` shows too. */
export function centredOn(place: Position, among: readonly Position[], maxZoom: number): Subject {
  const { lat, lng } = nearestTo(place, among)?.place ?? place;
  return allOf(
    [
      { lat, lng },
      { lat: 2 * place.lat - lat, lng: 2 * place.lng - lng },
    ],
    maxZoom,
  )!;
}
