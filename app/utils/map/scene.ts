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
  coveredTop: number;
  controls?: readonly Rect[];
}

/** Further out, a name is as long as a county, and is worth that only among a few markers. */
const NAMED_FROM_ZOOM = 8.5;
const FEW_MARKERS = { pin: 12, cluster: 6 };
/** Each is a native view. */
const MOST_NAMES = 40;
/** A sign under a marker steps this far aside, which takes it out of reach of the marker's taps. */
const ASIDE: readonly Point[] = [
  { x: 25, y: -12 },
  { x: -25, y: -12 },
  { x: 25, y: 12 },
  { x: -25, y: 12 },
];
/** Further out, that step is a kilometre or more, and would put the danger where there is none. */
const ASIDE_FROM_ZOOM = 12;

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

/** Adds a sign at the first of `steps` that is free. Of zones too close to sign apart, the gravest has the sign. */
function placeSigns(scene: Scene, steps: readonly Point[], taken: Rect[], camera: Camera): void {
  const homes = new Map(scene.signs.map(({ zone }) => [zone, pointAt(zone, camera.zoom)]));
  for (const zone of scene.zones) {
    const home = pointAt(zone, camera.zoom);
    if ([...homes.values()].some((other) => pointsApart(other, home) < SIGN_FRAME.width)) continue;
    const at = steps
      .map(({ x, y }) => ({ x: home.x + x, y: home.y + y }))
      .find((tried) => !taken.some((other) => overlap(rectOf(SIGN_FRAME, tried), other)));
    if (at === undefined) continue;
    const rect = rectOf(SIGN_FRAME, at);
    scene.signs.push({ zone, position: pointsApart(at, home) === 0 ? zone : positionOf(at, camera), at, rect });
    homes.set(zone, home);
    taken.push(rect);
  }
}

/** Where a name would be cut off: under what covers the map, and beyond its sides. */
function outOfSight(
  camera: Camera,
  size: Size,
  { coveredTop, controls = [] }: Contents,
): { under: Rect[]; beyondSides: Rect[] } {
  const view = rectOf({ ...size, x: size.width / 2, y: size.height / 2 }, pointAt(camera, camera.zoom));
  return {
    under: [
      { ...view, top: view.top - size.height, bottom: view.top + coveredTop },
      ...controls.map(({ left, top, right, bottom }) => ({
        left: view.left + left,
        top: view.top + top,
        right: view.left + right,
        bottom: view.top + bottom,
      })),
    ],
    beyondSides: [
      { ...view, left: -Infinity, right: view.left },
      { ...view, left: view.right, right: Infinity },
    ],
  };
}

function precedence({ highlighted, standing, kind }: MarkerLook): number {
  return highlighted ? 0 : (standing === 'match' ? 1 : 3) + (kind === 'pin' ? 0 : 1);
}

function placeNames(markers: Scene['markers'], taken: readonly Rect[], zoom: number): SceneName[] {
  const isWorthIt = ({ kind, highlighted }: MarkerLook): boolean =>
    highlighted || zoom >= NAMED_FROM_ZOOM || markers.length <= FEW_MARKERS[kind];
  const named = markers
    .filter(({ look }) => look.name !== null && isWorthIt(look))
    .sort((a, b) => precedence(a.look) - precedence(b.look) || a.at.y - b.at.y)
    .slice(0, MOST_NAMES);
  const wishes = named.map(({ look, rect }) => ({
    beside: rect,
    size: nameSize(look.name!, look.highlighted),
    insists: look.highlighted,
  }));
  return placeCaptions(wishes, taken).flatMap((room, index) => (room === null ? [] : { ...named[index]!, ...room }));
}

export function arrangeScene(contents: Contents, camera: Camera, size: Size): Scene {
  const { here, flag } = contents;
  const { zoom } = camera;
  const markers = contents.markers.map((look) => {
    const at = pointAt(look, zoom);
    return { look, at, rect: rectOf(markerFrame(look), at) };
  });
  const taken = markers.map(({ rect }) => rect);
  if (here) taken.push(rectOf(HERE_FRAME, pointAt(here, zoom)));
  if (flag) taken.push(rectOf(FLAG_FRAME, pointAt(flag, zoom)));

  const zones = zonesInView(contents.zones, camera, size);
  const scene: Scene = { zoom, markers, zones, signs: [], names: [], taken: [] };
  placeSigns(scene, [{ x: 0, y: 0 }], taken, camera);
  const { under, beyondSides } = outOfSight(camera, size, contents);
  taken.push(...under);
  const names = placeNames(markers, [...taken, ...beyondSides], zoom);
  taken.push(...names.map(({ rect }) => rect));
  if (zoom >= ASIDE_FROM_ZOOM) placeSigns(scene, ASIDE, taken, camera);
  return { ...scene, names, taken: taken.map((rect) => boxOf(rect, camera)) };
}
