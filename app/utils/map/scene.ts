import type { Box, Position } from '@waterspot/core/geo/position';
import { visibleBox, type Camera, type Size } from '@waterspot/core/map/camera';
import { placeCaptions, type Side } from '@waterspot/core/map/captions';
import { overlap, pointAt, pointsApart, rectOf, type Point, type Rect } from '@waterspot/core/map/rects';
import { zonesInView } from '@waterspot/core/map/zonesInView';
import type { DangerZone } from '@waterspot/core/zones/zones';
import type { MarkerLook } from './canvasProps';
import { FLAG_FRAME, HERE_FRAME, markerFrame, nameSize, SIGN_FRAME } from './frames';

/** Something that is drawn, and the room that it takes. */
interface Drawn {
  at: Point;
  rect: Rect;
}

export interface SceneName extends Drawn {
  look: MarkerLook;
  side: Side;
}

export interface SceneSign extends Drawn {
  zone: DangerZone;
  position: Position;
}

/** Where everything over the land is drawn, so that nothing overprints and a tap finds what it meant. */
export interface Scene {
  zoom: number;
  markers: (Drawn & { look: MarkerLook })[];
  names: SceneName[];
  zones: DangerZone[];
  signs: SceneSign[];
  /** All the room that these take, which the land's own names keep clear of. */
  taken: Box[];
}

interface Contents {
  markers: readonly MarkerLook[];
  zones: readonly DangerZone[];
  here: Position | null;
  flag: Position | null;
}

/** Further out, a name is as long as a county, and is worth that only among a few markers. */
const NAMED_FROM_ZOOM = 8.5;
const FEW_MARKERS = 12;
/** Each is a native view. */
const MOST_NAMES = 40;
/** A sign under a marker steps this far aside, which takes it out of reach of the marker's taps. */
const SIGN_STEPS: readonly Point[] = [
  { x: 0, y: 0 },
  { x: 25, y: -12 },
  { x: -25, y: -12 },
  { x: 25, y: 12 },
  { x: -25, y: 12 },
];

function positionOf(point: Point, camera: Camera): Position {
  const middle = pointAt(camera, camera.zoom);
  const { south, east } = visibleBox(camera, { width: 2 * (point.x - middle.x), height: 2 * (point.y - middle.y) });
  return { lat: south, lng: east };
}

function boxOf({ left, top, right, bottom }: Rect, camera: Camera): Box {
  const { lat: north, lng: west } = positionOf({ x: left, y: top }, camera);
  const { lat: south, lng: east } = positionOf({ x: right, y: bottom }, camera);
  return { west, south, east, north };
}

/** Of zones too close to sign apart, the gravest gets the sign. */
function placeSigns(zones: readonly DangerZone[], taken: readonly Rect[], camera: Camera): SceneSign[] {
  const signs: SceneSign[] = [];
  for (const zone of zones) {
    const home = pointAt(zone, camera.zoom);
    const at = SIGN_STEPS.map(({ x, y }) => ({ x: home.x + x, y: home.y + y })).find(
      (tried) => !taken.some((other) => overlap(rectOf(SIGN_FRAME, tried), other)),
    );
    if (at === undefined || signs.some((sign) => pointsApart(sign.at, at) < SIGN_FRAME.width)) continue;
    const position = pointsApart(at, home) === 0 ? zone : positionOf(at, camera);
    signs.push({ zone, position, at, rect: rectOf(SIGN_FRAME, at) });
  }
  return signs;
}

const precedence = ({ highlighted, standing }: MarkerLook): number => (highlighted ? 0 : standing === 'match' ? 1 : 2);

function placeNames(markers: Scene['markers'], taken: readonly Rect[], zoom: number): SceneName[] {
  const all = zoom >= NAMED_FROM_ZOOM || markers.length <= FEW_MARKERS;
  const named = markers
    .filter(({ look }) => look.name !== null && (all || look.highlighted))
    .sort((a, b) => precedence(a.look) - precedence(b.look) || a.at.y - b.at.y)
    .slice(0, MOST_NAMES);
  const wishes = named.map(({ look, rect }) => ({
    beside: rect,
    size: nameSize(look.name!, look.highlighted),
    insists: look.highlighted,
  }));
  return placeCaptions(wishes, taken).flatMap((room, index) => (room === null ? [] : { ...named[index]!, ...room }));
}

export function arrangeScene({ here, flag, ...contents }: Contents, camera: Camera, size: Size): Scene {
  const { zoom } = camera;
  const markers = contents.markers.map((look) => {
    const at = pointAt(look, zoom);
    return { look, at, rect: rectOf(markerFrame(look), at) };
  });
  const taken = markers.map(({ rect }) => rect);
  if (here) taken.push(rectOf(HERE_FRAME, pointAt(here, zoom)));
  if (flag) taken.push(rectOf(FLAG_FRAME, pointAt(flag, zoom)));

  const zones = zonesInView(contents.zones, camera, size);
  const signs = placeSigns(zones, taken, camera);
  taken.push(...signs.map(({ rect }) => rect));
  const names = placeNames(markers, taken, zoom);
  taken.push(...names.map(({ rect }) => rect));
  return { zoom, markers, names, zones, signs, taken: taken.map((rect) => boxOf(rect, camera)) };
}
