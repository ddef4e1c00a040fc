import type { Position } from '../geo/position';
import type { Device } from './directions';

/** Fire, rescue and, since its 122 was merged into this number in 2016, the coast guard. It also takes texts. */
export const EMERGENCY_NUMBER = '119';

export const EMERGENCY_CALL_URL = `tel:${EMERGENCY_NUMBER}`;

/** The same in every language, and short enough for one SMS. */
export function sosText({ lat, lng }: Position): string {
  return `SOS – lat ${lat.toFixed(5)}, lng ${lng.toFixed(5)} – via the app`;
}

/** iOS wants `&` before the body, where everything else wants `?`. */
export function sosSmsUrl(position: Position, device: Device): string {
  return `sms:${EMERGENCY_NUMBER}${device === 'ios' ? '&' : '?'}body=${encodeURIComponent(sosText(position))}`;
}
