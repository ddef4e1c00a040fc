import { cameraOf, regionOf, type Camera, type Region } from '@waterspot/core/map/camera';
import { isSameView } from '@waterspot/core/map/rects';
import { useImperativeHandle, useRef, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { MapViewProps } from 'react-native-maps';
import type { HostProps } from './shapes';

const MOVE_MS = 300;

/** The props that keep a native map's camera and the app's the same. */
export function useNativeCamera(
  map: RefObject<MapView | null>,
  { ref, size, camera, onCameraChange }: HostProps,
): Pick<MapViewProps, 'initialRegion' | 'onMapReady' | 'onRegionChangeComplete'> {
  // A map fits a region inside its padding and safe area. One as flat as this is fitted by its width alone.
  const stripOf = (wanted: Camera): Region => regionOf(wanted, { width: size.width, height: 1 });
  const goal = useRef<Camera>(null);

  useImperativeHandle(ref, () => ({
    moveTo(next) {
      goal.current = next;
      map.current?.animateToRegion(stripOf(next), MOVE_MS);
      // Apple's map jumps where it finds the way too long, and a jump that was meant to glide is never reported.
      onCameraChange?.(next);
    },
  }));

  return {
    // Each native map reads this only once, when it is made.
    initialRegion: stripOf(camera),
    // Google's map drops a move before it is ready, and is made again with its old camera after a screen covered it.
    onMapReady() {
      if (goal.current) map.current?.animateToRegion(stripOf(goal.current), 0);
    },
    onRegionChangeComplete(region, details) {
      const reported = cameraOf(region, size);
      if (reported === null) return;
      if (goal.current && (details?.isGesture || isSameView(reported, goal.current))) goal.current = null;
      onCameraChange?.(reported);
    },
  };
}
