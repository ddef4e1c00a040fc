import { z } from 'zod';
import { isInKorea, type Position } from '../geo/position';

export const OUTSIDE_KOREA = 'The position is outside South Korea and the sea near it';

/** For a schema with `lat` and `lng`. It is no rule for stored spots, which an earlier release may have let in. */
export const IN_KOREA = z.refine<Position>(isInKorea, { path: ['lat'], error: OUTSIDE_KOREA });
