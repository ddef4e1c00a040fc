import { wording } from './wording';

export const spotForm = wording({}, {});
