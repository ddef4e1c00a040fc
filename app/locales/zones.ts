import { wording } from './wording';

export const zones = wording(
  {
    title: 'Official danger zones nearby',
    kind: {
      noEntry: 'No-entry zone',
      fatal: 'Fatal-accident zone',
      frequent: 'Frequent-accident zone',
      danger: 'Dangerous swimming area',
      risk: 'Coastal risk zone',
    },
    near: {
      noEntry: 'Near a no-entry zone',
      fatal: 'Near a fatal-accident zone',
      frequent: 'Near a frequent-accident zone',
      danger: 'Near a dangerous swimming area',
      risk: 'Near a coastal risk zone',
    },
    publisher: { KCG: 'Korea Coast Guard', MOIS: 'Ministry of the Interior and Safety' },
    credit: '{{publisher}}, {{year}}',
    away: 'about {{distance}} away',
    veryNear: 'very near',
    signsFirst: 'Zones are drawn roughly, and signs on site come first.',
  },
  {
    title: '주변의 공식 위험구역',
    kind: {
      noEntry: '출입통제·물놀이 제한구역',
      fatal: '사망사고 발생구역',
      frequent: '연안사고 다발구역',
      danger: '물놀이 위험지역',
      risk: '연안사고 위험구역',
    },
    near: {
      noEntry: '출입통제구역 인근',
      fatal: '사망사고 구역 인근',
      frequent: '사고 다발구역 인근',
      danger: '물놀이 위험지역 인근',
      risk: '연안 위험구역 인근',
    },
    publisher: { KCG: '해양경찰청', MOIS: '행정안전부' },
    credit: '{{publisher}} {{year}}년',
    away: '약 {{distance}} 거리',
    veryNear: '바로 근처',
    signsFirst: '구역은 대략적인 위치예요. 현장 안내판을 먼저 따라 주세요.',
  },
);
