import type { Camera } from '@waterspot/core/map/camera';
import L from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { HostProps } from './shapes';

/** The centre stays inside this, which the base map's coast covers. */
const ROAMING = L.latLngBounds([31.5, 122], [40.5, 134]);
/** How often markers catch up during a drag. */
const DRAG_REPORT_MS = 150;

function stayNearKorea(map: L.Map): void {
  const { lat, lng } = map.getCenter();
  const held = L.latLng(
    Math.min(ROAMING.getNorth(), Math.max(ROAMING.getSouth(), lat)),
    Math.min(ROAMING.getEast(), Math.max(ROAMING.getWest(), lng)),
  );
  if (!held.equals([lat, lng], 0.05)) map.panTo(held);
}

/**
 * Keeps Leaflet's camera and the app's the same. Leaflet starts a zoom one frame after it is asked to, and loses any
 * other move from then until the zoom ends. So each move waits a frame, and for such a zoom, and the last one wins.
 */
export function useLeafletCamera(map: L.Map | null, { ref, onCameraChange }: HostProps): void {
  const waiting = useRef<Camera>(null);
  const moveSoon = useRef<() => void>(null);
  const report = useEffectEvent((moved: L.Map) => {
    const { lat, lng } = moved.getCenter();
    if (waiting.current === null) onCameraChange?.({ lat, lng, zoom: moved.getZoom() });
  });

  useEffect(() => {
    if (map === null) return;
    let zooming = false;
    let frame = 0;
    const move = (): void => {
      const camera = waiting.current;
      if (camera === null || zooming) return;
      // In this order, because a glide that this cuts short reports where it had got to.
      map.setView(camera, camera.zoom);
      waiting.current = null;
    };
    const schedule = (moveSoon.current = () => {
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(move);
    });
    const events = {
      zoomanim: () => void (zooming = true),
      zoomend: () => {
        zooming = false;
        schedule();
      },
      moveend: () => {
        report(map);
        stayNearKorea(map);
      },
      drag: L.Util.throttle(() => report(map), DRAG_REPORT_MS, null),
    };
    map.on(events);
    schedule();
    return () => {
      map.off(events);
      cancelAnimationFrame(frame);
      moveSoon.current = null;
    };
  }, [map]);

  useImperativeHandle(ref, () => ({
    moveTo(camera) {
      waiting.current = camera;
      moveSoon.current?.();
      onCameraChange?.(camera);
    },
  }));
}
