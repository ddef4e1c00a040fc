import { MAX_ZOOM, MIN_ZOOM } from '@waterspot/core/map/camera';
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { memo, useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SIZE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useScheme } from '@/hooks/ui/usePalette';
import { useServerConfig } from '@/hooks/accounts/useServerConfig';
import { addBaseMap } from './baseMap.web';
import type { CanvasProps, MarkerLook } from '@/utils/map/canvasProps';
import { LeafletMarker } from './LeafletMarker.web';
import { FLAG_SIZE, FlagFace, HereFace, MarkerFace } from './MarkerFace';

const THUMB = { width: SIZE.target, height: SIZE.target };
/** The centre stays inside this, which the base map's coast covers. */
const ROAMING = L.latLngBounds([31.5, 122], [40.5, 134]);
/** How often markers catch up during a drag. */
const DRAG_REPORT_MS = 150;
// Its own stacking context keeps Leaflet's panes under the app's controls.
const FILL = { position: 'absolute', inset: 0, zIndex: 0 } as const;

const SpotMarker = memo(function SpotMarker({
  map,
  onPress,
  ...look
}: MarkerLook & { map: L.Map; onPress: (id: string) => void }) {
  return (
    <LeafletMarker
      map={map}
      lat={look.lat}
      lng={look.lng}
      label={look.label}
      target={THUMB}
      layer={1}
      onPress={() => onPress(look.id)}
    >
      <MarkerFace {...look} />
    </LeafletMarker>
  );
});

export function MapCanvas(props: CanvasProps): ReactElement {
  const { ref, size, firstCamera, markers, here, flag, onCameraChange, onMarkerPress, onMapPress, onFlagMove } = props;
  const { t } = useTranslation('map');
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [opening] = useState(firstCamera);
  const report = useEffectEvent((moved: L.Map) => {
    const { lat, lng } = moved.getCenter();
    onCameraChange({ lat, lng, zoom: moved.getZoom() });
  });
  const press = useEffectEvent(({ latlng }: L.LeafletMouseEvent) => onMapPress?.({ lat: latlng.lat, lng: latlng.lng }));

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
    });
    const stayNearKorea = (): void => {
      const { lat, lng } = made.getCenter();
      const held = L.latLng(
        Math.min(ROAMING.getNorth(), Math.max(ROAMING.getSouth(), lat)),
        Math.min(ROAMING.getEast(), Math.max(ROAMING.getWest(), lng)),
      );
      if (!held.equals([lat, lng], 0.05)) made.panTo(held);
    };
    made.on('moveend', () => report(made)).on('moveend', stayNearKorea);
    made.on(
      'drag',
      L.Util.throttle(() => report(made), DRAG_REPORT_MS, null),
    );
    made.on('click', (event) => press(event));
    setMap(made);
    return () => void made.off().remove();
  }, [opening]);

  useEffect(() => void map?.invalidateSize(), [map, size]);
  useImperativeHandle(ref, () => ({ moveTo: (camera) => void map?.setView(camera, camera.zoom) }), [map]);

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
      {map && markers.map((look) => <SpotMarker key={look.id} {...look} map={map} onPress={onMarkerPress} />)}
      {map && here && (
        <LeafletMarker map={map} lat={here.lat} lng={here.lng} label={t('here')} target={THUMB}>
          <HereFace />
        </LeafletMarker>
      )}
      {map && flag && (
        <LeafletMarker
          map={map}
          lat={flag.lat}
          lng={flag.lng}
          label={t('flag')}
          target={FLAG_SIZE}
          layer={onFlagMove ? 3 : 0}
          onMove={onFlagMove}
        >
          <FlagFace />
        </LeafletMarker>
      )}
    </>
  );
}
