import type { Rect } from '@waterspot/core/map/rects';
import type { Language } from '@waterspot/core/places/locality';
import type L from 'leaflet';
import { WEB_FONT } from '@/constants/tokens';
import { MARKERS_CHANGED, takenBoxes } from '../markerBoxes.web';
import { arrangeNames, NAME_LINE, NAME_LOOKS, type ArrangedName } from './arrangeNames';
import type { MapInks } from './inks';
import type { PlaceName } from './placeNames';

const PANE = 'placeNames';
/** Names out of view take their room too, so that a pan seldom swaps one name for another. */
const BEYOND_VIEW = 0.5;

/** Writes place names between the land and the pins, and returns their remover. */
export function addPlaceNames(map: L.Map, language: Language, inks: MapInks): () => void {
  const pane = map.getPane(PANE) ?? map.createPane(PANE);
  pane.classList.add('leaflet-zoom-hide');
  pane.setAttribute('aria-hidden', 'true');
  Object.assign(pane.style, {
    zIndex: '250',
    pointerEvents: 'none',
    whiteSpace: 'nowrap',
    textAlign: 'center',
    font: `12px/${NAME_LINE}px ${WEB_FONT}`,
  });

  function write({ name, text }: ArrangedName): HTMLElement {
    const { fontSize, fontWeight, ink } = NAME_LOOKS[name.kind];
    const element = pane.appendChild(document.createElement('span'));
    element.textContent = text;
    Object.assign(element.style, {
      position: 'absolute',
      color: inks[ink],
      fontSize: `${fontSize}px`,
      fontWeight,
      webkitTextStroke: `3px ${inks.halo}`,
      paintOrder: 'stroke',
    });
    return element;
  }

  let shown = new Map<PlaceName, HTMLElement>();

  function arrange(): void {
    const origin = map.getPixelOrigin();
    const taken = takenBoxes(map).map((box): Rect => {
      const [low, high] = [box.getTopLeft().add(origin), box.getBottomRight().add(origin)];
      return { left: low.x, top: low.y, right: high.x, bottom: high.y };
    });
    const view = map.getBounds().pad(BEYOND_VIEW);
    const box = { west: view.getWest(), south: view.getSouth(), east: view.getEast(), north: view.getNorth() };
    const before = shown;
    shown = new Map();
    for (const arranged of arrangeNames(box, map.getZoom(), language, taken)) {
      const { name, room } = arranged;
      const element = before.get(name) ?? write(arranged);
      before.delete(name);
      shown.set(name, element);
      Object.assign(element.style, {
        left: `${Math.round(room.left - origin.x)}px`,
        top: `${Math.round(room.top - origin.y)}px`,
        width: `${Math.round(room.right - room.left)}px`,
      });
    }
    for (const element of before.values()) element.remove();
  }

  const events = `zoom moveend ${MARKERS_CHANGED}`;
  map.on(events, arrange);
  arrange();
  return () => {
    map.off(events, arrange);
    pane.replaceChildren();
  };
}
