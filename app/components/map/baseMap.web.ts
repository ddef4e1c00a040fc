import type { Language } from '@waterspot/core/places/locality';
import L from 'leaflet';
import { SPACE } from '@/constants/tokens';
import { GroundLayer } from './base/groundLayer';
import { MAP_INKS, type MapInks } from './base/inks';
import { addPlaceNames } from './base/nameLayer';
import { addWhereabouts } from './base/whereabouts';
import { MARKERS_CHANGED, takenBoxes } from './markerBoxes.web';

export interface BaseMapOptions {
  dark: boolean;
  language: Language;
  tileUrl: string | null;
  tileAttribution: string | null;
}

const COAST_CREDIT = '© OpenStreetMap';

/** Leaflet's own attribution control reads its credits as HTML, and an operator's credit is text. */
function creditControl(credit: string, style: Partial<CSSStyleDeclaration>): L.Control {
  const control = new L.Control({ position: 'bottomright' });
  control.onAdd = () => {
    const line = L.DomUtil.create('div', 'leaflet-control-attribution');
    line.textContent = credit;
    Object.assign(line.style, style);
    return line;
  };
  return control;
}

/** A map with no markers waits no longer than this for its lines. */
const MARKERS_WAIT_MS = 3000;

/** The coast is drawn at once, and the rest after the first markers. Returns the remover. */
function addDrawnLand(map: L.Map, language: Language, inks: MapInks): () => void {
  const ground = new GroundLayer(inks).addTo(map);
  const removeNames = addPlaceNames(map, language, inks);

  // Without a network the coast and names stand alone, and the lines come when it returns.
  const addLines = (): void =>
    void ground.addLines().catch(() => window.addEventListener('online', addLines, { once: true }));
  let timer = setTimeout(addLines, MARKERS_WAIT_MS);
  const afterMarkers = (): void => {
    if (takenBoxes(map).length === 0) return;
    map.off(MARKERS_CHANGED, afterMarkers);
    clearTimeout(timer);
    timer = setTimeout(addLines);
  };
  map.on(MARKERS_CHANGED, afterMarkers);
  afterMarkers();

  return () => {
    clearTimeout(timer);
    map.off(MARKERS_CHANGED, afterMarkers);
    window.removeEventListener('online', addLines);
    removeNames();
    ground.remove();
  };
}

function addTiles(map: L.Map, tileUrl: string): () => void {
  const tiles = L.tileLayer(tileUrl).addTo(map);
  return () => void tiles.remove();
}

/**
 * Puts the operator's tiles, or else the drawn land and its names, under the pins of a map that has its view.
 * Returns their remover.
 */
export function addBaseMap(map: L.Map, { dark, language, tileUrl, tileAttribution }: BaseMapOptions): () => void {
  const inks = MAP_INKS[dark ? 'dark' : 'light'];
  map.getContainer().style.background = inks.sea;

  map.attributionControl?.remove();
  const removeGround = tileUrl ? addTiles(map, tileUrl) : addDrawnLand(map, language, inks);
  const credit = creditControl((tileUrl ? tileAttribution : COAST_CREDIT) ?? '', {
    color: inks.name,
    background: inks.halo,
    pointerEvents: 'none',
    marginBottom: `${SPACE.xs}px`,
    fontSize: '10px',
  }).addTo(map);
  // An operator's tiles are light, and have names of their own.
  const removeWhereabouts = tileUrl ? addWhereabouts(map, null, MAP_INKS.light) : addWhereabouts(map, language, inks);

  return () => {
    removeWhereabouts();
    credit.remove();
    removeGround();
  };
}
