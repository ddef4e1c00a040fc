import type { Language } from '@waterspot/core/places/locality';
import L from 'leaflet';
import type { MapInks } from './inks';
import { placeNames } from './placeNames';

const PANE = 'placeNames';
const LINE_HEIGHT = 16;
const GAP = 4;
/** A name steps this far to clear a pin or another name, or is left out. Under a pin it reads as a caption. */
const NUDGES = [0, 10, -10, 20, 28];
const PIN_REACH = L.point(17, 18);
const SHIFT = { above: -11, below: 11 };
const fontOf = (major: boolean) => `${major ? '600 13px' : '500 12px'}/${LINE_HEIGHT}px system-ui, sans-serif`;
const around = (centre: L.Point, reach: L.Point) => L.bounds(centre.subtract(reach), centre.add(reach));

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

  function pinRooms(): L.Bounds[] {
    const rooms: L.Bounds[] = [];
    map.eachLayer((layer) => {
      if (layer instanceof L.Marker) rooms.push(around(map.latLngToLayerPoint(layer.getLatLng()), PIN_REACH));
    });
    return rooms;
  }

  // Names out of view take their room too, so that a pan seldom swaps one name for another.
  function arrange() {
    const zoom = map.getZoom();
    const view = map.getBounds().pad(0.75);
    const taken = pinRooms();
    const shown: HTMLElement[] = [];
    for (const { lat, lng, fromZoom, untilZoom, side, element, half } of names) {
      if (zoom < fromZoom || zoom >= untilZoom) continue;
      const home = map.latLngToLayerPoint([lat, lng]).add([0, side ? SHIFT[side] : 0]);
      const room = NUDGES.map((nudge) => around(home.add([0, nudge]), half.add([GAP, 0]))).find(
        (tried) => !taken.some((other) => other.overlaps(tried)),
      );
      if (!room) continue;
      taken.push(room.pad(0.1));
      if (!view.contains([lat, lng])) continue;
      const corner = room.getCenter().subtract(half).round();
      element.style.left = `${corner.x}px`;
      element.style.top = `${corner.y}px`;
      shown.push(element);
    }
    pane.replaceChildren(...shown);
  }

  // Pins come and go by the dozen, so the names follow once a frame.
  let frame = 0;
  function arrangeSoon() {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(arrange);
  }

  const events = { zoom: arrange, moveend: arrangeSoon, layeradd: arrangeSoon, layerremove: arrangeSoon };
  map.on(events);
  arrange();
  return () => {
    map.off(events);
    cancelAnimationFrame(frame);
    pane.replaceChildren();
  };
}
