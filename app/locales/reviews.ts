import { wording } from './wording';

export const reviews = wording({}, {});
