import type { Position } from '@waterspot/core/geo/position';
import type { Camera, Size } from '@waterspot/core/map/camera';
import type { SpotType } from '@waterspot/core/spots/spot';
import type { Ref } from 'react';

/** Everything that decides how a marker is drawn. All of it is primitive, so an unchanged marker is never redrawn. */
export interface MarkerLook extends Position {
  /** The id of the spot that it stands on, which stays the same while the map pans. */
  id: string;
  kind: 'pin' | 'cluster';
  total: number;
  /** Null for a cluster of mixed types. */
  type: SpotType | null;
  name: string | null;
  headcount: number | null;
  label: string;
}

export interface CanvasHandle {
  moveTo: (camera: Camera) => void;
}

/** The one set of props behind which the phone's map and the browser's both stand. Neither holds any logic. */
export interface CanvasProps {
  ref?: Ref<CanvasHandle>;
  size: Size;
  /** Where it opens. After that the canvas owns the camera and reports it. */
  firstCamera: Camera;
  markers: readonly MarkerLook[];
  /** The user's own position. */
  here: Position | null;
  /** A place picked in search, or the pin of a spot being added. */
  flag: Position | null;
  onCameraChange: (camera: Camera) => void;
  /** Must keep its identity, or every marker is redrawn. */
  onMarkerPress: (id: string) => void;
  onMapPress?: (position: Position) => void;
  /** Makes the flag draggable. */
  onFlagMove?: (position: Position) => void;
}
