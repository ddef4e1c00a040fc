import { wording } from './wording';

export const weather = wording({}, {});
