import type { Language } from '@waterspot/core/places/locality';
import L from 'leaflet';
import { CoastLayer } from './base/coastLayer';
import { MAP_INKS } from './base/inks';
import { addPlaceNames } from './base/nameLayer';
import { ABOVE_SHEET, addWhereabouts } from './base/whereabouts';

export interface BaseMapOptions {
  dark: boolean;
  language: Language;
  tileUrl: string | null;
  tileAttribution: string | null;
}

const COAST_CREDIT = '© OpenStreetMap contributors';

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

/**
 * Puts the operator's tiles, or else the drawn coast and town names, under the pins of a map that has its view.
 * Returns their remover.
 */
export function addBaseMap(map: L.Map, { dark, language, tileUrl, tileAttribution }: BaseMapOptions): () => void {
  const inks = MAP_INKS[dark ? 'dark' : 'light'];
  map.getContainer().style.background = inks.sea;

  map.attributionControl?.remove();
  const ground = (tileUrl ? L.tileLayer(tileUrl) : new CoastLayer(inks)).addTo(map);
  const credit = creditControl((tileUrl ? tileAttribution : COAST_CREDIT) ?? '', {
    color: inks.name,
    background: inks.land,
    pointerEvents: 'none',
    marginBottom: ABOVE_SHEET,
  }).addTo(map);
  const removeNames = tileUrl ? null : addPlaceNames(map, language, inks);
  const removeWhereabouts = addWhereabouts(map, language, tileUrl ? MAP_INKS.light : inks);

  return () => {
    removeWhereabouts();
    removeNames?.();
    credit.remove();
    ground.remove();
  };
}
