import { wording } from './wording';

export const trip = wording({}, {});
