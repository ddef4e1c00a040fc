import { wording } from './wording';

export const media = wording({}, {});
