import type { Coast } from '../../places/coasts';
import type { Conditions } from '../../spots/filter';
import type { Place } from './places';

/** What a word of a query can be. */
export type Meaning =
  /** `forChildren` marks a depth that the word only implies. */
  | { kind: 'condition'; conditions: Partial<Conditions>; deepestFirst?: true; forChildren?: true }
  /** A county or anything wider, a coast, or both, as 동해 is. Several places are namesakes. */
  | { kind: 'area'; places: Place[]; coast?: Coast }
  | { kind: 'township'; places: Place[] }
  /** Has no bounds to keep within, so it is always measured from. */
  | { kind: 'landmark'; places: [Place] }
  /** `limit` marks a distance or a time of travel, which orders the results and does not cut them off. */
  | { kind: 'near'; limit?: true }
  | { kind: 'me' }
  /** English for a word that names have in Korean. */
  | { kind: 'name'; korean: string }
  /** Something that people ask for and that the catalogue does not know. It is left out, and never taken for a slip. */
  | { kind: 'unanswerable' }
  | { kind: 'not' }
  /** Belongs to the word before it. */
  | { kind: 'particle' }
  | { kind: 'filler' };

export const SHALLOW_M = 1.5;
export const DEEP_M = 5;

const asks = (conditions: Partial<Conditions>): Meaning => ({ kind: 'condition', conditions });
const coast = (coast: Coast): Meaning => ({ kind: 'area', places: [], coast });

