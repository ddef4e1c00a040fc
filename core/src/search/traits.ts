import { getChoseong } from 'es-hangul';
import { ACTIVITIES, activityBits, SPOT_TYPES, type Activity, type Spot, type SpotType } from '../spots/spot';
import { keysOf } from './hangul';
import { BEACH_WORDS } from './patterns';
import { endWithOneSlip } from './slip';

// A spot's traits are its activities and its type, a bit each.

const DIVING = '다이빙 잠수 diving dive';

const WORDS_FOR: Record<SpotType | Activity, string> = {
  valley: '계곡 valley valleys stream creek gyegok',
  sea: `${BEACH_WORDS.join(' ')} 바다 바닷가 beach beaches sea seaside ocean coast haebyeon haesuyokjang`,
  pool: '수영장 다이빙풀 다이빙풀장 잠수풀 잠수풀장 풀장 풀 실내 pool pools indoor',
  snorkel: '스노클링 스노쿨링 스노클 snorkeling snorkelling snorkel',
  freedive: `프리다이빙 프다 freediving freedive ${DIVING}`,
  scuba: `스쿠버 스쿠버다이빙 스킨스쿠버 스킨스쿠버다이빙 스쿠바 scuba ${DIVING}`,
  play: '물놀이 수영 play waterplay swimming swim',
};

/** Words that people add to a query and that narrow nothing. */
const FILLERS = new Set(
  [
    '근처 주변 인근 추천 명소 장소 스팟 포인트 곳 가볼만한 가볼만한곳 좋은 하기 국내 한국',
    'in on at near nearby around me the of and for to best good spot spots site sites point points place places',
    'water island province county city korea do si gun gu eup myeon ri dong',
  ]
    .join(' ')
    .split(' '),
);

export const ACTIVITY_TRAITS = activityBits(ACTIVITIES);

function typeTrait(type: SpotType): number {
  return 1 << (ACTIVITIES.length + SPOT_TYPES.indexOf(type));
}

export function traitsOf(spot: Spot): number {
  return activityBits(spot.activities) | typeTrait(spot.type);
}

const TRAITS_BY_WORD = new Map<string, number>();
for (const [meaning, trait] of [
  ...SPOT_TYPES.map((type) => [type, typeTrait(type)] as const),
  ...ACTIVITIES.map((activity) => [activity, activityBits([activity])] as const),
]) {
  for (const word of WORDS_FOR[meaning].split(' ')) TRAITS_BY_WORD.set(word, trait | (TRAITS_BY_WORD.get(word) ?? 0));
}

let spellings: { keys: string; initials: string; traits: number }[] | undefined;

function traitsWhere(fits: (keys: string, initials: string) => boolean): number {
  spellings ??= [...TRAITS_BY_WORD].map(([word, traits]) => ({
    keys: keysOf(word),
    initials: getChoseong(word),
    traits,
  }));
  return spellings.reduce((all, { keys, initials, traits }) => (fits(keys, initials) ? all | traits : all), 0);
}

/** The traits that a whole word names, any of which will do; 0 for any other word. */
export function traitsNamed(word: string): number {
  return TRAITS_BY_WORD.get(word) ?? 0;
}

/** The traits of every word that starts so. */
export function traitsBegun(word: string): number {
  const typed = keysOf(word);
  return traitsWhere((keys, initials) => keys.startsWith(typed) || initials.startsWith(word));
}

/** The traits of every word that is one slip from these keys. */
export function traitsMistyped(typed: string): number {
  return traitsWhere(
    (keys) => Math.abs(keys.length - typed.length) <= 1 && endWithOneSlip(keys, 0, typed) === keys.length,
  );
}

export function isFiller(word: string): boolean {
  return FILLERS.has(word);
}
