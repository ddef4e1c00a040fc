import L from 'leaflet';
import coast from './coast.json';
import type { MapInks } from './inks';

const TILE = 512;
/** Tiles overlap by this much, or a fractional zoom would show their seams. */
const BLEED = 1;
/** Close in, land is one flat colour, and only a grid shows that the map moves. */
const GRID_FROM_ZOOM = 12;
const GRID_SPACING = 128;

/** In the pixels of zoom 0. */
interface Outline {
  points: L.Point[];
  bounds: L.Bounds;
}

function decode({ step, rings }: { step: number; rings: number[][] }): Outline[] {
  return rings.map((moves) => {
    const points: L.Point[] = [];
    for (let i = 0, east = 0, north = 0; i < moves.length; i += 2) {
      east += moves[i]!;
      north += moves[i + 1]!;
      points.push(L.CRS.EPSG3857.latLngToPoint(L.latLng(north * step, east * step), 0));
    }
    return { points, bounds: L.bounds(points) };
  });
}

let land: { korea: Outline[]; neighbours: Outline[] } | undefined;

function trace(outlines: Outline[], tile: L.Coords): Path2D {
  const scale = 2 ** tile.z;
  const [left, top] = [tile.x * TILE, tile.y * TILE];
  const [low, high] = [-4 * BLEED, TILE + 4 * BLEED];
  const reach = L.bounds([(left + low) / scale, (top + low) / scale], [(left + high) / scale, (top + high) / scale]);
  const sidesBeyond = (x: number, y: number) => (x < low ? 1 : x > high ? 2 : 0) | (y < low ? 4 : y > high ? 8 : 0);
  const path = new Path2D();

  for (const { points, bounds } of outlines) {
    if (!bounds.intersects(reach)) continue;
    let [lastX, lastY] = [points[0]!.x * scale - left, points[0]!.y * scale - top];
    path.moveTo(lastX, lastY);
    for (let i = 1; i < points.length; i++) {
      const x = points[i]!.x * scale - left;
      const y = points[i]!.y * scale - top;
      const next = points[i + 1] ?? points[0]!;
      const tooFine = Math.abs(x - lastX) + Math.abs(y - lastY) < 0.7;
      // A corner whose two neighbours lie beyond the same side of the tile changes nothing inside it.
      const unseen =
        sidesBeyond(lastX, lastY) & sidesBeyond(x, y) & sidesBeyond(next.x * scale - left, next.y * scale - top);
      if (tooFine || unseen) continue;
      path.lineTo(x, y);
      lastX = x;
      lastY = y;
    }
    path.closePath();
  }
  return path;
}

function paint(pen: CanvasRenderingContext2D, tile: L.Coords, inks: MapInks): void {
  land ??= { korea: decode(coast.korea), neighbours: decode(coast.neighbours) };
  pen.fillStyle = inks.sea;
  pen.fillRect(0, 0, TILE + BLEED, TILE + BLEED);
  pen.lineJoin = 'round';
  for (const [outlines, fill, edge] of [
    [land.neighbours, inks.abroad, inks.abroad],
    [land.korea, inks.land, inks.shore],
  ] as const) {
    const path = trace(outlines, tile);
    pen.fillStyle = fill;
    pen.strokeStyle = edge;
    pen.fill(path);
    pen.stroke(path);
  }
  if (tile.z < GRID_FROM_ZOOM) return;
  pen.fillStyle = inks.grid;
  for (let at = GRID_SPACING / 2; at < TILE; at += GRID_SPACING) {
    pen.fillRect(at, 0, 1, TILE + BLEED);
    pen.fillRect(0, at, TILE + BLEED, 1);
  }
}

/** Land and sea as canvas tiles: a pan paints only the tiles that come into view. */
export class CoastLayer extends L.GridLayer {
  constructor(private readonly inks: MapInks) {
    super({ tileSize: TILE, updateWhenIdle: false, updateInterval: 100, noWrap: true });
  }

  protected createTile(tile: L.Coords): HTMLElement {
    const frame = L.DomUtil.create('div');
    const canvas = L.DomUtil.create('canvas', '', frame);
    const density = Math.min(2, Math.ceil(window.devicePixelRatio));
    canvas.width = canvas.height = (TILE + BLEED) * density;
    canvas.style.width = canvas.style.height = `${TILE + BLEED}px`;
    frame.setAttribute('aria-hidden', 'true');
    const pen = canvas.getContext('2d')!;
    pen.scale(density, density);
    paint(pen, tile, this.inks);
    return frame;
  }
}
