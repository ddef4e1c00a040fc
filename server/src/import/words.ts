import type { Activity, Answer, Caution, PinKind, SpotType, WaterQuality } from '@waterspot/core/spots/spot';

/** Drops case, width, spacing and punctuation, so that "Depth (m)" and "depthM" are one word. */
export function fold(word: string): string {
  return word
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** For each value, the other words that mean it, separated by spaces. */
export type Vocabulary<T extends string> = Record<T, string>;

export const TYPE_WORDS: Vocabulary<SpotType> = {
  valley: 'stream river 계곡 하천 강 계곡하천',
  sea: 'beach ocean 바다 해수욕장 해변 해안',
  pool: 'divingpool indoorpool 수영장 풀 풀장 다이빙풀 잠수풀 실내풀 실내수영장 실내다이빙풀',
};

export const ACTIVITY_WORDS: Vocabulary<Activity> = {
  snorkel: 'snorkeling snorkelling 스노클링 스노쿨링 스노클',
  freedive: 'freediving 프리다이빙 프리다이브',
  scuba: 'scubadiving 스쿠버 스쿠버다이빙 스킨스쿠버',
  play: 'waterplay swim swimming 물놀이 수영',
};

export const QUALITY_WORDS: Vocabulary<WaterQuality> = {
  clear: '맑음 좋음 깨끗함',
  fair: '보통',
  murky: '탁함 흐림 나쁨',
};

export const PIN_WORDS: Vocabulary<PinKind> = { offshore: '해상', port: '항구', rough: '대략' };

export const CAUTION_WORDS: Vocabulary<Caution> = {
  accidents: 'accident 사고',
  boats: 'boat 선박',
  current: 'currents 물살 급류',
  tide: 'tides 물때',
  booking: '예약',
};

export const ANSWER_WORDS: Vocabulary<Answer> = {
  yes: 'y true 1 o 예 네 유 있음 가능 주차가능',
  no: 'n false 0 x 아니오 아니요 무 없음 불가 불가능 주차불가',
  unknown: '모름 미확인',
};

export function meaningOf<T extends string>(vocabulary: Vocabulary<T>, word: string): T | undefined {
  const folded = fold(word);
  return (Object.keys(vocabulary) as T[]).find(
    (value) => value === folded || vocabulary[value].split(' ').includes(folded),
  );
}
