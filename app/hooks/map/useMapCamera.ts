import { KOREA, type Box } from '@waterspot/core/geo/position';
import {
  cameraFitting,
  clampZoom,
  isSameView,
  slidUp,
  visibleBox,
  type Camera,
  type Size,
} from '@waterspot/core/map/camera';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import { SPACE } from '@/constants/tokens';
import { useFinder } from '@/stores/finder';
import { cameraShowing, type Subject } from '@/utils/finder/framing';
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
  const [opening] = useState(
    () => saved ?? cameraFitting(KOREA, size, { top, right: SPACE.sm, bottom: top / 2, left: SPACE.sm }),
  );
  const [wasRemembered] = useState(saved !== null);
  const camera = saved ?? opening;
  const box = useMemo(() => visibleBox(camera, size, bottom), [camera, size, bottom]);

  const moveTo = (next: Camera): void => canvas.current?.moveTo(next);

  // A tap often moves the sheet too, so the subject is framed only after the render that knows the sheet's new stop.
  const [subject, setSubject] = useState<Subject | null>(null);
  const framed = useRef<{ subject: Subject; camera: Camera } | null>(null);
  const lastBottom = useRef(bottom);
  const keepInSight = useEffectEvent(() => {
    const sheetRise = bottom - lastBottom.current;
    lastBottom.current = bottom;
    if (subject && (framed.current?.subject !== subject || isSameView(framed.current.camera, camera))) {
      framed.current = { subject, camera: cameraShowing(subject, size, window) };
      moveTo(framed.current.camera);
    } else if (sheetRise !== 0) moveTo(slidUp(camera, sheetRise / 2));
  });
  useEffect(() => keepInSight(), [subject, top, bottom]);

  const zoomBy = (steps: number): void => {
    const belowCentre = (top - bottom) / 2;
    moveTo(slidUp({ ...slidUp(camera, belowCentre), zoom: clampZoom(camera.zoom + steps) }, -belowCentre));
  };
  return {
    camera,
    box,
    isUnmoved: !wasRemembered && subject === null && isSameView(opening, camera),
    show: (next) => next && setSubject(next),
    zoomBy,
  };
}
