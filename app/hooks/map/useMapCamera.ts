import { boxAround, isInKorea, KOREA, nearestTo, type Box, type Position } from '@waterspot/core/geo/position';
import { cameraFitting, clampZoom, visibleBox, type Camera, type Insets, type Size } from '@waterspot/core/map/camera';
import { useEffect, useEffectEvent, useMemo, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { CanvasHandle } from '@/utils/map/canvasProps';
import { SPACE } from '@/constants/tokens';
import { useFinder } from '@/stores/finder';
import { useMapFocus } from '@/stores/mapFocus';
import { findPosition, usePosition } from '@/stores/position';
import { notify } from '@/utils/notify';

export const SPOT_ZOOM = 13;
export const TOWN_ZOOM = 10.5;

export interface MapCamera {
  camera: Camera;
  box: Box;
  /** Centres a place in the uncovered part of the map, backing off until the nearest of `among` shows too. */
  goTo: (place: Position, zoom: number, among?: readonly Position[]) => void;
  moveTo: (camera: Camera) => void;
  fit: (places: readonly Position[]) => void;
  zoomBy: (steps: number) => void;
  locate: (among: readonly Position[]) => void;
}

export function useMapCamera(canvas: RefObject<CanvasHandle | null>, size: Size, insets: Insets): MapCamera {
  const { t } = useTranslation('map');
  const saved = useFinder((state) => state.camera);
  const { top } = insets;
  const camera = useMemo(
    () => saved ?? cameraFitting(KOREA, size, { top, right: SPACE.sm, bottom: top / 2, left: SPACE.sm }),
    [saved, size, top],
  );
  const box = useMemo(() => visibleBox(camera, size), [camera, size]);

  const moveTo = (next: Camera): void => canvas.current?.moveTo(next);
  const goTo: MapCamera['goTo'] = (place, zoom, among = []) => {
    const { lat, lng } = nearestTo(place, among)?.place ?? place;
    const opposite = { lat: 2 * place.lat - lat, lng: 2 * place.lng - lng };
    moveTo(cameraFitting(boxAround([{ lat, lng }, opposite])!, size, insets, zoom));
  };

  const fit: MapCamera['fit'] = (places) => {
    const around = boxAround(places);
    if (around) moveTo(cameraFitting(around, size, insets, SPOT_ZOOM));
  };

  const goToMe = (fix: Position, among: readonly Position[]): void => {
    if (isInKorea(fix)) goTo(fix, Math.max(TOWN_ZOOM, camera.zoom), among);
    else notify(t('outsideKorea'), 'info');
  };

  // Only the latest tap may move the map, and only while the user can still be expecting it.
  const locating = useRef(0);
  const locate = (among: readonly Position[]): void => {
    const known = usePosition.getState();
    const askedAt = (locating.current = Date.now());
    if (known.fix) goToMe(known.fix, among);
    else if (known.reason === 'waiting') notify(t('noPosition.waiting'), 'info');
    void findPosition({ ask: true }).then(() => {
      const { fix, reason } = usePosition.getState();
      if (known.fix || locating.current !== askedAt || Date.now() - askedAt > 20_000) return;
      if (fix) goToMe(fix, among);
      else notify(t(`noPosition.${reason}`), 'info');
    });
  };

  const target = useMapFocus((state) => state.target);
  const showTarget = useEffectEvent((place: Position) => goTo(place, Math.max(SPOT_ZOOM, camera.zoom)));
  useEffect(() => {
    if (target === null) return;
    showTarget(target);
    useMapFocus.setState({ target: null });
  }, [target]);

  const zoomBy = (steps: number): void => moveTo({ ...camera, zoom: clampZoom(camera.zoom + steps) });
  return { camera, box, moveTo, goTo, fit, zoomBy, locate };
}
