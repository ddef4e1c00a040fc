import type { Box, Position } from '../geo/position';

/** Zoom is the usual web-map one: at zoom z the world is 256 × 2^z points wide. */
export interface Camera extends Position {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The parts of the map that controls cover. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A camera as react-native-maps states it. */
export interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 17;

export const worldWidth = (zoom: number): number => 256 * 2 ** zoom;

// Web Mercator, with the world as the unit square.
export const worldX = (lng: number): number => lng / 360 + 0.5;
export const worldY = (lat: number): number => 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
const lngAt = (x: number): number => (x - 0.5) * 360;
const latAt = (y: number): number => (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** `coveredBottom` is how many points of the map's lower edge to leave out. */
export function visibleBox({ lat, lng, zoom }: Camera, { width, height }: Size, coveredBottom = 0): Box {
  const halfWidth = width / 2 / worldWidth(zoom);
  const halfHeight = height / 2 / worldWidth(zoom);
  return {
    west: lngAt(worldX(lng) - halfWidth),
    east: lngAt(worldX(lng) + halfWidth),
    north: latAt(worldY(lat) - halfHeight),
    south: latAt(worldY(lat) + halfHeight - coveredBottom / worldWidth(zoom)),
  };
}

/** The camera after the map has slid up the screen by so many points. */
export function slidUp(camera: Camera, points: number): Camera {
  return { ...camera, lat: latAt(worldY(camera.lat) + points / worldWidth(camera.zoom)) };
}

/** Whether two cameras show the same, give or take how a native map rounds the one that it was asked for. */
export function isSameView(a: Camera, b: Camera): boolean {
  const apart = Math.hypot(worldX(a.lng) - worldX(b.lng), worldY(a.lat) - worldY(b.lat)) * worldWidth(a.zoom);
  return apart < 12 && Math.abs(a.zoom - b.zoom) < 0.2;
}

/** On a very small screen the controls would leave no room at all. */
export const LEAST_ROOM = 48;

/** The closest camera, up to `maxZoom`, that shows the whole box in the middle of the uncovered part of the map. */
export function cameraFitting(box: Box, size: Size, insets: Insets, maxZoom: number = MAX_ZOOM): Camera {
  const [left, right, top, bottom] = [worldX(box.west), worldX(box.east), worldY(box.north), worldY(box.south)];
  const roomAcross = Math.max(LEAST_ROOM, size.width - insets.left - insets.right);
  const roomDown = Math.max(LEAST_ROOM, size.height - insets.top - insets.bottom);
  const fitting = Math.log2(Math.min(roomAcross / (right - left), roomDown / (bottom - top)) / worldWidth(0));
  const zoom = clampZoom(Math.min(maxZoom, fitting));
  return {
    lng: lngAt((left + right + (insets.right - insets.left) / worldWidth(zoom)) / 2),
    lat: latAt((top + bottom + (insets.bottom - insets.top) / worldWidth(zoom)) / 2),
    zoom,
  };
}

export function regionOf(camera: Camera, size: Size): Region {
  const { west, east, south, north } = visibleBox(camera, size);
  return {
    latitude: (south + north) / 2,
    longitude: camera.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** Null for the negative, zero and NaN spans that native maps report while they lay out. */
export function cameraOf({ latitude, longitude, latitudeDelta, longitudeDelta }: Region, size: Size): Camera | null {
  const lat = latAt((worldY(latitude - latitudeDelta / 2) + worldY(latitude + latitudeDelta / 2)) / 2);
  const zoom = Math.log2((360 * size.width) / longitudeDelta / worldWidth(0));
  return latitudeDelta > 0 && Number.isFinite(lat + longitude + zoom) ? { lat, lng: longitude, zoom } : null;
}
