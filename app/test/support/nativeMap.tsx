// Stands in for react-native-maps 1.29, with the faults that its native source shows. `Platform.OS` picks the platform.
import { worldWidth, worldX, worldY } from '@waterspot/core/map/camera';
import { useEffect, useId, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';

/** MapKit decides for itself which moves are too long to animate. */
const LONGEST_GLIDE_POINTS = 1500;

const lngAt = (x) => (x - 0.5) * 360;
const latAt = (y) => (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;

/** The one native map on screen. */
export const nativeMap = {
  /** A test sets this to the size that the map is laid out at. */
  size: { width: 390, height: 700 },
  camera: null,
  /** The scheme that it is drawn in. */
  style: null,
  /** While set, a new map waits for `becomeReady`. */
  slowToStart: false,
  covered: false,
  ready: false,
  props: null,
  becomeReady: () => {},
  /** The identifiers of markers, once for each time that React rendered one, and that its bitmap was redrawn. */
  rendered: [],
  redrawn: [],
  /** The marker whose title shows as a bubble. */
  bubble: null,

  reset() {
    Object.assign(this, { slowToStart: false, covered: false, rendered: [], redrawn: [], bubble: null });
  },

  /** Google's map fits and reports only what lies within its padding. */
  room() {
    const { top = 0, bottom = 0 } = (Platform.OS === 'android' && this.props.mapPadding) || {};
    return { width: this.size.width, height: this.size.height - top - bottom, shift: (top - bottom) / 2 };
  },

  fit({ latitude, longitude, latitudeDelta, longitudeDelta }) {
    const { width, height, shift } = this.room();
    const [top, bottom] = [worldY(latitude + latitudeDelta / 2), worldY(latitude - latitudeDelta / 2)];
    const zoom = Math.log2(Math.min((width * 360) / longitudeDelta, height / (bottom - top)) / worldWidth(0));
    return { lat: latAt((top + bottom) / 2 - shift / worldWidth(zoom)), lng: longitude, zoom };
  },

  pointOf({ lat, lng }) {
    const scale = worldWidth(this.camera.zoom);
    return {
      x: this.size.width / 2 + (worldX(lng) - worldX(this.camera.lng)) * scale,
      y: this.size.height / 2 + (worldY(lat) - worldY(this.camera.lat)) * scale,
    };
  },

  coordinateAt({ x, y }) {
    const scale = worldWidth(this.camera.zoom);
    return {
      latitude: latAt(worldY(this.camera.lat) + (y - this.size.height / 2) / scale),
      longitude: lngAt(worldX(this.camera.lng) + (x - this.size.width / 2) / scale),
    };
  },

  report(isGesture = false) {
    const { width, height, shift } = this.room();
    const top = (this.size.height - height) / 2 + shift;
    const [from, to] = [this.coordinateAt({ x: 0, y: top }), this.coordinateAt({ x: width, y: top + height })];
    const region = {
      latitude: (from.latitude + to.latitude) / 2,
      longitude: (from.longitude + to.longitude) / 2,
      latitudeDelta: from.latitude - to.latitude,
      longitudeDelta: to.longitude - from.longitude,
    };
    this.props.onRegionChangeComplete?.(region, { isGesture: isGesture && Platform.OS === 'android' });
  },

  animateToRegion(region, duration) {
    // MapView.java has no map to move before it is ready, and loses the move of one that is detached.
    if (!this.ready || (Platform.OS === 'android' && this.covered)) return;
    const next = this.fit(region);
    const { x, y } = this.pointOf(next);
    const jumps = Math.hypot(x, y) > LONGEST_GLIDE_POINTS || Math.abs(next.zoom - this.camera.zoom) > 3;
    this.camera = next;
    // RNMapsMapView.mm mutes an animated move, and AIRMapManager.m unmutes it in time only if MapKit did animate.
    if (Platform.OS === 'ios' && duration > 0 && jumps) return;
    setTimeout(() => this.report(), duration);
  },

  /** On Android, a map that comes back from under another screen is made again from its saved state. */
  uncover() {
    this.covered = false;
    if (Platform.OS !== 'android') return;
    this.props.onMapReady?.();
    this.report();
  },
};

export default function MapView({ ref, children, ...props }) {
  const [ready, setReady] = useState(false);
  const first = useRef(props);
  useImperativeHandle(ref, () => ({ animateToRegion: (...move) => nativeMap.animateToRegion(...move) }));
  useLayoutEffect(() => {
    nativeMap.props = props;
    nativeMap.style = (Platform.OS === 'android' ? first.current : props).userInterfaceStyle;
  });
  useLayoutEffect(() => {
    nativeMap.ready = false;
    nativeMap.camera = nativeMap.fit(first.current.initialRegion);
    nativeMap.becomeReady = () => setReady(true);
    if (!nativeMap.slowToStart) nativeMap.becomeReady();
  }, []);
  useEffect(() => {
    if (!ready) return;
    nativeMap.ready = true;
    nativeMap.props.onMapReady?.();
  }, [ready]);
  return (
    <View {...props} testID="map">
      {ready && children}
    </View>
  );
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    redraw: () => nativeMap.redrawn.push(props.identifier),
    hideCallout: () => (nativeMap.bubble = null),
  }));
  useLayoutEffect(() => void nativeMap.rendered.push(props.identifier));
  // A marker's own label reaches no screen reader.
  return <View {...props} accessibilityLabel={undefined} nativeID={useId()} testID="marker" />;
}

export const Circle = (props) => <View {...props} testID="circle" />;
export const Polygon = (props) => <View {...props} testID="polygon" />;
export const Polyline = (props) => <View {...props} testID="polyline" />;
