import { memo, type ReactElement } from 'react';
import type { MarkerLook } from '@/utils/map/canvasProps';
import { markerFrame } from '@/utils/map/frames';
import { ClusterFace } from '../faces/ClusterFace';
import { PinFace } from '../faces/PinFace';
import { Placed } from '../surface/Placed';
import type { Level } from '../surface/shapes';

interface Pressable {
  /** Must keep its identity, or every marker is redrawn. */
  onPress?: (id: string) => void;
}

function levelOf({ highlighted, standing, headcount }: MarkerLook): Level {
  if (highlighted) return 'highlight';
  if (standing === 'mayMatch') return 'faint';
  return headcount === null ? 'marker' : 'crowded';
}

const SpotMarker = memo(function SpotMarker({ onPress, ...look }: MarkerLook & Pressable) {
  return (
    <Placed
      id={look.id}
      lat={look.lat}
      lng={look.lng}
      frame={markerFrame(look)}
      level={levelOf(look)}
      look={JSON.stringify(look)}
      label={look.label}
      onPress={onPress && (() => onPress(look.id))}
    >
      {look.kind === 'pin' ? <PinFace {...look} /> : <ClusterFace {...look} />}
    </Placed>
  );
});

export function SpotLayer({ markers, onPress }: { markers: readonly MarkerLook[] } & Pressable): ReactElement[] {
  return markers.map((look) => <SpotMarker key={look.id} {...look} onPress={onPress} />);
}
