import { capitalised, soundOf } from './sounds';

const same = (english: string, ...words: string[]): Record<string, string> =>
  Object.fromEntries(words.map((word) => [word, english]));

const DIVING_POOLS = ['다이빙풀장', '다이빙풀', '다이빙장', '잠수풀장', '잠수풀'];

/** What a place is. Spelt out by sound, these would help nobody. */
const KINDS = {
  ...same('Beach', '해수욕장', '해변', '비치', '간이해수욕장', '간이 해수욕장', '간이해변'),
  ...same('Valley', '계곡', '밸리'),
  ...same('Recreation Area', '유원지', '자연발생 유원지', '휴양지', '관리휴양지', '휴양소', '관광지'),
  ...same('Water Play Area', '물놀이장', '물놀이터'),
  ...same('Diving Pool', ...DIVING_POOLS),
  // A swimming pool's diving pool is one pool in English.
  ...same('Diving Pool', ...DIVING_POOLS.flatMap((pool) => [`수영장 ${pool}`, `수영장${pool}`])),
  ...same('Campsite', '캠핑장', '오토캠핑장', '국민여가캠핑장', '야영장'),
  ...same('Village', '마을', '체험마을', '녹색체험마을', '빌리지'),
  ...same('Fishing Village', '어촌마을', '어촌체험마을'),
  ...same('Guesthouse', '민박', '민박촌'),
  ...same('Sports Center', '체육센터', '국민체육센터'),
  ...same('Observatory', '전망대', '해상전망대'),
  ...same('Park', '공원', '파크'),
  계곡과: 'Valley and',
  강수욕장: 'River Beach',
  몽돌해변: 'Pebble Beach',
  몽돌해수욕장: 'Pebble Beach',
  검은모래: 'Black Sand',
  폭포: 'Falls',
  포구: 'Port',
  방파제: 'Breakwater',
  등대: 'Lighthouse',
  해중전망대: 'Underwater Observatory',
  동해안: 'East Coast',
  수영장: 'Swimming Pool',
  체육관: 'Gymnasium',
  국립공원: 'National Park',
  생태공원: 'Eco Park',
  생태숲: 'Eco Forest',
  문화공원: 'Culture Park',
  지질공원: 'Geopark',
  국가지질공원: 'National Geopark',
  세계지질공원: 'Global Geopark',
  휴양림: 'Forest',
  자연휴양림: 'Forest',
  수목원: 'Arboretum',
  저수지: 'Reservoir',
  쉼터: 'Rest Area',
  마을회관: 'Village Hall',
  주민센터: 'Community Center',
  연수원: 'Training Center',
  교육원: 'Education Center',
  초등학교: 'Elementary School',
  중학교: 'Middle School',
  고등학교: 'High School',
  대학교: 'University',
  남부대: 'Nambu University',
  사거리: 'Crossroads',
  구름다리: 'Footbridge',
  함류지점: 'Confluence',
  합류지점: 'Confluence',
  실내: 'Indoor',
  야외: 'Outdoor',
  어린이: 'Children’s',
  청소년: 'Youth',
  학생: 'Student',
  시립: 'Municipal',
  국제: 'International',
  해양: 'Marine',
  환경: 'Environment',
  북부: 'North',
  북항: 'North Port',
  문화촌: 'Culture Village',
  약수터: 'Spring',
  수중보: 'Weir',
  해돋이: 'Sunrise',
  동백숲: 'Camellia Forest',
  목재체험장: 'Woodcraft Center',
  댐하류: 'Dam Downstream',
  '상.하류': 'Upstream and Downstream',
};

/** Borrowed from English, and given back. */
const LOANS = {
  ...same('Pension', '펜션', '팬션'),
  ...same('Conveyor Belt', '콘베어벨트', '컨베이어벨트'),
  프리다이빙: 'Freediving',
  다이빙: 'Diving',
  다이브: 'Dive',
  다이버: 'Diver',
  파라다이브: 'Paradive',
  스노클링: 'Snorkeling',
  스쿠버: 'Scuba',
  포인트: 'Point',
  센터: 'Center',
  스포츠: 'Sports',
  레포츠: 'Leisure Sports',
  아카데미: 'Academy',
  클럽: 'Club',
  마리나: 'Marina',
  아일랜드: 'Island',
  랜드: 'Land',
  월드: 'World',
  타운: 'Town',
  올림픽: 'Olympic',
  스테이션: 'Station',
  오션: 'Ocean',
  워터: 'Water',
  블루: 'Blue',
  그린: 'Green',
  에코: 'Eco',
  테마: 'Theme',
  아쿠아: 'Aqua',
  아쿠아라인: 'Aqualine',
  팔레트: 'Palette',
  패스나인: 'Pass Nine',
  아르피아: 'Arpia',
  유네스코: 'UNESCO',
  리조트: 'Resort',
  호텔: 'Hotel',
  캠프: 'Camp',
  가든: 'Garden',
  카페: 'Cafe',
  터널: 'Tunnel',
  아파트: 'Apartments',
  리슈빌: 'Richeville',
  코리아: 'Korea',
  몽골: 'Mongolian',
  갈릴리: 'Galilee',
  라이프: 'Life',
  알프스: 'Alps',
  켄싱턴: 'Kensington',
  아카시아: 'Acacia',
  오케이: 'OK',
  로켓: 'Rocket',
  하트: 'Heart',
};

/** Words of their own inside long names, which keep their sound: Najeong Gounmorae, not Najeonggounmorae. */
const SPELT_APART = [
  '솔밭 솔숲 솔바람 모래숲 고운모래 금모래 명사십리 구곡 구천동 선녀탕 밤나무골 남생이소 소금강 소금막 일출봉 대왕암',
  '쇠소깍 운장산 지리산 월출산 백운산 반일암 마루 땅끝 중문 동두천 황금어장 여행 각석 빙벽 종택',
]
  .flatMap((line) => line.split(' '))
  .map((word) => [word, capitalised(soundOf(word))]);

/** Found wherever they stand. Each has at least two letters. */
export const ENGLISH_ANYWHERE: Readonly<Record<string, string>> = {
  ...KINDS,
  ...LOANS,
  ...Object.fromEntries(SPELT_APART),
};

/** Too short to be told from part of a Korean name, except at the start of a word. */
export const ENGLISH_AT_START: Readonly<Record<string, string>> = { 뉴: 'New', 딥: 'Deep' };

/** The same at the end of a word. Those that only say on which side of a landmark the water lies are dropped. */
export const ENGLISH_AT_END: Readonly<Record<string, string>> = {
  ...same('', '인근', '근처', '부근', '일원', '건너', '아래', '앞', '뒤', '옆', '밑', '다리밑', '지구', '구역'),
  ...same('Riverside', '하천', '둔치', '강변'),
  과: 'and',
  상류: 'Upstream',
  중류: 'Midstream',
  하류: 'Downstream',
  입구: 'Entrance',
  해안: 'Coast',
  산장: 'Lodge',
  농원: 'Farm',
  교회: 'Church',
  분교: 'School',
  식당: 'Restaurant',
  댐: 'Dam',
};

/** Alone in brackets, these say which stretch of a stream is meant. */
export const STRETCHES: Readonly<Record<string, string>> = { 상: 'Upper', 중: 'Middle', 하: 'Lower' };

/** Road signs keep these last syllables and add what they mean: Daegakgyo Bridge. */
export const EXPLAINED_ENDINGS: Readonly<Record<string, string>> = {
  교: 'Bridge',
  항: 'Port',
  보: 'Weir',
  천: 'Stream',
};
