import type L from 'leaflet';
import { createContext } from 'react';

export const LeafletMap = createContext<L.Map | null>(null);
