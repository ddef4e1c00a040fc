import type { Language } from '@waterspot/core/places/locality';
import L from 'leaflet';
import type { MapInks } from './inks';
import { placeNames } from './placeNames';

const PANE = 'placeNames';
const LINE_HEIGHT = 16;
const GAP = 7;
const SHIFT = { above: -11, below: 11 };
const fontOf = (major: boolean) => `${major ? '600 13px' : '500 12px'}/${LINE_HEIGHT}px system-ui, sans-serif`;

/** Writes place names between the land and the pins, and returns their remover. */
export function addPlaceNames(map: L.Map, language: Language, inks: MapInks): () => void {
  const pane = map.getPane(PANE) ?? map.createPane(PANE);
  pane.classList.add('leaflet-zoom-hide');
  pane.setAttribute('aria-hidden', 'true');
  Object.assign(pane.style, {
    zIndex: '250',
    pointerEvents: 'none',
    whiteSpace: 'nowrap',
    color: inks.name,
    textShadow: `0 0 2px ${inks.land}, 0 0 3px ${inks.land}`,
  });

  const ruler = document.createElement('canvas').getContext('2d')!;
  const names = placeNames(language).map((name) => {
    const element = document.createElement('span');
    element.textContent = name.text;
    element.style.position = 'absolute';
    element.style.font = ruler.font = fontOf(name.major);
    return { ...name, element, half: L.point(ruler.measureText(name.text).width / 2, LINE_HEIGHT / 2) };
  });

  // Names out of view take their room too, so that a pan never swaps one name for another.
  function arrange() {
    const zoom = map.getZoom();
    const view = map.getBounds().pad(0.75);
    const taken: L.Bounds[] = [];
    const shown: HTMLElement[] = [];
    for (const { lat, lng, fromZoom, untilZoom, side, element, half } of names) {
      if (zoom < fromZoom || zoom >= untilZoom) continue;
      const centre = map.latLngToLayerPoint([lat, lng]).add([0, side ? SHIFT[side] : 0]);
      const reach = half.add([GAP, GAP / 2]);
      const room = L.bounds(centre.subtract(reach), centre.add(reach));
      if (taken.some((other) => other.overlaps(room))) continue;
      taken.push(room);
      if (!view.contains([lat, lng])) continue;
      const corner = centre.subtract(half).round();
      element.style.left = `${corner.x}px`;
      element.style.top = `${corner.y}px`;
      shown.push(element);
    }
    pane.replaceChildren(...shown);
  }

  const events = { zoom: arrange, moveend: arrange, viewreset: arrange, load: arrange };
  map.on(events);
  if (map.getZoom() !== undefined) arrange();
  return () => {
    map.off(events);
    pane.replaceChildren();
  };
}
