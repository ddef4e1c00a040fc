// How the native maps lay out, read aloud and hit-test the markers of `nativeMap.tsx`.
import { act, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { nativeMap } from './nativeMap';

export const nativeMarkers = () => screen.queryAllByTestId('marker', { includeHiddenElements: true });
export const nativeMarker = (id) => nativeMarkers().find(({ props }) => props.identifier === id);

const viewsIn = (marker) => marker.findAll((node) => node !== marker && typeof node.type === 'string');
const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};

/** Fabric makes no native view of one that only lays out (ViewShadowNode.cpp). */
function isNative(view) {
  const { backgroundColor, borderWidth } = styleOf(view);
  const { collapsable, accessible } = view.props;
  return view.type !== 'View' || collapsable === false || accessible || backgroundColor || borderWidth;
}

const grownTo = new Map();

/** A marker takes the size of its first native view. On an iPhone it does so only to grow (AIRMapMarker.m). */
function sizeOf(marker) {
  const { width = 0, height = 0 } = styleOf(viewsIn(marker).find(isNative));
  const before = grownTo.get(marker.props.nativeID);
  const keeps = Platform.OS === 'ios' && before && width <= before.width && height <= before.height;
  if (!keeps) grownTo.set(marker.props.nativeID, { width, height });
  return grownTo.get(marker.props.nativeID);
}

/** The part of the screen that takes the marker's taps. Its face is drawn from the top left corner of this. */
export function boundsOf(marker) {
  const { coordinate, anchor = { x: 0.5, y: 1 }, centerOffset = { x: 0, y: 0 } } = marker.props;
  const { x, y } = nativeMap.pointOf({ lat: coordinate.latitude, lng: coordinate.longitude });
  const { width, height } = sizeOf(marker);
  return Platform.OS === 'ios'
    ? { left: x + centerOffset.x - width / 2, top: y + centerOffset.y - height / 2, width, height }
    : { left: x - anchor.x * width, top: y - anchor.y * height, width, height };
}

export function faceOf(marker) {
  const { width, height } = styleOf(viewsIn(marker)[0]);
  return { ...boundsOf(marker), width, height };
}

export const layOutMarkers = () => nativeMarkers().forEach(sizeOf);

/** TalkBack reads a marker's title, and VoiceOver the view inside it. */
export function spokenLabel(marker) {
  if (Platform.OS === 'android') return marker.props.title;
  return viewsIn(marker).find((view) => view.props.accessible)?.props.accessibilityLabel;
}

export function tapMap({ x, y }, { onPlaceIcon = false } = {}) {
  const [marker] = nativeMarkers()
    .filter((tried) => {
      const { left, top, width, height } = boundsOf(tried);
      return x >= left && x <= left + width && y >= top && y <= top + height;
    })
    .sort((a, b) => b.props.zIndex - a.props.zIndex);
  const pressMap = () => nativeMap.props.onPress?.({ nativeEvent: { coordinate: nativeMap.coordinateAt({ x, y }) } });
  act(() => {
    if (marker) {
      nativeMap.bubble = marker.props.title ? marker.props.identifier : null;
      marker.props.onPress?.({ nativeEvent: { action: 'marker-press' } });
      // Apple's map has a tap recogniser of its own, and nothing says that a marker's silences it.
      if (Platform.OS === 'ios') pressMap();
    } else if (!(onPlaceIcon && Platform.OS === 'android' && nativeMap.props.poiClickEnabled !== false)) pressMap();
  });
}
