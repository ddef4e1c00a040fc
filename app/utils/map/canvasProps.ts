import type { Position } from '@waterspot/core/geo/position';
import type { Camera, Insets, Size } from '@waterspot/core/map/camera';
import type { Rect } from '@waterspot/core/map/rects';
import type { SpotType } from '@waterspot/core/spots/spot';
import type { Ref } from 'react';

/** Everything that decides how a marker is drawn. All of it is primitive, so an unchanged marker is never redrawn. */
export interface MarkerLook extends Position {
  /** The id of the spot that it stands on, which stays the same while the map pans. */
  id: string;
  kind: 'pin' | 'cluster';
  /** What the filter says of its spots. Only a highlighted spot is drawn though it is excluded. */
  standing: 'match' | 'mayMatch' | 'excluded';
  highlighted: boolean;
  total: number;
  /** The type that most of its spots have, then the two others, or null for one that it does not hold. */
  type: SpotType;
  secondType: SpotType | null;
  thirdType: SpotType | null;
  /** Written beside a pin or a small cluster, where there is room. */
  name: string | null;
  headcount: number | null;
  label: string;
}

export interface CanvasHandle {
  moveTo: (camera: Camera) => void;
}

/** What the phone's map and the browser's both offer. A camera always means the middle of the whole map. */
export interface SurfaceProps {
  ref?: Ref<CanvasHandle>;
  size: Size;
  /** Where it opens. After that the map owns the camera and reports it. */
  firstCamera: Camera;
  /** How much of the map other things hide. Its credits and scale keep clear of that. */
  covered?: Pick<Insets, 'top' | 'bottom'>;
  /** A picture, which takes no gesture. */
  still?: boolean;
  /** Hears where `moveTo` is going at once, and where any move ends. */
  onCameraChange?: (camera: Camera) => void;
  onMapPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
}

export interface CanvasProps extends SurfaceProps {
  markers?: readonly MarkerLook[];
  /** What floats over the map, from its top left corner. No name is written under these. */
  controls?: readonly Rect[];
  /** The user's own position. */
  here?: Position | null;
  /** A place picked in search, or the pin of a spot being added. */
  flag?: Position | null;
  onMarkerPress?: (id: string) => void;
  /** Makes the flag draggable. */
  onFlagMove?: (position: Position) => void;
}
