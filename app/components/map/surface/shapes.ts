import type { Box, Position } from '@waterspot/core/geo/position';
import type { Camera } from '@waterspot/core/map/camera';
import type { Frame } from '@waterspot/core/map/rects';
import type { ReactNode } from 'react';
import type { SurfaceProps } from '@/utils/map/canvasProps';

// A platform's map is these three parts: `Surface`, and the `Placed` and `Ring` that go in it. Layers need no more.

export interface HostProps extends SurfaceProps {
  camera: Camera;
  /** The room that the land's own names must leave free. */
  taken: readonly Box[];
  children: ReactNode;
}

/** Bottom first. Rings lie under all of them. */
const LEVELS = ['land', 'halo', 'sign', 'name', 'faint', 'marker', 'crowded', 'flag', 'highlight', 'here'] as const;
export type Level = (typeof LEVELS)[number];
export const heightOf = (level: Level): number => LEVELS.indexOf(level) + 1;

/** A view that stands at a place. Without `onPress`, a tap on it is a tap on the map. */
export interface PlacedProps extends Position {
  id: string;
  frame: Frame;
  level: Level;
  /** Changes whenever the children draw something else. */
  look?: string;
  /** Without one, screen readers pass it over. */
  label?: string;
  onPress?: () => void;
  /** Makes it draggable. */
  onMove?: (position: Position) => void;
  children: ReactNode;
}

/** A circle on the ground, which takes no tap. */
export interface RingProps extends Position {
  radiusM: number;
  fill: string;
  edge: string;
}
