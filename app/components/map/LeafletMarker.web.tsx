import type { Position } from '@waterspot/core/geo/position';
import type { Size } from '@waterspot/core/map/camera';
import L from 'leaflet';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface Props extends Position {
  map: L.Map;
  label: string;
  /** The part that takes taps, centred on the place like the face, which may be larger. */
  target: Size;
  layer?: number;
  onPress?: () => void;
  onMove?: (position: Position) => void;
  children: ReactNode;
}

const FACE_STYLE = {
  position: 'absolute',
  left: '50%',
  top: '50%',
  transform: 'translate(-50%, -50%)',
  pointerEvents: 'none',
} as const;

/** React draws the face inside Leaflet's element, so a spot's name is never handed to Leaflet as HTML. */
export function LeafletMarker({
  map,
  lat,
  lng,
  label,
  target,
  layer = 0,
  onPress,
  onMove,
  children,
}: Props): ReactElement {
  const [holder] = useState(() => document.createElement('div'));
  const marker = useRef<L.Marker>(null);
  const { width, height } = target;
  const pressable = onPress !== undefined;
  const draggable = onMove !== undefined;
  const press = useEffectEvent(() => onPress?.());
  const move = useEffectEvent((position: Position) => onMove?.(position));

  useLayoutEffect(() => {
    const made = L.marker([lat, lng], {
      icon: L.divIcon({ html: holder, className: '', iconSize: [width, height] }),
      interactive: pressable || draggable,
      keyboard: pressable,
      autoPanOnFocus: false,
      draggable,
      zIndexOffset: layer * 1000,
    });
    made.on('click', () => press());
    made.on('keydown', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && press());
    made.on('dragend', () => move({ lat: made.getLatLng().lat, lng: made.getLatLng().lng }));
    marker.current = made.addTo(map);
    if (!pressable) made.getElement()?.setAttribute('role', 'img');
    return () => void made.remove();
  }, [map, holder, lat, lng, width, height, layer, pressable, draggable]);

  useEffect(() => marker.current?.getElement()?.setAttribute('aria-label', label));

  return createPortal(
    <div aria-hidden style={FACE_STYLE}>
      {children}
    </div>,
    holder,
  );
}
