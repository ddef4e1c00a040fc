import { wording } from './wording';

export const moderation = wording({}, {});
