import L from 'leaflet';
import { use, useEffect } from 'react';
import { LeafletMap } from './leafletMap.web';
import type { RingProps } from './shapes';

export function Ring({ lat, lng, radiusM, fill, edge }: RingProps): null {
  const map = use(LeafletMap)!;
  useEffect(() => {
    const style = { color: edge, weight: 1, fillColor: fill, fillOpacity: 1, interactive: false };
    const circle = L.circle([lat, lng], { radius: radiusM, ...style }).addTo(map);
    return () => void circle.remove();
  }, [map, lat, lng, radiusM, fill, edge]);
  return null;
}
