import type { Box, Position } from '@waterspot/core/geo/position';
import { worldWidth, worldX, worldY } from '@waterspot/core/map/camera';
import L from 'leaflet';
import coast from './coast.json';
import type { MapInks } from './inks';
import type { LandCuts } from './landCuts';
import { linesWithin, type Cut } from './shapes';
import { strengthAt, STROKES, widthAt } from './strokes';

const TILE = 512;
/** Tiles overlap by this much, or a fractional zoom would show their seams. */
const BLEED = 1;
/** Half the widest line: one that runs this far outside a tile still shows in it. */
const MARGIN = 12;
const FINEST_POINTS = 1;
const BUILT_UP_FROM_ZOOM = 7;

function tracer(tile: L.Coords): (cut: Cut) => Path2D {
  const scale = worldWidth(tile.z);
  const corner = L.point(tile.x * TILE, tile.y * TILE);
  const at = (offset: number): Position => L.CRS.EPSG3857.pointToLatLng(corner.add([offset, offset]), tile.z);
  const [northWest, southEast] = [at(-MARGIN), at(TILE + MARGIN)];
  const box: Box = { west: northWest.lng, north: northWest.lat, east: southEast.lng, south: southEast.lat };

  return (cut) => {
    const path = new Path2D();
    for (const line of linesWithin(cut, box, (FINEST_POINTS * 360) / scale)) {
      line.forEach(({ lat, lng }, i) =>
        path[i === 0 ? 'moveTo' : 'lineTo'](worldX(lng) * scale - corner.x, worldY(lat) * scale - corner.y),
      );
    }
    return path;
  };
}

function paint(pen: CanvasRenderingContext2D, tile: L.Coords, inks: MapInks, cuts: LandCuts | null): void {
  const trace = tracer(tile);
  const draw = (path: Path2D, ink: string, width: number): void => {
    Object.assign(pen, { strokeStyle: ink, lineWidth: width }).stroke(path);
  };
  const flood = (path: Path2D, ink: string, edge = ink): void => {
    Object.assign(pen, { fillStyle: ink }).fill(path);
    draw(path, edge, 1);
  };

  pen.save();
  Object.assign(pen, { fillStyle: inks.sea, lineJoin: 'round' }).fillRect(0, 0, TILE + BLEED, TILE + BLEED);
  const korea = trace(coast.korea);
  flood(korea, inks.land, inks.shore);
  flood(trace(coast.neighbours), inks.abroad);

  pen.globalAlpha = strengthAt(tile.z);
  if (cuts && pen.globalAlpha > 0) {
    // The sources' shores differ from the coast's, which is the truest.
    pen.clip(korea);
    if (tile.z >= BUILT_UP_FROM_ZOOM) flood(trace(cuts.builtUp), inks.builtUp);
    for (const stroke of STROKES.filter(({ fromZoom }) => tile.z >= fromZoom)) {
      const [path, width] = [trace(cuts[stroke.cut]), widthAt(stroke, tile.z)];
      pen.setLineDash(stroke.dashes ?? []);
      if (stroke.casing && width > 1.2) draw(path, inks[stroke.casing], width + 1.2);
      draw(path, inks[stroke.ink], width);
    }
  }
  pen.restore();
}

let loaded: LandCuts | null = null;

/** Land and sea as canvas tiles: a pan paints only the tiles that come into view, and a new filter paints none. */
export class GroundLayer extends L.GridLayer {
  /** The tiles that show only the coast so far. */
  private readonly bare = new Map<HTMLElement, () => void>();

  constructor(private readonly inks: MapInks) {
    super({ tileSize: TILE, updateWhenIdle: false, updateInterval: 100, noWrap: true });
    this.on('tileunload', ({ tile }) => this.bare.delete(tile));
  }

  /** Fetches the lines on land, and adds them to the tiles in place, a tile a frame. */
  async addLines(): Promise<void> {
    loaded ??= (await import('./landCuts')).LAND_CUTS;
    for (const [tile, repaint] of this.bare) {
      this.bare.delete(tile);
      repaint();
      await new Promise(requestAnimationFrame);
    }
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
    const repaint = (): void => paint(pen, tile, this.inks, loaded);
    repaint();
    if (!loaded) this.bare.set(frame, repaint);
    return frame;
  }
}
