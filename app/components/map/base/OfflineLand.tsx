import type { Box } from '@waterspot/core/geo/position';
import { visibleBox, type Camera, type Size } from '@waterspot/core/map/camera';
import { pointAt, type Rect } from '@waterspot/core/map/rects';
import { memo, useMemo, type ReactElement } from 'react';
import { Text } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';
import { useOnline } from '@/hooks/device/useOnline';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useScheme } from '@/hooks/ui/usePalette';
import { Placed } from '../surface/Placed';
import { arrangeNames, NAME_LINE, NAME_LOOKS } from './arrangeNames';
import { MAP_INKS } from './inks';
import { offlineShapes, snapCamera } from './offlineShapes';

/** Each name is a native marker. */
export const MOST_NAMES = 30;

interface Props {
  camera: Camera;
  size: Size;
  /** What markers and their names cover. */
  taken: readonly Box[];
}

const Shapes = memo(function Shapes({ lat, lng, zoom, width, height }: Camera & Size) {
  const inks = MAP_INKS[useScheme()];
  const shapes = useMemo(
    () => offlineShapes({ lat, lng, zoom }, { width, height }, inks),
    [lat, lng, zoom, width, height, inks],
  );
  return shapes.map(({ key, ...shape }) =>
    shape.fillColor ? (
      <Polygon key={key} {...shape} tappable={false} />
    ) : (
      <Polyline key={key} {...shape} lineJoin="round" tappable={false} />
    ),
  );
});

function Names({ camera, size, taken }: Props): ReactElement[] {
  const inks = MAP_INKS[useScheme()];
  const language = useLanguage();
  const rooms = taken.map(({ west, south, east, north }): Rect => {
    const [low, high] = [
      pointAt({ lat: north, lng: west }, camera.zoom),
      pointAt({ lat: south, lng: east }, camera.zoom),
    ];
    return { left: low.x, top: low.y, right: high.x, bottom: high.y };
  });
  const arranged = arrangeNames(visibleBox(camera, size), camera.zoom, language, rooms).slice(0, MOST_NAMES);

  return arranged.map(({ name: { lat, lng, kind }, text, room }) => {
    const { fontSize, fontWeight, ink } = NAME_LOOKS[kind];
    const width = Math.round(room.right - room.left);
    // A frame has to reach its place, which a name that stepped aside lies above or below.
    const down = Math.round(room.top - pointAt({ lat, lng }, camera.zoom).y);
    const y = Math.max(0, -down);
    const frame = { width, height: y + Math.max(0, down + NAME_LINE), x: width / 2, y };
    const id = `place ${text} ${lat} ${lng}`;
    return (
      <Placed key={id} id={id} lat={lat} lng={lng} frame={frame} level="land" look={`${text} ${down}`}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={{
            marginTop: y + down,
            fontSize,
            fontWeight,
            lineHeight: NAME_LINE,
            textAlign: 'center',
            color: inks[ink],
          }}
        >
          {text}
        </Text>
      </Placed>
    );
  });
}

/** Without a network the phone's own map may be blank, so the web's coast, lines and names are drawn on it. */
export function OfflineLand(props: Props): ReactElement | null {
  if (useOnline()) return null;
  return (
    <>
      <Shapes {...snapCamera(props.camera)} width={props.size.width} height={props.size.height} />
      <Names {...props} />
    </>
  );
}
