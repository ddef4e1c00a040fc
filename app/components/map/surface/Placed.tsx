import { useFonts } from 'expo-font';
import { use, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import { ICON_FONTS } from '@/components/ui/Icon';
import { useScheme } from '@/hooks/ui/usePalette';
import { MarkerTaps, toPosition } from './nativeMap';
import { heightOf, type PlacedProps } from './shapes';

/** Long enough for a face to be laid out and copied. */
const DRAW_MS = 500;

function NativeMarker({
  id,
  lat,
  lng,
  frame,
  level,
  look,
  label,
  onPress,
  onMove,
  children,
}: PlacedProps): ReactElement {
  const android = Platform.OS === 'android';
  const marker = useRef<MapMarker>(null);
  const tellMap = use(MarkerTaps);
  const { width, height, x, y } = frame;

  // Android shows a bitmap of the face. It copies the face on every frame while it tracks changes, but will not start
  // tracking again for a change that keeps the size, so later ones are redrawn by command.
  const [fresh, setFresh] = useState(true);
  const [glyphsLoaded] = useFonts(ICON_FONTS);
  const scheme = useScheme();
  useEffect(() => {
    if (!android) return;
    const redraw = (): void => marker.current?.redraw();
    const frameRequest = requestAnimationFrame(redraw);
    const timer = setTimeout(() => {
      redraw();
      setFresh(false);
    }, DRAW_MS);
    return () => {
      cancelAnimationFrame(frameRequest);
      clearTimeout(timer);
    };
  }, [android, look, scheme, glyphsLoaded]);

  const press = (): void => {
    if (android && label !== undefined) marker.current?.hideCallout();
    tellMap(onPress || onMove ? null : { lat, lng });
    onPress?.();
  };

  return (
    <Marker
      ref={marker}
      identifier={id}
      coordinate={{ latitude: lat, longitude: lng }}
      // Google's map reads the first of these, and Apple's the second.
      anchor={{ x: x / width, y: y / height }}
      centerOffset={{ x: width / 2 - x, y: height / 2 - y }}
      zIndex={heightOf(level)}
      tracksViewChanges={fresh}
      // TalkBack reads only a title, which also opens as a bubble on a tap. VoiceOver reads the face.
      title={android ? label : undefined}
      draggable={onMove !== undefined}
      stopPropagation
      onPress={press}
      onDragEnd={({ nativeEvent }) => onMove?.(toPosition(nativeEvent.coordinate))}
    >
      <View
        // The map sizes a marker by its first native view, and a view that only lays out is otherwise not made one.
        collapsable={false}
        style={{ width, height }}
        accessible={label !== undefined}
        accessibilityElementsHidden={label === undefined}
        accessibilityLabel={label}
        accessibilityRole={onPress ? 'button' : 'image'}
        onAccessibilityTap={onPress}
      >
        {children}
      </View>
    </Marker>
  );
}

/** A marker on Apple's map can grow but never shrink, so each size gets a marker of its own. */
export function Placed(props: PlacedProps): ReactElement {
  return <NativeMarker key={`${props.frame.width}×${props.frame.height}`} {...props} />;
}
