import type { Position } from '@waterspot/core/geo/position';
import { createContext } from 'react';
import type { LatLng } from 'react-native-maps';

export const toPosition = ({ latitude, longitude }: LatLng): Position => ({ lat: latitude, lng: longitude });

/** Every native marker swallows its taps, so each tells the map of them: with its place, if the tap is the map's. */
export const MarkerTaps = createContext<(passedOn: Position | null) => void>(() => undefined);
