import { formatPosition } from '../geo/position';
import type { Spot } from '../spots/spot';

export type SharedSpot = Pick<Spot, 'id' | 'name' | 'address' | 'lat' | 'lng'>;

export function spotLink(publicUrl: string, spotId: string): string {
  return `${publicUrl.replace(/\/+$/, '')}/spot/${encodeURIComponent(spotId)}`;
}

/** Name, address (or else coordinates) and link. It tells only of the spot, and nothing of who shares it or where. */
export function shareText(spot: SharedSpot, publicUrl: string): string {
  const lines = [spot.name, spot.address ?? formatPosition(spot)];
  if (publicUrl) lines.push(spotLink(publicUrl, spot.id));
  return lines.join('\n');
}
