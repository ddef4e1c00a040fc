import { wording } from './wording';

export const markers = wording(
  { mayMatch: 'may match', excluded: 'outside your filter', andOthers: '{{name}}\u00a0+{{others}}' },
  { mayMatch: '맞을 수도 있는 곳', excluded: '필터 조건 밖', andOthers: '{{name}} 외\u00a0{{others}}곳' },
);
