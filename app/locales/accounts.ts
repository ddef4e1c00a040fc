import { wording } from './wording';

export const accounts = wording({}, {});
