import { wording } from './wording';

export const search = wording({}, {});
