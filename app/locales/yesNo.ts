import type { YesNoFactName } from '@waterspot/core/spots/fields';
import { wording } from './wording';

interface FactWords {
  /** Heads its answers, `yes` and `no`. */
  label: string;
  yes: string;
  no: string;
  /** In a list within a sentence. */
  noun: string;
  /** The chip that asks for a yes. */
  filter: string;
  /** An answer on its own, on a card. */
  tag: { yes: string; no: string };
}

/** All the words of each yes/no fact. */
export const yesNo = wording(
  {
    hasParking: {
      label: 'Parking',
      yes: 'Yes',
      no: 'No',
      noun: 'parking',
      filter: 'Parking',
      tag: { yes: 'Parking', no: 'No parking' },
    },
    hasToilet: {
      label: 'Toilets',
      yes: 'Yes',
      no: 'No',
      noun: 'toilets',
      filter: 'Toilets',
      tag: { yes: 'Toilets', no: 'No toilets' },
    },
    managed: {
      label: 'Managed area',
      yes: 'Yes',
      no: 'No',
      noun: 'whether managed',
      filter: 'Managed area',
      tag: { yes: 'Managed area', no: 'Not managed' },
    },
  } satisfies Record<YesNoFactName, FactWords>,
  {
    hasParking: {
      label: '주차',
      yes: '가능',
      no: '불가',
      noun: '주차',
      filter: '주차 가능',
      tag: { yes: '주차', no: '주차 불가' },
    },
    hasToilet: {
      label: '화장실',
      yes: '있음',
      no: '없음',
      noun: '화장실',
      filter: '화장실',
      tag: { yes: '화장실', no: '화장실 없음' },
    },
    managed: {
      label: '관리지역',
      yes: '지정',
      no: '아님',
      noun: '관리지역',
      filter: '관리지역',
      tag: { yes: '관리지역', no: '관리지역 아님' },
    },
  },
);
