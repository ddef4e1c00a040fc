import type { Position } from '@waterspot/core/geo/position';
import L from 'leaflet';
import { use, useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { SIZE } from '@/constants/tokens';
import { LeafletMap } from './leafletMap.web';
import { heightOf, type PlacedProps } from './shapes';

/** Leaflet adds a marker's distance from the top of the map to this. */
const LEVEL_STEP = 10_000;

/** React draws the face inside Leaflet's element, so a spot's name is never handed to Leaflet as HTML. */
export function Placed({ lat, lng, frame, level, label, onPress, onMove, children }: PlacedProps): ReactElement {
  const map = use(LeafletMap)!;
  const [holder] = useState(() => document.createElement('div'));
  const marker = useRef<L.Marker>(null);
  const { width, height, x, y } = frame;
  const pressable = onPress !== undefined;
  const draggable = onMove !== undefined;
  const press = useEffectEvent(() => onPress?.());
  const move = useEffectEvent((position: Position) => onMove?.(position));
  // A button measures a thumb, but only its face takes the pointer: the map gives a tap beside it to the nearest.
  const [left, top] = [width, height].map((side) => (pressable ? Math.max(0, SIZE.target - side) / 2 : 0)) as [
    number,
    number,
  ];

  useLayoutEffect(() => {
    const made = L.marker([lat, lng], {
      icon: L.divIcon({
        html: holder,
        className: '',
        iconSize: [width + 2 * left, height + 2 * top],
        iconAnchor: [x + left, y + top],
      }),
      interactive: pressable || draggable,
      keyboard: pressable,
      autoPanOnFocus: false,
      draggable,
      zIndexOffset: heightOf(level) * LEVEL_STEP,
    });
    made.on('click', () => press());
    made.on('keydown', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && press());
    made.on('dragend', () => move({ lat: made.getLatLng().lat, lng: made.getLatLng().lng }));
    marker.current = made.addTo(map);
    made.getElement()!.style.pointerEvents = 'none';
    return () => void made.remove();
  }, [map, holder, lat, lng, width, height, x, y, left, top, level, pressable, draggable]);

  useEffect(() => {
    if (label === undefined) return;
    marker.current?.getElement()?.setAttribute('aria-label', label);
    marker.current?.getElement()?.setAttribute('role', pressable ? 'button' : 'img');
  });

  const pointerEvents = pressable || draggable ? 'auto' : 'none';
  return createPortal(
    <div aria-hidden style={{ position: 'absolute', display: 'grid', left, top, width, height, pointerEvents }}>
      {children}
    </div>,
    holder,
  );
}
