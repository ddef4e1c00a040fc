import { wording } from './wording';

export const visits = wording({}, {});
