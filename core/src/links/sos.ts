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

/** A current can carry a swimmer a hundred metres in this time. */
const STALE_AFTER_S = 120;

export interface FixAge {
  unit: 'now' | 'seconds' | 'minutes' | 'hours';
  amount: number;
  stale: boolean;
}

/** A GPS clock may run ahead of the phone's, so a negative age counts as now. */
export function fixAge(elapsedMs: number): FixAge {
  const seconds = Math.floor(elapsedMs / 1000);
  const stale = seconds >= STALE_AFTER_S;
  if (seconds < 5) return { unit: 'now', amount: 0, stale };
  if (seconds < 60) return { unit: 'seconds', amount: seconds, stale };
  if (seconds < 3600) return { unit: 'minutes', amount: Math.floor(seconds / 60), stale };
  return { unit: 'hours', amount: Math.floor(seconds / 3600), stale };
}
