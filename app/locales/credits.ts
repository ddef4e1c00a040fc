import { wording } from './wording';

const REPOSITORIES =
  'pungdong/Pungdong-Backend, freediving-community/api-server, ygbsss-collab/snorky, googjinkim/gogo-snorkel';

export const credits = wording(
  {
    spots: {
      title: 'Starter spots',
      lines: {
        kto: 'Beaches, harbours, valleys, parking and toilets: Korea Tourism Organization (한국관광공사) TourAPI, August 2026. A few Jeju facts came through others’ summaries of it and of Visit Jeju.',
        mois: 'Managed swimming areas, depths and accident records (2025), public toilets and car parks: Ministry of the Interior and Safety (행정안전부).',
        khoa: 'Scuba areas and two reefs: Korea Hydrographic and Oceanographic Agency (국립해양조사원). They mark where it forecasts, not where to enter the water.',
        others:
          'A few more beaches and harbours: Korea Coast Guard (해양경찰청), 2023, and Korea Meteorological Administration (기상청).',
        community: `Diving pools and snorkeling tags: the public repositories ${REPOSITORIES}.`,
        web: 'Some activity tags and dive depths: news, dive magazines and blogs from 2007 on.',
        model: 'An activity tag on 23 spots is model-labelled: it comes from a language model.',
      },
    },
    limits: {
      title: 'What to keep in mind',
      lines: {
        unchecked: 'The starter facts were read from public copies of these sources. Nobody has checked them on site.',
        play: 'Beaches and valleys are tagged for water play by default. A pin or a tag does not mean that going in is allowed or safe.',
        depth:
          'A depth at sea is that of the dive, not of the shore, and a valley’s changes with rain. No source had the depth of beaches, or the positions of single dive points or wrecks.',
        facilities:
          'A managed area has rescue gear, but not always a lifeguard. A toilet may be up to 200 m away, or shut out of season.',
        terms: 'TourAPI’s records are said to be free to reuse. The other spot sources’ terms are not confirmed.',
      },
    },
    zones: {
      title: 'Danger zones',
      lines: {
        publishers:
          'Inland: Ministry of the Interior and Safety (행정안전부), 2025. On the coast: Korea Coast Guard (해양경찰청), 2023.',
        limits:
          'A zone is drawn as a point, or as the circle around it. A place with no zone can still be dangerous. Signs on site come first.',
      },
    },
    map: {
      title: 'Map',
      lines: {
        towns:
          'Names and positions of towns and townships: Korea Meteorological Administration (기상청), October 2025, before Incheon’s new districts.',
        coast: 'The drawn coast: © OpenStreetMap contributors, under the Open Database License (ODbL).',
        borders: 'Borders: react-korea-bubble-map by TENQUBE, February 2024, under the MIT License.',
        rivers:
          'Rivers: GSHHG, by Paul Wessel and Walter H. F. Smith, under the GNU Lesser General Public License 3 or later.',
        roads: 'Roads: made with Natural Earth, which is in the public domain.',
        limits:
          'Drawn lines can be a kilometre off, and newer roads are missing. Do not navigate by them. The names of seas, rivers and peaks were placed by a language model.',
      },
    },
    weather: {
      title: 'Weather and sea',
      lines: {
        agencies:
          'Korea Meteorological Administration (KMA) and Korea Hydrographic and Oceanographic Agency (KHOA), under the Korea Open Government License (KOGL) type 1.',
      },
    },
  },
  {
    spots: {
      title: '기본 장소',
      lines: {
        kto: '해수욕장, 항구, 계곡, 주차, 화장실: 한국관광공사 TourAPI, 2026년 8월. 제주의 일부 정보는 TourAPI와 비짓제주를 정리한 자료에서 가져왔어요.',
        mois: '물놀이 관리지역, 수심, 사고 이력(2025년), 공중화장실, 주차장: 행정안전부.',
        khoa: '스쿠버 해역과 암초 두 곳: 국립해양조사원. 입수 지점이 아니라 예보 지점이에요.',
        others: '그 밖의 일부 해변과 항구: 해양경찰청(2023년), 기상청.',
        community: `다이빙 풀과 스노클링 표시: 공개 저장소 ${REPOSITORIES}.`,
        web: '일부 활동 표시와 다이빙 수심: 2007년 이후의 기사, 다이빙 잡지, 블로그.',
        model: '23곳의 활동 표시는 언어 모델이 붙였어요.',
      },
    },
    limits: {
      title: '알아 둘 점',
      lines: {
        unchecked: '기본 장소 정보는 위 자료의 공개 사본에서 가져왔고, 현장에서 확인하지 않았어요.',
        play: '해변과 계곡에는 물놀이 표시를 기본으로 붙였어요. 지도에 있다고 입수가 허용되거나 안전한 것은 아니에요.',
        depth:
          '바다의 수심은 물가가 아니라 다이빙 수심이고, 계곡의 수심은 비에 따라 달라져요. 해변의 수심과 개별 다이빙 포인트, 난파선의 위치는 자료에 없었어요.',
        facilities:
          '관리지역에는 구조 장비가 있지만 안전요원이 늘 있는 것은 아니에요. 화장실은 200m까지 떨어져 있거나 비수기에 닫혀 있을 수 있어요.',
        terms: 'TourAPI 자료는 이용 제한이 없다고 알려져 있어요. 나머지 장소 자료의 이용 조건은 확인하지 못했어요.',
      },
    },
    zones: {
      title: '위험구역',
      lines: {
        publishers: '내륙: 행정안전부, 2025년. 연안: 해양경찰청, 2023년.',
        limits:
          '구역은 점이나 그 둘레의 원으로 그렸어요. 표시가 없는 곳도 위험할 수 있어요. 현장의 안내판이 우선이에요.',
      },
    },
    map: {
      title: '지도',
      lines: {
        towns: '시군구와 읍면동의 이름과 위치: 기상청, 2025년 10월. 인천의 새 자치구는 반영되지 않았어요.',
        coast: '해안선: © OpenStreetMap contributors, Open Database License(ODbL).',
        borders: '행정 경계: TENQUBE의 react-korea-bubble-map, 2024년 2월, MIT License.',
        rivers: '하천: Paul Wessel과 Walter H. F. Smith의 GSHHG, GNU Lesser General Public License 3 이상.',
        roads: '도로: Natural Earth(퍼블릭 도메인).',
        limits:
          '지도의 선은 1km까지 어긋날 수 있고 새 도로는 빠져 있으니 길 찾기에 쓰지 마세요. 바다, 강, 산의 이름은 언어 모델이 배치했어요.',
      },
    },
    weather: {
      title: '날씨와 바다',
      lines: { agencies: '기상청, 국립해양조사원. 공공누리 제1유형(출처 표시)에 따라 이용해요.' },
    },
  },
);
