import type { ReactElement } from 'react';
import { Circle } from 'react-native-maps';
import type { RingProps } from './shapes';

export function Ring({ lat, lng, radiusM, fill, edge }: RingProps): ReactElement {
  const center = { latitude: lat, longitude: lng };
  return <Circle center={center} radius={radiusM} fillColor={fill} strokeColor={edge} strokeWidth={1} zIndex={1} />;
}
