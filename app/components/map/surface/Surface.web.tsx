import { MAX_ZOOM, MIN_ZOOM } from '@waterspot/core/map/camera';
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '@/hooks/accounts/useServerConfig';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useScheme } from '@/hooks/ui/usePalette';
import { addBaseMap } from '../baseMap.web';
import { announceTaken } from '../markerBoxes.web';
import { LeafletMap } from './leafletMap.web';
import { watchLongPress } from './longPress.web';
import type { HostProps } from './shapes';
import { useLeafletCamera } from './useLeafletCamera.web';

// Its own stacking context keeps Leaflet's panes under the app's controls.
const FILL = { position: 'absolute', inset: 0, zIndex: 0 } as const;

export function Surface(props: HostProps): ReactElement {
  const { size, firstCamera, covered, still = false, taken, onMapPress, onLongPress } = props;
  const { t } = useTranslation('map');
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [opening] = useState(firstCamera);
  useLeafletCamera(map, props);
  const press = useEffectEvent(({ lat, lng }: L.LatLng) => onMapPress?.({ lat, lng }));
  const longPress = useEffectEvent(({ lat, lng }: L.LatLng) => onLongPress?.({ lat, lng }));

  useEffect(() => {
    const made = L.map(container.current!, {
      center: opening,
      zoom: opening.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      wheelPxPerZoomLevel: 30,
      // Tiles that fade in show the sea behind them, as if inland spots were under water.
      fadeAnimation: false,
      zoomControl: false,
      trackResize: false,
      keyboard: !still,
      tapHold: false,
    });
    made.on('click', ({ latlng }) => press(latlng));
    setMap(made);
    return () => void made.off().remove();
  }, [opening, still]);

  const holdable = onLongPress !== undefined;
  useEffect(() => (map && holdable ? watchLongPress(map, (at) => longPress(at)) : undefined), [map, holdable]);
  useEffect(() => void map?.invalidateSize(), [map, size.width, size.height]);
  useEffect(() => void (map && announceTaken(map, taken)), [map, taken]);

  const bottom = covered?.bottom ?? 0;
  useEffect(() => {
    const corners = map?.getContainer().querySelectorAll<HTMLElement>('.leaflet-bottom');
    corners?.forEach((corner) => (corner.style.bottom = `${bottom}px`));
  }, [map, bottom]);

  const dark = useScheme() === 'dark';
  const language = useLanguage();
  const config = useServerConfig();
  const tileUrl = config?.tileUrl ?? null;
  const tileAttribution = config?.tileAttribution ?? null;
  useEffect(
    () => (map ? addBaseMap(map, { dark, language, tileUrl, tileAttribution }) : undefined),
    [map, dark, language, tileUrl, tileAttribution],
  );

  return (
    <>
      <div ref={container} role="group" aria-label={t('map')} style={FILL} />
      {map && <LeafletMap value={map}>{props.children}</LeafletMap>}
    </>
  );
}