/** A phrase is written without its spaces. A half-typed word is taken for the first one here that it begins. */
const WORDS: [Meaning, ...lines: string[]][] = [
  [
    asks({ types: ['valley'] }),
    '계곡 계곡물 하천 강가 강변 개울 냇가 냇물 시냇물 개천 골짜기 민물 강',
    'valley valleys stream streams creek creeks river rivers riverside gorge gorges freshwater gyegok',
  ],
  [
    asks({ types: ['sea'] }),
    '해수욕장 해변 비치 바다 바닷가 해안 해안가 해변가 해수욕 해양 해양실습',
    'beach beaches sea seaside ocean coast coastal shore seashore haebyeon haesuyokjang',
  ],
  [
    asks({ activities: ['snorkel'] }),
    '스노클링 스노쿨링 스노컬링 스노클 스노쿨 snorkeling snorkelling snorkel snorkle',
  ],
  [
    asks({ activities: ['freedive'] }),
    '프리다이빙 프리다이브 프리다이버 프다 freediving freedive freediver freedivers apnea',
  ],
  [
    asks({ activities: ['scuba'] }),
    '스쿠버 스쿠버다이빙 스킨스쿠버 스킨스쿠버다이빙 스쿠바 스쿠바다이빙 scuba scubadiving scubadive',
  ],
  [asks({ activities: ['freedive', 'scuba'] }), '다이빙 잠수 diving dive dives'],
  [
    asks({ types: ['pool'] }),
    '수영장 다이빙풀 다이빙풀장 다이빙장 잠수풀 잠수풀장 풀장 풀 딥풀 실내 실내수영장',
    'pool pools divingpool divingpools divepool divepools swimmingpool swimmingpools indoor indoors',
  ],
  [asks({ types: ['sea', 'valley'] }), '개방수역 야외 openwater outdoor outdoors'],
  [
    asks({ activities: ['play'] }),
    '물놀이 물놀이장 물놀이터 수영 헤엄 물장구 피서 피서지 play playing waterplay swimming swim swimminghole swimmingholes paddling wading',
  ],
  [
    { kind: 'near' },
    '근처 근교 근방 주변 주위 인근 부근 가까운 가까이 가까운데 근접 멀지않은 안먼 옆 쪽 출발 당일치기 동네 집앞',
    'near nearby nearest around close closest closeby notfar nextto from outside daytrip',
  ],
  [{ kind: 'near', limit: true }, '한시간 두시간 세시간 anhour onehour twohours'],
  [
    asks({ maxDepth: SHALLOW_M }),
    '얕은 얕고 얕아 얕아서 얕다 얕음 얕 얇은 수심낮은 수심이낮은 수심낮고 깊지않은 깊지않고 안깊은 발닿는 발담그기 무릎깊이',
    'shallow shallower shallowest notdeep nottoodeep kneedeep waistdeep',
  ],
  [
    { kind: 'condition', conditions: { maxDepth: SHALLOW_M }, forChildren: true },
    '아이 아이들 애들 아기 애기 유아 영유아 어린이 어린아이 키즈 초등학생 꼬마',
    'kid kids child children childrens toddler toddlers baby',
  ],
  [asks({ minDepth: DEEP_M }), '깊은 깊고 깊다 deep deeper'],
  [
    { kind: 'condition', conditions: { minDepth: DEEP_M }, deepestFirst: true },
    '가장깊은 제일깊은 젤깊은 깊은순 deepest',
  ],
  [asks({ parking: true }), '주차 주차장 주차공간 주차시설 parking carpark parkinglot'],
  [
    asks({ toilet: true }),
    '화장실 공중화장실 toilet toilets restroom restrooms bathroom bathrooms washroom washrooms wc',
  ],
  [asks({ managed: true }), '관리되는 관리하는 관리지역 관리구역 관리 managed'],
  [coast('east'), '동해안 동쪽바다 eastcoast eastsea easterncoast'],
  [coast('west'), '서해안 서해 서쪽바다 황해 westcoast westsea yellowsea westerncoast seohae'],
  [coast('south'), '남해안 남쪽바다 southcoast southsea southerncoast'],
  [{ kind: 'me' }, '내 나 저 제 여기 이 현위치 현재위치 내위치 집 우리집 me here mylocation myposition home'],
  [{ kind: 'name', korean: '폭포' }, 'waterfall waterfalls'],
  [
    { kind: 'unanswerable' },
    '서핑 캠핑 캠핑장 차박 야영 글램핑 낚시 카약 카누 래프팅 패들보드 요트 수상스키 빠지 갯벌 해루질 등산 트레킹 워터파크',
    '취사 바베큐 바비큐 평상 백숙 맛집 카페 펜션 샤워 샤워장 샤워실 탈의실 그늘 무료 공짜 입장료 렌탈 대여 강습 체험',
    '애견 강아지 반려견 반려동물 안전 안전한 안전요원 구조요원 조용한 한적한 한산한 깨끗한 맑은 맑고 물맑은 조용하고 깨끗하고 한적하고 투명한 시원한 따뜻한',
    '예쁜 이쁜 숨은 유명한 사람 붐비는 파도 잔잔한 물고기 시야 초보 초보자 일몰 일출 야간 대중교통 지하철 버스 뚜벅이',
    '공항 터미널 동쪽 서쪽 남쪽 북쪽 동부 서부 남부 북부 날씨 수온',
    'surf surfing camping fishing kayak kayaking rafting hiking bbq barbecue shower showers shade free cheap rental',
    'dog dogs pet pets safe safest lifeguard lifeguards quiet secluded uncrowded crowded crowds clean clear calm warm',
    'beautiful pretty hidden famous sandy waves beginner beginners sunset subway bus airport lesson lessons',
    'east west south north eastern western southern northern weather',
  ],
  [{ kind: 'not' }, '없는 없고 없이 안되는 불가 불가능한 말고 빼고 제외 아닌 않은 no not without except excluding'],
  [
    { kind: 'particle' },
    '에서 에선 에서의 에는 에도 이랑 하고 으로 부터 까지 이나 한테 에게 의 에 서 랑 과 와 은 는 가 을 를 도 로 만 들 용 권 요',
    'do si gun gu eup myeon ri dong island province county city district',
  ],
  [
    { kind: 'filler' },
    '추천 추천해줘 추천해주세요 추천좀 알려줘 알려주세요 찾아줘 찾아주세요 보여줘 찾기 검색 어디 어디야 어디가 어디로 있나요 있어 있어요 있을까 있나 있니 없을까 없나요 없나 뭐 어때 어떤 부탁 해줘 주세요',
    '명소 장소 스팟 스폿 포인트 곳 데 국립공원 지역 일대 시내 시청 군청 구청 숙소 호텔 여행 여행지 나들이 휴가 지도 목록 리스트 순위 베스트 인기',
    '가볼만한 갈만한 놀만한 할만한 만한 좋은 좋고 괜찮은 멋진 최고 가장 제일 많은 적은 넓은 편한 쉬운 아주 너무 진짜 정말 좀 딱 잘',
    '보러 구경 가서 해서 놀고 놀다 갈까 할까 가려고 가려는데 가면 가볼 가보고 가봐야 들어갈 배울 배우기 연습 연습하기 입문 하기 하는 하러 하고싶어 하고싶다 할 해 한 수 가기 가는 갈 가고 가자 싶어 싶어요 싶다 싶은 싶은데 놀기 놀 놀러 즐기기 즐길 데리고 함께 같이 동반 위한',
    '있는 있고 있음 가능 가능한 가능하고 되는 되고 그리고 또는 및 수심 깊이 물 거리 이내 안 차로 자차 가족 친구 커플 혼자 우리',
    '오늘 내일 주말 이번 이번주 지금 여름 여름철 여름휴가 국내 한국 전국 우리나라 대한민국 ㅋㅋ ㅋㅋㅋ ㅎㅎ ㅎㅎㅎ ㅠㅠ ㅜㅜ',
    'w how things thing like a an the in on at of and or for to by with within along that which has have is are there where what wheres whats',
    'can could i we my our you go going do get find show want looking look search recommend please some any all most very',
    'best good great nice top popular spot spots site sites point points place places area areas region location locations mt mount mountain nationalpark',
    'water depth available friendly family trip hotel stay staying downtown drive away today tomorrow this weekend summer',
    'korea korean southkorea',
  ],
];

/** Every word that the reader knows, but for places. A word listed twice keeps its first meaning. */
export const VOCABULARY = new Map<string, Meaning>();
for (const [meaning, ...lines] of WORDS) {
  for (const word of lines.join(' ').split(' ')) if (!VOCABULARY.has(word)) VOCABULARY.set(word, meaning);
}
