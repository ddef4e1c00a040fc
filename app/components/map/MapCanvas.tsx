import type { Position } from '@waterspot/core/geo/position';
import { isSameView } from '@waterspot/core/map/rects';
import type { DangerZone } from '@waterspot/core/zones/zones';
import { useMemo, useState, type ReactElement } from 'react';
import { useZones } from '@/catalogue/zones';
import { useSteady } from '@/hooks/ui/useSteady';
import type { CanvasProps } from '@/utils/map/canvasProps';
import { arrangeScene } from '@/utils/map/scene';
import { tapTarget } from '@/utils/map/taps';
import { FlagLayer } from './layers/FlagLayer';
import { HereLayer } from './layers/HereLayer';
import { NameLayer } from './layers/NameLayer';
import { SpotLayer } from './layers/SpotLayer';
import { ZoneLayer } from './layers/ZoneLayer';
import { Surface } from './surface/Surface';
import { ZoneCallout } from './ZoneCallout';

const NO_MARKERS = [] as const;

/** The platform's map with the app's layers on it. A layer is written once, for the phone and the browser. */
export function MapCanvas(props: CanvasProps): ReactElement {
  const { markers = NO_MARKERS, here = null, flag = null, controls, onMarkerPress, onFlagMove, ...surface } = props;
  const { size, firstCamera, covered, onCameraChange, onMapPress } = surface;
  const [camera, setCamera] = useState(firstCamera);
  const zones = useZones();
  const coveredTop = covered?.top ?? 0;
  const scene = useMemo(
    () => arrangeScene({ markers, zones, here, flag, coveredTop, controls }, camera, size),
    [markers, zones, here, flag, coveredTop, controls, camera, size],
  );

  const [asked, setAsked] = useState<{ zone: DangerZone; at: Position } | null>(null);
  const pressMarker = useSteady((id: string) => {
    setAsked(null);
    onMarkerPress?.(id);
  });
  const pressMap = (at: Position): void => {
    const { markerId, zone } = tapTarget(scene, at);
    if (markerId !== undefined) return pressMarker(markerId);
    setAsked(zone ? { zone, at } : null);
    onMapPress?.(at);
  };

  return (
    <>
      <Surface
        {...surface}
        camera={camera}
        taken={scene.taken}
        onMapPress={pressMap}
        onCameraChange={(moved) => {
          setCamera(moved);
          if (!isSameView(moved, camera)) setAsked(null);
          onCameraChange?.(moved);
        }}
      >
        <ZoneLayer scene={scene} all={zones} />
        <NameLayer names={scene.names} />
        <SpotLayer markers={markers} onPress={onMarkerPress && pressMarker} />
        {flag && <FlagLayer lat={flag.lat} lng={flag.lng} onMove={onFlagMove} />}
        {here && <HereLayer lat={here.lat} lng={here.lng} />}
      </Surface>
      {asked && <ZoneCallout {...asked} camera={camera} size={size} covered={covered} onClose={() => setAsked(null)} />}
    </>
  );
}
