import type { Box } from '@waterspot/core/geo/position';
import {
  clampZoom,
  isSameView,
  slidUp,
  visibleBox,
  type Camera,
  type Size,
} from '@waterspot/core/map/camera';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import { useFinder } from '@/stores/finder';
import { cameraShowing, wholeCountry, type Subject } from '@/utils/finder/framing';
import type { MapWindow } from '@/utils/finder/layout';
import type { CanvasHandle } from '@/utils/map/canvasProps';

export interface MapCamera {
  camera: Camera;
  /** What is in view above the sheet. */
  box: Box;
  /** Whether the map still shows all of Korea for want of a remembered camera. */
  isUnmoved: boolean;
  /** Frames the subject, and again whenever the sheet moves, until the user moves the map. */
  show: (subject: Subject | null) => void;
  zoomBy: (steps: number) => void;
}

export function useMapCamera(canvas: RefObject<CanvasHandle | null>, size: Size, window: MapWindow): MapCamera {
  const { top, bottom } = window.covered;
  const saved = useFinder((state) => state.camera);
  const [opening] = useState(() => saved ?? wholeCountry(size, window.covered));
  const [wasRemembered] = useState(saved !== null);
  const camera = saved ?? opening;
  const box = useMemo(() => visibleBox(camera, size, bottom), [camera, size, bottom]);

  const moveTo = (next: Camera): void => canvas.current?.moveTo(next);

  // A tap often moves the sheet too, so the subject is framed only after the render that knows the sheet's new stop.
  const [subject, setSubject] = useState<Subject | null>(null);
  const isUnmoved = !wasRemembered && subject === null && isSameView(opening, camera);
  const framed = useRef<{ subject: Subject; camera: Camera } | null>(null);
  const lastCovered = useRef(window.covered);
  const keepInSight = useEffectEvent(() => {
    const before = lastCovered.current;
    lastCovered.current = window.covered;
    if (subject && (framed.current?.subject !== subject || isSameView(framed.current.camera, camera))) {
      framed.current = { subject, camera: cameraShowing(subject, size, window) };
      moveTo(framed.current.camera);
    } else if (bottom !== before.bottom) {
      const showsCountry = isUnmoved || isSameView(wholeCountry(size, before), camera);
      moveTo(showsCountry ? wholeCountry(size, window.covered) : slidUp(camera, (bottom - before.bottom) / 2));
    }
  });
  useEffect(() => keepInSight(), [subject, top, bottom]);

  const zoomBy = (steps: number): void => {
    const belowCentre = (top - bottom) / 2;
    moveTo(slidUp({ ...slidUp(camera, belowCentre), zoom: clampZoom(camera.zoom + steps) }, -belowCentre));
  };
  return {
    camera,
    box,
    isUnmoved,
    show: (next) => next && setSubject(next),
    zoomBy,
  };
}
